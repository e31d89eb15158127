import { buildGameMessage } from '../../test/builders/game-builder';
import { buildProfile } from '../../test/builders/profile-builder';
import { openTestDatabase } from '../../test/support/test-services';
import { countGames, findGame, findGameRecord, findLatestReceivedAt } from './game-queries';
import { deleteGame, receiveGame, restoreGame, updateGame } from './game-repository';
import { saveProfile } from './profile-repository';
import { gameSamples } from './schema';

const NOW = '2027-01-10T12:00:00.000Z';
const MESSAGE = buildGameMessage();

let database;
beforeEach(async () => {
  database = await openTestDatabase();
  receiveGame(database, MESSAGE, NOW);
});

test('stores a received game with its samples', () => {
  expect(findGameRecord(database, MESSAGE.id)).toMatchObject({
    detectedShifts: MESSAGE.shifts,
    samples: MESSAGE.samples,
  });
});

test('keeps a rename when the watch resends the game', () => {
  updateGame(database, MESSAGE.id, { title: 'Final' }, NOW);

  receiveGame(database, MESSAGE, NOW);

  expect(findGame(database, MESSAGE.id).title).toBe('Final');
});

test('keeps a deletion when the watch resends the game', () => {
  deleteGame(database, MESSAGE.id, NOW);

  receiveGame(database, MESSAGE, NOW);

  expect(countGames(database)).toBe(0);
});

test('stores SQL in a title as text', () => {
  updateGame(database, MESSAGE.id, { title: "'); DROP TABLE games; --" }, NOW);

  expect(findGame(database, MESSAGE.id).title).toBe("'); DROP TABLE games; --");
});

test('recalculates the summary after a correction', () => {
  updateGame(database, MESSAGE.id, { correctedShifts: [{ startSec: 30, endSec: 70 }] }, NOW);

  expect(findGame(database, MESSAGE.id).summary).toMatchObject({ shiftCount: 1, toiSec: 40, distanceM: 200 });
});

test('increases updatedAt even when the clock is behind it', () => {
  updateGame(database, MESSAGE.id, { title: 'First' }, NOW);

  updateGame(database, MESSAGE.id, { title: 'Second' }, '2020-01-01T00:00:00.000Z');

  expect(findGame(database, MESSAGE.id).updatedAt).toBe('2027-01-10T12:00:00.001Z');
});

test('removes the samples of a deleted game', () => {
  deleteGame(database, MESSAGE.id, NOW);

  expect(database.select().from(gameSamples).all()).toEqual([]);
});

test('restores a deleted game with an updatedAt after the deletion', () => {
  const record = findGameRecord(database, MESSAGE.id);

  restoreGame(database, deleteGame(database, MESSAGE.id, NOW), NOW);

  expect(findGameRecord(database, MESSAGE.id)).toEqual({ ...record, updatedAt: '2027-01-10T12:00:00.001Z' });
});

test('restores a deleted game with its receivedAt', () => {
  const deletedAt = '2027-01-11T12:00:00.000Z';

  restoreGame(database, deleteGame(database, MESSAGE.id, deletedAt), deletedAt);

  expect(findLatestReceivedAt(database)).toBe(NOW);
});

test('fills an empty profile snapshot when the profile gains values', () => {
  saveProfile(database, buildProfile({ weightKg: 75 }));

  expect(findGame(database, MESSAGE.id).profileSnapshot.weightKg).toBe(75);
});

test('keeps the profile snapshot when the weight changes later', () => {
  saveProfile(database, buildProfile({ weightKg: 75 }));

  saveProfile(database, buildProfile({ weightKg: 90 }));

  expect(findGame(database, MESSAGE.id).profileSnapshot.weightKg).toBe(75);
});
