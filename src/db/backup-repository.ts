import { inArray, sql } from 'drizzle-orm';
import type { Backup, Tombstone } from '../domain/backup';
import { planGameMerge, selectNewerRecords, selectProfile, type GameMergePlan } from '../domain/backup-merge';
import type { GameRecord } from '../domain/game';
import { EPOCH, getNextUpdatedAt, type Instant } from '../domain/instant';
import { mergePreferences } from '../domain/preferences';
import type { Database } from './database';
import { listGameVersions, listSeasonsIncludingDeleted, listTombstones } from './export-queries';
import { copyStagedGames, selectIds } from './game-staging';
import { saveProfile } from './profile-repository';
import { deletedGames, games } from './schema';
import { saveSeason } from './season-repository';
import { readSetting, writeSetting } from './settings-repository';

export type StagedGame = Omit<GameRecord, 'samples'>;

/** A validated backup whose games are in the staging tables. */
export interface StagedBackup extends Omit<Backup, 'games'> {
  games: StagedGame[];
}

export interface MergeResult {
  addedGameCount: number;
  updatedGameCount: number;
  /** Games that the phone already had, or that stay deleted. */
  skippedGameCount: number;
  removedGameCount: number;
  changedSeasonCount: number;
  isProfileRestored: boolean;
}

export function planBackupMerge(database: Database, backup: StagedBackup): GameMergePlan {
  return planGameMerge({ games: listGameVersions(database), deletedGames: listTombstones(database) }, backup);
}

function listIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function applyTombstones(database: Database, tombstones: readonly Tombstone[]): void {
  database
    .delete(games)
    .where(inArray(games.id, selectIds(listIds(tombstones))))
    .run();
  database.run(sql`
    INSERT OR REPLACE INTO ${deletedGames} (id, deleted_at)
    SELECT value ->> 'id', value ->> 'deletedAt' FROM json_each(${JSON.stringify(tombstones)})`);
}

/** Dates the games of `tombstones` after their deletion, so that they win a later merge. */
function overruleTombstones(database: Database, tombstones: readonly Tombstone[], now: Instant): void {
  const latestDeletedAt = tombstones.reduce(
    (latest, { deletedAt }) => (deletedAt > latest ? deletedAt : latest),
    EPOCH,
  );
  database
    .update(games)
    .set({ updatedAt: getNextUpdatedAt(latestDeletedAt, now) })
    .where(inArray(games.id, selectIds(listIds(tombstones))))
    .run();
}

function mergeGames(
  database: Database,
  backup: StagedBackup,
  confirmedDeletionIds: ReadonlySet<string>,
  now: Instant,
): Omit<MergeResult, 'changedSeasonCount' | 'isProfileRestored'> {
  const plan = planBackupMerge(database, backup);
  const restored = plan.deletedOnPhone.filter(({ id }) => !confirmedDeletionIds.has(id));
  const kept = plan.deletedInBackup.filter(({ id }) => !confirmedDeletionIds.has(id));
  const removed = plan.deletedInBackup.filter(({ id }) => confirmedDeletionIds.has(id));
  const addedIds = [...plan.addedIds, ...listIds(restored)];

  copyStagedGames(database, [...addedIds, ...plan.updatedIds]);
  database
    .delete(deletedGames)
    .where(inArray(deletedGames.id, selectIds(addedIds)))
    .run();
  overruleTombstones(database, [...restored, ...kept], now);
  applyTombstones(database, [...plan.newTombstones, ...removed]);
  return {
    addedGameCount: addedIds.length,
    updatedGameCount: plan.updatedIds.length,
    skippedGameCount: plan.skippedIds.length + plan.deletedOnPhone.length - restored.length,
    removedGameCount: removed.length,
  };
}

/**
 * Merges `backup` with the database as it is now, in one transaction. A deletion wins over a game only if its id
 * is in `confirmedDeletionIds`.
 */
export function mergeBackup(
  database: Database,
  backup: StagedBackup,
  confirmedDeletionIds: ReadonlySet<string>,
  now: Instant,
): MergeResult {
  return database.transaction((transaction) => {
    const changedSeasons = selectNewerRecords(listSeasonsIncludingDeleted(transaction), backup.seasons);
    changedSeasons.forEach((season) => saveSeason(transaction, season));
    const gameCounts = mergeGames(transaction, backup, confirmedDeletionIds, now);

    const profile = selectProfile(readSetting(transaction, 'profile'), backup.profile);
    saveProfile(transaction, profile);
    const preferences = mergePreferences(readSetting(transaction, 'preferences'), backup.preferences);
    writeSetting(transaction, 'preferences', preferences);
    writeSetting(transaction, 'isOnboardingComplete', true);
    return {
      ...gameCounts,
      changedSeasonCount: changedSeasons.filter(({ deletedAt }) => deletedAt === null).length,
      isProfileRestored: profile === backup.profile,
    };
  });
}
