import { eq } from 'drizzle-orm';
import { addMilliseconds, getNextUpdatedAt, type Instant } from '../domain/instant';
import type { Preferences } from '../domain/preferences';
import { fillProfileSnapshot, type Profile } from '../domain/profile';
import type { Database } from './database';
import { games } from './schema';
import { readSetting, writeSetting } from './settings-repository';

/** Stores `profile` and fills the values that games' snapshots lack. */
export function saveProfile(database: Database, profile: Profile): void {
  database.transaction((transaction) => {
    writeSetting(transaction, 'profile', profile);
    const rows = transaction
      .select({ id: games.id, snapshot: games.profileSnapshot, updatedAt: games.updatedAt })
      .from(games)
      .all();
    for (const { id, snapshot, updatedAt } of rows) {
      const profileSnapshot = fillProfileSnapshot(snapshot, profile);
      if (JSON.stringify(profileSnapshot) === JSON.stringify(snapshot)) continue;
      // 1 ms marks the game as changed without letting it win a merge against a player's later edit.
      const changes = { profileSnapshot, updatedAt: addMilliseconds(updatedAt, 1) };
      transaction.update(games).set(changes).where(eq(games.id, id)).run();
    }
  });
}

export function savePreference<Name extends keyof Preferences>(
  database: Database,
  name: Name,
  value: Preferences[Name]['value'],
  now: Instant,
): void {
  const preferences = readSetting(database, 'preferences');
  const updatedAt = getNextUpdatedAt(preferences[name].updatedAt, now);
  writeSetting(database, 'preferences', { ...preferences, [name]: { value, updatedAt } });
}
