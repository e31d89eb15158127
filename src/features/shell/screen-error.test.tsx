import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { buildGameMessages } from '../../../test/builders/game-builder';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';

const ERROR_TITLE = 'This screen did not load';

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function renderWithoutTable(tableName) {
  const services = await createTestServices({ games: buildGameMessages(1) });
  services.database.run(sql`ALTER TABLE ${sql.identifier(tableName)} RENAME TO missing`);
  await renderApp(services);
  return () => services.database.run(sql`ALTER TABLE missing RENAME TO ${sql.identifier(tableName)}`);
}

async function pressRetry() {
  fireEvent.press(screen.getByText('Try again'));
  await advanceTime();
}

describe.each(['seasons', 'settings'])('when the table %s cannot be read', (tableName) => {
  test('still shows the error after a retry that fails', async () => {
    await renderWithoutTable(tableName);

    await pressRetry();

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  });

  test('shows History after a retry that succeeds', async () => {
    const restoreTable = await renderWithoutTable(tableName);
    restoreTable();

    await pressRetry();

    expect(screen.getByText('Saturday game')).toBeOnTheScreen();
  });
});
