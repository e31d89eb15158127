import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders/profile-builder';
import { pressText, typeText } from '../../../test/support/actions';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { savePreference, saveProfile } from '../../db/profile-repository';
import { readSetting } from '../../db/settings-repository';

async function openProfile({ profile = buildProfile(), units = 'metric' } = {}) {
  const services = await createTestServices();
  saveProfile(services.database, profile);
  savePreference(services.database, 'units', units, services.clock.getCurrentInstant());
  await renderApp(services, '/settings');
  await pressText('Profile');
  return services.database;
}

test('stores a weight typed as 82,5 and shows it in Settings', async () => {
  const database = await openProfile();

  await typeText('Weight, kg', '82,5');
  await pressText('Save');

  expect(readSetting(database, 'profile').weightKg).toBe(82.5);
  expect(screen.getByText('82.5 kg · 181 cm · age 35 · max 185 bpm')).toBeOnTheScreen();
});

test('shows a field error and stores nothing for an invalid value', async () => {
  const database = await openProfile();

  await typeText('Height, cm', '18');
  await pressText('Save');

  expect(screen.getByText('Enter a height between 100 and 250 cm.')).toBeOnTheScreen();
  expect(readSetting(database, 'profile')).toEqual(buildProfile());
});

test('rewords a field error when the units change', async () => {
  await openProfile();
  await typeText('Weight, kg', '8');
  await pressText('Save');

  await pressText('Imperial');

  expect(screen.getByText('Enter a weight between 45 and 551 lb.')).toBeOnTheScreen();
});

test('clears the error on the feet when the inches make the height valid', async () => {
  await openProfile({ profile: buildProfile({ heightCm: null }), units: 'imperial' });
  await typeText('Height, ft', '3');
  await pressText('Save');

  await typeText('Height, in', '10');

  expect(screen.queryByText(/Enter a height/)).toBeNull();
});

test('converts the typed values when the units change', async () => {
  await openProfile();
  await typeText('Weight, kg', '100');

  await pressText('Imperial');

  expect(screen.getByLabelText('Weight, lb')).toHaveDisplayValue('220.5');
  expect(screen.getByLabelText('Height, ft')).toHaveDisplayValue('5');
  expect(screen.getByLabelText('Height, in')).toHaveDisplayValue('11.3');
});

test('stores the units that were chosen in the form', async () => {
  const database = await openProfile();

  await pressText('Imperial');
  await pressText('Save');

  expect(readSetting(database, 'preferences').units.value).toBe('imperial');
});

test('keeps the metric values when only the age changes in an imperial form', async () => {
  const database = await openProfile({ units: 'imperial' });

  await typeText('Age, years', '36');
  await pressText('Save');

  expect(readSetting(database, 'profile')).toMatchObject({ weightKg: 75, heightCm: 181, age: 36 });
});

test('keeps updatedAt when nothing changed', async () => {
  const database = await openProfile();

  await pressText('Save');

  expect(readSetting(database, 'profile').updatedAt).toBe(buildProfile().updatedAt);
});

test('shows 220 minus the typed age as the max heart rate placeholder', async () => {
  await openProfile();

  await typeText('Age, years', '40');

  expect(screen.getByPlaceholderText('180')).toBeOnTheScreen();
});

test('asks before it discards a change', async () => {
  await openProfile();
  await typeText('Age, years', '40');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
