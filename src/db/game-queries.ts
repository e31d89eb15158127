import { and, count, desc, eq, isNull, max, type SQL } from 'drizzle-orm';
import type { Game, GameRecord } from '../domain/game';
import type { Instant } from '../domain/instant';
import type { EncodedSamples } from '../domain/samples';
import type { Database } from './database';
import { deletedGames, games, gameSamples, seasons } from './schema';

const RECORD_COLUMNS = {
  id: games.id,
  startedAt: games.startedAt,
  utcOffsetMin: games.utcOffsetMin,
  durationSec: games.durationSec,
  targetShiftSec: games.targetShiftSec,
  detectorVersion: games.detectorVersion,
  detectedShifts: games.detectedShifts,
  correctedShifts: games.correctedShifts,
  isWarmUpOfferDismissed: games.isWarmUpOfferDismissed,
  title: games.title,
  opponent: games.opponent,
  note: games.note,
  seasonId: games.seasonId,
  profileSnapshot: games.profileSnapshot,
  updatedAt: games.updatedAt,
};

export const SUMMARY_COLUMNS = {
  shiftCount: games.shiftCount,
  toiSec: games.toiSec,
  benchSec: games.benchSec,
  distanceM: games.distanceM,
  avgSpeedKmh: games.avgSpeedKmh,
  avgShiftSec: games.avgShiftSec,
  avgHr: games.avgHr,
  maxHr: games.maxHr,
  recoveryScore: games.recoveryScore,
  paceScore: games.paceScore,
};

const SAMPLE_COLUMNS = {
  heartRate: gameSamples.heartRate,
  acceleration: gameSamples.acceleration,
  cadence: gameSamples.cadence,
  speed: gameSamples.speed,
};

export interface GamePage {
  seasonId?: string;
  limit: number;
  offset?: number;
}

function matchSeason(seasonId: string | undefined): SQL | undefined {
  return seasonId === undefined ? undefined : eq(games.seasonId, seasonId);
}

export function selectGames(
  database: Database,
  condition: SQL | undefined,
  limit: number,
  offset = 0,
): Game[] {
  return database
    .select({ ...RECORD_COLUMNS, summary: SUMMARY_COLUMNS, seasonName: seasons.name })
    .from(games)
    .leftJoin(seasons, and(eq(seasons.id, games.seasonId), isNull(seasons.deletedAt)))
    .where(condition)
    .orderBy(desc(games.startedAt), desc(games.id))
    .limit(limit)
    .offset(offset)
    .all();
}

/** Returns games newest first, hidden ones included. Screens that free players see go through access.ts. */
export function listGames(database: Database, { seasonId, limit, offset }: GamePage): Game[] {
  return selectGames(database, matchSeason(seasonId), limit, offset);
}

export function countGames(database: Database, seasonId?: string): number {
  return (
    database.select({ gameCount: count() }).from(games).where(matchSeason(seasonId)).get()?.gameCount ?? 0
  );
}

export function findGame(database: Database, gameId: string): Game | null {
  return selectGames(database, eq(games.id, gameId), 1)[0] ?? null;
}

export function findGameSamples(database: Database, gameId: string): EncodedSamples | null {
  return (
    database.select(SAMPLE_COLUMNS).from(gameSamples).where(eq(gameSamples.gameId, gameId)).get() ?? null
  );
}

export function findGameRecord(database: Database, gameId: string): GameRecord | null {
  const record = database
    .select({ ...RECORD_COLUMNS, samples: SAMPLE_COLUMNS })
    .from(games)
    .innerJoin(gameSamples, eq(gameSamples.gameId, games.id))
    .where(eq(games.id, gameId))
    .get();
  return record ?? null;
}

export function findLatestReceivedAt(database: Database): Instant | null {
  return (
    database
      .select({ receivedAt: max(games.receivedAt) })
      .from(games)
      .get()?.receivedAt ?? null
  );
}

/** Returns the ids of the `limit` most recently deleted games. */
export function listDeletedGameIds(database: Database, limit: number): string[] {
  const rows = database.select().from(deletedGames).orderBy(desc(deletedGames.deletedAt)).limit(limit).all();
  return rows.map(({ id }) => id);
}
