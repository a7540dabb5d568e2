import { pointIn, test } from '../../e2e/support/test';
import { car } from '../../src/__tests__/sketch/support/panels';

const EXAMPLES = ['One-letter car', 'Motor tuning', 'Greenhouse', 'Rover'];

async function shoot(page, name) {
  await page.waitForTimeout(500);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test.use({ deviceScaleFactor: 2 });

test('the manual’s landscape pictures', async ({ app, page, fingers }) => {
  await page.setViewportSize({ width: 800, height: 360 });
  await app.start();
  await app.addExample('Rover');
  await app.open('Rover');
  await app.connect('Demo rover');
  await fingers.drag(app.item('slider'), 0, -60);
  const stick = await fingers.down(app.item('joystick').getByTestId('touch-area'));
  const route = [
    [10, -36],
    [26, 22],
    [-22, 44],
    [-46, -10],
    [6, -42],
    [44, -14],
  ];
  for (const [dx, dy] of route) await stick.moveBy(dx, dy, 100);
  await shoot(page, 'run');
  await stick.up();
  await page.getByRole('button', { name: /full screen/i }).tap();
  await app.button('Pause').tap();
  await fingers.tap({ x: 330, y: 200 });
  await shoot(page, 'plot');
});

test('the manual’s pictures of reading a sketch', async ({ app, page }) => {
  await page.setViewportSize({ width: 384, height: 780 });
  await app.start();
  await app.create('Garden');
  await app.button('Save').tap();
  await app.connect('Demo weather station');
  await app.button('Find readings').tap();
  await page.waitForTimeout(9000);
  await shoot(page, 'find-readings');
  await app.closeWith('Confirm');
  await page.waitForTimeout(30_000);
  await shoot(page, 'weather');
  await app.state.tap();
  await app.field('Command').fill('help');
  await app.button('Send').tap();
  await shoot(page, 'traffic');
});

test('the manual’s portrait pictures', async ({ app, page, fingers }) => {
  await page.setViewportSize({ width: 384, height: 780 });
  await app.start();
  for (const name of EXAMPLES) await app.addExample(name);
  await shoot(page, 'list');
  await app.open('Greenhouse');
  await app.connect('Demo rover');
  await page.waitForTimeout(14_000);
  await fingers.drag(await pointIn(app.item('slider'), 0.1), 200, 0);
  await page.waitForTimeout(16_000);
  await shoot(page, 'greenhouse');
  await app.button('Edit').tap();
  await app.item('plot').first().tap();
  await app.button('Line 1 colour').tap();
  await shoot(page, 'properties');
  await app.closeWith('Close');
  const finger = await fingers.down(await pointIn(app.item('slider'), 0.99, 0.95));
  await finger.moveBy(-86, 0);
  await shoot(page, 'editor');
});

test('the manual’s picture of tuning a motor', async ({ app, page, fingers }) => {
  await page.setViewportSize({ width: 384, height: 780 });
  await app.start();
  await app.addExample('Motor tuning');
  await app.open('Motor tuning');
  await app.connect('Demo rover');
  await fingers.tap(page.getByRole('switch', { name: 'Motor' }));
  await fingers.tap(await pointIn(app.item('slider').first(), 0.9, 0.2));
  for (const target of ['80', '160', '120']) {
    await app.field('Exact value').fill(target);
    await app.button('Send').tap();
    await page.waitForTimeout(3500);
  }
  await shoot(page, 'tuning');
});

test('the manual’s picture of a sketch', async ({ app, page }) => {
  await page.setViewportSize({ width: 384, height: 780 });
  await app.start(car());
  await app.choose('Menu for Car', 'Arduino sketch');
  await shoot(page, 'sketch');
});
