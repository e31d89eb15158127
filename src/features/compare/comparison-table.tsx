import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../data/use-setting';
import type { GamePair } from '../../db/game-pair';
import { getGameTitle } from '../../domain/game-labels';
import { formatMetric, formatSpokenMetric, GAME_METRICS, type GameMetric } from '../../domain/game-metrics';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING, type ColorName } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { SIDES } from './compare-sides';

/** The radar's axes first. `missingReason` shows when a game lacks the value. */
const ROWS = [
  { metric: GAME_METRICS.timeOnIce },
  { metric: GAME_METRICS.speed, missingReason: 'Needs a shift' },
  { metric: GAME_METRICS.distance },
  { metric: GAME_METRICS.heartRate, missingReason: 'Not recorded' },
  { metric: GAME_METRICS.pace, missingReason: 'Needs 2 shifts' },
  { metric: GAME_METRICS.shifts },
  { metric: GAME_METRICS.shiftLength, missingReason: 'Needs a shift' },
  { metric: GAME_METRICS.recovery, missingReason: 'Needs bench heart rate' },
];

interface ComparisonRowProps {
  games: GamePair;
  metric: GameMetric;
  missingReason?: string;
  hasDivider: boolean;
}

function ComparisonRow({ games, metric, missingReason, hasDivider }: ComparisonRowProps): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const firstValue = metric.getValue(games[0]);
  const secondValue = metric.getValue(games[1]);
  const first = formatMetric(metric, firstValue, units);
  const second = formatMetric(metric, secondValue, units);
  const unit = first.unit ?? second.unit;
  const isComplete = firstValue !== null && secondValue !== null;
  // Values that round to the same text are a tie.
  const higherSide =
    isComplete && first.value !== second.value ? SIDES[firstValue > secondValue ? 0 : 1] : null;
  const getColor = (index: number): ColorName =>
    higherSide?.index === index ? higherSide.color : 'textSecondary';
  const spokenValues = games.map(
    (game) => `${getGameTitle(game)} ${formatSpokenMetric(metric, metric.getValue(game), units)}`,
  );
  return (
    <View
      accessible
      aria-label={`${metric.label}: ${spokenValues.join(', ')}`}
      style={[styles.row, hasDivider && { borderTopWidth: 1, borderColor: colors.outline }]}
    >
      <Text variant="numeral" color={getColor(0)} style={styles.value}>
        {first.value}
      </Text>
      <View style={styles.label}>
        <Text variant="caption" color="textPrimary" isCentered>
          {unit ? `${metric.label}, ${unit}` : metric.label}
        </Text>
        {!isComplete && (
          <Text variant="caption" isCentered>
            {missingReason}
          </Text>
        )}
      </View>
      <Text variant="numeral" color={getColor(1)} style={[styles.value, styles.secondValue]}>
        {second.value}
      </Text>
    </View>
  );
}

/** The values of both games side by side, the higher one in its game's colour. */
export function ComparisonTable({ games }: { games: GamePair }): ReactNode {
  return (
    <Card style={styles.card}>
      {ROWS.map((row, index) => (
        <ComparisonRow key={row.metric.label} games={games} hasDivider={index > 0} {...row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  value: { minWidth: '26%' },
  secondValue: { textAlign: 'right' },
  label: { flex: 1 },
});
