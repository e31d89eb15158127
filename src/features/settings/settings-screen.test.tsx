import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders/profile-builder';
import { pressText } from '../../../test/support/actions';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { saveProfile } from '../../db/profile-repository';

async function openSettings(profile) {
  const services = await createTestServices();
  if (profile) saveProfile(services.database, profile);
  await renderApp(services, '/settings');
  return services;
}

test('buys the unlock at the price from the store', async () => {
  await openSettings();

  await pressText('Unlock for $4.99');

  expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
});

test('restores a purchase', async () => {
  const { billing } = await openSettings();
  billing.ownedPurchase = { token: 'token', state: 'purchased', isAcknowledged: true };

  await pressText('Restore purchase');

  expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
});

test('shows the profile in the chosen units', async () => {
  await openSettings(buildProfile());

  await pressText('Units');
  await pressText('Imperial');

  expect(screen.getByText('165.3 lb · 5 ft 11.3 in · age 35 · max 185 bpm')).toBeOnTheScreen();
});

test('marks a profile that is too incomplete for calories', async () => {
  await openSettings(buildProfile({ weightKg: null, age: null }));

  expect(screen.getByText('181 cm · incomplete')).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
