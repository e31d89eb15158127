import { captureScreenshots, OUTPUT_DIRECTORY } from '../capture-screenshots';
import { openTab, pressButton, runCommand, test } from '../preview';

captureScreenshots('startup', {
  recovery: { scenario: 'damaged-database', text: 'could not be opened' },
  'recovery-after-retry': {
    scenario: 'damaged-database',
    prepare: (page) => pressButton(page, 'Try again'),
    text: 'Still not opening?',
  },
});

test('startup loading', async ({ page }) => {
  // The request for SQLite is never answered, so the database never opens.
  await page.route(/\.wasm/, () => {});
  await page.goto('/');
  await page.getByLabel('Loading').waitFor({ timeout: 120_000 });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/startup-loading.${colorScheme}.png` });
  }
});

test.describe(() => {
  test.use({ expectedError: /no such table/ });

  captureScreenshots('startup', {
    'screen-error': {
      scenario: 'pro',
      path: '/settings',
      async prepare(page) {
        // A development build shows every caught error in an overlay.
        await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
        await runCommand(page, 'Seasons cannot be read');
        await openTab(page, 'History');
      },
      text: 'This screen did not load',
    },
  });
});
