import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GamePair } from '../../db/game-pair';
import { calculateEffortAxes } from '../../domain/effort';
import { getGameTitle } from '../../domain/game-labels';
import { Card } from '../../ui/card';
import { RadarChart } from '../../ui/charts/radar-chart';
import { describeAxes } from '../../ui/charts/radar-option';
import { Text } from '../../ui/text';
import { SPACING, type ColorName } from '../../ui/tokens';
import { SIDES } from './compare-sides';
import { listMissingAxisReasons } from './missing-axis-reasons';

interface MissingAxisNote {
  subject: string;
  color: ColorName;
  reason: string;
}

/** A reason that holds for both games is listed once. */
function listMissingAxisNotes(games: GamePair): MissingAxisNote[] {
  const secondReasons = listMissingAxisReasons(games[1]);
  const sharedReasons = listMissingAxisReasons(games[0]).filter((reason) => secondReasons.includes(reason));
  return [
    ...sharedReasons.map((reason) => ({ subject: 'Both games', color: 'textPrimary' as const, reason })),
    ...SIDES.flatMap(({ index, color }) =>
      listMissingAxisReasons(games[index])
        .filter((reason) => !sharedReasons.includes(reason))
        .map((reason) => ({ subject: getGameTitle(games[index]), color, reason })),
    ),
  ];
}

export function RadarOverlayCard({ games }: { games: GamePair }): ReactNode {
  const series = useMemo(
    () => SIDES.map((side) => ({ ...side, axes: calculateEffortAxes(games[side.index]) })),
    [games],
  );
  const descriptions = series.map(
    ({ index, axes }) => `${getGameTitle(games[index])}: ${describeAxes(axes)}.`,
  );
  return (
    <Card style={styles.card}>
      <RadarChart
        series={series}
        description={`Effort of both games, out of 100. ${descriptions.join(' ')}`}
      />
      {listMissingAxisNotes(games).map(({ subject, color, reason }) => (
        <Text key={reason} variant="caption">
          <Text variant="label" color={color}>
            {subject}:
          </Text>{' '}
          {reason}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingTop: SPACING.md } });
