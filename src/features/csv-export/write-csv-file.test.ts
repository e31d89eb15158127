import { parse } from 'papaparse';
import { buildGameMessage, buildGameMessages, sit, skate } from '../../../test/builders/game-builder';
import { buildProfile } from '../../../test/builders/profile-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { ignoreProgress, readSharedText } from '../../../test/support/backups';
import { createTestServices } from '../../../test/support/test-services';
import { deleteGame, updateGame } from '../../db/game-repository';
import { savePreference, saveProfile } from '../../db/profile-repository';
import { saveSeason } from '../../db/season-repository';
import { writeCsvFile } from './write-csv-file';

const NOW = '2027-01-10T12:00:00.000Z';

function createProServices(games = [buildGameMessage()]) {
  return createTestServices({ isPro: true, games });
}

async function exportText(services, seasonId = null, onProgress = ignoreProgress) {
  await (await writeCsvFile(services, seasonId, onProgress)).share();
  return readSharedText(services);
}

async function exportRows(...parameters) {
  const { data, errors } = parse(await exportText(...parameters), { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

test('writes a byte order mark, a header and a row, with CRLF', async () => {
  const services = await createProServices();
  saveProfile(services.database, buildProfile());

  expect(await exportText(services)).toBe(
    '\uFEFFDate,Start time,Title,Opponent,Season,Shifts,Time on ice (s),Bench time (s),Average shift (s),' +
      'Distance (m),Average speed (km/h),Average heart rate (bpm),Maximum heart rate (bpm),Recovery score,' +
      'Pace score,Effort score,Calories (kcal),Note\r\n' +
      '2027-01-09,20:15,Saturday game,,,2,120,120,60,600,18,155,170,75,100,54,51,\r\n',
  );
});

test('writes miles and mph for imperial units', async () => {
  const services = await createProServices();
  savePreference(services.database, 'units', 'imperial', NOW);

  expect(await exportRows(services)).toMatchObject([
    { 'Distance (mi)': '0.37', 'Average speed (mph)': '11.2' },
  ]);
});

test('leaves the cell of a missing value empty', async () => {
  const services = await createProServices([buildGameMessage({ segments: [sit(60)] })]);

  expect(await exportRows(services)).toMatchObject([
    { Shifts: '0', 'Average speed (km/h)': '', 'Pace score': '', 'Effort score': '', 'Calories (kcal)': '' },
  ]);
});

test("writes the date and time in the game's own time zone", async () => {
  const game = buildGameMessage({ startedAt: '2027-01-10T06:30:00.000Z', utcOffsetMin: -480 });

  expect(await exportRows(await createProServices([game]))).toMatchObject([
    { Date: '2027-01-09', 'Start time': '22:30' },
  ]);
});

test('keeps the columns intact for a title with a formula, a comma and quotes, and 4,606 m', async () => {
  const game = buildGameMessage({ segments: [skate(980, { speedKmh: 16.92 })] });
  const services = await createProServices([game]);
  updateGame(services.database, 'game-1', { title: '=SUM(A1), "Wölfe"' }, NOW);

  expect(await exportRows(services)).toMatchObject([
    { Title: `'=SUM(A1), "Wölfe"`, 'Distance (m)': '4606', 'Average speed (km/h)': '16.9' },
  ]);
});

test.each(['+2 on the night', '-1', '@home', '\tcmd', ' =1+1', '=1+1\nsecond line'])(
  'marks the note %j as text',
  async (note) => {
    const services = await createProServices();
    updateGame(services.database, 'game-1', { note }, NOW);

    expect(await exportRows(services)).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('lists the games oldest first', async () => {
  const rows = await exportRows(await createProServices(buildGameMessages(12)));

  expect([rows.length, rows[0].Date, rows[11].Date]).toEqual([12, '2026-12-29', '2027-01-09']);
});

test('omits a game that is deleted during the export', async () => {
  const services = await createProServices(buildGameMessages(20));

  const rows = await exportRows(services, null, (fraction) => {
    if (fraction === 0.5) deleteGame(services.database, 'game-20', NOW);
  });

  expect(rows).toHaveLength(19);
});

test.each([
  ['../Wölfe: 26/27?', 'shift-tracker-wölfe-26-27-DATE.csv'],
  ['🏒', 'shift-tracker-season-DATE.csv'],
])('names the file of the season %j %s', async (name, expectedFileName) => {
  const services = await createProServices();
  saveSeason(services.database, buildSeason({ name }));
  updateGame(services.database, 'game-1', { seasonId: 'winter' }, NOW);

  await exportText(services, 'winter');

  expect(services.files.sharedFiles[0].name.replace(/\d{4}-\d\d-\d\d/, 'DATE')).toBe(expectedFileName);
});

test('rejects without the pro entitlement', async () => {
  const services = await createTestServices({ games: buildGameMessages(4) });

  await expect(writeCsvFile(services, null, ignoreProgress)).rejects.toThrow('pro entitlement');
});
