import { readFile } from 'node:fs/promises';

import { everyItem, expect, itemLike, panelWith, test } from './support/test';

const withoutIds = ({ items }) => items.map((item) => ({ ...item, id: '', interfaceId: '' }));

test('a fresh install offers New and Import', async ({ app }) => {
  await app.start();
  await expect(app.text('No interfaces yet')).toBeVisible();
  await expect(app.button('New')).toBeVisible();
  await expect(app.button('Import')).toBeVisible();
});

test('a new interface is listed, and outlives a restart', async ({ app, page }) => {
  await app.start();
  await app.create('Car');
  await app.add('Button');
  await app.item('button').tap();
  await app.field('Press message').fill('F');
  await app.field('Release message').fill('S');
  await app.closeWith('Save');
  await app.button('Save').tap();
  await expect(app.state).toHaveText('Disconnected');
  await app.button('Back').tap();
  await expect(app.button('Car 1 item · Edited today')).toBeVisible();

  await page.reload();
  await expect(app.button('Car 1 item · Edited today')).toBeVisible();
  expect(await app.stored()).toMatchObject([
    { items: [{ props: { pressMsg: 'F', releaseMsg: 'S' } }] },
  ]);
});

test('a button sends one message on press and one on release', async ({ app, fingers }) => {
  await app.drive(everyItem);
  const finger = await fingers.down(app.item('button'));
  await expect.poll(app.writes).toEqual(['F\n']);
  await finger.up();
  await expect.poll(app.writes).toEqual(['F\n', 'S\n']);
});

test('a slider is throttled, and ends on its final value', async ({ app, page, fingers }) => {
  await app.drive(everyItem);
  const finger = await fingers.down(app.item('slider').getByTestId('thumb'));
  await finger.moveBy(240, 0, 60);
  await finger.up();

  const shown = await page.getByRole('slider', { name: 'Speed' }).getAttribute('aria-valuetext');
  await expect.poll(app.lastWrite).toBe(`sp ${shown}\n`);
  expect(Number(shown)).toBeGreaterThan(150);
  const times = await page.evaluate(() => globalThis.standIns.link.writes.map(({ at }) => at));
  expect(times.length).toBeGreaterThan(5);
  expect(times.length).toBeLessThanOrEqual((times.at(-1) - times[0]) / 50 + 2);
});

test('an LED follows its threshold', async ({ app }) => {
  await app.drive(everyItem);
  await app.push('t 31\n');
  await expect(app.testId('lamp')).toHaveAttribute('fill', '#E03131');
  await app.push('t 10\n');
  await expect(app.testId('lamp')).toHaveAttribute('fill', '#CED4DA');
  await app.push('t 30\n');
  await expect(app.testId('lamp')).toHaveAttribute('fill', '#E03131');
});

test('a malformed line changes nothing', async ({ app }) => {
  await app.drive(panelWith([itemLike('led'), itemLike('level'), itemLike('label')]));
  await app.push('t 31\nbat 782\nd 18\n');
  await expect(app.item('label')).toContainText('18 cm');
  const before = await app.testId('canvas').innerHTML();

  await app.push('garbage\n');
  await app.state.tap();
  await expect(app.testId('Ignored lines')).toContainText('1');
  await app.closeWith('Close');
  expect(await app.testId('canvas').innerHTML()).toBe(before);
  await expect(app.state).toHaveText('Connected');
});

test('tilt sends max when fully right, and the midpoint when flat', async ({ app }) => {
  await app.drive(everyItem);
  await app.button('Turn tilt on').tap();
  await expect.poll(app.lastWrite).toBe('tx 50\nty 50\n');
  await app.tilt({ roll: 35 });
  await expect.poll(app.lastWrite).toBe('tx 100\nty 50\n');
  await expect(app.item('tilt')).toContainText('x 100 · y 50');
  await app.tilt({ roll: 0 });
  await expect.poll(app.lastWrite).toBe('tx 50\nty 50\n');
});

test('an exported file imports as a copy with the same items', async ({ app, page }) => {
  await app.start(panelWith(everyItem.items, { lastDeviceAddress: '98:D3:31:F5:2A:08' }));
  const downloading = page.waitForEvent('download');
  await app.choose('Menu for Car', 'Export');
  const download = await downloading;
  const file = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('Car.rrui.json');
  expect(JSON.parse(file).lastDeviceAddress).toBeNull();

  await app.pickFile(file);
  await expect(app.dialog).toContainText('Car (2)');
  await expect(app.dialog).toContainText('8 items');
  await app.closeWith('Confirm');
  await expect(app.text('Car (2)')).toBeVisible();
  const stored = await app.stored();
  expect(stored.map(withoutIds)).toMatchObject([withoutIds(everyItem), withoutIds(everyItem)]);
  expect(new Set(stored.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(16);
});

test('a file that is not an interface is refused', async ({ app }) => {
  await app.start(everyItem);
  await app.pickFile('milk, eggs, solder', 'shopping.txt');
  await expect(app.dialog).toContainText('File is not a valid interface');
  await expect(app.dialog).toContainText('not JSON');
  await app.closeWith('OK');
  await expect(app.text('Interfaces (1)')).toBeVisible();
  expect(await app.stored()).toEqual([everyItem]);
});

test('a denied permission is explained, and controls still move', async ({
  app,
  page,
  fingers,
}) => {
  await app.start(everyItem);
  await app.set('bluetooth', { permission: 'denied' });
  await app.open('Every item');
  await app.button('Connect').tap();
  await expect(app.text('Bluetooth permission needed')).toBeVisible();
  await app.button('Open settings').tap();
  await expect.poll(() => app.get('bluetooth', 'opened')).toEqual(['app']);

  await app.button('Back').tap();
  await fingers.drag(app.item('slider').getByTestId('thumb'), 350, 0);
  await expect(page.getByRole('slider', { name: 'Speed' })).toContainText('255');
  await expect(app.text('Not connected')).toBeVisible();
  expect(await app.writes()).toEqual([]);
});

test('a lost link is retried three times, then given up', async ({ app, page }) => {
  await page.clock.install();
  await app.drive(everyItem);
  await page.clock.pauseAt(Date.now() + 600_000);
  await app.set('link', { connectMode: 'refuse', connectAttempts: [] });
  await app.drop();
  for (const [index, delay] of [2000, 4000, 8000].entries()) {
    await expect(app.state).toHaveText('Error');
    await expect(app.text(`Retry ${index + 1} of 3.`)).toBeVisible();
    await page.clock.runFor(delay - 1);
    expect(await app.get('link', 'connectAttempts')).toHaveLength(index);
    await page.clock.runFor(1);
    await expect(app.state).toHaveText('Connecting');
    await page.clock.runFor(await app.get('link', 'connectMs'));
  }
  await expect(app.state).toHaveText('Disconnected');
  await expect(app.text('The module refused the connection.')).toBeVisible();
  await page.clock.runFor(20_000);
  expect(await app.get('link', 'connectAttempts')).toHaveLength(3);
});
