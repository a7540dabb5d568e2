import { BLUE, pathsIn, plotPanel, strokesIn, VERMILION } from './support/plots';
import { record } from './support/recording';
import { expect, expectAccessible, test } from './support/test';

test('a plot shows its expression, and a lone sample as a point', async ({ app }) => {
  await app.drive(plotPanel());
  await expect(app.text('Waiting for a, b')).toBeVisible();
  await app.push('a 253\n');
  await expect(app.text('25.3').first()).toBeVisible();
  await expect(app.text('Waiting for a, b')).toBeHidden();
  const point = pathsIn(app.item('plot')).first();
  await expect(point).toBeVisible();
  const { x, width, height } = await point.boundingBox();
  expect(width).toBeCloseTo(height, 0);
  await expect.poll(async () => (await point.boundingBox()).x).toBeLessThan(x - 5);
});

test('a picked colour is in the preview and the line, also after a restart', async ({
  app,
  page,
  fingers,
}) => {
  const picked = ['#7048E8', '#0A7B3E'];
  await app.edit(plotPanel());
  await fingers.tap(app.item('plot'));
  await app.button('Line 1 colour').tap();
  await app.dialog.getByLabel('Violet').tap();
  await app.button('Line 1 colour').tap();
  await app.button('Line 2 colour').tap();
  await app.field('Hex').fill('0a7b3e');
  await expect.poll(strokesIn(app.testId('preview'))).toEqual(picked);
  await app.closeWith('Save');
  await app.button('Save').tap();

  const expectColours = async () => {
    await app.connect();
    await app.push('a 100\nb 5\na 253\nb 70\n');
    await expect.poll(strokesIn(page)).toEqual(picked);
    await expect(app.text('25.3').first()).toHaveCSS('color', 'rgb(112, 72, 232)');
    await expect(app.text('70')).toHaveCSS('color', 'rgb(10, 123, 62)');
  };
  await expectColours();
  await page.reload();
  await app.open('Car');
  await expectColours();
});

test('lines are added up to four, and keep their colours when one is removed', async ({
  app,
  fingers,
}) => {
  await app.edit(plotPanel());
  await fingers.tap(app.item('plot'));
  await app.button('Add line').tap();
  await app.button('Add line').tap();
  await expect(app.button('Add line')).toBeHidden();
  const drawn = strokesIn(app.testId('preview'));
  await expect.poll(drawn).toHaveLength(4);
  const [first, ...others] = await drawn();

  await app.button('Remove line 1').tap();
  await expect(app.field('Line 1 id')).toHaveValue('b');
  await expect.poll(drawn).toEqual(others);
  await app.button('Add line').tap();
  await expect.poll(drawn).toEqual([...others, first]);
});

test('a readout is previewed, and a faulty one blocks Save', async ({ app, fingers }) => {
  await app.edit(plotPanel());
  await fingers.tap(app.item('plot'));
  await app.field('Readout').fill('{v}*0+7 rpm');
  await expect(app.testId('preview')).toContainText('7 rpm');
  await app.field('Readout').fill('sqrt({v})');
  await app.button('Save', app.dialog).tap({ force: true });
  await expect(app.dialog).toContainText('sqrt');
  expect((await app.stored())[0].items[0].props.labelExpr).toBe('{v}/10');
});

test('numbers stay readable, and a line visible, in the palest colours', async ({ app, page }) => {
  await app.drive(plotPanel({ props: { lineColors: ['#FFFFFF', '#FFD43B'] } }));
  await app.push('a 100\nb 5\na 253\nb 70\n');
  await expect(app.text('25.3').first()).not.toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect.poll(strokesIn(page)).toEqual(['#9AA5A9', '#FFFFFF', '#FFD43B']);
  await expectAccessible(page);
});

test('a tap on the legend hides that line and rescales', async ({ app, page }) => {
  await app.drive(plotPanel());
  await app.push('a 0\nb 0\na 4100\nb 4.1\n');
  await expect(app.text('4000')).toBeVisible();
  await app.button('Hide a').tap();
  await expect.poll(strokesIn(page)).toEqual([BLUE]);
  await expect(app.text('4')).toBeVisible();
  await expect(app.text('4000')).toBeHidden();
  await app.button('Hide b').tap();
  await expect(app.text('Every line is hidden')).toBeVisible();
  await app.button('Show a').tap();
  await expect.poll(strokesIn(page)).toEqual([VERMILION]);
});

