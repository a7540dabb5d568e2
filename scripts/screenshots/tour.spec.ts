import { enlargeText, showSystemBars } from '../../e2e/support/display';
import { test } from '../../e2e/support/test';
import * as tours from '../../e2e/tours';

const SIZES = [
  [320, 568],
  [412, 915],
  [915, 412],
  [1280, 800],
];

/** The phone's font size setting, such as 1.5. */
const TEXT_SCALE = process.env.TEXT_SCALE;

for (const [width, height] of SIZES) {
  test.describe(`${width}x${height}`, () => {
    test.use({ viewport: { width, height } });
    const folder = `test-results/tour/${width}x${height}${TEXT_SCALE ? '-large' : ''}`;
    for (const [tour, walk] of Object.entries(tours)) {
      test(tour, async ({ app, page, fingers }) => {
        await showSystemBars(page);
        if (TEXT_SCALE) await enlargeText(page, Number(TEXT_SCALE));
        let stop = 10;
        await walk({ app, page, fingers }, async (name) => {
          await page.waitForTimeout(500);
          await page.screenshot({ path: `${folder}/${tour}-${stop++}-${name}.png` });
        });
      });
    }
  });
}
