import { buttonAt, linesOf, sliderAt, sliderNamed } from './support/controls';
import { expect, panelWith, pointIn, test } from './support/test';

const tuning = (changes?) =>
  panelWith(
    [
      buttonAt(0, 'Motor', 'on 1', 'on 0', { mode: 'switch' }),
      buttonAt(1, 'Preset', 'go'),
      { ...buttonAt(2, 'Stop', 'on 0', '', { mode: 'stop' }), y: 552 },
      sliderAt(0, 'Gain', { sendId: 'kp', max: 1, step: 0.001 }),
      sliderAt(1, 'Target', { sendId: 'set', value: 100 }),
    ],
    changes,
  );

const motor = (app) => app.page.getByRole('switch', { name: 'Motor' });

async function openStrip({ app, fingers }, changes?) {
  await app.drive(tuning(changes));
  await fingers.tap(await pointIn(sliderNamed(app, 'Gain'), 0.92, 0.2));
  await expect(app.testId('exact-value')).toBeVisible();
}

async function enter(app, text) {
  await app.field('Exact value').fill(text);
  await app.field('Exact value').press('Enter');
}

async function openForm({ app, fingers }, item) {
  await app.button('Edit').tap();
  await expect(app.button('Undo')).toBeVisible();
  await fingers.tap(item);
}

test('a switch flips on a tap, and not when the finger slides off it', async ({ app, fingers }) => {
  await app.drive(tuning());
  await fingers.drag(motor(app), 0, 400);
  await expect(motor(app)).toContainText('Off');
  await fingers.tap(motor(app));
  await expect(motor(app)).toBeChecked();
  await expect(motor(app)).toContainText('On');
  await fingers.tap(app.button('Stop'));
  await expect(motor(app)).not.toBeChecked();
  expect((await linesOf(app)()).slice(0, 2)).toEqual(['on 1', 'on 0']);
});

test('a typed value is sent exactly, and one outside the range is refused', async ({
  app,
  fingers,
}) => {
  await openStrip({ app, fingers });
  await enter(app, '0.035');
  await app.button('Increase').tap();
  await app.button('Decrease').tap();
  await app.button('Decrease').tap();
  await enter(app, '1.5');
  await expect(app.testId('exact-value')).toContainText('from 0 to 1');
  expect(await linesOf(app)()).toEqual(['kp 0.035', 'kp 0.036', 'kp 0.035', 'kp 0.034']);
  await expect(sliderNamed(app, 'Gain')).toHaveText('Gain0.034');
  expect((await app.stored())[0].items[3].props.value).toBe(0);

  await enter(app, '0.5');
  await app.button('Make this the start value').tap();
  await expect.poll(async () => (await app.stored())[0].items[3].props.value).toBe(0.5);
  await app.set('link', { writes: [] });
  await app.button('Send all values').tap();
  await expect
    .poll(async () => (await linesOf(app)()).slice(0, 3))
    .toEqual(['kp 0.5', 'set 100', 'on 0']);
});

test('beside the exact-value strip, the heartbeat goes on and Stop works', async ({
  app,
  fingers,
}) => {
  await openStrip({ app, fingers }, { heartbeat: { message: 'hb', everyMs: 100 } });
  await app.field('Exact value').fill('0.9');
  await app.set('link', { writes: [] });
  await fingers.tap(app.button('Stop'));
  await expect.poll(async () => new Set(await linesOf(app)())).toEqual(new Set(['hb', 'on 0']));
});

test('one tap makes a button of the sliders’ values, and Enter adds a line', async ({
  app,
  fingers,
}) => {
  await openStrip({ app, fingers });
  await enter(app, '0.25');
  await openForm({ app, fingers }, app.item('button').nth(1));
  await app.button('Use the sliders’ current values').tap();
  await app.field('Press message').press('Control+End');
  await app.field('Press message').pressSequentially('\ngo\n');
  await app.closeWith('Save');
  await app.button('Save').tap();
  await fingers.drag(sliderNamed(app, 'Gain'), 100, 0);
  await fingers.tap(app.button('Preset'));
  await expect.poll(app.writes).toContain('kp 0.25\nset 100\ngo\n');
  await expect(sliderNamed(app, 'Gain')).toHaveText(/Gain0.25/);
});

test('choosing a byte format turns the terminator off, if the range fits a byte', async ({
  app,
  page,
  fingers,
}) => {
  await app.drive(tuning());
  await openForm({ app, fingers }, app.item('slider').nth(1));
  await app.button('More options').tap();
  await app.button('{v:byte}').tap();
  await expect(page.getByRole('switch', { name: 'Add the terminator' })).not.toBeChecked();
  await expect(app.testId('wire-example')).toHaveText('Sends80');
  await app.field('Max').fill('1023');
  await expect(app.dialog.getByRole('alert')).toContainText('every value from 0 to 1023');
  await app.field('Max').fill('255');
  await app.closeWith('Save');
  await app.button('Save').tap();
  await fingers.drag(await pointIn(sliderNamed(app, 'Target'), 0.05, 0.7), 370, 0);
  await expect.poll(app.lastWrite).toBe('\xff');
});

test('a control whose format names a missing id says so, on Run and in the Editor', async ({
  app,
  fingers,
}) => {
  await app.drive(panelWith([sliderAt(0, 'Red', { format: '{v},{green}' })]));
  await expect(app.item('slider')).toContainText('no control sends the id green');
  await fingers.drag(app.item('slider'), 100, 0);
  await app.button('Edit').tap();
  await expect(app.button('Undo')).toBeVisible();
  await expect(app.item('slider')).toContainText('Red sends nothing');
  expect(await app.writes()).toEqual([]);
});

test('Stop acts on a second finger while the first rests on it', async ({ app, fingers }) => {
  await app.drive(tuning());
  await fingers.down(await pointIn(app.button('Stop'), 0.2));
  await fingers.tap(motor(app));
  await expect(motor(app)).toBeChecked();
  await fingers.tap(await pointIn(app.button('Stop'), 0.8));
  await expect(motor(app)).not.toBeChecked();
});

test('a tap that rolls on the readout opens the strip, and a drag clears what was typed', async ({
  app,
  fingers,
}) => {
  await app.drive(tuning());
  await fingers.drag(await pointIn(sliderNamed(app, 'Gain'), 0.9, 0.2), 7, 0);
  await app.field('Exact value').fill('0.9');
  expect(await app.writes()).toEqual([]);
  await fingers.drag(await pointIn(sliderNamed(app, 'Gain'), 0.05, 0.7), 370, 0);
  await expect(app.field('Exact value')).toHaveValue('1');
});

test('the strip stands in for a Stop button that it has to cover', async ({
  app,
  page,
  fingers,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  const stop = { ...buttonAt(3, 'Halt', 'halt', '', { mode: 'stop' }), y: 100, h: 48 };
  const gain = { ...sliderAt(0, 'Gain'), y: 8, w: 200 };
  await app.drive(panelWith([stop, gain], { canvasWidth: 600, canvasHeight: 240 }));
  await fingers.tap(await pointIn(sliderNamed(app, 'Gain'), 0.9, 0.2));
  await app.button('Stop', app.testId('exact-value')).tap();
  await expect.poll(app.lastWrite).toMatch(/halt/);
});
