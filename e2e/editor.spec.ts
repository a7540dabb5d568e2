import { overlaps } from '../src/core/panel/geometry';
import { everyItem, expect, itemLike, panelWith, pointIn, test } from './support/test';

const TITLES = 'Button,Slider,Joystick,LED,Level indicator,Plot,Label,Tilt control'.split(',');

const itemsOf = async (app) => (await app.stored())[0].items;
const firstItem = (app) => async () => (await itemsOf(app))[0];
const scaleOf = async (app) => (await app.testId('canvas').boundingBox()).width / 360;

function expectLaidOut({ items, canvasWidth, canvasHeight }) {
  for (const item of items) {
    expect(items.filter((other) => overlaps(item, other))).toEqual([item]);
    expect(Math.min(item.x, item.y)).toBeGreaterThanOrEqual(0);
    expect(item.x + item.w).toBeLessThanOrEqual(canvasWidth);
    expect(item.y + item.h).toBeLessThanOrEqual(canvasHeight);
  }
}

test('all eight types are added by touch, and work as they are after a restart', async ({
  app,
  page,
  fingers,
}) => {
  await app.start();
  await app.create('Everything');
  await expect(app.text('Add your first item')).toBeVisible();
  for (const title of TITLES) await app.add(title);
  await app.item('label').tap();
  await app.dialog.getByRole('switch', { name: 'Show a reading' }).tap();
  await app.closeWith('Save');
  expectLaidOut((await app.stored())[0]);

  await page.reload();
  await app.open('Everything');
  await app.connect();
  await app.push('led1 1\nlv1 64\nvalue 7\n');
  await expect(app.testId('lamp')).toHaveAttribute('fill', '#E03131');
  await expect(app.item('level')).toContainText('64');
  await expect(app.item('label')).toHaveText('Label 7');
  const [line] = (await itemsOf(app)).find(({ type }) => type === 'plot').props.listenIds;
  await app.push(`${line} 123.5\n`);
  await expect(app.item('plot')).toContainText('123.5');

  await fingers.tap(app.item('button'));
  await fingers.drag(await pointIn(app.item('slider'), 0.02), 250, 0);
  await fingers.down(await pointIn(app.item('joystick').getByTestId('touch-area'), 0.5, 0.05));
  await fingers.tap(app.button('Turn tilt on'));
  await expect
    .poll(app.writes)
    .toEqual(
      expect.arrayContaining([
        'b1 1\n',
        'b1 0\n',
        'sl1 255\n',
        'jx1 0\njy1 100\n',
        'tx1 0\nty1 0\n',
      ]),
    );
});

for (const [width, height] of [
  [320, 568],
  [800, 1280],
]) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height } });

    test('an item follows the finger, snaps and stays inside', async ({ app, fingers }) => {
      await app.edit(panelWith([itemLike('led', { x: 80, y: 80 })]));
      const scale = await scaleOf(app);
      await fingers.drag(app.item('led'), 99 * scale, 202 * scale);
      await expect.poll(firstItem(app)).toMatchObject({ x: 176, y: 280, w: 80, h: 80 });
      await fingers.drag(app.item('led'), 135 * scale, -310 * scale);
      await expect.poll(firstItem(app)).toMatchObject({ x: 280, y: 0 });
    });

    test('its corner resizes it, down to a minimum', async ({ app, fingers }) => {
      await app.edit(panelWith([itemLike('led', { x: 80, y: 80 })]));
      const scale = await scaleOf(app);
      await fingers.drag(await pointIn(app.item('led'), 0.97, 0.97), 42 * scale, 79 * scale);
      await expect.poll(firstItem(app)).toMatchObject({ x: 80, y: 80, w: 120, h: 160 });
      await fingers.drag(app.testId('resize-handle'), -150 * scale, -200 * scale);
      await expect.poll(firstItem(app)).toMatchObject({ x: 80, y: 80, w: 48, h: 48 });
    });
  });
}

test('guides show while edges line up', async ({ app, fingers }) => {
  await app.edit(panelWith([itemLike('led', { x: 24, y: 40 }), itemLike('level', { x: 160 })]));
  const scale = await scaleOf(app);
  const finger = await fingers.down(app.item('led'));
  await finger.moveBy(24 * scale, 0);
  await expect(app.testId('guide')).toHaveCount(0);
  await finger.moveBy(112 * scale, 0);
  await expect(app.testId('guide')).toHaveCount(1);
  await finger.up();
  await expect(app.testId('guide')).toHaveCount(0);
});

test('each drag is one step to undo and redo, and is saved at once', async ({ app, fingers }) => {
  await app.edit(panelWith([itemLike('led', { y: 0 })]));
  await expect(app.button('Undo')).toBeDisabled();
  const step = 80 * (await scaleOf(app));
  await fingers.drag(app.item('led'), 0, step);
  await fingers.drag(app.item('led'), 0, step);
  for (const [name, y] of [
    ['Undo', 80],
    ['Undo', 0],
    ['Redo', 80],
    ['Redo', 160],
  ]) {
    await app.button(name).tap();
    await expect.poll(firstItem(app)).toMatchObject({ y });
  }
  await expect(app.button('Redo')).toBeDisabled();
});

test('a covered item can be brought to the front', async ({ app, fingers }) => {
  await app.edit(
    panelWith([itemLike('led', { x: 232, y: 544 }), itemLike('button', { zIndex: 9 })]),
  );
  await app.button('All items').tap();
  await app.closeWith('Bring Hot to the front');
  await fingers.tap(app.item('led'));
  await expect(app.field('Threshold')).toBeVisible();
});

test('items send nothing in the Editor', async ({ app, fingers }) => {
  await app.drive(everyItem);
  await app.button('Edit').tap();
  for (const type of ['slider', 'joystick', 'button']) await fingers.drag(app.item(type), 8, -40);
  await app.button('Save').tap();
  await expect(app.state).toHaveText('Connected');
  expect(await app.writes()).toEqual([]);
});

test('turning the canvas keeps every item on it, and can be undone', async ({ app }) => {
  await app.edit(everyItem);
  await app.button('Turn to landscape').tap();
  await expect.poll(() => app.get('display', 'locked')).toBe('landscape');
  const [turned] = await app.stored();
  expect(turned).toMatchObject({ orientation: 'landscape', canvasWidth: 915, canvasHeight: 356 });
  expect(turned.items).toHaveLength(8);
  expectLaidOut(turned);

  await app.button('Undo').tap();
  await expect.poll(() => itemsOf(app)).toEqual(everyItem.items);
  await expect.poll(() => app.get('display', 'locked')).toBe('portrait');
});

test('the 101st item is refused with the reason', async ({ app, page }) => {
  await app.edit(panelWith(Array.from({ length: 99 }, () => itemLike('led'))));
  await app.add('Label');
  await app.button('Add').tap();
  await expect(page.getByText('An interface holds at most 100 items')).toBeVisible();
  expect(await itemsOf(app)).toHaveLength(100);
});
