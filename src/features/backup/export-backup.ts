import { runInBatches, type ProgressListener } from '../../data/run-in-batches';
import { listGameVersions } from '../../db/export-queries';
import { findGameRecord } from '../../db/game-queries';
import { MAX_BACKUP_BYTES } from '../../domain/backup';
import type { Instant } from '../../domain/instant';
import { calculateSum } from '../../domain/statistics';
import type { OutputFile } from '../../services/file-client';
import type { Services } from '../../services/services';
import { BackupWriter } from './backup-writer';

/** Leaves room under the import limit for the last game, the seasons, and indentation added by an editor. */
const MAX_PART_BYTES = 0.8 * MAX_BACKUP_BYTES;

export interface ExportedBackup {
  /** One file, unless the history is too large for one. Each is a valid backup of some of the games. */
  parts: OutputFile[];
  gameCount: number;
  sizeBytes: number;
  /** The backup holds every game that the phone had at this instant. */
  completedAt: Instant;
}

/** Writes the profile, the preferences, the seasons and every game, hidden ones included. */
export async function exportBackup(
  { database, clock, files }: Pick<Services, 'database' | 'clock' | 'files'>,
  onProgress: ProgressListener,
  maxPartBytes = MAX_PART_BYTES,
): Promise<ExportedBackup> {
  const exportedAt = clock.getCurrentInstant();
  let writer = new BackupWriter(files, exportedAt, 1);
  const writers = [writer];
  const exportedIds = new Set<string>();

  function exportGame(gameId: string): void {
    const game = findGameRecord(database, gameId);
    // The game may have been deleted since it was listed.
    if (!game) return;
    if (writer.sizeBytes > maxPartBytes) {
      writer.end(database, true);
      writer = new BackupWriter(files, exportedAt, writers.length + 1);
      writers.push(writer);
    }
    writer.writeGame(game);
    exportedIds.add(gameId);
  }

  const listRemainingIds = (): string[] =>
    listGameVersions(database)
      .map(({ id }) => id)
      .filter((id) => !exportedIds.has(id));

  await runInBatches(listRemainingIds(), (gameIds) => gameIds.forEach(exportGame), onProgress);
  // These games arrived from the watch during the export.
  listRemainingIds().forEach(exportGame);
  writer.end(database, false);
  return {
    parts: writers.map(({ file }) => file),
    gameCount: exportedIds.size,
    sizeBytes: calculateSum(writers.map(({ sizeBytes }) => sizeBytes)),
    completedAt: clock.getCurrentInstant(),
  };
}
