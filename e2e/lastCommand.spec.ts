import { buttonAt, lastLineOf, linesOf, sliderAt } from './support/controls';
import { everyItem, expect, itemLike, panelWith, pointIn, test } from './support/test';

const throttle = () => panelWith([sliderAt(0, 'Speed'), buttonAt(0, 'Halt', 'sp 0')]);
const leftEnd = (app) => pointIn(app.item('slider'), 0.05, 0.7);
const thumbBox = (app) => app.item('slider').getByTestId('thumb').boundingBox();

async function driveAtFullSpeed({ app, fingers }) {
  await app.drive(throttle());
  await fingers.drag(await leftEnd(app), 370, 0);
  await expect.poll(lastLineOf(app)).toBe('sp 255');
  await app.set('link', { writes: [] });
}

test('a button ends the drag of a slider on its id, and the next drag starts from there', async ({
  app,
  fingers,
}) => {
  await app.drive(throttle());
  const atRest = await thumbBox(app);
  const thumb = await fingers.down(await leftEnd(app));
  await thumb.moveBy(250, 0);
  await fingers.tap(app.button('Halt'));
  await thumb.moveBy(20, 0);
  await expect.poll(() => thumbBox(app)).toEqual(atRest);
  await thumb.up();
  await expect(app.item('slider')).toHaveText('Speed0');
  expect(await lastLineOf(app)()).toBe('sp 0');

  await fingers.drag(await leftEnd(app), 20, 0);
  await expect.poll(lastLineOf(app)).toMatch(/^sp 1\d$/);
});

test('a stick on the ids of a tilt control switches tilt off', async ({ app, fingers }) => {
  const props = { sendIdX: 'jx', sendIdY: 'jy', min: -100, max: 100 };
  await app.drive(panelWith([itemLike('joystick'), itemLike('tilt', { props })]));
  await app.button('Turn tilt on').tap();
  await expect.poll(lastLineOf(app)).toBe('jy 0');
  await (await fingers.down(app.item('joystick').getByTestId('touch-area'))).moveBy(0, -100);
  await expect(app.button('Turn tilt on')).toBeVisible();
  await app.page.waitForTimeout(400);
  expect(await lastLineOf(app)()).toBe('jy 100');
});

test('a direction pad goes back to the button that is still drawn as held', async ({
  app,
  fingers,
}) => {
  await app.drive(
    panelWith([
      buttonAt(0, 'Up', 'F', 'S'),
      buttonAt(1, 'Left', 'L', 'S'),
      buttonAt(2, 'Halt', 'S'),
    ]),
  );
  const held = app.button('Up').getByTestId('pressed');
  await fingers.down(app.button('Up'));
  await fingers.tap(app.button('Left'));
  await expect.poll(linesOf(app)).toEqual(['F', 'L', 'S', 'F']);
  await expect(held).not.toHaveCSS('opacity', '0');
  await fingers.tap(app.button('Halt'));
  await expect(held).toHaveCSS('opacity', '0');
});

test('a slider that is pulled to 0 during the retries stops the motor', async ({
  app,
  fingers,
}) => {
  await driveAtFullSpeed({ app, fingers });
  await app.set('link', { connectMs: 1500 });
  await app.drop();
  await fingers.drag(await pointIn(app.item('slider'), 0.97, 0.7), -370, 0);
  await expect(app.state).toHaveText(/^Connected/, { timeout: 10_000 });
  expect((await linesOf(app)())[0]).toBe('sp 0');
  await expect(app.item('slider')).toHaveText('Speed0');
  await expect(app.testId('unconfirmed')).toHaveCount(0);
});

for (const [choice, line] of [
  ['Send these values', 'sp 255'],
  ['Send start values', 'sp 0'],
]) {
  test(`after a restart a slider is unconfirmed, until "${choice}"`, async ({
    app,
    page,
    fingers,
  }) => {
    await driveAtFullSpeed({ app, fingers });
    const place = await app.item('slider').boundingBox();
    await page.reload();
    await app.open('Car');
    await app.connect();
    await expect(app.item('slider')).toHaveText('Speed255');
    await expect(app.testId('unconfirmed')).toBeVisible();
    expect(await app.item('slider').boundingBox()).toEqual(place);

    await app.button('Send values…').tap();
    expect(await app.writes()).toEqual([]);
    await app.closeWith(choice);
    expect(await lastLineOf(app)()).toBe(line);
    await expect(app.testId('unconfirmed')).toHaveCount(0);
  });
}

test('on another device a slider shows its start value', async ({ app, fingers }) => {
  await driveAtFullSpeed({ app, fingers });
  await app.button('Disconnect').tap();
  await app.connect('Demo rover');
  await expect(app.item('slider')).toHaveText('Speed0');
  await expect(app.testId('unconfirmed')).toHaveCount(0);
});

test('a value that an edit rules out becomes the start value, unconfirmed', async ({
  app,
  fingers,
}) => {
  await driveAtFullSpeed({ app, fingers });
  await app.button('Edit').tap();
  await expect(app.button('Undo')).toBeVisible();
  await fingers.tap(app.item('slider'));
  await app.field('Max').fill('100');
  await app.closeWith('Save');
  await app.button('Save').tap();
  await expect(app.testId('unconfirmed')).toBeVisible();
  await expect(app.item('slider')).toHaveText('Speed0');
  expect(await app.writes()).toEqual([]);
});

test('a drag back to the middle reaches a start value that lies between two steps', async ({
  app,
  fingers,
}) => {
  await app.drive(panelWith([sliderAt(0, 'Motor', { min: -255, max: 255, step: 10 })]));
  await fingers.drag(app.item('slider'), 90, 0);
  await fingers.drag(app.item('slider'), -90, 0);
  await expect.poll(lastLineOf(app)).toBe('sp 0');
});

test('tilt that was switched on while connecting says why it goes off', async ({ app }) => {
  await app.start(everyItem);
  await app.open(everyItem.name);
  await app.set('link', { connectMs: 2500 });
  await app.pickDevice();
  await app.button('Turn tilt on').tap();
  await expect(app.page.getByText('Tilt went off because a new connection began')).toBeVisible();
  expect(await app.writes()).toEqual([]);
});

for (const [width, height] of [
  [320, 568],
  [915, 412],
]) {
  test(`at ${width}×${height}, a lost link moves no control`, async ({ app, page, fingers }) => {
    await page.setViewportSize({ width, height });
    await app.drive(everyItem);
    const canvas = await app.testId('canvas').boundingBox();
    await fingers.down(app.item('joystick'));
    await app.set('link', { connectMode: 'hang' });
    await app.drop();
    await expect(app.testId('run-status')).toContainText('Retry 1 of 3');
    expect(await app.testId('canvas').boundingBox()).toEqual(canvas);
  });
}
