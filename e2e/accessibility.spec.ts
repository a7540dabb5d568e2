import { expectAccessible, test } from './support/test';
import * as tours from './tours';

/** Long enough for a sheet or a toast to finish fading in. */
const SETTLE_MS = 400;

for (const [name, walk] of Object.entries(tours)) {
  test(`axe finds no serious problem on the ${name} tour`, async ({ app, page, fingers }) => {
    test.slow();
    await walk({ app, page, fingers }, (stop) =>
      test.step(stop, async () => {
        await page.waitForTimeout(SETTLE_MS);
        await expectAccessible(page);
      }),
    );
  });
}
