import { everyItem, expect, panelWith, test } from './support/test';

async function openPicker(app, standIn, fields) {
  await app.start(everyItem);
  await app.set(standIn, fields);
  await app.open('Every item');
  await app.button('Connect').tap();
}

test('the last used device is marked, also after a restart', async ({ app, page }) => {
  await app.drive(everyItem);
  await page.reload();
  await app.open('Every item');
  await app.button('Connect').tap();
  await expect(page.getByRole('button', { name: /98:D3/ })).toHaveText([
    /^.?Loopback98:D3:31:F5:2A:08.*Last used$/u,
    /^.?Demo rover98:D3:31:F5:2A:07$/u,
    /^.?Demo weather station98:D3:31:F5:2A:09$/u,
  ]);
});

test('with none paired, it leads to the system’s settings and looks again on return', async ({
  app,
  page,
}) => {
  await openPicker(app, 'link', { paired: [] });
  await expect(app.text('No paired devices')).toBeVisible();
  await app.button('Pair in system settings').tap();
  await expect.poll(() => app.get('bluetooth', 'opened')).toEqual(['pairing']);
  await app.set('link', { paired: [{ name: 'HC-05', address: '00:21:13:00:1A:2B' }] });
  await page.evaluate(() => globalThis.standIns.lifecycle.set(true));
  await expect(app.text('HC-05')).toBeVisible();
});

test('with Bluetooth off, it offers to turn it on', async ({ app }) => {
  await openPicker(app, 'bluetooth', { enabled: false });
  await app.button('Turn on Bluetooth').tap();
  await expect(app.text('Loopback')).toBeVisible();
});

test('with no adapter, it says so', async ({ app }) => {
  await openPicker(app, 'bluetooth', { adapter: false });
  await expect(app.text('This device has no Bluetooth')).toBeVisible();
});

test('on iOS, Connect is disabled and the chip explains', async ({ app }) => {
  await app.start(everyItem);
  await app.set('bluetooth', { supported: false });
  await app.open('Every item');
  await expect(app.button('Connect')).toBeDisabled();
  await app.state.tap();
  await expect(app.text('Not supported on this device')).toBeVisible();
});

test('a module that never answers is an error after 10 s, which stays', async ({ app, page }) => {
  await page.clock.install();
  await app.start(panelWith([], { autoReconnect: false }));
  await app.set('link', { connectMode: 'hang' });
  await app.open('Car');
  await app.pickDevice();
  await expect(app.state).toHaveText('Connecting');
  await page.clock.runFor(10_000);
  await expect(app.state).toHaveText('Error');
  await page.clock.runFor(20_000);
  await expect(app.state).toHaveText('Error');
  expect(await app.get('link', 'connectAttempts')).toHaveLength(1);
});

test('retries can be cancelled', async ({ app, page }) => {
  await page.clock.install();
  await app.drive(panelWith([]));
  await app.set('link', { connectMode: 'hang' });
  await app.drop();
  await app.button('Cancel').tap();
  await expect(app.state).toHaveText('Disconnected');
  await app.set('link', { connectAttempts: [] });
  await page.clock.runFor(30_000);
  expect(await app.get('link', 'connectAttempts')).toEqual([]);
});
