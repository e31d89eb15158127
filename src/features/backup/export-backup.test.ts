import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { createPickedFile } from '../../../test/fakes/fake-file-client';
import {
  exportBackupText,
  ignoreProgress,
  importFile,
  importText,
  listGameIds,
  readPlayerData,
} from '../../../test/support/backups';
import { createTestServices } from '../../../test/support/test-services';
import { hasProAccess } from '../../db/access';
import { deleteGame, receiveGame, updateGame } from '../../db/game-repository';
import { saveSeason } from '../../db/season-repository';
import { exportBackup } from './export-backup';

async function restoreOnNewPhone(text) {
  const newPhone = await createTestServices();
  await importText(newPhone, text);
  return newPhone;
}

/** Exports 20 games, and calls `change` when the first 10 are written. */
async function exportDuringChange(change) {
  const services = await createTestServices({ games: buildGameMessages(20) });
  const text = await exportBackupText(services, (fraction) => {
    if (fraction === 0.5) change(services.database, services.clock.getCurrentInstant());
  });
  return { services, newPhone: await restoreOnNewPhone(text) };
}

async function exportInParts(services) {
  const { parts } = await exportBackup(services, ignoreProgress, 4000);
  for (const part of parts) await part.share();
  return services.files.sharedFiles;
}

test('includes the games that are hidden from a free player', async () => {
  const services = await createTestServices({ games: buildGameMessages(5) });

  expect(JSON.parse(await exportBackupText(services)).games).toHaveLength(5);
});

test('does not carry the entitlement to another phone', async () => {
  const services = await createTestServices({ isPro: true });

  const newPhone = await restoreOnNewPhone(await exportBackupText(services));

  expect(hasProAccess(newPhone.database)).toBe(false);
});

test('includes a game that arrives during the export', async () => {
  const { newPhone } = await exportDuringChange((database, now) =>
    receiveGame(database, buildGameMessage({ id: 'late' }), now),
  );

  expect(listGameIds(newPhone)).toContain('late');
});

test('includes a season that is created and assigned during the export', async () => {
  const { services, newPhone } = await exportDuringChange((database, now) => {
    saveSeason(database, buildSeason());
    updateGame(database, 'game-20', { seasonId: 'winter' }, now);
  });

  expect(readPlayerData(newPhone)).toEqual(readPlayerData(services));
});

test.each([
  ['after', 'game-1', 20],
  ['before', 'game-20', 19],
])('stays importable when a game is deleted %s it is written', async (_, gameId, expectedGameCount) => {
  const { newPhone } = await exportDuringChange((database, now) => deleteGame(database, gameId, now));

  expect(listGameIds(newPhone)).toHaveLength(expectedGameCount);
});

test('numbers the files of a history that exceeds maxPartBytes', async () => {
  const files = await exportInParts(await createTestServices({ games: buildGameMessages(5) }));

  expect(files.map(({ name }) => name.replace(/\d{4}-\d\d-\d\d/, 'DATE'))).toEqual([
    'shift-tracker-backup-DATE.json',
    'shift-tracker-backup-DATE-part-2.json',
    'shift-tracker-backup-DATE-part-3.json',
  ]);
});

test('restores a history from its parts in any order', async () => {
  const services = await createTestServices({ games: buildGameMessages(5) });
  const newPhone = await createTestServices();

  for (const file of (await exportInParts(services)).reverse())
    await importFile(newPhone, createPickedFile(file));

  expect(readPlayerData(newPhone)).toEqual(readPlayerData(services));
});

test('reports the part number when the first of several parts is imported', async () => {
  const [firstPart] = await exportInParts(await createTestServices({ games: buildGameMessages(5) }));

  expect(await importFile(await createTestServices(), createPickedFile(firstPart))).toMatchObject({
    partNumber: 1,
  });
});
