import { test as base, expect, type Page } from '@playwright/test';

/** Playwright's `test`, failing on any console error or uncaught exception that `expectedError` does not match. */
export const test = base.extend<{ expectedError: RegExp | null }>({
  expectedError: [null, { option: true }],
  page: async ({ page, expectedError }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
  },
});

/** Opens `path` of the dev entry in a scenario from dev/scenarios.ts. */
export async function openApp(page: Page, scenario: string, path = '/'): Promise<void> {
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}`);
  await page.getByRole('heading').filter({ visible: true }).first().waitFor({ timeout: 120_000 });
}

/** Runs a command from dev/commands, as its button in the panel does. */
export async function runCommand(page: Page, label: string): Promise<void> {
  await page.evaluate((commandLabel) => window.runDevCommand!(commandLabel), label);
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Types into each text field that `textByLabel` names. */
export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) await page.getByLabel(label).fill(text);
}
