import { everyItem, expect, test } from './support/test';

test.beforeEach(({ app }) => app.drive(everyItem));

test('shows both directions, and why each ignored line was ignored', async ({ app, fingers }) => {
  await fingers.tap(app.item('button'));
  await app.push('t 31\nTemp 21\nt 21,5\n');
  await app.state.tap();
  await expect(app.dialog).toContainText('Loopback');
  await expect(app.testId('Bytes in')).toHaveText('Bytes in20');
  await expect(app.testId('Bytes out')).toHaveText('Bytes out4');
  await expect(app.testId('Ignored lines')).toHaveText('Ignored lines1');
  await expect(app.dialog).toContainText('No item listens for Temp.');
  await expect(app.testId('log-line')).toContainText([
    'outF',
    'outS',
    't 31',
    'Temp 21No item listens',
    't 21,5Ignored: needs a decimal point',
  ]);
});

test('suggests the baud rate when the bytes are not text', async ({ app }) => {
  await app.state.tap();
  await app.push('\xf8\x80\x00\xf8x\x80\x00\xfe\x98\xe6');
  await expect(app.dialog).toContainText('Check the baud rate');
});

test('suggests the line ending when none comes', async ({ app }) => {
  await app.state.tap();
  await app.push('t 31t 32t 33');
  await expect(app.dialog).toContainText('Check the line ending');
});

test('keeps the last error after a reconnect', async ({ app }) => {
  await app.drop();
  await expect(app.state).toHaveText('Connected');
  await app.state.tap();
  await expect(app.dialog).toContainText('Last error: The connection was lost.');
});

test('sends a typed command with the terminator, and offers it again', async ({ app }) => {
  await app.state.tap();
  await app.field('Command').fill('grüß 1');
  await app.field('Command').press('Enter');
  await expect.poll(app.writes).toEqual(['gr\xc3\xbc\xc3\x9f 1\n']);
  await expect(app.field('Command')).toHaveValue('');
  await expect(app.field('Command')).toBeFocused();
  await expect(app.testId('log-line')).toContainText(['outgrüß 1']);
  await app.button('Type grüß 1 again').tap();
  expect(await app.writes()).toHaveLength(1);
  await app.button('Send').tap();
  await expect.poll(app.writes).toHaveLength(2);
});

test('the field and a reply fit in the height that a landscape keyboard leaves', async ({
  app,
  page,
}) => {
  await app.state.tap();
  await page.setViewportSize({ width: 640, height: 160 });
  await app.field('Command').fill('help');
  await app.field('Command').press('Enter');
  await app.push('No help here\n');
  for (const part of [
    app.field('Command'),
    app.button('Type help again'),
    app.text('No help here'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('keeps what is typed while there is no link', async ({ app }) => {
  await app.state.tap();
  await expect(app.testId('log')).toContainText('The device has sent nothing yet.');
  await app.set('link', { connectMode: 'hang' });
  await app.drop();
  await app.field('Command').fill('go');
  await app.field('Command').press('Enter');
  await expect(app.button('Send')).toBeDisabled();
  await expect(app.field('Command')).toHaveValue('go');
});

test('Text keeps a menu and its prompt readable among readings', async ({ app }) => {
  await app.push(`1) Calibrate at 20 \xc2\xb0C\n${'t 31\n'.repeat(3000)}Error 5\nChoose> `);
  await app.state.tap();
  await app.dialog.getByRole('radio', { name: 'Text' }).tap();
  await expect(app.testId('log-line')).toHaveText(['1) Calibrate at 20 °C', 'Error 5', 'Choose>▌']);
});

test('follows the newest line until it is scrolled back', async ({ app, page }) => {
  const count = (from, to) =>
    app.push(Array.from({ length: to - from }, (_, n) => `t ${from + n + 1}\n`).join(''));
  await app.state.tap();
  for (const end of [150, 300]) {
    await count(end - 150, end);
    await expect(app.text(`t ${end}`)).toBeInViewport();
  }
  await app.testId('log').hover();
  await page.mouse.wheel(0, -200);
  await expect(app.button('Show new lines')).toBeVisible();
  await count(300, 600);
  await expect(app.testId('Bytes in')).toContainText('3,492');
  await expect(app.testId('log-line')).toHaveCount(200);
  await expect(app.text('t 285')).toBeInViewport();
  await expect(app.text('t 300')).not.toBeInViewport();
  await app.button('Show new lines').tap();
  await expect(app.text('t 600')).toBeInViewport();
});
