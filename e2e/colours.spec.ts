import { expect, itemLike, panelWith, pointIn, test } from './support/test';

const storedProps = async (app) => (await app.stored())[0].items[0].props;

async function openProperties(app, type) {
  await app.edit(panelWith([itemLike(type)]));
  await app.item(type).tap();
}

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

test('a short hex code is accepted', async ({ app }) => {
  await openProperties(app, 'led');
  await app.button('On colour').tap();
  await app.field('Hex').clear();
  await app.field('Hex').pressSequentially('#F00');
  await expect(app.field('Hex')).toHaveValue('#F00');
  await app.closeWith('Save');
  expect(await storedProps(app)).toMatchObject({ onColor: '#FF0000' });
});

/** Opens an LED's wheel at the colour `from`, and returns where bright yellow is on the screen. */
async function openWheel(app, from) {
  await openProperties(app, 'led');
  await app.button('On colour').tap();
  await app.field('Hex').fill(from);
  await app.button('Colour wheel').tap();
  await app.field('Hex').scrollIntoViewIfNeeded();
  return pointIn(app.testId('colour-wheel'), 0.5 - 0.45 / 2, 0.5 - (0.45 * Math.sqrt(3)) / 2);
}

const YELLOW = /^#F.F.00$/;

for (const from of ['#1B2F6E', '#000000', '#808000']) {
  test(`from ${from}, a touch on bright yellow gives bright yellow`, async ({ app, fingers }) => {
    await fingers.tap(await openWheel(app, from));
    await expect(app.field('Hex')).toHaveValue(YELLOW);
    await expect(app.text('Brightness')).toBeVisible();
    await fingers.tap(app.dialog.getByRole('slider', { name: 'Brightness' }));
    await expect(app.field('Hex')).toHaveValue(/^#[78].[78].00$/);
  });
}

test('the preview follows a finger on the wheel, and a cancelled touch keeps its colour', async ({
  app,
  fingers,
}) => {
  const lamp = app.testId('preview').getByTestId('lamp');
  const finger = await fingers.down(await openWheel(app, '#1B2F6E'));
  await expect(lamp).toHaveAttribute('fill', YELLOW);
  await finger.moveBy(80, 0);
  await expect(lamp).toHaveAttribute('fill', /^#0.FF0.$/);
  await fingers.cancel();
  await expect(app.field('Hex')).toHaveValue(await lamp.getAttribute('fill'));
});

test('a button’s text turns dark on yellow, and white again on navy', async ({ app }) => {
  await openProperties(app, 'button');
  const text = app.testId('preview').getByText('Hold to');
  await app.button('Button colour').tap();
  for (const [name, colour] of [
    ['Yellow', 'rgb(27, 35, 38)'],
    ['Navy', 'rgb(255, 255, 255)'],
  ]) {
    await app.dialog.getByRole('radio', { name }).tap();
    await expect(text).toHaveCSS('color', colour);
  }
});

test('white text on a white card blocks Save, and one tap mends it', async ({ app }) => {
  await openProperties(app, 'label');
  await app.button('Text colour').tap();
  await app.dialog.getByRole('radio', { name: 'Amber' }).tap();
  await expect(app.dialog).toContainText('This colour is hard to read here.');
  await app.dialog.getByRole('radio', { name: 'White' }).tap();
  await expect(app.button('Save', app.dialog)).toBeDisabled();
  await app.button('Use dark text').tap();
  await expect(app.button('Save', app.dialog)).toBeEnabled();
});
