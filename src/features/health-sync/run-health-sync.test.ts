import {
  buildGameMessage,
  buildGameMessages,
  buildGameRecord,
  skate,
} from '../../../test/builders/game-builder';
import { buildProfile } from '../../../test/builders/profile-builder';
import { exportBackupText, importText } from '../../../test/support/backups';
import {
  createEnabledServices,
  createSyncedServices,
  listRecordTypes,
  listWorkoutIds,
  syncPastGames,
} from '../../../test/support/health-sync';
import { createTestServices } from '../../../test/support/test-services';
import { deleteGame, receiveGame, restoreGame, saveGame, updateGame } from '../../db/game-repository';
import { getHealthSyncCounts } from '../../db/health-sync-queries';
import { saveProfile } from '../../db/profile-repository';
import { writeSetting } from '../../db/settings-repository';
import { HEALTH_RECORD_TYPES } from '../../domain/health-records';
import { enableHealthSync } from './health-sync-settings';
import { BATCH_SIZE, runHealthSync } from './run-health-sync';

const NOW = '2027-01-10T12:00:00.000Z';

describe('which games are synced', () => {
  test('turning the toggle on syncs no past game', async () => {
    const services = await createEnabledServices();

    await runHealthSync(services);

    expect(listWorkoutIds(services)).toEqual([]);
  });

  test('syncs a game that arrives while the toggle is on', async () => {
    const services = await createEnabledServices();

    receiveGame(services.database, buildGameMessage({ id: 'new' }), NOW);
    await runHealthSync(services);

    expect(listWorkoutIds(services)).toEqual(['game-new']);
  });

  test('does not sync a game that arrived while the toggle was off', async () => {
    const services = await createEnabledServices();
    writeSetting(services.database, 'healthSync', 'off');
    receiveGame(services.database, buildGameMessage({ id: 'new' }), NOW);

    await enableHealthSync(services);
    await runHealthSync(services);

    expect(listWorkoutIds(services)).toEqual([]);
  });

  test('syncs a game from a backup only as a past game', async () => {
    const services = await createEnabledServices({ games: [] });
    saveGame(services.database, buildGameRecord({ id: 'imported' }));

    await runHealthSync(services);
    expect(listWorkoutIds(services)).toEqual([]);

    await syncPastGames(services);
    expect(listWorkoutIds(services)).toEqual(['game-imported']);
  });

  test('leaves a game of zero length out of the sync and the counts', async () => {
    const games = [buildGameMessage({ id: 'empty', segments: [] }), buildGameMessage({ id: 'full' })];
    const services = await createSyncedServices({ games });

    expect(listWorkoutIds(services)).toEqual(['game-full']);
    expect(getHealthSyncCounts(services.database, NOW)).toMatchObject({
      gameCount: 1,
      sentCount: 1,
      failedCount: 0,
    });
  });

  test('syncing past games again restores a workout that was deleted in Health Connect', async () => {
    const services = await createSyncedServices();
    await services.health.deleteRecord('ExerciseSession', 'game-game-1');

    await syncPastGames(services);

    expect(listWorkoutIds(services)).toEqual(['game-game-1']);
  });

  test('does not ask a free player for permission', async () => {
    const services = await createTestServices();

    expect(await enableHealthSync(services)).toBe('locked');
    expect(services.health.grantedTypes).toEqual([]);
  });

  test('writes nothing after a refund', async () => {
    const services = await createEnabledServices();
    writeSetting(services.database, 'entitlement', null);

    receiveGame(services.database, buildGameMessage({ id: 'new' }), NOW);
    await syncPastGames(services);

    expect(services.health.writeCount).toBe(0);
  });
});

describe('records', () => {
  test('writes the session, the heart rate and the calories', async () => {
    expect(listRecordTypes(await createSyncedServices())).toEqual(HEALTH_RECORD_TYPES);
  });

  test('writes a game without heart rate and profile as a session alone', async () => {
    const games = [buildGameMessage({ segments: [skate(60, { bpm: null })] })];

    expect(listRecordTypes(await createSyncedServices({ games, profile: null }))).toEqual([
      'ExerciseSession',
    ]);
  });

  test('leaves out a record type that the player did not allow', async () => {
    const services = await createEnabledServices();
    services.health.grantedTypes = ['ExerciseSession', 'TotalCaloriesBurned'];

    await syncPastGames(services);

    expect(listRecordTypes(services)).toEqual(['ExerciseSession', 'TotalCaloriesBurned']);
  });

  test('makes one call per record type for a batch', async () => {
    const services = await createSyncedServices({ games: buildGameMessages(2 * BATCH_SIZE) });

    expect(services.health.writeCount).toBe(2 * HEALTH_RECORD_TYPES.length);
  });

  test('writes nothing when nothing changed', async () => {
    const services = await createSyncedServices();
    services.health.writeCount = 0;

    await runHealthSync(services);

    expect(services.health.writeCount).toBe(0);
  });
});

