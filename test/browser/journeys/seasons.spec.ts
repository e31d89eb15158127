import { expect } from '@playwright/test';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { pickDate } from '../pick-date';
import { openApp, openTab, pressButton, test } from '../preview';

test('a player creates a season, adds earlier games and reads its trends', async ({ page }) => {
  await openApp(page, 'edge-cases');
  await openTab(page, 'Seasons');
  await pressButton(page, 'New season');
  await page.getByLabel('Name').fill('Beer League');
  await pickDate(page, 'Start date', '2020-09-01');
  await pressButton(page, 'Save');

  await page.getByRole('button', { name: /^Beer League/ }).click();
  await pressButton(page, 'Add 7 games');

  await expect(page.getByText('Last 3 games against the 3 before')).toBeVisible();
  await expect(page.getByLabel(/: latest .*(Improving|Steady|Declining)/)).toHaveCount(6);
});

test('a player scrolls past the first page of the picker and compares with that game', async ({ page }) => {
  await openApp(page, '100-games');
  await pressButton(page, 'Compare');
  await page.getByRole('button', { name: 'Second game:' }).click();
  await page.getByRole('radio').first().hover();

  // The scenario's game-40 was played 141 days ago.
  const olderGame = page.getByRole('radio', { name: format(subDays(new Date(), 141), 'EEE d MMM yyyy') });
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(olderGame).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
  await olderGame.click();

  await expect(page).toHaveURL(/second=game-40/);
});
