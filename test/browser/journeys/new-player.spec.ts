import { expect } from '@playwright/test';
import { downloadFile, pickFile } from '../files';
import { pickDate } from '../pick-date';
import { openApp, openTab, pressButton, runCommand, test } from '../preview';

const getGameCards = (page) => page.getByRole('button', { name: /on ice, \d+ shifts/ });
const readCardLabels = (page) =>
  getGameCards(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel).sort());

test('a game played on the watch arrives and opens, in the phone frame of a wide window', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openApp(page, 'empty');
  const phone = page.frameLocator('iframe');
  await phone.getByText('No games yet').waitFor();

  await pressButton(page, 'Play a game on the watch');
  await getGameCards(phone).click();

  await expect(phone.getByText('Shift timeline')).toBeVisible();
});

test('a new player goes from onboarding to a restored history on a new phone', async ({ page }) => {
  await test.step('skips onboarding and plays four games', async () => {
    await openApp(page, 'fresh-install');
    await pressButton(page, 'Skip');
    for (let index = 0; index < 4; index++) await runCommand(page, 'Play a game on the watch');
    await expect(page.getByText('1 older game is saved on this phone')).toBeVisible();
  });

  await test.step('buys the unlock', async () => {
    await page.getByText('Unlock to keep all games').click();
    await pressButton(page, 'Unlock for $4.99');
    await pressButton(page, 'Done');
    await expect(getGameCards(page)).toHaveCount(4);
  });

  await test.step('makes a season of the four games', async () => {
    await openTab(page, 'Seasons');
    await pressButton(page, 'New season');
    await page.getByLabel('Name').fill('Playoffs');
    await pickDate(page, 'Start date', '2020-01-01');
    await pressButton(page, 'Save');
    await page.getByRole('button', { name: /^Playoffs/ }).click();
    await pressButton(page, 'Add 4 games');
    await pressButton(page, 'Back');
  });

  await test.step('corrects a shift and compares the game', async () => {
    await openTab(page, 'History');
    await getGameCards(page).first().click();
    await pressButton(page, 'Correct this shift');
    await page.getByText('Remove shift').click();
    await expect(page.getByText('Corrected by you')).toBeVisible();
    await pressButton(page, 'More options');
    await page.getByText('Compare with another game').click();
    await expect(page.getByRole('button', { name: 'Second game:' })).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  const expectedLabels = await readCardLabels(page);

  await test.step('syncs to Health Connect', async () => {
    await openTab(page, 'Settings');
    await page.getByRole('switch').click();
    await page.getByText('Sync past games').click();
    await expect(page.getByText('4 of 4 synced')).toBeVisible();
  });

  await test.step('exports, reinstalls and restores', async () => {
    const backup = await downloadFile(page, 'Export backup');
    await openApp(page, 'fresh-install');
    await pickFile(page, 'Restore from a backup', backup);
    await pressButton(page, 'Done');
    await runCommand(page, 'Complete the payment');
    await expect.poll(() => readCardLabels(page)).toEqual(expectedLabels);
  });
});
