import { test } from '../../e2e/support/test';
import { plotFullScreen } from '../../e2e/tours';

test.use({ viewport: { width: 860, height: 400 }, deviceScaleFactor: 2 });

test('the manual’s picture of two axes', ({ app, page, fingers }) =>
  plotFullScreen({ app, page, fingers }, async (name) => {
    if (name !== 'cursor') return;
    await page.waitForTimeout(500);
    await page.screenshot({ path: 'docs/screenshots/plot-axes.png' });
  }));