describe('changes', () => {
  test('a rename leaves one workout with the new title', async () => {
    const services = await createSyncedServices();

    updateGame(services.database, 'game-1', { title: 'Final' }, NOW);
    await runHealthSync(services);

    expect(services.health.listRecords('ExerciseSession')).toMatchObject([{ title: 'Final' }]);
  });

  test('a rename during the write is sent by the next run', async () => {
    const services = await createEnabledServices();
    services.health.beforeWrite = async () => {
      services.health.acceptWrites();
      updateGame(services.database, 'game-1', { title: 'Final' }, NOW);
    };

    await syncPastGames(services);
    await runHealthSync(services);

    expect(services.health.listRecords('ExerciseSession')).toMatchObject([{ title: 'Final' }]);
  });

  test('filling in the profile adds the calories', async () => {
    const services = await createSyncedServices({ profile: null });

    saveProfile(services.database, buildProfile());
    await runHealthSync(services);

    expect(listRecordTypes(services)).toEqual(HEALTH_RECORD_TYPES);
  });

  test('a correction updates the calories', async () => {
    const games = [buildGameMessage({ segments: [skate(600, { bpm: 150 })] })];
    const services = await createSyncedServices({ games });

    updateGame(services.database, 'game-1', { correctedShifts: [{ startSec: 0, endSec: 120 }] }, NOW);
    await runHealthSync(services);

    expect(services.health.listRecords('TotalCaloriesBurned')).toMatchObject([{ energy: { value: 29 } }]);
  });

  test('removing every shift removes the calories', async () => {
    const services = await createSyncedServices();

    updateGame(services.database, 'game-1', { correctedShifts: [] }, NOW);
    await runHealthSync(services);

    expect(listRecordTypes(services)).toEqual(['ExerciseSession', 'HeartRate']);
  });
});

describe('deletion', () => {
  test('removes every record of the game', async () => {
    const services = await createSyncedServices();

    deleteGame(services.database, 'game-1', NOW);
    await runHealthSync(services);

    expect(listRecordTypes(services)).toEqual([]);
  });

  test('removes the records with the toggle off', async () => {
    const services = await createSyncedServices();
    writeSetting(services.database, 'healthSync', 'off');

    deleteGame(services.database, 'game-1', NOW);
    await runHealthSync(services);

    expect(listRecordTypes(services)).toEqual([]);
  });

  test('removes the records that an earlier installation wrote', async () => {
    const { health } = await createSyncedServices();
    const services = { ...(await createEnabledServices()), health };

    deleteGame(services.database, 'game-1', NOW);
    await runHealthSync(services);

    expect(listRecordTypes(services)).toEqual([]);
  });

  test('removes the records of a game that an imported backup deletes', async () => {
    const services = await createSyncedServices();
    const otherPhone = await createTestServices({ games: buildGameMessages(1) });
    deleteGame(otherPhone.database, 'game-1', NOW);

    await importText(services, await exportBackupText(otherPhone), { areGamesKept: false });
    await runHealthSync(services);

    expect(listRecordTypes(services)).toEqual([]);
  });

  test('Undo writes the records again', async () => {
    const services = await createSyncedServices();
    const record = deleteGame(services.database, 'game-1', NOW);
    await runHealthSync(services);

    restoreGame(services.database, record, NOW);
    await runHealthSync(services);

    expect(listRecordTypes(services)).toEqual(HEALTH_RECORD_TYPES);
  });

  test('Undo does not sync a game that was never synced', async () => {
    const services = await createEnabledServices();
    const record = deleteGame(services.database, 'game-1', NOW);
    await runHealthSync(services);

    restoreGame(services.database, record, NOW);
    await runHealthSync(services);

    expect(listRecordTypes(services)).toEqual([]);
  });
});
