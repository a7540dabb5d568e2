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
  await fingers.drag(await pointIn(app.item('slider'), 0.02), 340, 0);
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

test('a cross of buttons stays a cross when it is turned, left and turned back', async ({
  app,
}) => {
  const places = [
    [136, 376],
    [40, 464],
    [232, 464],
    [136, 552],
  ];
  const cross = panelWith(places.map(([x, y]) => itemLike('button', { x, y, w: 88, h: 80 })));
  const shapeOf = (items) => items.map(({ x, y, w, h }) => [x - items[0].x, y - items[0].y, w, h]);
  await app.start(cross);
  for (const orientation of ['landscape', 'portrait']) {
    await app.open('Car');
    await app.button('Edit').tap();
    await app.button(`Turn to ${orientation}`).tap();
    await expect.poll(() => app.get('display', 'locked')).toBe(orientation);
    await app.button('Save').tap();
    await expect(app.state).toBeVisible();
    await app.button('Back').tap();
    expect(shapeOf(await itemsOf(app))).toEqual(shapeOf(cross.items));
    expectLaidOut((await app.stored())[0]);
  }
});

test('a full canvas is rearranged only on request, and turning back restores it', async ({
  app,
}) => {
  const { items, canvasWidth, canvasHeight } = everyItem;
  await app.edit(everyItem);
  await app.button('Turn to landscape').tap();
  await app.button('Turn to portrait').tap();
  await expect.poll(() => app.stored()).toMatchObject([{ items, canvasWidth, canvasHeight }]);

  await app.button('Turn to landscape').tap();
  await app.button('Rearrange').tap();
  await expect.poll(() => app.stored()).toMatchObject([{ canvasWidth: 915, canvasHeight: 356 }]);
  expectLaidOut((await app.stored())[0]);
  await app.button('Undo').tap();
  await expect.poll(() => itemsOf(app)).toMatchObject(items);
});

test('Undo lasts through a visit to Run, until the interface is closed', async ({ app }) => {
  await app.edit(panelWith([itemLike('led')]));
  await app.add('Button');
  await app.add('Slider');
  await app.button('Save').tap();
  await app.connect();
  await app.button('Edit').tap();
  await app.button('Undo').tap();
  await expect.poll(() => itemsOf(app)).toHaveLength(2);
  expect((await app.stored())[0].lastDeviceAddress).not.toBeNull();

  await app.button('Save').tap();
  await expect(app.state).toBeVisible();
  await app.button('Back').tap();
  await app.open('Car');
  await app.button('Edit').tap();
  await expect(app.button('Undo')).toBeDisabled();
  await expect(app.button('Redo')).toBeDisabled();
});

test('the neighbours of a small selected item move, on a small phone', async ({
  app,
  page,
  fingers,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const small = (x, y) => itemLike('led', { x, y, w: 48, h: 48 });
  const items = [small(80, 80), small(128, 80), small(80, 128), small(128, 128)];
  await app.edit(panelWith(items));
  const step = 96 * (await scaleOf(app));
  for (const index of [1, 2, 3]) {
    await app.item('led').first().tap();
    await app.closeWith('Close');
    await fingers.drag(app.item('led').nth(index), step, step);
    items[index] = { ...items[index], x: items[index].x + 96, y: items[index].y + 96 };
    await expect
      .poll(() => itemsOf(app))
      .toMatchObject(items.map(({ x, y, w, h }) => ({ x, y, w, h })));
  }
});

test('All items opens where it was left', async ({ app, page }) => {
  const items = Array.from({ length: 60 }, (_, zIndex) =>
    itemLike('led', { label: `Lamp ${zIndex}`, zIndex }),
  );
  const row = app.dialog.getByText('Lamp 25', { exact: true });
  await app.edit(panelWith(items));
  await app.button('All items').tap();
  await app.dialog.getByText('Lamp 57', { exact: true }).hover();
  await page.mouse.wheel(0, 2400);
  await row.tap();
  await expect(app.field('Label')).toHaveValue('Lamp 25');
  await app.closeWith('Close');
  await app.button('All items').tap();
  await expect(row).toBeInViewport();
});

test('stored items that are too small stay as they are until Enlarge is tapped', async ({
  app,
}) => {
  await app.edit(panelWith([itemLike('led', { w: 8, h: 8 })]));
  await expect(app.text('1 item is too small to use.')).toBeVisible();
  expect(await firstItem(app)()).toMatchObject({ w: 8, h: 8 });
  await app.button('Enlarge').tap();
  await expect.poll(firstItem(app)).toMatchObject({ w: 48, h: 48 });
  await expect(app.button('Enlarge')).toBeHidden();
});

test('Add offers a Switch and a Stop button after the eight types', async ({ app }) => {
  await app.edit(panelWith([]));
  await app.button('Add').tap();
  await expect(app.dialog.getByRole('button')).toContainText([...TITLES, 'Switch', 'Stop button']);
  await app.closeWith('Close');
  await app.add('Switch');
  await app.add('Stop button');
  expect(await itemsOf(app)).toMatchObject([
    { type: 'button', label: 'Switch', props: { mode: 'switch', followDevice: true } },
    { type: 'button', label: 'Stop', props: { mode: 'stop' } },
  ]);
});

test('the 101st item is refused with the reason', async ({ app, page }) => {
  await app.edit(panelWith(Array.from({ length: 99 }, () => itemLike('led'))));
  await app.add('Label');
  await app.button('Add').tap();
  await expect(page.getByText('An interface holds at most 100 items')).toBeVisible();
  expect(await itemsOf(app)).toHaveLength(100);
});

test('an edit that is made on Run is one step to undo', async ({ app, fingers }) => {
  await app.edit(panelWith([itemLike('slider')]));
  await app.add('LED');
  await app.button('Save').tap();
  await app.connect();
  await fingers.tap(await pointIn(app.item('slider'), 0.92, 0.2));
  await app.field('Exact value').fill('40');
  await app.field('Exact value').press('Enter');
  await app.button('Make this the start value').tap();
  await expect.poll(firstItem(app)).toMatchObject({ props: { value: 40 } });
  await app.button('Edit').tap();
  await app.button('Undo').tap();
  await expect.poll(() => itemsOf(app)).toMatchObject([{ props: { value: 0 } }, { type: 'led' }]);
});
