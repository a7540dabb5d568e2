import { expect, pointIn, test } from './support/test';

const rover = (app, read) => () => app.page.evaluate(`(${read})(standIns.rover)`);

async function driveExample(app, name) {
  await app.addExample(name);
  await app.open(name);
  await app.connect('Demo rover');
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1366, height: 768 } });

  test('a new user gets from the empty list to a moving rover', async ({ app, page, fingers }) => {
    await page.goto('/');
    await app.button('Add an example').click();
    await app.text('Rover').click();
    await app.closeWith('Confirm');
    await app.open('Rover');
    await app.connect('Demo rover');
    await expect(app.item('level')).toContainText(/7\.\d+ V/);

    const stick = app.item('joystick').getByTestId('touch-area');
    const finger = await fingers.down(await pointIn(stick, 0.5, 0.05));
    await expect.poll(rover(app, ({ vehicle }) => vehicle.rpm.left)).toBeGreaterThan(50);
    await expect(app.item('plot')).toContainText(/\d\d(\.\d)? rpm/);
    await finger.up();
    await expect.poll(rover(app, ({ vehicle }) => vehicle.driving)).toBe(false);
  });

  test('the sidebar injects a line and cuts the module’s power', async ({ app, page }) => {
    await page.goto('/');
    await app.addExample('Rover');
    await app.open('Rover');
    await app.connect();
    await app.field('Line to inject').fill('range 33');
    await app.button('Inject').click();
    await expect(app.item('label')).toContainText('33 cm');

    await page.getByRole('switch', { name: 'Module power' }).click();
    await expect(app.state).toHaveText('Error');
    await page.getByRole('switch', { name: 'Module power' }).click();
    await expect(app.state).toHaveText('Connected · Loopback');
  });
});

test('the demo rover answers the Greenhouse', async ({ app, fingers }) => {
  await app.start();
  await driveExample(app, 'Greenhouse');
  await expect(app.item('level').first()).toContainText(/\d+ %/);
  await fingers.down(app.item('button'));
  await expect.poll(rover(app, ({ greenhouse }) => greenhouse.pump)).toBe(true);
});

test('the demo rover answers the One-letter car', async ({ app, fingers }) => {
  await app.start();
  await driveExample(app, 'One-letter car');
  const finger = await fingers.down(app.page.getByRole('button', { name: 'Forward' }));
  await expect.poll(rover(app, ({ vehicle }) => vehicle.rpm.right)).toBeGreaterThan(50);
  await finger.up();
  await expect.poll(async () => (await app.writes()).join('')).toMatch(/^F+S+$/);
});

test('the demo rover answers Motor tuning, and Stop switches it off', async ({ app, fingers }) => {
  await app.start();
  await driveExample(app, 'Motor tuning');
  await fingers.tap(app.item('button').first());
  await expect.poll(rover(app, ({ motor }) => motor.rpm)).toBeGreaterThan(110);
  await expect(app.item('plot')).toContainText(/1[12]\d(\.\d)? rpm/);
  await fingers.tap(app.item('button').last());
  await expect.poll(rover(app, ({ motor }) => motor.rpm)).toBe(0);
});

test('the full-screen plot switches the motor off, and Run says so', async ({ app, fingers }) => {
  const motorSwitch = app.page.getByRole('switch', { name: 'Motor' });
  await app.start();
  await driveExample(app, 'Motor tuning');
  await expect(app.item('label')).toContainText('switches off when you leave');
  await fingers.tap(motorSwitch);
  await expect.poll(rover(app, ({ motor }) => motor.rpm)).toBeGreaterThan(110);
  await app.button('Full screen').tap();
  await expect.poll(rover(app, ({ motor }) => motor.rpm)).toBe(0);
  await app.button('Back').tap();
  await expect(motorSwitch).not.toBeChecked();
  expect(await rover(app, ({ motor }) => motor.power)()).toBe(0);
});
