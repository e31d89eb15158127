import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { pressText } from '../../../test/support/actions';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { PRIVACY_POLICY } from './privacy-policy';

async function pressBack() {
  fireEvent.press(screen.getByLabelText('Back'));
  await advanceTime();
}

test('opens from Settings', async () => {
  await renderApp(await createTestServices(), '/settings');

  await pressText('Privacy');

  expect(screen.getByText(PRIVACY_POLICY.summary)).toBeOnTheScreen();
});

test('opens for a rationale intent while the app runs', async () => {
  const services = await createTestServices();
  const app = await renderApp(services);

  act(() => services.health.requestRationale());
  await advanceTime();

  expect(app.getPathname()).toBe('/privacy');
});

test.each([
  [true, '/'],
  [false, '/onboarding'],
])('opens for a launch intent when isOnboarded is %s, above %s', async (isOnboarded, expectedPath) => {
  const services = await createTestServices({ isOnboarded });
  services.health.requestRationale();

  const app = await renderApp(services);
  expect(app.getPathname()).toBe('/privacy');

  await pressBack();
  expect(app.getPathname()).toBe(expectedPath);
});

test('leads back to onboarding after a link on a fresh install', async () => {
  await renderApp(await createTestServices({ isOnboarded: false }), '/privacy');

  await pressBack();

  expect(screen.getByText('Get started')).toBeOnTheScreen();
});

test('matches docs/privacy.md', () => {
  const expectedBlocks = [
    '# Privacy policy',
    PRIVACY_POLICY.summary,
    ...PRIVACY_POLICY.sections.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]),
  ];

  expect(readFileSync('docs/privacy.md', 'utf8').trim().split('\n\n')).toEqual(expectedBlocks);
});
