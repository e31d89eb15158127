import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import { pressText } from '../../../test/support/actions';
import { chooseMenuItem, pressButton } from '../../../test/support/game-screen';
import {
  createEnabledServices,
  createSyncedServices,
  listWorkoutIds,
} from '../../../test/support/health-sync';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { RETRY_DELAYS_MS } from '../../db/health-sync-repository';
import { BATCH_SIZE } from './run-health-sync';

const TOGGLE_TITLE = 'Save games as workouts';

async function openSettings(healthFields = {}) {
  const services = await createTestServices({ isPro: true, games: buildGameMessages(3) });
  Object.assign(services.health, healthFields);
  await renderApp(services, '/settings');
  return services;
}

async function enterForeground({ lifecycle }) {
  act(() => lifecycle.enterForeground());
  await advanceTime();
}

async function waitForRetries({ clock }) {
  for (const delayMs of RETRY_DELAYS_MS) {
    clock.advanceTime(delayMs);
    await advanceTime(delayMs);
  }
}

test('acceptance 8: syncing past games twice leaves one workout per game', async () => {
  const services = await openSettings();
  await pressText(TOGGLE_TITLE);

  await pressText('Sync past games');
  const firstWriteCount = services.health.writeCount;
  await pressText('Sync past games');

  expect(services.health.writeCount).toBe(2 * firstWriteCount);
  expect(listWorkoutIds(services)).toEqual(['game-game-1', 'game-game-2', 'game-game-3']);
  expect(screen.getByText('3 of 3 synced')).toBeOnTheScreen();
});

test('opens the paywall for a free player instead of the permission dialog', async () => {
  const services = await createTestServices();
  const app = await renderApp(services, '/settings');

  await pressText(TOGGLE_TITLE);

  expect(app.getPathname()).toBe('/paywall');
  expect(services.health.grantedTypes).toEqual([]);
});

test('syncs each game on arrival without opening Settings', async () => {
  const services = await createEnabledServices({ games: [] });
  await renderApp(services);

  for (const game of buildGameMessages(2)) {
    act(() => services.watch.deliverGame(game));
    await advanceTime();
  }

  expect(listWorkoutIds(services)).toEqual(['game-game-1', 'game-game-2']);
});

test('syncs no arriving game after a refund', async () => {
  const services = await createEnabledServices({ games: [] });
  services.billing.ownedPurchase = null;
  await renderApp(services);

  act(() => services.watch.deliverGame(buildGameMessage()));
  await advanceTime();

  expect(listWorkoutIds(services)).toEqual([]);
});

test('syncs no arriving game after the toggle is turned off', async () => {
  const services = await createEnabledServices({ games: [] });
  await renderApp(services, '/settings');
  await pressText(TOGGLE_TITLE);

  act(() => services.watch.deliverGame(buildGameMessage()));
  await advanceTime();

  expect(listWorkoutIds(services)).toEqual([]);
});

test('removes the workout of a deleted game, and writes it again after Undo', async () => {
  const services = await createSyncedServices();
  await renderApp(services, '/game/game-1');

  await chooseMenuItem(/Delete game/);
  await pressButton('Delete');
  expect(listWorkoutIds(services)).toEqual([]);

  await pressButton('Undo');
  expect(listWorkoutIds(services)).toEqual(['game-game-1']);
});

test('shows the progress after each batch', async () => {
  const services = await createEnabledServices({ games: buildGameMessages(2 * BATCH_SIZE) });
  services.health.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 1000));
  await renderApp(services, '/settings');

  await pressText('Sync past games');
  await advanceTime(3000);

  expect(screen.getByText(`Syncing · ${BATCH_SIZE} of ${2 * BATCH_SIZE} done`)).toBeOnTheScreen();
});

test('starts no second run during a run', async () => {
  const services = await createEnabledServices();
  services.health.beforeWrite = () => new Promise(() => undefined);
  await renderApp(services, '/settings');
  await pressText('Sync past games');

  await enterForeground(services);

  expect(services.health.writeCount).toBe(1);
});

test('asks for permission once when the toggle is pressed twice', async () => {
  const requestPermissions = jest.fn(() => new Promise(() => undefined));
  await openSettings({ requestPermissions });

  fireEvent.press(screen.getByText(TOGGLE_TITLE));
  await pressText(TOGGLE_TITLE);

  expect(requestPermissions).toHaveBeenCalledTimes(1);
});

test('stays off and leads to Health Connect after a denial', async () => {
  const { health } = await openSettings({ typesToGrant: [] });

  await pressText(TOGGLE_TITLE);
  await pressText('Open Health Connect');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(health.openedPage).toBe('settings');
});

test('names a record type that the player did not allow', async () => {
  await openSettings({ typesToGrant: ['ExerciseSession', 'TotalCaloriesBurned'] });

  await pressText(TOGGLE_TITLE);

  expect(screen.getByText('Without heart rate: not allowed in Health Connect')).toBeOnTheScreen();
});

test('shows no toggle when Health Connect is unavailable', async () => {
  await openSettings({ availability: 'unavailable' });

  expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('offers the toggle after Health Connect is installed from Google Play', async () => {
  const services = await openSettings({ availability: 'update-required' });

  await pressText('Open Google Play');
  services.health.availability = 'available';
  await enterForeground(services);

  expect(services.health.openedPage).toBe('store-listing');
  expect(screen.getByRole('switch')).toBeOnTheScreen();
});

test('turns the toggle off with a message after a revocation', async () => {
  const services = await createSyncedServices();
  await renderApp(services, '/settings');

  services.health.grantedTypes = [];
  await enterForeground(services);

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Health Connect access was removed, so syncing is off.')).toBeOnTheScreen();
});

test.each(['/', '/watch'])('the revocation message leads from %s to Settings', async (url) => {
  const services = await createSyncedServices();
  services.health.grantedTypes = [];
  const app = await renderApp(services, url);

  await pressText('Details');

  expect(app.getPathname()).toBe('/settings');
  expect(screen.getByText('Access was removed')).toBeOnTheScreen();
});

test('retries by itself and shows a message after the third attempt', async () => {
  const services = await createEnabledServices();
  services.health.failWrites();
  await renderApp(services, '/settings');

  await pressText('Sync past games');
  await waitForRetries(services);

  expect(services.health.writeCount).toBe(3);
  expect(screen.getByText('1 game could not be synced')).toBeOnTheScreen();
});

test('Try again sends the failed games', async () => {
  const services = await createEnabledServices();
  services.health.failWrites();
  await renderApp(services, '/settings');
  await pressText('Sync past games');
  await waitForRetries(services);

  services.health.acceptWrites();
  await pressText('Try again');

  expect(screen.getByText('1 of 1 synced')).toBeOnTheScreen();
});

test('explains a game that is dated in the future', async () => {
  const games = [buildGameMessage({ startedAt: '2031-01-01T00:00:00.000Z' })];

  await renderApp(await createSyncedServices({ games }), '/settings');

  expect(screen.getByText('1 game is dated in the future')).toBeOnTheScreen();
});