test('a pause holds the picture while recording goes on', async ({ app, page }) => {
  await page.clock.install();
  await app.drive(plotPanel());
  await app.push('a 100\na 180\na 253\n');
  await app.button('Pause').tap();
  await expect(app.text('Paused')).toBeVisible();
  const held = await app.testId('plot-lines').innerHTML();
  expect(held).toContain('<path');

  await page.clock.fastForward(200_000);
  await app.push(`a 8100\n${'a 7\n'.repeat(20_000)}`);
  await page.clock.runFor(500);
  expect(await app.testId('plot-lines').innerHTML()).toBe(held);
  await expect(app.text('25.3').first()).toBeVisible();

  await app.button('Full screen').tap();
  await expect(app.testId('line-a')).toContainText('min 10 · max 25.3');
  await app.button('Resume').tap();
  await expect(app.testId('line-a')).toContainText('min 0.7 · max 810');
  await app.button('Back').tap();
  await expect(app.text('0.7').first()).toBeVisible();
});

test('what was plotted is drawn again after the window is changed', async ({
  app,
  page,
  fingers,
}) => {
  await page.clock.install();
  await app.drive(plotPanel());
  await app.push('a 100\na 253\n');
  await page.clock.fastForward(40_000);
  await expect(app.text('Waiting for a, b')).toBeVisible();
  await app.button('Edit').tap();
  await fingers.tap(app.item('plot'));
  await app.field('Window').fill('120');
  await app.closeWith('Save');
  await app.button('Save').tap();
  await expect(app.state).toHaveText(/^Connected/);
  await expect.poll(strokesIn(page)).toEqual([VERMILION]);
});

test('the smallest plot opens full screen when it is tapped anywhere', async ({ app, fingers }) => {
  await app.drive(plotPanel({ w: 96, h: 64 }));
  await fingers.tap(app.item('plot'));
  await expect(app.testId('scope-state')).toContainText('Live');
});

test('a pause and a hidden line outlast an edit, and going back to the list', async ({
  app,
  page,
  fingers,
}) => {
  const expectKept = async () => {
    await expect(app.text('Paused')).toBeVisible();
    await expect(app.button('Show b')).toBeVisible();
    await expect.poll(strokesIn(page)).toEqual([VERMILION]);
  };
  await app.drive(plotPanel());
  await app.push('a 100\nb 5\na 253\nb 70\n');
  await app.button('Pause').tap();
  await app.button('Hide b').tap();
  await app.button('Edit').tap();
  await fingers.tap(app.item('plot'));
  await app.button('Add line').tap();
  await app.closeWith('Save');
  await app.button('Save').tap();
  await expectKept();
  await app.button('Back').tap();
  await app.open('Car');
  await expectKept();
});

test('a line gets a name, a readout and the right axis in the form', async ({ app, fingers }) => {
  await app.edit(plotPanel());
  await fingers.tap(app.item('plot'));
  await app.button('More options').tap();
  await app.field('Line 2 name').fill('Lean');
  await app.field('Line 2 readout').fill('{v}/100 deg');
  await app.dialog.getByLabel('Line 2 axis').getByRole('radio', { name: 'Right' }).tap();
  await app.field('Right min').fill('300');
  await app.field('Right max').fill('200');
  await expect(app.dialog).toContainText('Must be less than max');
  await app.field('Right min').fill('-200');
  await app.closeWith('Save');
  await app.button('Save').tap();
  await app.connect();
  await app.push('a 45000\nb 250\na 44000\nb 125\n');
  await expect(app.text('1.25 deg')).toBeVisible();
  await expect(app.text('−2')).toBeVisible();
  await expect(app.page.getByLabel('Lean: above range')).toBeVisible();
  await app.button('Full screen').tap();
  await expect(app.testId('line-b')).toHaveText(/^Lean1.25 degmin 1.25 deg · max 2.5 deg/);
});

test('a readout with two meanings still opens, and the form offers both', async ({
  app,
  fingers,
}) => {
  await app.edit(plotPanel({ props: { labelExpr: 'Tank 2 - {v} L' } }));
  await fingers.tap(app.item('plot'));
  await expect(app.button('Tank (2 - {v}) L')).toBeAttached();
  await app.button('Tank 2: {v} L').tap();
  await app.closeWith('Save');
  expect((await app.stored())[0].items[0].props.labelExpr).toBe('Tank 2: {v} L');
});

test('a steady sensor that falls silent is marked until it is heard again', async ({
  app,
  page,
}) => {
  await app.drive(plotPanel());
  await record(page, 3, 10, () => 'a 250\n');
  await expect(app.text('25').first()).toBeVisible();
  await expect(app.testId('stale')).toBeVisible();
  await app.push('a 251\n');
  await expect(app.testId('stale')).toBeHidden();
});
