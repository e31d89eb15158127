import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../data/use-setting';
import { formatDistance, formatDuration, formatSpeed, formatSpokenDuration } from '../../domain/format';
import type { Game } from '../../domain/game';
import { calculateAverage } from '../../domain/game-context';
import { GAME_METRICS } from '../../domain/game-metrics';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { CountStat, Stat, StatRow } from '../../ui/stat';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

function AverageChip({ differenceSec }: { differenceSec: number }): ReactNode {
  if (differenceSec === 0)
    return <Chip icon={ArrowRight} color="textSecondary" label="Same as your average" />;
  const difference = formatDuration(Math.abs(differenceSec));
  return differenceSec > 0 ? (
    <Chip icon={ArrowUpRight} color="success" label={`${difference} above average`} />
  ) : (
    <Chip icon={ArrowDownRight} color="textSecondary" label={`${difference} below average`} />
  );
}

export function SummarySection({
  game,
  previousGames,
}: {
  game: Game;
  previousGames: readonly Game[];
}): ReactNode {
  const units = useUnits();
  const { toiSec, shiftCount, avgShiftSec, distanceM, avgSpeedKmh } = game.summary;
  const averageToiSec = calculateAverage(GAME_METRICS.timeOnIce, previousGames);
  return (
    <>
      <View style={styles.hero}>
        <View accessible aria-label={`Time on ice: ${formatSpokenDuration(toiSec)}`}>
          <Text variant="numeralLarge" color="primary" maxFontSizeMultiplier={1.3}>
            {formatDuration(toiSec)}
          </Text>
          <Text color="textSecondary">Time on ice</Text>
        </View>
        {averageToiSec !== null && <AverageChip differenceSec={Math.round(toiSec - averageToiSec)} />}
      </View>
      <Card>
        <StatRow>
          <CountStat count={shiftCount} singular="Shift" />
          <Stat
            label="Avg shift"
            value={formatDuration(avgShiftSec)}
            spokenValue={formatSpokenDuration(avgShiftSec ?? 0)}
          />
          <Stat label="Distance" {...formatDistance(distanceM, units)} />
          <Stat label="Avg speed" {...formatSpeed(avgSpeedKmh, units)} />
        </StatRow>
        <Text variant="caption">
          Time on ice is clock time, whistles included. Speed and distance are estimates.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
