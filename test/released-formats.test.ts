import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { hasProAccess } from '../src/db/access';
import { buildPickedFile, exportBackupText, importFile, importText, readPlayerData } from './support/backups';
import { createTestServices, openTestDatabase } from './support/test-services';

// The files in test/fixtures were written by a released version. Never regenerate them: add new ones.

const VERSION_1_DATA = {
  games: [
    {
      id: 'paused',
      startedAt: '2027-01-02T18:00:00.000Z',
      utcOffsetMin: 60,
      seasonName: 'Winter League',
      summary: { shiftCount: 2, toiSec: 90, benchSec: 70, distanceM: 400 },
    },
    {
      id: 'game-2',
      seasonName: null,
      correctedShifts: [{ startSec: 25, endSec: 95 }],
      summary: { shiftCount: 1, toiSec: 70 },
    },
    {
      id: 'game-3',
      title: 'Finale 🏒',
      opponent: 'Wölfe',
      note: 'Won "4:3"\n[OT] {\\',
      profileSnapshot: { weightKg: 75, age: 35 },
      summary: { avgHr: 155, recoveryScore: 75, paceScore: 100 },
    },
  ],
  deletedGames: [{ id: 'game-1' }],
  seasons: [
    { name: 'Summer Cup', deletedAt: '2027-01-10T12:00:00.000Z' },
    { name: 'Winter League', type: 'regular', startDate: '2026-10-01', deletedAt: null },
  ],
  profile: { weightKg: 75, heightCm: 181, age: 35, sex: 'm', maxHr: null },
  preferences: { targetShiftSec: { value: 60 } },
};

function readFixture(name) {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures', name)));
}

async function openVersion1Database() {
  return { ...(await createTestServices()), database: await openTestDatabase(readFixture('database-v1.db')) };
}

test('imports a version 1 backup', async () => {
  const services = await createTestServices();

  await importFile(services, buildPickedFile(readFixture('backup-v1.json')));

  expect(readPlayerData(services)).toMatchObject(VERSION_1_DATA);
});

test('opens a version 1 database', async () => {
  expect(readPlayerData(await openVersion1Database())).toMatchObject(VERSION_1_DATA);
});

test('keeps the entitlement of a version 1 database', async () => {
  expect(hasProAccess((await openVersion1Database()).database)).toBe(true);
});

test('exports an importable backup from a version 1 database', async () => {
  const newPhone = await createTestServices();

  await importText(newPhone, await exportBackupText(await openVersion1Database()));

  expect(readPlayerData(newPhone)).toMatchObject(VERSION_1_DATA);
});
