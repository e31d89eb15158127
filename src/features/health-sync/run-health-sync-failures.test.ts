import fc from 'fast-check';
import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import {
  createEnabledServices,
  createSyncedServices,
  listRecordTypes,
  listWorkoutIds,
  syncPastGames,
} from '../../../test/support/health-sync';
import { listGames } from '../../db/game-queries';
import { deleteGame, restoreGame, updateGame } from '../../db/game-repository';
import { RETRY_DELAYS_MS } from '../../db/health-sync-repository';
import { readSetting, writeSetting } from '../../db/settings-repository';
import { getGameTitle } from '../../domain/game-labels';
import { HEALTH_RECORD_TYPES } from '../../domain/health-records';
import { HealthStoreError } from '../../services/health-store';
import { BATCH_SIZE, runHealthSync } from './run-health-sync';

const DAY_MS = 24 * 60 * 60_000;

function runAfter(services, delayMs) {
  services.clock.advanceTime(delayMs);
  return runHealthSync(services);
}

async function createFailingServices(options) {
  const services = await createEnabledServices(options);
  services.health.failWrites();
  await syncPastGames(services);
  return services;
}

test('the retry after a failed heart-rate write leaves one record of each type', async () => {
  const services = await createEnabledServices();
  services.health.failWrites('HeartRate');
  await syncPastGames(services);

  services.health.acceptWrites();
  await runAfter(services, RETRY_DELAYS_MS[0]);

  expect(listRecordTypes(services)).toEqual(HEALTH_RECORD_TYPES);
});

test('does not retry before the delay has passed', async () => {
  const services = await createFailingServices();

  const result = await runAfter(services, RETRY_DELAYS_MS[0] - 1);

  expect(services.health.writeCount).toBe(1);
  expect(result.nextAttemptAt).toBe('2027-01-10T12:01:00.000Z');
});

test('reports the failure on the third attempt', async () => {
  const services = await createFailingServices();

  expect(await runAfter(services, RETRY_DELAYS_MS[0])).toMatchObject({ failedCount: 0 });
  expect(await runAfter(services, RETRY_DELAYS_MS[1])).toMatchObject({ failedCount: 1, nextAttemptAt: null });
});

test('makes no fourth attempt', async () => {
  const services = await createFailingServices();

  for (let runIndex = 0; runIndex < 5; runIndex++) await runAfter(services, DAY_MS);

  expect(services.health.writeCount).toBe(3);
});

test('syncing past games resets the attempt limit', async () => {
  const services = await createFailingServices();
  await runAfter(services, DAY_MS);
  await runAfter(services, DAY_MS);

  services.health.acceptWrites();
  await syncPastGames(services);

  expect(listWorkoutIds(services)).toEqual(['game-game-1']);
});

test('counts an attempt while Health Connect is unavailable', async () => {
  const services = await createEnabledServices();
  services.health.availability = 'update-required';
  await syncPastGames(services);
  await runAfter(services, DAY_MS);

  expect(await runAfter(services, DAY_MS)).toMatchObject({ failedCount: 1, isRevoked: false });
});

test('stops at the first batch when Health Connect fails', async () => {
  const services = await createFailingServices({ games: buildGameMessages(3 * BATCH_SIZE) });

  expect(services.health.writeCount).toBe(1);
});

test('an invalid record does not hold back the rest of its batch', async () => {
  const services = await createEnabledServices({ games: buildGameMessages(3) });
  services.health.beforeWrite = async (_, clientRecordIds) => {
    if (clientRecordIds.includes('game-game-2')) throw new HealthStoreError('invalid-record', 'Rejected');
  };

  await syncPastGames(services);

  expect(listWorkoutIds(services)).toEqual(['game-game-1', 'game-game-3']);
});

test('defers a game that ends in the future until its end', async () => {
  const games = [buildGameMessage({ startedAt: '2027-01-11T11:54:00.000Z' })];
  const services = await createEnabledServices({ games });

  expect(await syncPastGames(services)).toMatchObject({ nextAttemptAt: '2027-01-11T12:00:00.000Z' });
  expect(services.health.writeCount).toBe(0);

  await runAfter(services, DAY_MS);
  expect(listWorkoutIds(services)).toEqual(['game-game-1']);
});

test('turns the toggle off after a revocation, also with nothing to send', async () => {
  const services = await createSyncedServices();
  services.health.grantedTypes = [];

  expect(await runHealthSync(services)).toMatchObject({ isRevoked: true });
  expect(readSetting(services.database, 'healthSync')).toBe('revoked');
});

test('stops after the current batch when the toggle is turned off', async () => {
  const services = await createEnabledServices({ games: buildGameMessages(2 * BATCH_SIZE) });
  services.health.beforeWrite = async () => writeSetting(services.database, 'healthSync', 'off');

  await syncPastGames(services);

  expect(listWorkoutIds(services)).toHaveLength(BATCH_SIZE);
});

test('converges on the games after any order of edits, deletions, undos and failures', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('rename', 'delete'),
    gameId: fc.constantFrom('game-1', 'game-2', 'game-3'),
    failingType: fc.constantFrom(null, ...HEALTH_RECORD_TYPES),
    isFollowedByRun: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 12 }), async (steps) => {
    const services = await createSyncedServices({ games: buildGameMessages(3) });
    const { database, health, clock } = services;
    const deletedRecords = new Map();
    for (const [index, { action, gameId, failingType, isFollowedByRun }] of steps.entries()) {
      const now = clock.getCurrentInstant();
      const deletedRecord = deletedRecords.get(gameId);
      if (deletedRecords.delete(gameId)) restoreGame(database, deletedRecord, now);
      else if (action === 'delete') deletedRecords.set(gameId, deleteGame(database, gameId, now));
      else updateGame(database, gameId, { title: `Title ${index}` }, now);
      if (failingType) health.failWrites(failingType);
      if (isFollowedByRun) await runAfter(services, DAY_MS);
      health.acceptWrites();
    }

    await syncPastGames(services);

    const games = listGames(database, { limit: 3 });
    const titles = health.listRecords('ExerciseSession').map(({ title }) => title);
    expect(titles.sort()).toEqual(games.map(getGameTitle).sort());
    expect(health.listRecords()).toHaveLength(games.length * HEALTH_RECORD_TYPES.length);
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
