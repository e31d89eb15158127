import { expect } from '@playwright/test';
import { downloadFile, pickFile } from '../files';
import { openApp, pressButton, test } from '../preview';

test('a backup moves the history to a new phone', async ({ page }) => {
  await openApp(page, 'pro', '/settings');
  const backup = await downloadFile(page, 'Export backup');

  await openApp(page, 'empty');
  await pickFile(page, 'Restore from a backup', backup);
  await expect(page.getByLabel('Games added: 12')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(page.getByText('vs Wolves')).toBeVisible();
  await expect(page.getByText('9 older games are saved on this phone')).toBeVisible();
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('the CSV export of a season has 18 columns in every row', async ({ page }) => {
    await openApp(page, 'pro', '/settings');
    await page.getByText('Export CSV').click();

    const { buffer } = await downloadFile(page, 'Winter League');

    const rows = buffer.toString().trim().split('\r\n');
    expect(rows.map((row) => row.split(',').length)).toEqual(Array(13).fill(18));
  });
});
