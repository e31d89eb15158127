import { and, count, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { MeasuredGame } from '../domain/game-metrics';
import type { Database } from './database';
import { SUMMARY_COLUMNS } from './game-queries';
import { games } from './schema';

export interface SeasonTotals {
  gameCount: number;
  toiSec: number;
  shiftCount: number;
  distanceM: number;
}

export function getSeasonTotals(database: Database, seasonId: string): SeasonTotals {
  // An aggregate without GROUP BY returns exactly one row, and total() is 0 where sum() would be NULL.
  return database
    .select({
      gameCount: count(),
      toiSec: sql<number>`total(${games.toiSec})`,
      shiftCount: sql<number>`total(${games.shiftCount})`,
      distanceM: sql<number>`total(${games.distanceM})`,
    })
    .from(games)
    .where(eq(games.seasonId, seasonId))
    .get()!;
}

interface TrendGameFilter {
  seasonId: string;
  limit: number;
  isHeartRateRequired?: boolean;
}

/** Returns the newest `limit` games, oldest first. A game without a shift was not played, so it is skipped. */
export function listTrendGames(
  database: Database,
  { seasonId, limit, isHeartRateRequired }: TrendGameFilter,
): MeasuredGame[] {
  return database
    .select({ summary: SUMMARY_COLUMNS, profileSnapshot: games.profileSnapshot })
    .from(games)
    .where(
      and(
        eq(games.seasonId, seasonId),
        gt(games.shiftCount, 0),
        isHeartRateRequired ? isNotNull(games.avgHr) : undefined,
      ),
    )
    .orderBy(desc(games.startedAt), desc(games.id))
    .limit(limit)
    .all()
    .reverse();
}
