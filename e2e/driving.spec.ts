import { everyItem, expect, itemLike, panelWith, pointIn, test } from './support/test';

const stickOf = (app) => app.item('joystick').getByTestId('touch-area');
const linesOf = async (app, id) =>
  (await app.writes()).join('').match(new RegExp(`^${id}.*`, 'gm')) ?? [];
const lastLine = (app, id) => async () => (await linesOf(app, id)).at(-1);

test('three fingers steer, hold the horn and move a slider at once', async ({ app, fingers }) => {
  await app.drive(everyItem);
  const stick = await fingers.down(stickOf(app));
  const horn = await fingers.down(app.item('button'));
  const slider = await fingers.down(await pointIn(app.item('slider'), 0.05));
  await stick.moveBy(0, -100);
  await slider.moveBy(360, 0);
  await stick.moveBy(-100, 0);
  await expect.poll(app.lastWrite).toBe('jx -100\njy 100\n');
  await expect.poll(lastLine(app, 'sp')).toBe('sp 255');
  expect(await linesOf(app, '[FS]')).toEqual(['F']);

  await horn.up();
  await expect.poll(app.lastWrite).toBe('S\n');
  expect(await lastLine(app, 'jy')()).toBe('jy 100');
  await stick.moveBy(200, 200);
  await expect.poll(app.lastWrite).toBe('jx 100\njy -100\n');
  await stick.up();
  await expect.poll(lastLine(app, 'jy')).toBe('jy 0');
  await slider.moveBy(-365, 0);
  await expect.poll(lastLine(app, 'sp')).toBe('sp 0');
});

const WAYS_OUT = {
  'a cancelled touch': ({ fingers }) => fingers.cancel(),
  'losing focus': ({ app }) => app.page.evaluate(() => dispatchEvent(new Event('blur'))),
  'a third finger on Disconnect': ({ app, fingers }) => fingers.tap(app.button('Disconnect')),
  'a third finger on Edit': ({ app, fingers }) => fingers.tap(app.button('Edit')),
  'a third finger on Back': ({ app, fingers }) => fingers.tap(app.button('Back')),
  'a third finger on the state chip': ({ app, fingers }) => fingers.tap(app.state),
};

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`${way} stops what two fingers are holding`, async ({ app, fingers }) => {
    await app.drive(everyItem);
    const stick = await fingers.down(stickOf(app));
    await fingers.down(app.item('button'));
    await stick.moveBy(0, -100);
    await expect.poll(lastLine(app, 'jy')).toBe('jy 100');

    await leave({ app, fingers });
    await expect.poll(lastLine(app, 'jy')).toBe('jy 0');
    await expect.poll(() => linesOf(app, '[FS]')).toEqual(['F', 'S']);
  });
}

test('a button stays held when the finger slides off it', async ({ app, page, fingers }) => {
  await app.drive(everyItem);
  const finger = await fingers.down(app.item('button'));
  await finger.moveBy(-200, -500);
  await page.waitForTimeout(700);
  expect(await app.writes()).toEqual(['F\n']);
  await expect(app.testId('pressed')).not.toHaveCSS('opacity', '0');
  expect(await app.get('display', 'ticks')).toBe(1);
  await finger.up();
  await expect.poll(app.writes).toEqual(['F\n', 'S\n']);
  await expect(app.testId('pressed')).toHaveCSS('opacity', '0');
});

test('a finger that was down across a lost link drives no more', async ({ app, fingers }) => {
  await app.drive(everyItem);
  const stick = await fingers.down(stickOf(app));
  await stick.moveBy(0, -100);
  await app.drop();
  await app.set('link', { writes: [] });
  await expect(app.state).toHaveText('Connected');
  await stick.moveBy(40, 0);
  await stick.up();
  expect(new Set(await app.writes())).toEqual(new Set(['\njx 0\njy 0\n']));
  await expect(app.item('joystick')).toContainText('x 0 · y 0');
});

test('a stray tap on a slider sends nothing, and a drag starts from its value', async ({
  app,
  fingers,
}) => {
  await app.drive(everyItem);
  const farEnd = await pointIn(app.item('slider'), 0.85, 0.65);
  await fingers.tap(farEnd);
  expect(await app.writes()).toEqual([]);
  await fingers.drag(farEnd, 30, 0);
  await expect.poll(app.lastWrite).toMatch(/^sp [12]\d\n$/);
});

test('a slider shows what it last sent, on connecting and after the Editor', async ({
  app,
  fingers,
}) => {
  const thumb = app.item('slider').getByTestId('thumb');
  await app.start(everyItem);
  await app.open('Every item');
  await fingers.drag(thumb, 350, 0);
  await expect(app.item('slider')).toHaveText('Speed255');
  await app.connect();
  await expect(app.item('slider')).toHaveText('Speed0');

  await fingers.drag(await pointIn(app.item('slider'), 0.05), 370, 0);
  await app.push('d 18\n');
  await app.button('Edit').tap();
  await app.button('Save').tap();
  await expect(app.state).toHaveText('Connected');
  await expect(app.item('slider')).toHaveText('Speed255');
  await expect(app.item('label')).toContainText('18 cm');
  expect((await app.stored())[0].items).toMatchObject(everyItem.items);
});

test('a vertical slider rises with the finger and returns to its start', async ({
  app,
  fingers,
}) => {
  const props = { vertical: true, autoReturn: true, min: -1, max: 1, step: 0.1, value: 0.25 };
  await app.drive(panelWith([itemLike('slider', { y: 200, w: 88, h: 240, props })]));
  const finger = await fingers.down(app.item('slider'));
  await finger.moveBy(0, -150);
  await expect.poll(app.lastWrite).toBe('sp 1\n');
  await finger.up();
  await expect.poll(lastLine(app, 'sp')).toBe('sp 0.25');
});

test('Run holds the screen awake and turned, and Back disconnects', async ({ app }) => {
  await app.drive(panelWith(everyItem.items, { orientation: 'landscape' }));
  expect(await app.get('display', 'awake')).toBe(true);
  expect(await app.get('display', 'locked')).toBe('landscape');
  await app.button('Back').tap();
  await expect.poll(() => app.get('link', 'connected')).toBe(false);
  expect(await app.get('display', 'awake')).toBe(false);
  expect(await app.get('display', 'locked')).toBeNull();
});

test('a phone with no tilt sensor says so', async ({ app }) => {
  await app.start(everyItem);
  await app.set('tilt', { available: false });
  await app.open('Every item');
  await expect(app.item('tilt')).toContainText('No sensor');
  await app.button('Turn tilt on').tap();
  await expect(app.text('This phone has no tilt sensor')).toBeVisible();
});

test('a mouse drives as a finger does', async ({ app, page }) => {
  await app.drive(everyItem);
  await stickOf(app).hover();
  await page.mouse.down();
  await page.mouse.move(400, 100, { steps: 5 });
  await expect.poll(app.lastWrite).toBe('jx 100\njy 100\n');
  await page.mouse.up();
  await expect.poll(lastLine(app, 'jy')).toBe('jy 0');
});

test('a toast takes no touch from a button under it', async ({ app, fingers }) => {
  const button = itemLike('button', { x: 0, y: 0, w: 412, h: 859 });
  await app.start(panelWith([button], { canvasWidth: 412, canvasHeight: 859 }));
  await app.open('Car');
  await fingers.tap(app.item('button'));
  await fingers.tap(app.text('Not connected'));
  await expect.poll(() => app.get('display', 'ticks')).toBe(2);
});
