import { desc, eq, isNull } from 'drizzle-orm';
import { getNextUpdatedAt, type Instant } from '../domain/instant';
import type { Season } from '../domain/season';
import type { Database } from './database';
import { seasons } from './schema';

/** Returns the seasons that are not deleted, the latest-starting first. */
export function listSeasons(database: Database): Season[] {
  return database
    .select()
    .from(seasons)
    .where(isNull(seasons.deletedAt))
    .orderBy(desc(seasons.startDate), seasons.name)
    .all();
}

export function saveSeason(database: Database, season: Season): void {
  database.insert(seasons).values(season).onConflictDoUpdate({ target: seasons.id, set: season }).run();
}

/** Returns null for a deleted season too. */
export function findSeason(database: Database, seasonId: string): Season | null {
  return listSeasons(database).find(({ id }) => id === seasonId) ?? null;
}

/** Setting `deletedAt` deletes the season. Its games keep their seasonId, so clearing it restores them too. */
export function updateSeason(
  database: Database,
  seasonId: string,
  changes: Partial<Omit<Season, 'id' | 'updatedAt'>>,
  now: Instant,
): void {
  const season = database.select().from(seasons).where(eq(seasons.id, seasonId)).get();
  if (!season) throw new Error(`No season exists with seasonId ${seasonId}`);
  saveSeason(database, { ...season, ...changes, updatedAt: getNextUpdatedAt(season.updatedAt, now) });
}
