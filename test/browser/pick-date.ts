import { pressButton } from './preview';

/** Picks `date` (YYYY-MM-DD) in the DateField with `label`, through the preview's date dialog. */
export async function pickDate(page, label, date) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel('Select date').fill(date);
  await pressButton(page, 'OK');
}
