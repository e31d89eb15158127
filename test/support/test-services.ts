import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { migrateDatabase } from '../../src/db/database';
import { receiveGame } from '../../src/db/game-repository';
import { writeSetting } from '../../src/db/settings-repository';
import { FakeClock } from '../fakes/fake-clock';
import { createFakeServices, grantPro } from '../fakes/fake-services';

/** Opens a migrated in-memory database, empty or from the bytes of a database file. */
export async function openTestDatabase(fileBytes?: Uint8Array) {
  const database = drizzle(new (await initSqlJs()).Database(fileBytes));
  await migrateDatabase(database);
  return database;
}

/** Returns fakes over real SQL. `games` are game messages, stored as if the watch had sent them. */
export async function createTestServices({ isPro = false, isOnboarded = true, games = [] } = {}) {
  const clock = new FakeClock();
  const services = { ...createFakeServices(await openTestDatabase(), clock), clock };
  writeSetting(services.database, 'isOnboardingComplete', isOnboarded);
  if (isPro) grantPro(services);
  games.forEach((game) => receiveGame(services.database, game, clock.getCurrentInstant()));
  return services;
}
