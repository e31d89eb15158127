import fc from 'fast-check';
import { buildGameMessage, buildGameMessages, pause, sit, skate } from '../../../test/builders/game-builder';
import { addPlayerHistory } from '../../../test/builders/player-history';
import { buildProfile } from '../../../test/builders/profile-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { exportBackupText, importText, listGameIds, readPlayerData } from '../../../test/support/backups';
import { createTestServices } from '../../../test/support/test-services';
import { deleteGame, receiveGame, updateGame } from '../../db/game-repository';
import { savePreference, saveProfile } from '../../db/profile-repository';
import { saveSeason } from '../../db/season-repository';
import { addMilliseconds } from '../../domain/instant';
import { BackupError } from './backup-error';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

// Few distinct ids and instants, so that two histories overlap and tie.
const instant = fc.nat(3).map((hourCount) => addMilliseconds('2027-01-10T08:00:00Z', hourCount * 3_600_000));
const playerText = fc.string({ unit: 'grapheme', maxLength: 4 });
const segment = fc
  .tuple(fc.constantFrom(skate, sit, pause), fc.integer({ min: 1, max: 70 }))
  .map(([buildSegment, durationSec]) => buildSegment(durationSec));
const game = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  segments: fc.array(segment, { maxLength: 5 }),
  changes: fc.record({ title: playerText, note: playerText, correctedShifts: fc.constantFrom(null, []) }),
  editedAt: fc.option(instant, { freq: 2 }),
  deletedAt: fc.option(instant, { freq: 2 }),
});
const history = fc.record({
  games: fc.uniqueArray(game, { selector: ({ id }) => id }),
  season: fc.option(fc.record({ updatedAt: instant, deletedAt: fc.option(instant, { freq: 2 }) })),
  profile: fc.option(fc.record({ weightKg: fc.constantFrom(null, 70, 82.5), updatedAt: instant }), {
    freq: 2,
  }),
  unitsChangedAt: fc.option(instant),
});

async function createPhone({ games, season, profile, unitsChangedAt }) {
  const services = await createTestServices();
  const { database, clock } = services;
  if (season) saveSeason(database, buildSeason(season));
  if (unitsChangedAt) savePreference(database, 'units', 'imperial', unitsChangedAt);
  for (const { id, segments, changes, editedAt, deletedAt } of games) {
    receiveGame(database, buildGameMessage({ id, segments }), clock.getCurrentInstant());
    if (editedAt) updateGame(database, id, changes, editedAt);
    if (deletedAt) deleteGame(database, id, deletedAt);
  }
  if (profile) saveProfile(database, buildProfile(profile));
  return services;
}

test('export then import is the identity', async () => {
  await fc.assert(
    fc.asyncProperty(history, async (sourceHistory) => {
      const source = await createPhone(sourceHistory);
      const newPhone = await createTestServices();

      await importText(newPhone, await exportBackupText(source));

      expect(readPlayerData(newPhone)).toEqual(readPlayerData(source));
    }),
    PROPERTY_OPTIONS,
  );
});

test('importing twice equals importing once', async () => {
  await fc.assert(
    fc.asyncProperty(history, history, fc.boolean(), async (sourceHistory, phoneHistory, areGamesKept) => {
      const text = await exportBackupText(await createPhone(sourceHistory));
      const phone = await createPhone(phoneHistory);
      await importText(phone, text, { areGamesKept });
      const dataAfterFirstImport = readPlayerData(phone);

      await importText(phone, text, { areGamesKept });

      expect(readPlayerData(phone)).toEqual(dataAfterFirstImport);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no game of either side is lost unless the player confirms its deletion', async () => {
  await fc.assert(
    fc.asyncProperty(history, history, async (sourceHistory, phoneHistory) => {
      const source = await createPhone(sourceHistory);
      const phone = await createPhone(phoneHistory);
      const expectedIds = new Set([...listGameIds(source), ...listGameIds(phone)]);

      await importText(phone, await exportBackupText(source), { areGamesKept: true });

      expect(new Set(listGameIds(phone))).toEqual(expectedIds);
    }),
    PROPERTY_OPTIONS,
  );
});

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(({ 0: match, index }) => ({ index, length: match.length }));
}

/** Returns an arbitrary copy of `text` that is truncated, overwritten, or has a wrong key or value. */
function damageText(text) {
  const index = fc.nat(text.trimEnd().length - 1);
  const replace = (ranges, replacement) =>
    fc
      .constantFrom(...ranges)
      .map((range) => text.slice(0, range.index) + replacement + text.slice(range.index + range.length));
  return fc.oneof(
    index.map((endIndex) => text.slice(0, endIndex)),
    index.map((startIndex) => `${text.slice(0, startIndex)}\0${text.slice(startIndex + 1)}`),
    replace(listMatches(text, /"\w+":/g), '"unknown":'),
    replace(listMatches(text, /(?<=":)(\d+|null|true|false|"[^"\\]*")/g), '{}'),
    replace(listMatches(text, /(?<="(heartRate|acceleration|cadence|speed)":")..../g), ''),
    replace(listMatches(text, /(?<="(heartRate|acceleration|cadence|speed)":")..../g), 'Flip'),
  );
}

test('any damaged backup is rejected and changes nothing', async () => {
  const source = await createTestServices();
  addPlayerHistory(source);
  const phone = await createTestServices({ games: buildGameMessages(2) });
  const dataBefore = readPlayerData(phone);

  await fc.assert(
    fc.asyncProperty(damageText(await exportBackupText(source)), async (text) => {
      await expect(importText(phone, text, { areGamesKept: false })).rejects.toBeInstanceOf(BackupError);

      expect(readPlayerData(phone)).toEqual(dataBefore);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});
