import { expect } from '@playwright/test';
import { openApp, test } from './preview';

export const OUTPUT_DIRECTORY = 'build/screenshots/phone';
const SETTLE_MS = 400;
const HIDE_FAST_REFRESH_BADGE = '.__expo_fast_refresh { display: none !important }';

/** Imitates Android's font scale, which a browser lacks. */
function scaleFonts(scale) {
  const elements = [...document.querySelectorAll('div[dir], h1, input, textarea')];
  const styles = elements.map((element) => getComputedStyle(element));
  const sizes = styles.map(({ fontSize, lineHeight }) => [parseFloat(fontSize), parseFloat(lineHeight)]);
  elements.forEach((element, index) => {
    element.style.fontSize = `${sizes[index][0] * scale}px`;
    element.style.lineHeight = `${sizes[index][1] * scale}px`;
  });
}

/**
 * Declares one test for each state, which saves it in dark, in light, and 360 dp wide at 130% font scale.
 * A state is `{ scenario, path?, height?, prepare?(page), text }`; `text` must be visible before the capture.
 */
export function captureScreenshots(screenName, states) {
  for (const [stateName, { scenario, path, height = 860, prepare, text }] of Object.entries(states)) {
    test(`${screenName} ${stateName}`, async ({ page }) => {
      async function saveScreenshot(variant) {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${screenName}-${stateName}.${variant}.png`,
          style: HIDE_FAST_REFRESH_BADGE,
        });
      }

      await page.setViewportSize({ width: 412, height });
      await openApp(page, scenario, path);
      await prepare?.(page);
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await saveScreenshot('dark');
      await page.emulateMedia({ colorScheme: 'light' });
      await saveScreenshot('light');
      await page.setViewportSize({ width: 360, height: height - 120 });
      await page.evaluate(scaleFonts, 1.3);
      await saveScreenshot('small');
    });
  }
}
