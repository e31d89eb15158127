import { fireEvent, render, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';
import { Text } from 'react-native';
import initSqlJs from 'sql.js';
import { createTestServices, openTestDatabase } from '../../../test/support/test-services';
import { migrateDatabase } from '../../db/database';
import { Startup } from './startup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const RECOVERY_TITLE = 'Your games could not be opened';

const openDamagedDatabase = () => openTestDatabase(new Uint8Array(4096).fill(7));

function renderStartup(createServices, shareDatabaseFile = async () => {}) {
  render(
    <Startup createServices={createServices} shareDatabaseFile={shareDatabaseFile}>
      <Text>App</Text>
    </Startup>,
  );
}

beforeAll(() => initSqlJs());

test('shows a spinner until the services are ready', async () => {
  renderStartup(createTestServices);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('App', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test("shows the recovery screen with SQLite's reason when the file is not a database", async () => {
  renderStartup(openDamagedDatabase);

  expect(await screen.findByText(RECOVERY_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Details: file is not a database')).toBeOnTheScreen();
});

test('leaves the database as it was when a migration fails', async () => {
  const database = drizzle(new (await initSqlJs()).Database());
  database.run(sql`CREATE TABLE settings AS SELECT 'kept' AS value`);
  renderStartup(() => migrateDatabase(database));

  await screen.findByText(RECOVERY_TITLE);

  expect(database.values(sql`SELECT value FROM settings`)).toEqual([['kept']]);
  expect(database.values(sql`SELECT name FROM sqlite_schema WHERE name = 'games'`)).toEqual([]);
});

test('opens the app when the second attempt succeeds', async () => {
  const services = await createTestServices();
  renderStartup(jest.fn().mockImplementationOnce(openDamagedDatabase).mockResolvedValue(services));

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('App')).toBeOnTheScreen();
});

test('suggests further steps when the second attempt fails', async () => {
  renderStartup(openDamagedDatabase);

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Still not opening?')).toBeOnTheScreen();
});

test('shares the database file once for a double tap', async () => {
  const shareDatabaseFile = jest.fn().mockResolvedValue(undefined);
  renderStartup(openDamagedDatabase, shareDatabaseFile);
  const button = await screen.findByText('Save a copy of your data');

  fireEvent.press(button);
  fireEvent.press(button);

  expect(shareDatabaseFile).toHaveBeenCalledTimes(1);
});

test('says so when the database file cannot be shared', async () => {
  renderStartup(openDamagedDatabase, () => Promise.reject(new Error('ENOSPC')));

  fireEvent.press(await screen.findByText('Save a copy of your data'));

  expect(await screen.findByText(/The copy could not be saved/)).toBeOnTheScreen();
});
