// Renders the PNG files in this directory from logo.svg: `npx tsx assets/render-icons.ts`. Needs Chromium on PATH.
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SIZE_PX = 1024;
// Crops the 108-unit adaptive canvas to the 72 units that a launcher shows.
const CROP = 'svg { scale: 1.5 }';

const stylesByFileName: Record<string, string> = {
  'icon.png': `${CROP} body { background: #121C28 }`,
  'adaptive-icon.png': '',
  'adaptive-icon-monochrome.png':
    '.bench { stroke: #FFFFFF } .shifts, .sticks { fill: #FFFFFF; stroke: #FFFFFF }',
  'splash-dark.png': CROP,
  'splash-light.png': `${CROP} .bench { stroke: #BCCAD9 } .shifts { fill: #0069B4; stroke: #0069B4 } .sticks { fill: #0B1726; stroke: #0B1726 }`,
};

async function renderIcons(): Promise<void> {
  const logo = readFileSync(path.join(__dirname, 'logo.svg'), 'utf8');
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, style] of Object.entries(stylesByFileName)) {
    await page.setContent(`<style>body { margin: 0; overflow: hidden } ${style}</style>${logo}`);
    await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
