import { HEADER_HEIGHT } from '../src/constants/layout';
import { enlargeText, showSystemBars } from './support/display';
import { everyItem, expect, panelWith, test } from './support/test';

/** The element's edges, once it has stopped moving. */
async function edgesOf(locator) {
  await (await locator.elementHandle()).waitForElementState('stable');
  await locator.page().waitForTimeout(400);
  const { x, y, width, height } = await locator.boundingBox();
  return { left: x, top: y, right: x + width, bottom: y + height };
}

/** Whether the last character of the element's text is drawn, and not cut off. */
const showsItsEnd = (locator) =>
  locator.evaluate((element) => {
    const last = element.lastElementChild ?? element;
    return last.scrollHeight <= last.clientHeight + 1 && last.scrollWidth <= last.clientWidth + 1;
  });

test('at 320 dp, a long name shows its "(2)" in the list and the header', async ({ app, page }) => {
  const name = 'Wheelchair-mounted watering arm (2)';
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start(panelWith([], { name }));
  expect(await showsItsEnd(app.text(name))).toBe(true);
  await app.open(name);
  expect(await showsItsEnd(app.text(name))).toBe(true);
});

for (const [width, height] of [
  [320, 568],
  [412, 915],
  [915, 412],
]) {
  test.describe(`at ${width}x${height} with system bars`, () => {
    test.use({ viewport: { width, height } });

    test('the import dialog shows its buttons whole, with large text too', async ({
      app,
      page,
    }) => {
      const bars = await showSystemBars(page);
      await enlargeText(page, 1.5);
      await app.start();
      await app.pickFile(JSON.stringify({ ...everyItem, heartBeat: null, colour: 'red' }));
      expect((await edgesOf(app.button('Confirm'))).bottom).toBeLessThan(height - bars.bottom);
      await expect(app.button('Confirm')).toBeInViewport({ ratio: 0.99 });
    });

    test('every row’s menu stays clear of the bars', async ({ app, page }) => {
      const bars = await showSystemBars(page);
      await app.start(...[...'ABCDEFG'].map((name) => panelWith([], { name })));
      await expect(app.text('Interfaces (7)')).toBeVisible();
      for (const button of await page.getByRole('button', { name: /^Menu for/ }).all()) {
        if ((await button.boundingBox()).y + 48 > height - bars.bottom) continue;
        await button.tap();
        const menu = await edgesOf(page.getByRole('menu'));
        expect(menu.top).toBeGreaterThan(bars.top);
        expect(menu.right).toBeLessThan(width - bars.right);
        expect(menu.bottom).toBeLessThan(height - bars.bottom);
        await page.keyboard.press('Escape');
      }
    });

    test('a sheet covers all of the header or none of it', async ({ app, page }) => {
      const bars = await showSystemBars(page);
      await app.edit(everyItem);
      for (const name of ['Add', 'All items', 'Connection settings']) {
        await app.button(name).tap();
        const gap = (await edgesOf(app.testId('sheet'))).top - bars.top;
        expect(gap === 0 || gap >= HEADER_HEIGHT, `${name} starts at ${gap}`).toBe(true);
        await app.closeWith('Close');
      }
    });
  });
}
