import { captureScreenshots } from '../capture-screenshots';
import { fillFields, pressButton, runCommand } from '../preview';

const path = '/settings';

const clickText = (text) => (page) => page.getByText(text, { exact: true }).click();
const turnOn = (page) => page.getByRole('switch').click();
const syncPastGames = clickText('Sync past games');
const waitForText = (text) => (page) => page.getByText(text).waitFor();

/** Each step is the label of a dev command or a function of the page. */
function afterSteps(steps, text, scenario = 'pro') {
  async function prepare(page) {
    for (const step of steps) await (typeof step === 'string' ? runCommand(page, step) : step(page));
  }
  return { scenario, path, height: 960, prepare, text };
}

const waitUntilOn = waitForText('Sync past games');
const FAILING_STEPS = [turnOn, 'Health writes fail', syncPastGames, waitForText('12 games are waiting')];

captureScreenshots('settings', {
  free: { scenario: 'free', path, height: 1180, text: 'Unlock for $4.99' },
  pro: { scenario: 'pro', path, height: 1080, text: 'Pro unlocked' },
  'no-profile': { scenario: 'empty', path, text: 'Add it for' },
  units: afterSteps([clickText('Units')], 'Units on phone and watch'),
  profile: { scenario: 'pro', path: '/profile', text: 'Past games keep' },
  'profile-imperial-invalid': {
    scenario: 'pro',
    path: '/profile',
    async prepare(page) {
      await page.getByRole('radio', { name: 'Imperial' }).click();
      await fillFields(page, { 'Height, ft': '5.11', 'Weight, lb': '1800' });
      await pressButton(page, 'Save');
    },
    text: 'Enter whole feet',
  },
  privacy: { scenario: 'pro', path: '/privacy', height: 1500, text: 'What the app keeps' },
});

captureScreenshots('health', {
  on: afterSteps([turnOn, syncPastGames], '12 of 12 synced'),
  unavailable: afterSteps(['Health Connect unavailable'], 'Not available on this phone'),
  'update-required': afterSteps(['Health Connect needs an update'], 'Install or update'),
  denied: afterSteps(['Deny health access', turnOn], 'Access was not allowed'),
  partial: afterSteps(['Allow only workouts', turnOn], 'Without heart rate'),
  revoked: afterSteps([turnOn, waitUntilOn, 'Revoke health access'], 'Allow again'),
  progress: afterSteps([turnOn, 'Health writes are slow', syncPastGames], '16 of 100 done', '100-games'),
  retrying: afterSteps(FAILING_STEPS, '12 games are waiting'),
  failed: afterSteps([...FAILING_STEPS, 'Skip the retry delays'], 'could not be synced'),
  'future-game': afterSteps([turnOn, waitUntilOn, 'Send a game dated tomorrow'], 'dated in the future'),
});
