import { showSystemBars } from './support/display';
import { everyItem, expect, itemLike, panelWith, pointIn, test } from './support/test';

const storedProps = async (app) => (await app.stored())[0].items[0].props;

async function openProperties(app, type) {
  await app.edit(panelWith([itemLike(type)]));
  await app.item(type).tap();
}

test('an error stands beside its field, and blocks Save', async ({ app }) => {
  await openProperties(app, 'slider');
  const mistakes = [
    ['Send id', 'my speed', /no spaces/, 'sp'],
    ['Min', '300', /less than max/, '0'],
    ['Max', '1,000', /write 1000 or 1\.000/, '255'],
    ['Min', '-', /needs a number/i, '0'],
    ['Step', '0', /more than 0/, '1'],
    ['Readout', 'sqrt({v})', /sqrt/, '{v}'],
    ['Text size', '49', /8 to 48/, '48'],
  ];
  for (const [name, wrong, cause, right] of mistakes) {
    await app.field(name).fill(wrong);
    await expect(app.dialog.getByRole('alert')).toHaveText(cause);
    await expect(app.button('Save', app.dialog)).toBeDisabled();
    await app.field(name).fill(right);
    await expect(app.button('Save', app.dialog)).toBeEnabled();
  }
});

test('numbers are typed key by key, and the example line follows', async ({ app }) => {
  await openProperties(app, 'slider');
  await expect(app.testId('wire-example')).toHaveText('Sendssp 128');
  for (const [name, keys] of Object.entries({ Min: '-1,5', Max: '2.', Step: '.25' })) {
    await app.field(name).clear();
    await app.field(name).pressSequentially(keys);
    await expect(app.field(name)).toHaveValue(keys);
  }
  await expect(app.testId('wire-example')).toHaveText('Sendssp 0.25');
  await app.closeWith('Save');
  expect(await storedProps(app)).toMatchObject({ min: -1.5, max: 2, step: 0.25 });
});

test('dismissing the sheet asks before it drops changes', async ({ app, page }) => {
  await openProperties(app, 'button');
  await app.field('Press message').fill('GO');
  const dismissals = [
    () => app.button('Close').tap(),
    () => page.touchscreen.tap(200, 8),
    () => page.keyboard.press('Escape'),
  ];
  for (const dismiss of dismissals) {
    await dismiss();
    await app.button('Keep editing').tap();
    await expect(app.text('Discard changes?')).toBeHidden();
    await expect(app.field('Press message')).toHaveValue('GO');
  }
  await app.button('Close').tap();
  await app.closeWith('Discard');
  expect(await storedProps(app)).toMatchObject({ pressMsg: 'F' });
});

test('half-typed text in an empty field counts as a change', async ({ app }) => {
  await openProperties(app, 'plot');
  await app.field('Y max').fill('1,000');
  await app.button('Close').tap();
  await expect(app.text('Discard changes?')).toBeVisible();
});

test('a slider turned upright on a full canvas stays in reach', async ({ app }) => {
  await app.edit(everyItem);
  await app.item('slider').tap();
  await app.dialog.getByRole('switch', { name: 'Vertical' }).tap();
  await app.closeWith('Save');
  await app.item('slider').tap();
  await expect(app.dialog.getByRole('switch', { name: 'Vertical' })).toBeChecked();
});

test('a slider keeps its size when Vertical goes on and off in a tight space', async ({
  app,
  page,
}) => {
  const slider = itemLike('slider', { x: 8, y: 8, w: 288, h: 88 });
  await app.edit(panelWith([slider, itemLike('plot', { x: 8, y: 104, w: 280, h: 528 })]));
  for (const size of [
    { w: 88, h: 288 },
    { w: 288, h: 88 },
  ]) {
    await app.item('slider').tap();
    await app.dialog.getByRole('switch', { name: 'Vertical' }).tap();
    await app.closeWith('Save');
    if (size.w === 88) await expect(page.getByText('lies on top of others')).toBeVisible();
    expect((await app.stored())[0].items.at(-1)).toMatchObject({ x: 8, y: 8, ...size });
  }
});

test('a slider that is too long to stand upright says that it was shortened', async ({
  app,
  page,
}) => {
  const long = itemLike('slider', { x: 8, y: 8, w: 344, h: 80 });
  await app.edit(panelWith([long], { canvasHeight: 296 }));
  await app.item('slider').tap();
  await app.dialog.getByRole('switch', { name: 'Vertical' }).tap();
  await app.closeWith('Save');
  await expect(page.getByText('made smaller to fit the canvas: 80 × 296')).toBeVisible();
});

test('Duplicate opens a full-size copy, and offers it the next free ids', async ({ app }) => {
  const size = { w: 240, h: 248 };
  await app.edit(panelWith([itemLike('joystick', { x: 8, y: 8, ...size })], { canvasHeight: 400 }));
  await app.item('joystick').tap();
  await app.field('Label').fill('Arm');
  await app.button('Duplicate').tap();
  await expect(app.dialog).toContainText('This is the copy. It still uses the same ids: jx, jy.');
  await expect(app.dialog).toContainText('it lies on top of the original');
  await app.button('Use jx2, jy2').tap();
  await expect(app.field('X id')).toHaveValue('jx2');
  await app.closeWith('Save');
  expect((await app.stored())[0].items).toMatchObject([
    { ...size, label: 'Arm', zIndex: 1, props: { sendIdX: 'jx', sendIdY: 'jy' } },
    { ...size, label: 'Arm', zIndex: 2, props: { sendIdX: 'jx2', sendIdY: 'jy2' } },
  ]);
  await app.button('Undo').tap();
  await app.button('Undo').tap();
  await expect(app.item('joystick')).toHaveCount(1);
});

