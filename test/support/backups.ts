import { listGameVersions, listSeasonsIncludingDeleted, listTombstones } from '../../src/db/export-queries';
import { findGame, findGameRecord } from '../../src/db/game-queries';
import { readSetting } from '../../src/db/settings-repository';
import { exportBackup } from '../../src/features/backup/export-backup';
import { importBackup } from '../../src/features/backup/import-backup';
import { createPickedFile } from '../fakes/fake-file-client';

export function ignoreProgress() {}

/** Returns a picked file with `content`, which is text or bytes. */
export function buildPickedFile(content, { name = 'backup.json', mimeType = 'application/json' } = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return createPickedFile({ name, mimeType, bytes });
}

/** Returns the text of the last shared file, with its byte order mark if it has one. */
export function readSharedText({ files }) {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(files.sharedFiles.at(-1).bytes);
}

export async function exportBackupText(services, onProgress = ignoreProgress) {
  const { parts } = await exportBackup(services, onProgress);
  await parts[0].share();
  return readSharedText(services);
}

export function importFile(services, file, { areGamesKept = true, ...listener } = {}) {
  return importBackup(services, file, {
    onProgress: ignoreProgress,
    shouldKeepGames: async () => areGamesKept,
    ...listener,
  });
}

export function importText(services, text, options = {}) {
  return importFile(services, buildPickedFile(text), options);
}

export function listGameIds({ database }) {
  return listGameVersions(database).map(({ id }) => id);
}

/** Returns everything that a backup must carry, with the values that screens derive from it. */
export function readPlayerData({ database }) {
  return {
    games: listGameIds({ database }).map((id) => ({
      ...findGame(database, id),
      ...findGameRecord(database, id),
    })),
    deletedGames: listTombstones(database),
    seasons: listSeasonsIncludingDeleted(database),
    profile: readSetting(database, 'profile'),
    preferences: readSetting(database, 'preferences'),
  };
}
