import { DOUBLE_TAP_MS } from '../src/core/DoubleTapGuard';
import { everyItem, expect, itemLike, panelWith, pointIn, test } from './support/test';

/** Taps twice, 250 ms apart, a little off the first place as a finger does. */
async function doubleTap({ page, fingers }, target) {
  await target.tap({ trial: true });
  const point = await pointIn(target);
  await Promise.all([fingers.tap(point), page.waitForTimeout(250)]);
  await fingers.tap({ x: point.x - 4, y: point.y + 3 });
  await page.waitForTimeout(600);
}

const itemsOf = async (app) => (await app.stored())[0].items;

test('a double tap on the Editor’s Save does not disconnect', async ({ app, page, fingers }) => {
  await app.drive(everyItem);
  await app.button('Edit').tap();
  await doubleTap({ page, fingers }, app.button('Save'));
  await expect(app.state).toHaveText(/^Connected/);
});

test('a double tap on a plot’s Back stays on Run', async ({ app, page, fingers }) => {
  await app.drive(everyItem);
  await page.getByRole('button', { name: /full screen/i }).tap();
  await doubleTap({ page, fingers }, app.button('Back'));
  await expect(app.state).toHaveText(/^Connected/);
});

test('a double tap on Disconnect does not connect again', async ({ app, page, fingers }) => {
  await app.drive(everyItem);
  await doubleTap({ page, fingers }, app.button('Disconnect'));
  await expect(app.state).toHaveText(/^Disconnected/);
});

test('a double tap that closes a sheet does not press the control under it', async ({
  app,
  page,
  fingers,
}) => {
  const button = itemLike('button', { x: 0, y: 0, w: 412, h: 815 });
  await app.drive(panelWith([button], { canvasWidth: 412, canvasHeight: 815 }));
  await app.state.tap();
  await doubleTap({ page, fingers }, app.button('Close', app.dialog));
  await app.overlaysGone();
  await fingers.tap(app.item('button'));
  await expect.poll(app.writes).toEqual(['F\n', 'S\n']);
});

test('a double tap opens a menu, or chooses one entry', async ({ app, page, fingers }) => {
  await app.start(...['Car', 'Boat', 'Crane'].map((name) => panelWith([], { name })));
  await doubleTap({ page, fingers }, page.getByRole('button', { name: /^Menu for/ }).first());
  await doubleTap({ page, fingers }, page.getByRole('menuitem', { name: 'Duplicate' }));
  await expect(app.text('Interfaces (4)')).toBeVisible();
});

test('a double tap on Import opens one file picker', async ({ app, page, fingers }) => {
  const pickers = [];
  page.on('filechooser', (picker) => pickers.push(picker));
  await app.start();
  await doubleTap({ page, fingers }, app.button('Import'));
  expect(pickers).toHaveLength(1);
});

test.describe('on a sheet whose buttons lie over the header’s', () => {
  test.use({ viewport: { width: 915, height: 412 } });

  for (const name of ['Save', 'Close', 'Duplicate']) {
    test(`a double tap on ${name} is one action`, async ({ app, page, fingers }) => {
      await app.edit(panelWith([itemLike('led')]));
      await fingers.tap(app.item('led'));
      await doubleTap({ page, fingers }, app.button(name, app.dialog));
      await expect(page.getByLabel('Turn to landscape')).toBeVisible();
      expect(await itemsOf(app)).toHaveLength(name === 'Duplicate' ? 2 : 1);
    });
  }
});

test.describe('when the next row takes the place of the one that was tapped', () => {
  test('a double tap removes one plot line', async ({ app, page, fingers }) => {
    const props = { listenIds: ['a', 'b', 'c'], lineColors: ['#D9480F', '#1C7ED6', '#7048E8'] };
    await app.edit(panelWith([itemLike('plot', { props })]));
    await fingers.tap(app.item('plot'));
    await doubleTap({ page, fingers }, app.button('Remove line 1'));
    await app.closeWith('Save');
    expect((await itemsOf(app))[0].props.listenIds).toEqual(['b', 'c']);
  });

  test('a double tap removes one pattern', async ({ app, page, fingers }) => {
    const linePatterns = [...'abcdefgh'].map((id) => `${id} is {${id}}`);
    await app.edit(panelWith([], { linePatterns }));
    await app.button('Connection settings').tap();
    await doubleTap({ page, fingers }, app.button('Remove pattern 1'));
    await app.closeWith('Save');
    expect((await app.stored())[0].linePatterns).toEqual(linePatterns.slice(1));
  });
});

test('a button that stays the same takes both taps', async ({ app, page, fingers }) => {
  await app.edit(panelWith([]));
  for (const title of ['LED', 'Label', 'Button']) await app.add(title);
  await doubleTap({ page, fingers }, app.button('Undo'));
  expect(await itemsOf(app)).toHaveLength(1);
});

test.describe('while the guard is up', () => {
  /** Runs `tap` with the guard's timer held, so that the guard stays up however slow the machine is. */
  async function holdGuard(page, tap) {
    await page.evaluate((heldMs) => {
      const { setTimeout } = window;
      window.setTimeout = (run, ms, ...rest) => setTimeout(run, ms === heldMs ? 1e6 : ms, ...rest);
    }, DOUBLE_TAP_MS);
    await tap();
  }

  test('a tap in another place acts at once', async ({ app, page, fingers }) => {
    await app.edit(everyItem);
    await holdGuard(page, () => app.button('Save').tap());
    await fingers.tap(app.button('Connect'));
    await fingers.tap(app.button('Back'));
    await expect(app.button('New')).toBeVisible();
  });

  test('a control in the same place acts at once', async ({ app, page, fingers }) => {
    await app.start(panelWith([itemLike('button', { x: 0, y: 0, w: 360, h: 400 })]));
    await app.open('Car');
    await app.button('Connect').tap();
    const point = await pointIn(app.text('Loopback'));
    await holdGuard(page, () => fingers.tap(point));
    await expect(app.state).toHaveText(/^Connected/);
    await fingers.tap(point);
    await fingers.tap(point);
    await expect.poll(async () => (await app.writes()).join('')).toBe('F\nS\nF\nS\n');
  });
});
