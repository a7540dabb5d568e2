import { readFile } from 'node:fs/promises';

import { pathsIn, plotPanel, strokesIn, VERMILION } from './support/plots';
import { record } from './support/recording';
import { expect, expectAccessible, itemLike, pointIn, test } from './support/test';

const slider = (page, name) => page.getByRole('slider', { name });
const numbersIn = (text) =>
  text
    .replaceAll('−', '-')
    .match(/-?[\d.]+/g)
    .map(Number);

/** The seconds at the left and right edges. */
const timeShown = (page) => async () =>
  numbersIn(await slider(page, 'Time shown').getAttribute('aria-valuetext'));
const about = (...numbers) => numbers.map((number) => expect.closeTo(number, 0));

/** Paused on 30 s in which `a` counted the half seconds, and `b` was 5 but for one spike. */
async function openPaused(app) {
  const { clock } = app.page;
  await clock.install({ time: 0 });
  await app.drive(plotPanel({ props: { labelExpr: '' } }));
  await app.button('Full screen').tap();
  await expect(slider(app.page, 'Cursor')).toBeVisible();
  await clock.pauseAt(100_000);
  for (let count = 1; count <= 60; count += 1) {
    await clock.fastForward(500);
    await app.push(`a ${count}\nb ${count === 10 ? 65 : 5}\n`);
  }
  await app.button('Pause').tap();
  await clock.runFor(20);
  await expect(app.testId('scope-state')).toContainText('Paused');
  await clock.resume();
}

test('opening it lets go of a held control', async ({ app, fingers }) => {
  await app.drive(plotPanel({}, itemLike('button', { props: { repeatMs: null } })));
  await fingers.down(app.item('button'));
  await expect.poll(app.writes).toEqual(['F\n']);
  await fingers.tap(app.button('Full screen'));
  await expect(app.testId('scope-state')).toContainText('Live');
  expect(await app.writes()).toEqual(['F\n', 'S\n']);
});

test('the cursor gives the time and each value, beside min, max and mean', async ({
  app,
  page,
  fingers,
}) => {
  await openPaused(app);
  await expect(app.testId('line-a')).toHaveText('a60min 1 · max 60 · mean 30.5');
  await expect(app.testId('line-b')).toHaveText('b5min 5 · max 65 · mean 6');

  const chart = slider(page, 'Cursor');
  const finger = await fingers.down(chart);
  await expect(app.testId('cursor-time')).toHaveText('−15 s');
  await expect(app.testId('line-a')).toHaveText(/^a30min/);
  await finger.moveBy(-(await chart.boundingBox()).width / 3, 0);
  await finger.up();
  await expect(app.testId('cursor-time')).toHaveText('−25 s');
  await expect(app.testId('line-b')).toHaveText(/^b65min/);

  await app.button('Remove cursor').tap();
  await expect(app.testId('line-a')).toHaveText(/^a60min/);
  await app.button('Hide b').tap();
  await expect.poll(strokesIn(page)).toEqual([VERMILION]);
});

test('two fingers pinch and pan, and the statistics follow', async ({ app, page, fingers }) => {
  await openPaused(app);
  const chart = slider(page, 'Cursor');
  const fifth = (await chart.boundingBox()).width / 5;
  const left = await fingers.down(await pointIn(chart, 0.4));
  const right = await fingers.down(await pointIn(chart, 0.6));
  await left.moveBy(-fifth, 0);
  await right.moveBy(fifth, 0);
  await expect.poll(timeShown(page)).toEqual(about(-20, -10));
  await expect(app.testId('line-b')).toContainText('max 5 ');

  await left.moveBy(fifth, 0);
  await right.moveBy(fifth, 0);
  await left.up();
  await right.up();
  await expect.poll(timeShown(page)).toEqual(about(-22, -12));
  await expect(app.testId('cursor-time')).toBeHidden();
  await fingers.tap(chart);
  await expect(app.testId('cursor-time')).toHaveText('−17 s');
});

test('one finger can zoom and pan too', async ({ app, page, fingers }) => {
  await openPaused(app);
  await expect(app.button('Zoom out')).toBeDisabled();
  await app.button('Zoom in').tap();
  await expect.poll(timeShown(page)).toEqual([-15, 0]);
  await fingers.drag(slider(page, 'Time shown'), -100, 0);
  await expect.poll(timeShown(page)).toEqual([-30, -15]);
  await app.button('Zoom out').tap();
  await expect.poll(timeShown(page)).toEqual([-30, 0]);
});

