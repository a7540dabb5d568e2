import { test } from '../../e2e/support/test';
import * as tours from '../../e2e/tours';

const SIZES = [
  [320, 568],
  [412, 915],
  [915, 412],
  [1280, 800],
];

for (const [width, height] of SIZES) {
  test.describe(`${width}x${height}`, () => {
    test.use({ viewport: { width, height } });
    for (const [tour, walk] of Object.entries(tours)) {
      test(tour, async ({ app, page, fingers }) => {
        let stop = 10;
        await walk({ app, page, fingers }, async (name) => {
          await page.waitForTimeout(500);
          const path = `test-results/tour/${width}x${height}/${tour}-${stop++}-${name}.png`;
          await page.screenshot({ path });
        });
      });
    }
  });
}
