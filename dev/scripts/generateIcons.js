// Renders the PNG files in assets/ from assets/tray.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../../e2e/support/chromium';

const IMAGE_SIZE = 1024;
const YELLOW = '#F2C31B';
const NEAR_BLACK = '#1E1E1E';

// Android crops the adaptive icon and the splash icon to a circle, so their trays are smaller.
const IMAGES = [
  { fileName: 'icon.png', traySize: 700, color: NEAR_BLACK, background: YELLOW },
  { fileName: 'adaptive-icon.png', traySize: 460, color: NEAR_BLACK },
  { fileName: 'splash-icon.png', traySize: 640, color: NEAR_BLACK },
  { fileName: 'splash-icon-dark.png', traySize: 640, color: YELLOW },
];

async function generateIcons() {
  const traySvg = readFileSync('assets/tray.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

  for (const { fileName, traySize, color, background } of IMAGES) {
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; }
        body { background: ${background ?? 'none'}; }
        svg { width: ${traySize}px; color: ${color}; }
      </style>
      ${traySvg}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !background });
  }
  await browser.close();
}

generateIcons();