test('the CSV has every raw sample with its time', async ({ app, page }) => {
  await openPaused(app);
  await expect(app.text('CSV covers 29.5 s · 120 samples')).toBeVisible();
  const downloading = page.waitForEvent('download');
  await app.button('Export CSV').tap();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Temperature \d{4}-\d\d-\d\d \d{6}\.csv$/);
  const rows = Array.from({ length: 60 }, (_, at) => [
    (at / 2).toFixed(4),
    at + 1,
    at === 9 ? 65 : 5,
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  const firstColumns = csv.split('\r\n').map((row) => row.split(',').slice(0, 3).join());
  expect(firstColumns).toEqual(['Time (s),a (raw),b (raw)', ...rows.map(String), '']);
});

async function exported(app, button) {
  const downloading = app.page.waitForEvent('download');
  await app.button(button).tap();
  return (await readFile(await (await downloading).path(), 'utf8')).trim().split('\r\n').slice(1);
}

test('a view that is zoomed in can be exported by itself', async ({ app }) => {
  await openPaused(app);
  await expect(app.button('Export this view')).toBeHidden();
  await app.button('Zoom in').tap();
  expect(await exported(app, 'Export this view')).toHaveLength(31);
  expect(await exported(app, 'Export CSV')).toHaveLength(60);
});

test('a long export shows its progress, and can be cancelled', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.drive(plotPanel());
  await record(page, 900, 1000, () => 'a 253\n');
  await app.button('Full screen').tap();
  await app.button('Export CSV').tap();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.closeWith('Cancel');
  expect(downloads).toEqual([]);
  expect(await exported(app, 'Export CSV')).toHaveLength(900_000);
  await app.overlaysGone();
});

test('the cursor goes to a sample, and a line with none there gives its own time', async ({
  app,
  page,
  fingers,
}) => {
  await page.clock.install({ time: 0 });
  await app.drive(plotPanel());
  await app.button('Full screen').tap();
  await expect(slider(page, 'Cursor')).toBeVisible();
  await page.clock.pauseAt(100_000);
  for (const [text, ms] of [
    ['a 10\nb 1\n', 15_000],
    ['a 20\n', 10_000],
    ['a 30\nb 2\n', 0],
  ]) {
    await app.push(text);
    await page.clock.fastForward(ms);
  }
  await app.button('Pause').tap();
  await page.clock.resume();
  await fingers.tap(await pointIn(slider(page, 'Cursor'), 0.55));
  await expect(app.testId('cursor-time')).toHaveText('−10 s');
  await expect(app.testId('line-a')).toHaveText(/^a2min/);
  await expect(app.testId('line-b')).toHaveText(/^bat 0 s2min/);
});

test('a live plot zooms out to an hour, and shows what was sent', async ({
  app,
  page,
  fingers,
}) => {
  await app.drive(plotPanel({}, itemLike('button'), itemLike('slider')));
  await record(page, 1800, 2, () => 'a 1\n');
  await fingers.tap(app.item('button'));
  await record(page, 1800, 2, () => 'a 2\n');
  await fingers.drag(app.item('slider'), 60, 0);
  await app.button('Full screen').tap();
  const sent = (await app.lastWrite()).trim();
  await expect(app.testId('plot-mark')).toHaveText([sent]);
  for (let step = 0; step < 7; step += 1) await app.button('Zoom out').tap();
  await expect(app.testId('plot-mark')).toHaveText(['F', sent]);
  await expect(app.text('−60 min')).toBeVisible();
  await expect(app.testId('scope-state')).toContainText('Live');
  const rows = await exported(app, 'Export CSV');
  expect(rows.flatMap((row) => row.split(',').at(-1) || [])).toEqual(['F', sent]);
});

test('Clear asks first, then starts afresh', async ({ app, page }) => {
  await openPaused(app);
  await app.button('Clear').tap();
  await app.closeWith('Cancel');
  await expect(app.testId('line-a')).toContainText('max 60');
  await app.button('Clear').tap();
  await app.closeWith('Clear');
  await expect(pathsIn(page)).toHaveCount(0);
  await expect(app.button('Export CSV')).toBeDisabled();
  await app.push('a 3\n');
  await expect(app.testId('line-a')).toContainText('min 3 · max 3');
});

for (const [width, height] of [
  [320, 568],
  [915, 412],
]) {
  test(`it is accessible at ${width}×${height}`, async ({ app, page, fingers }) => {
    await page.setViewportSize({ width, height });
    const lineColors = ['#FFFFFF', '#FFD43B', '#F783AC', '#1B2F6E'];
    await app.drive(plotPanel({ props: { listenIds: ['a', 'b', 'c', 'd'], lineColors } }));
    await app.button('Full screen').tap();
    await expect(app.text('No samples to export yet')).toBeVisible();
    await expectAccessible(page);
    await app.push('a 10\nb 20\nc 30\nd 40\n');
    await app.button('Pause').tap();
    await expect(app.testId('line-d')).toContainText('max 40');
    await expectAccessible(page);
    await fingers.tap(slider(page, 'Cursor'));
    await expect(app.testId('cursor-time')).toBeVisible();
    await expectAccessible(page);
  });
}
