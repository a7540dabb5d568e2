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

test('a colour comes from a swatch, the wheel or its hex code', async ({ app, fingers }) => {
  await openProperties(app, 'led');
  const lamp = app.testId('preview').getByTestId('lamp');
  await app.button('On colour').tap();
  await app.dialog.getByRole('radio', { name: 'Violet' }).tap();
  await expect(lamp).toHaveAttribute('fill', '#7048E8');
  await app.button('Colour wheel').tap();
  await app.field('Hex').scrollIntoViewIfNeeded();
  await fingers.drag(await pointIn(app.testId('colour-wheel'), 0.7, 0.3), 10, -10);
  await expect(lamp).not.toHaveAttribute('fill', '#7048E8');
  await expect(lamp).toHaveAttribute('fill', await app.field('Hex').inputValue());
  await app.field('Hex').fill('d9480');
  await expect(app.dialog.getByRole('alert')).toContainText('#D9480F');
  await app.field('Hex').fill('d9480f');
  await app.closeWith('Save');
  expect(await storedProps(app)).toMatchObject({ onColor: '#D9480F' });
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

test('Duplicate and Delete item can both be undone', async ({ app }) => {
  await openProperties(app, 'led');
  await app.closeWith('Duplicate');
  await expect(app.item('led')).toHaveCount(2);
  await app.item('led').last().tap();
  await app.closeWith('Delete item');
  await expect(app.item('led')).toHaveCount(1);
  await app.button('Undo').tap();
  await expect(app.item('led')).toHaveCount(2);
  await app.button('Undo').tap();
  await expect(app.item('led')).toHaveCount(1);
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
  await expect
    .poll(app.writes)
    .toEqual(expect.arrayContaining(['F', 'S', 'sp 255\r\n', 'ping\r\n']));
});
