import { desc, isNull } from 'drizzle-orm';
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
