import initSqlJs from 'sql.js';
import { addPlayerHistory } from '../../test/builders/player-history';
import { exportBackupText, importText, readPlayerData } from '../../test/support/backups';
import { FakeSqliteConnection } from '../../test/support/fake-sqlite-connection';
import { createTestServices } from '../../test/support/test-services';
import { migrateDatabase } from '../db/database';
import { createExpoDatabase } from './expo-database';

let connection;
let services;

beforeEach(async () => {
  connection = new FakeSqliteConnection(new (await initSqlJs()).Database());
  services = { ...(await createTestServices()), database: createExpoDatabase(connection) };
  await migrateDatabase(services.database);
});

test('imports a backup through the expo-sqlite driver', async () => {
  const source = await createTestServices();
  addPlayerHistory(source);

  await importText(services, await exportBackupText(source));

  expect(readPlayerData(services)).toEqual(readPlayerData(source));
});

test('finalizes every statement', () => {
  addPlayerHistory(services);

  expect(connection.openStatementCount).toBe(0);
});

test('finalizes a statement that fails', () => {
  expect(() => services.database.run('INSERT INTO settings VALUES (NULL, NULL)')).toThrow();
  expect(connection.openStatementCount).toBe(0);
});
