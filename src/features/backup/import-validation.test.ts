import { buildGameMessages } from '../../../test/builders/game-builder';
import { addPlayerHistory } from '../../../test/builders/player-history';
import {
  buildPickedFile,
  exportBackupText,
  importFile,
  importText,
  listGameIds,
  readPlayerData,
} from '../../../test/support/backups';
import { createTestServices } from '../../../test/support/test-services';
import { MAX_BACKUP_BYTES } from '../../domain/backup';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10);

let source;
let text;
let phone;

beforeAll(async () => {
  source = await createTestServices();
  addPlayerHistory(source);
  text = await exportBackupText(source);
});

beforeEach(async () => {
  phone = await createTestServices();
});

function editBackup(edit) {
  const backup = JSON.parse(text);
  edit(backup);
  return JSON.stringify(backup);
}

test.each([
  ['a byte order mark', () => `\uFEFF${text}`],
  ['CRLF line endings', () => text.replaceAll('\n', '\r\n')],
  ['indentation', () => JSON.stringify(JSON.parse(text), null, 4)],
  ['reversed keys', () => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()))],
  ['UTC offsets', () => text.replaceAll('T19:15:00.000Z', 'T20:15:00+01:00')],
  ['an unknown key', () => editBackup((backup) => (backup.comment = [{ author: 'me' }]))],
])('imports a backup saved again with %s as the original', async (_, getText) => {
  await importText(phone, getText());

  expect(readPlayerData(phone)).toEqual(readPlayerData(source));
});

test('decodes a character that spans two chunks', async () => {
  const emojiOffset = Buffer.from(text).indexOf('🏒');
  const padding = ' '.repeat(256 * 1024 - emojiOffset - 2);

  await importText(phone, padding + text);

  expect(readPlayerData(phone)).toEqual(readPlayerData(source));
});

test.each([
  ['an empty file', 'empty', () => buildPickedFile('')],
  ['a photo', 'image', () => buildPickedFile(JPEG_BYTES, { name: 'IMG_1.jpg', mimeType: 'image/jpeg' })],
  ['a CSV export', 'csv', () => buildPickedFile('\uFEFFDate,Title\r\n', { name: 'Games.CSV' })],
  ['a text file', 'not-a-backup', () => buildPickedFile('Tape, laces')],
  ["another app's JSON", 'not-a-backup', () => buildPickedFile('{"version":1,"workouts":[]}')],
  ['a truncated backup', 'truncated', () => buildPickedFile(text.slice(0, text.length / 2))],
  ['a backup in UTF-16', 'not-utf-8', () => buildPickedFile(Buffer.from(`\uFEFF${text}`, 'utf16le'))],
  ['a backup in Latin-1', 'not-utf-8', () => buildPickedFile(Buffer.from(text.replace('🏒', ''), 'latin1'))],
  ['a backup with a syntax error', 'damaged', () => buildPickedFile(text.replace('"title":', '"title"'))],
  [
    'a version 2 backup with another structure',
    'newer-version',
    () => buildPickedFile('{"format":"hockey-shift-tracker-backup","version":2,"games":{}}'),
  ],
  [
    'a file that cannot be opened',
    'unreadable',
    () => ({ ...buildPickedFile(text), open: () => Promise.reject() }),
  ],
])('rejects %s as %s', async (_, problem, getFile) => {
  await expect(importFile(phone, getFile())).rejects.toMatchObject({ problem });
});

test.each([
  ['games[1].samples.speed', (backup) => (backup.games[1].samples.speed = '!')],
  ['games[2]', (backup) => (backup.games[2].durationSec += 1)],
  ['games[0].seasonId', (backup) => (backup.seasons = [])],
  ['games', (backup) => backup.games.push(backup.games[0])],
  ['seasons', (backup) => backup.seasons.push(backup.seasons[0])],
  ['version', (backup) => (backup.version = '1')],
  ['profile.weightKg', (backup) => (backup.profile.weightKg = -1)],
])('names %s as the invalid value', async (path, edit) => {
  await expect(importText(phone, editBackup(edit))).rejects.toMatchObject({ problem: 'damaged', path });
});

test('refuses a file over 100 MB without opening it', async () => {
  const file = { ...buildPickedFile(text), sizeBytes: MAX_BACKUP_BYTES + 1, open: jest.fn() };

  await expect(importFile(phone, file)).rejects.toMatchObject({ problem: 'too-large' });

  expect(file.open).not.toHaveBeenCalled();
});

test('imports a file whose size the provider does not report', async () => {
  await importFile(phone, { ...buildPickedFile(text), sizeBytes: null });

  expect(listGameIds(phone)).toHaveLength(3);
});

test('imports none of 25 games when the last one is invalid', async () => {
  const backup = JSON.parse(
    await exportBackupText(await createTestServices({ games: buildGameMessages(25) })),
  );
  backup.games[24].startedAt = 'yesterday';

  await expect(importText(phone, JSON.stringify(backup))).rejects.toThrow('games[24].startedAt');

  expect(listGameIds(phone)).toEqual([]);
});

test('imports a valid backup after an invalid one', async () => {
  const invalidText = editBackup((backup) => (backup.games[2] = null));
  await expect(importText(phone, invalidText)).rejects.toThrow('games[2]');

  await importText(phone, text);

  expect(readPlayerData(phone)).toEqual(readPlayerData(source));
});
