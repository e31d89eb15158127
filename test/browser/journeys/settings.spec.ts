import { expect } from '@playwright/test';
import { fillFields, openApp, openTab, pressButton, runCommand, test } from '../preview';

test('a new player sets up a profile, unlocks Pro and syncs a game to Health Connect', async ({ page }) => {
  await openApp(page, 'fresh-install');
  await pressButton(page, 'Get started');
  await fillFields(page, { 'Weight, kg': '82,5', 'Age, years': '34', 'Height, cm': '181' });
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Done');

  await openTab(page, 'Settings');
  await expect(page.getByText('82.5 kg · 181 cm · age 34 · max 186 bpm')).toBeVisible();
  await pressButton(page, 'Unlock for $4.99');
  await page.getByRole('switch').click();
  await runCommand(page, 'Play a game on the watch');

  await expect(page.getByText('1 of 1 synced')).toBeVisible();
});
