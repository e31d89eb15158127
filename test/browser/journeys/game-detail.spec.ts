import { expect } from '@playwright/test';
import { openApp, pressButton, test } from '../preview';

/** Drags horizontally across the element, between two fractions of its width. */
async function dragAcross(page, testId, fromFraction, toFraction) {
  const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
  await page.mouse.move(x + width * fromFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * toFraction, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('a player removes the warm-up, lengthens a shift and renames the game', async ({ page }) => {
  await openApp(page, 'edge-cases');
  await page.getByText('vs Wolves').click();
  await pressButton(page, 'Remove warm-up');
  await expect(page.getByText('Corrected by you')).toBeVisible();

  await dragAcross(page, 'timeline', 0.1, 0.5);
  await pressButton(page, 'Correct this shift');
  await page.getByText('Adjust start or end').click();
  await dragAcross(page, 'shift-editor', 0.6, 0.8);
  await pressButton(page, 'Save');
  await expect(page.getByText(/^Shift (?!1 )\d+ adjusted$/)).toBeVisible();
  await expect(page.getByText(/over target · Corrected/)).toBeVisible();

  await pressButton(page, 'Edit game');
  await page.getByLabel('Title').fill('Cup final');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Cup final/ })).toBeVisible();
});
