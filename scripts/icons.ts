import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { MARK } from '../src/assets/mark';
import { chromiumLaunchOptions } from './chromium';

const SIZE = 1024;
const GROUND = 'linear-gradient(160deg, #00707D, #00525C)';

/** `mark` is the mark's share of the picture's width. */
const PICTURES = [
  { name: 'icon', ground: GROUND, mark: 0.64 },
  // A launcher may crop an adaptive icon to a circle of 61% of its width.
  { name: 'icon-foreground', ground: 'none', mark: 0.42 },
  { name: 'icon-background', ground: GROUND, mark: 0 },
  { name: 'splash', ground: 'none', mark: 1 },
];

async function renderPictures() {
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
    for (const { name, ground, mark } of PICTURES) {
      await page.setContent(`
        <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
          <svg width="${mark * SIZE}" viewBox="${MARK.viewBox}">
            <path d="${MARK.d}" fill="white" fill-rule="evenodd" />
          </svg>
        </body>`);
      const path = join(__dirname, '../src/assets', `${name}.png`);
      await page.screenshot({ path, omitBackground: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

void renderPictures();
