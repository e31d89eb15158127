import { z } from 'zod';
import { runInBatches, type ProgressListener } from '../../data/run-in-batches';
import {
  mergeBackup,
  planBackupMerge,
  type MergeResult,
  type StagedBackup,
  type StagedGame,
} from '../../db/backup-repository';
import type { Database } from '../../db/database';
import { findGame } from '../../db/game-queries';
import { runWithStaging, stageGame } from '../../db/game-staging';
import { readSetting } from '../../db/settings-repository';
import {
  BACKUP_VERSION,
  backupGameSchema,
  backupHeaderSchema,
  backupSchema,
  calculateSamplesChecksum,
  type Backup,
} from '../../domain/backup';
import { selectProfile, type GameMergePlan } from '../../domain/backup-merge';
import { fillProfileSnapshot } from '../../domain/profile';
import type { PickedFile } from '../../services/file-client';
import type { Services } from '../../services/services';
import { BackupError } from './backup-error';
import { readBackupJson } from './read-backup-json';

/** The part of the progress that reading takes; validation takes the rest. */
const READ_FRACTION = 0.4;

export interface DeletionConflicts extends Pick<GameMergePlan, 'deletedOnPhone' | 'deletedInBackup'> {
  /** Returns the game from the phone, or else from the backup. */
  findGameById(gameId: string): StagedGame | undefined;
}

export interface ImportListener {
  onProgress: ProgressListener;
  /** Called before anything changes, if a deletion is newer than its game. True keeps the games. */
  shouldKeepGames(conflicts: DeletionConflicts): Promise<boolean>;
}

export interface ImportResult extends MergeResult {
  /** Null unless the backup was exported as several files. */
  partNumber: number | null;
}

function validate<Value>(schema: z.ZodType<Value>, json: unknown, path: PropertyKey[] = []): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  throw new BackupError('damaged', z.core.toDotPath([...path, ...(result.error.issues[0]?.path ?? [])]));
}

function validateBackup(json: unknown): Backup {
  if (!backupHeaderSchema.pick({ format: true }).safeParse(json).success)
    throw new BackupError('not-a-backup');
  if (validate(backupHeaderSchema, json).version > BACKUP_VERSION) throw new BackupError('newer-version');
  return validate(backupSchema, json);
}

function checkUniqueIds(records: readonly { id: string }[], path: string): void {
  if (new Set(records.map(({ id }) => id)).size < records.length) throw new BackupError('damaged', path);
}

async function stageBackup(
  database: Database,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  const seasonIds = new Set([null, ...backup.seasons.map(({ id }) => id)]);
  // mergeBackup would fill the snapshots too, but all in one blocking call.
  const profile = selectProfile(readSetting(database, 'profile'), backup.profile);
  const games: StagedGame[] = [];

  function stageJson(json: unknown): void {
    const { samples, samplesChecksum, ...game } = validate(backupGameSchema, json, ['games', games.length]);
    if (calculateSamplesChecksum(samples) !== samplesChecksum) {
      throw new BackupError('damaged', `games[${games.length}].samples`);
    }
    if (!seasonIds.has(game.seasonId)) throw new BackupError('damaged', `games[${games.length}].seasonId`);
    stageGame(database, {
      ...game,
      samples,
      profileSnapshot: fillProfileSnapshot(game.profileSnapshot, profile),
    });
    games.push(game);
  }

  await runInBatches(backup.games, (batch) => batch.forEach(stageJson), onProgress);
  checkUniqueIds(backup.seasons, 'seasons');
  checkUniqueIds([...games, ...backup.deletedGames], 'games');
  return { ...backup, games };
}

/** Merges `file` into the database. If the returned promise rejects, nothing has changed. */
export async function importBackup(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  file: PickedFile,
  { onProgress, shouldKeepGames }: ImportListener,
): Promise<ImportResult> {
  const backup = validateBackup(
    await readBackupJson(file, (fraction) => onProgress(fraction * READ_FRACTION)),
  );
  return runWithStaging(database, async () => {
    const stagedBackup = await stageBackup(database, backup, (fraction) =>
      onProgress(READ_FRACTION + fraction * (1 - READ_FRACTION)),
    );
    const plan = planBackupMerge(database, stagedBackup);
    const conflictIds = [...plan.deletedOnPhone, ...plan.deletedInBackup].map(({ id }) => id);
    const findGameById = (gameId: string): StagedGame | undefined =>
      findGame(database, gameId) ?? stagedBackup.games.find(({ id }) => id === gameId);
    const areGamesKept = conflictIds.length === 0 || (await shouldKeepGames({ ...plan, findGameById }));
    const confirmedDeletionIds = new Set(areGamesKept ? [] : conflictIds);
    return {
      ...mergeBackup(database, stagedBackup, confirmedDeletionIds, clock.getCurrentInstant()),
      partNumber: backup.partNumber > 1 || backup.hasNextPart ? backup.partNumber : null,
    };
  });
}
