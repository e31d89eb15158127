import { count, eq, gt } from 'drizzle-orm';
import type { Tombstone } from '../domain/backup';
import type { RecordVersion } from '../domain/backup-merge';
import { EPOCH, type Instant } from '../domain/instant';
import type { Season } from '../domain/season';
import type { Database } from './database';
import { deletedGames, games, seasons } from './schema';

/** Returns every game of `seasonId`, or of all seasons, oldest first. Hidden games are included. */
export function listGameVersions(database: Database, seasonId: string | null = null): RecordVersion[] {
  return database
    .select({ id: games.id, updatedAt: games.updatedAt })
    .from(games)
    .where(seasonId === null ? undefined : eq(games.seasonId, seasonId))
    .orderBy(games.startedAt, games.id)
    .all();
}

export function listTombstones(database: Database): Tombstone[] {
  return database.select().from(deletedGames).orderBy(deletedGames.id).all();
}

export function listSeasonsIncludingDeleted(database: Database): Season[] {
  return database.select().from(seasons).orderBy(seasons.id).all();
}

/** Counts the games that came from the watch after `instant`, or ever if it is null. */
export function countGamesReceivedAfter(database: Database, instant: Instant | null): number {
  const condition = gt(games.receivedAt, instant ?? EPOCH);
  return database.select({ gameCount: count() }).from(games).where(condition).get()?.gameCount ?? 0;
}
