import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDatabaseQuery } from '../../data/use-database';
import type { Database } from '../../db/database';
import { listTrendGames } from '../../db/season-queries';
import { GAME_METRICS } from '../../domain/game-metrics';
import { MIN_TREND_GAME_COUNT, TREND_WINDOW_SIZE } from '../../domain/trend';
import { SectionHeading } from '../../ui/list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { TrendCard, type TrendCardProps } from './trend-card';

/** About 3 dp for each point on a small phone. */
const MAX_SPARKLINE_POINT_COUNT = 40;

const TREND_METRICS = [
  { metric: GAME_METRICS.timeOnIce, color: 'primary' },
  { metric: GAME_METRICS.speed, color: 'primary' },
  { metric: GAME_METRICS.distance, color: 'primary' },
  { metric: GAME_METRICS.heartRate, color: 'heartRate' },
  { metric: GAME_METRICS.effort, color: 'effort' },
  { metric: GAME_METRICS.shifts, color: 'primary' },
] as const;

function readTrendCards(database: Database, seasonId: string): TrendCardProps[] {
  const filter = { seasonId, limit: MAX_SPARKLINE_POINT_COUNT };
  const games = listTrendGames(database, filter);
  const heartRateGames = listTrendGames(database, { ...filter, isHeartRateRequired: true });
  return TREND_METRICS.map(({ metric, color }) => {
    const metricGames = metric === GAME_METRICS.heartRate ? heartRateGames : games;
    return { metric, color, values: metricGames.map(metric.getValue).filter((value) => value !== null) };
  });
}

function formatHeading(pointCount: number): string {
  if (pointCount < MIN_TREND_GAME_COUNT) return `Trend arrows start at ${MIN_TREND_GAME_COUNT} games`;
  const earlierCount = Math.min(TREND_WINDOW_SIZE, pointCount - TREND_WINDOW_SIZE);
  return `Last ${TREND_WINDOW_SIZE} games against the ${earlierCount === 1 ? 'one' : earlierCount} before`;
}

export function SeasonTrends({ seasonId }: { seasonId: string }): ReactNode {
  const cards = useDatabaseQuery(['season-trends', seasonId], (database) =>
    readTrendCards(database, seasonId),
  );
  const pointCount = Math.max(...cards.map(({ values }) => values.length));
  return (
    <>
      <SectionHeading title={formatHeading(pointCount)} />
      <View style={styles.grid}>
        {cards.map((card) => (
          <TrendCard key={card.metric.label} {...card} />
        ))}
      </View>
      {pointCount === MAX_SPARKLINE_POINT_COUNT && (
        <Text variant="caption" isCentered>
          The lines show the last {MAX_SPARKLINE_POINT_COUNT} games.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });
