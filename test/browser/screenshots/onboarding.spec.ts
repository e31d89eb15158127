import { captureScreenshots } from '../capture-screenshots';
import { fillFields, pressButton, runCommand } from '../preview';

const scenario = 'fresh-install';

function withProfile(fields, nextAction, text) {
  async function prepare(page) {
    await pressButton(page, 'Get started');
    await fillFields(page, fields);
    await nextAction?.(page);
  }
  return { scenario, prepare, text };
}

function withPairing(command, text) {
  async function prepare(page) {
    await runCommand(page, command);
    await pressButton(page, 'Get started');
    await pressButton(page, 'Continue');
  }
  return { scenario, prepare, text };
}

captureScreenshots('onboarding', {
  welcome: { scenario, text: 'Get started' },
  'profile-empty': withProfile({}, null, 'About you'),
  'profile-invalid': withProfile(
    { 'Weight, kg': '8', 'Age, years': '1992', 'Height, cm': '1,81' },
    (page) => pressButton(page, 'Continue'),
    'Enter an age',
  ),
  'profile-imperial': withProfile(
    { 'Weight, kg': '82,5', 'Age, years': '34', 'Height, cm': '181' },
    (page) => page.getByRole('radio', { name: 'Imperial' }).click(),
    'lb',
  ),
  'pairing-connected': withPairing('Watch connected', 'Pixel Watch 3 connected'),
  'pairing-no-watch': withPairing('No watch', 'No watch paired'),
  'pairing-app-missing': withPairing('Watch app missing', 'Watch app not installed'),
  skipped: { scenario, prepare: (page) => pressButton(page, 'Skip'), text: 'No games yet' },
});
