import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildProfile } from '../../../test/builders/profile-builder';
import { pressText, typeText } from '../../../test/support/actions';
import { buildPickedFile, exportBackupText } from '../../../test/support/backups';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { saveProfile } from '../../db/profile-repository';
import { readSetting } from '../../db/settings-repository';
import { EMPTY_PROFILE } from '../../domain/profile';

const EMPTY_HISTORY_TEXT = 'No games yet — start one from your watch.';

async function startOnboarding(url = '/') {
  const services = await createTestServices({ isOnboarded: false });
  await renderApp(services, url);
  return services;
}

/** Dispatches the action that Android's back button does. */
async function goBack() {
  act(() => router.back());
  await advanceTime();
}

test.each(['/', '/settings'])(
  'shows the welcome, and mounts no tab, for %s on a fresh install',
  async (url) => {
    await startOnboarding(url);

    expect(screen.getByText('Get started')).toBeOnTheScreen();
    expect(screen.queryAllByText('History', { includeHiddenElements: true })).toEqual([]);
  },
);

test('shows History for a link to onboarding once it is complete', async () => {
  await renderApp(await createTestServices(), '/onboarding');

  expect(screen.getByText(EMPTY_HISTORY_TEXT)).toBeOnTheScreen();
});

test('stores the profile and ends on History', async () => {
  const { database } = await startOnboarding();

  await pressText('Get started');
  await typeText('Weight, kg', '82,5');
  await typeText('Height, cm', '181');
  await typeText('Age, years', '34');
  await pressText('Female');
  await pressText('Continue');
  await pressText('Done');

  expect(readSetting(database, 'profile')).toMatchObject({
    weightKg: 82.5,
    heightCm: 181,
    age: 34,
    sex: 'f',
    maxHr: null,
  });
  expect(screen.getByText(EMPTY_HISTORY_TEXT)).toBeOnTheScreen();
});

test('leaves no screen to go back to after it ends', async () => {
  await startOnboarding();
  await pressText('Get started');
  await pressText('Skip');

  await pressText('Done');

  expect(router.canGoBack()).toBe(false);
});

test('skipping the welcome completes onboarding', async () => {
  const { database } = await startOnboarding();

  await pressText('Skip');

  expect(readSetting(database, 'isOnboardingComplete')).toBe(true);
  expect(screen.getByText(EMPTY_HISTORY_TEXT)).toBeOnTheScreen();
});

test('skipping stores no profile, whatever was typed', async () => {
  const { database } = await startOnboarding();
  await pressText('Get started');
  await typeText('Weight, kg', '82');

  await pressText('Skip');
  await pressText('Skip');

  expect(readSetting(database, 'profile')).toEqual(EMPTY_PROFILE);
});

test('continuing with an empty form stores no profile', async () => {
  const { database } = await startOnboarding();
  await pressText('Get started');

  await pressText('Continue');

  expect(readSetting(database, 'profile')).toEqual(EMPTY_PROFILE);
});

test('stays on the profile step while a value is invalid', async () => {
  await startOnboarding();
  await pressText('Get started');
  await typeText('Age, years', '1992');

  await pressText('Continue');

  expect(screen.getByText('Enter an age between 5 and 100.')).toBeOnTheScreen();
});

test('clears a field error when the value is corrected', async () => {
  await startOnboarding('/onboarding/profile');
  await typeText('Height, cm', '18');
  await pressText('Continue');

  await typeText('Height, cm', '181');

  expect(screen.queryByText(/Enter a height/)).toBeNull();
});

test('goes back one step at a time and keeps what was typed', async () => {
  await startOnboarding();
  await pressText('Get started');
  await typeText('Weight, kg', '82');
  await pressText('Skip');

  await goBack();
  await goBack();
  await pressText('Get started');

  expect(screen.getByLabelText('Weight, kg')).toHaveDisplayValue('82');
});

test.each([
  ['connected', 'Pixel Watch 3 connected'],
  ['no-watch', 'No watch paired'],
  ['app-missing', 'Watch app not installed'],
])('shows the pairing state %s', async (state, expectedText) => {
  const { watch } = await startOnboarding('/onboarding/pairing');

  act(() => watch.setPairingState(state));
  await advanceTime();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the privacy screen from the welcome', async () => {
  await startOnboarding();

  await pressText('Privacy');

  expect(screen.getByText('What the app keeps')).toBeOnTheScreen();
});

test('a restore ends onboarding with the profile of the backup, not that of the form', async () => {
  jest.useRealTimers();
  const previousPhone = await createTestServices();
  saveProfile(previousPhone.database, buildProfile());
  const backupText = await exportBackupText(previousPhone);
  const { database, files } = await startOnboarding();
  files.fileToPick = buildPickedFile(backupText);
  await pressText('Get started');
  await typeText('Weight, kg', '99');
  await goBack();

  await pressText('Restore from a backup');
  await pressText('Done');

  expect(readSetting(database, 'profile')).toEqual(buildProfile());
  expect(screen.getByText(EMPTY_HISTORY_TEXT)).toBeOnTheScreen();
});

test('stays on the welcome when the restore is cancelled', async () => {
  await startOnboarding();

  await pressText('Restore from a backup');

  expect(screen.getByText('Get started')).toBeOnTheScreen();
});
