import { saveProfile } from '../../src/db/profile-repository';
import { enableHealthSync, queuePastGames } from '../../src/features/health-sync/health-sync-settings';
import { runHealthSync } from '../../src/features/health-sync/run-health-sync';
import { buildGameMessages } from '../builders/game-builder';
import { buildProfile } from '../builders/profile-builder';
import { createTestServices } from './test-services';

/** Returns a pro player's services with the Health Connect toggle on and `games` not yet synced. */
export async function createEnabledServices({ games = buildGameMessages(1), profile = buildProfile() } = {}) {
  const services = await createTestServices({ isPro: true, games });
  if (profile) saveProfile(services.database, profile);
  await enableHealthSync(services);
  return services;
}

export function syncPastGames(services) {
  queuePastGames(services);
  return runHealthSync(services);
}

export async function createSyncedServices(options) {
  const services = await createEnabledServices(options);
  await syncPastGames(services);
  return services;
}

export function listRecordTypes({ health }) {
  return health.listRecords().map(({ recordType }) => recordType);
}

/** Returns the sorted client record ids of the sessions. */
export function listWorkoutIds({ health }) {
  return health
    .listRecords('ExerciseSession')
    .map(({ metadata }) => metadata.clientRecordId)
    .sort();
}
