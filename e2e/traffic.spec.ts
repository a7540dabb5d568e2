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
    't 21,5Ignored: needs a decimal point',
    'Temp 21No item listens',
    't 31',
    'outS',
    'outF',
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
