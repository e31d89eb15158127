import { and, count, gte, inArray, isNotNull, isNull, lte, max, or, sql, type SQL } from 'drizzle-orm';
import { getNextUpdatedAt, type Instant } from '../domain/instant';
import type { Season } from '../domain/season';
import type { Database } from './database';
import { games, seasons } from './schema';

/** The SQL form of getGameDate: the date in the time zone in which the game was played. */
const GAME_DATE = sql`date(${games.startedAt}, ${games.utcOffsetMin} || ' minutes')`;

/** Matches the games within the dates of `season` that have no season or a deleted one. */
function matchUnassignedGames(database: Database, { startDate, endDate }: Season): SQL | undefined {
  const deletedSeasonIds = database
    .select({ id: seasons.id })
    .from(seasons)
    .where(isNotNull(seasons.deletedAt));
  return and(
    or(isNull(games.seasonId), inArray(games.seasonId, deletedSeasonIds)),
    gte(GAME_DATE, startDate),
    endDate === null ? undefined : lte(GAME_DATE, endDate),
  );
}

/** Updates in one statement, because updateGame would decode the samples of every game. */
function setSeasonId(
  database: Database,
  condition: SQL | undefined,
  seasonId: string | null,
  now: Instant,
): void {
  const latestUpdatedAt = database
    .select({ value: max(games.updatedAt) })
    .from(games)
    .where(condition)
    .get()?.value;
  if (!latestUpdatedAt) return;
  const updatedAt = getNextUpdatedAt(latestUpdatedAt, now);
  database.update(games).set({ seasonId, updatedAt }).where(condition).run();
}

export function countUnassignedGames(database: Database, season: Season): number {
  const condition = matchUnassignedGames(database, season);
  return database.select({ gameCount: count() }).from(games).where(condition).get()?.gameCount ?? 0;
}

export function assignUnassignedGames(database: Database, season: Season, now: Instant): void {
  setSeasonId(database, matchUnassignedGames(database, season), season.id, now);
}

export function assignGames(
  database: Database,
  gameIds: string[],
  seasonId: string | null,
  now: Instant,
): void {
  setSeasonId(database, inArray(games.id, gameIds), seasonId, now);
}