test('undoing Delete item brings the item back without what was half typed', async ({ app }) => {
  await openProperties(app, 'slider');
  for (const key of ['End', 'Backspace', 'Backspace', 'Backspace'])
    await app.field('Max').press(key);
  await expect(app.field('Max')).toHaveValue('');
  await app.closeWith('Delete item');
  await expect(app.item('slider')).toHaveCount(0);
  await app.button('Undo').tap();
  await expect(app.button('Undo')).toBeDisabled();
  expect(await storedProps(app)).toMatchObject(itemLike('slider').props);
});

test('the field that blocks Save is named and reached, and the preview goes on', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 700 });
  await openProperties(app, 'slider');
  await app.field('Text size').fill('99');
  await app.field('Step').fill('');
  await app.field('Label').fill('Winch');
  await expect(app.testId('preview')).toContainText('Winch');
  await expect(app.field('Text size')).not.toBeInViewport();

  await app.button('Fix Text size and 1 more').tap();
  await expect(app.field('Text size')).toBeFocused();
  await expect(app.dialog.getByText('from 8 to 48')).toBeInViewport();
  await app.field('Text size').fill('20');
  await app.button('Fix Step').tap();
  await expect(app.field('Step')).toBeFocused();
});

test('the start value follows the range, and comes back when there is room', async ({ app }) => {
  await openProperties(app, 'slider');
  await app.field('Start value').fill('90');
  await app.field('Max').clear();
  await app.field('Max').pressSequentially('2000');
  await expect(app.field('Start value')).toHaveValue('90');
  await app.field('Min').fill('1000');
  await expect(app.field('Start value')).toHaveValue('1000');
  await app.field('Start value').fill('5');
  await expect(app.button('Fix Start value')).toBeVisible();
  await app.field('Min').fill('500');
  await app.closeWith('Save');
  expect(await storedProps(app)).toMatchObject({ min: 500, max: 2000, value: 500 });
});

test('Label is in sight when any form opens on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await showSystemBars(page);
  await app.edit(everyItem);
  for (const { type } of everyItem.items) {
    await app.item(type).tap();
    await expect(app.field('Label')).toBeInViewport({ ratio: 1 });
    await app.closeWith('Close');
  }
});

test('a button gets an arrow with one tap, and keeps the user’s words', async ({ app }) => {
  await app.edit(panelWith([]));
  await app.add('Button');
  await app.item('button').tap();
  await app.button('Up arrow').tap();
  await expect(app.field('Label')).toHaveValue('▲');
  await app.field('Label').fill('Reverse');
  await app.button('Left arrow').tap();
  await app.button('Down arrow').tap();
  await expect(app.field('Label')).toHaveValue('▼\nReverse');
});

test('a heartbeat message is kept while the heartbeat is switched off and on', async ({ app }) => {
  await app.edit(everyItem);
  await app.button('Connection settings').tap();
  const heartbeat = app.dialog.getByRole('switch', { name: 'Heartbeat', exact: true });
  await heartbeat.tap();
  await app.field('Heartbeat message').fill('ping');
  await heartbeat.tap();
  await expect(app.field('Heartbeat message')).toBeHidden();
  await heartbeat.tap();
  await expect(app.field('Heartbeat message')).toHaveValue('ping');
});

test('a field can be reached in the strip that a landscape keyboard leaves', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 915, height: 412 });
  await openProperties(app, 'slider');
  await page.setViewportSize({ width: 915, height: 150 });
  await app.field('Text size').tap();
  await expect(app.field('Text size')).toBeInViewport({ ratio: 0.95 });
  await expect(app.button('Save', app.dialog)).toBeInViewport();
});

test('connection settings change what is sent', async ({ app, fingers }) => {
  await app.drive(everyItem);
  await app.button('Edit').tap();
  await app.button('Connection settings').tap();
  await app.dialog.getByRole('radio', { name: 'CRLF' }).tap();
  await app.dialog.getByRole('switch', { name: 'End button messages' }).tap();
  await app.dialog.getByRole('switch', { name: 'Heartbeat' }).tap();
  await app.field('Heartbeat message').fill('ping');
  await app.closeWith('Save');
  expect(await app.writes()).toEqual([]);
  await app.button('Save').tap();
  await expect(app.state).toBeVisible();

  await fingers.tap(app.item('button'));
  await fingers.drag(await pointIn(app.item('slider'), 0.05), 370, 0);
  await expect.poll(app.writes).toEqual(expect.arrayContaining(['F', 'S', 'sp 255\r\n', 'ping']));
});

test('an error in a plot’s bounds names no field of the file', async ({ app }) => {
  await app.edit(panelWith([itemLike('plot', { props: { yMin: 0, yMax: 5 } })]));
  await app.item('plot').tap();
  await app.field('Y min').fill('10');
  await expect(app.dialog.getByRole('alert')).toHaveText('Must be less than max');
});

test('a field under More options is named and unfolded when it blocks Save', async ({ app }) => {
  await app.edit(panelWith([itemLike('slider', { props: { format: '{v:byte}' } })]));
  await app.item('slider').tap();
  await app.button('More options').tap();
  await app.field('Max').fill('1000');
  await expect(app.field('Message format')).toBeHidden();
  await app.button('Fix Message format').tap();
  await expect(app.field('Message format')).toBeFocused();
  await expect(app.dialog.getByRole('alert')).toBeInViewport();
});

test('a new slider’s form is no longer than it was in version 1.0', async ({ app }) => {
  await app.edit(panelWith([]));
  await app.add('Slider');
  await app.item('slider').tap();
  await expect(app.button('More options')).toHaveAttribute('aria-expanded', 'false');
  expect((await app.testId('form').boundingBox()).height).toBeLessThanOrEqual(1044);
});
