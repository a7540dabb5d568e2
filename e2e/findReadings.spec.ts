import { readFile } from 'node:fs/promises';

import { enlargeText } from './support/display';
import { everyItem, expect, itemLike, panelWith, test } from './support/test';

const STATION = 'Demo weather station';

async function expectLiveWeather(app) {
  const plot = app.item('plot').first();
  await expect(app.item('plot')).toContainText([/Temp.*\d °C/, /Pressure.*\d hPa/]);
  await expect(plot).not.toHaveText(await plot.textContent());
  await expect(app.testId('state-mark')).toHaveCount(0);
}

test('two taps plot the weather station, also after a restart, an export and an import', async ({
  app,
  page,
}) => {
  await app.drive(panelWith([]), STATION);
  await app.button('Find readings').tap();
  await app.closeWith('Confirm');
  await expectLiveWeather(app);

  await page.reload();
  await app.open('Car');
  await app.connect(STATION);
  await expectLiveWeather(app);

  await page.reload();
  const downloading = page.waitForEvent('download');
  await app.choose('Menu for Car', 'Export');
  await app.pickFile(await readFile(await (await downloading).path(), 'utf8'));
  await app.closeWith('Confirm');
  await app.open('Car (2)');
  await app.connect(STATION);
  await expectLiveWeather(app);
});

test('a waiting plot offers it, shows nothing until Confirm, and Undo takes it back', async ({
  app,
}) => {
  const plot = itemLike('plot', {
    props: { listenIds: ['a'], lineColors: ['#D9480F'], labelExpr: '{v}' },
  });
  await app.drive(panelWith([plot]));
  await app.push('Ready\n');
  await expect(app.button('Find readings')).toHaveCount(0);
  await app.push(`Boot took 412 ms\n${'Water: 18.25 C Light: 64\n'.repeat(3)}`);
  await app.button('Find readings', app.item('plot')).tap();
  await expect(app.testId('found-value')).toHaveText(['18.25', '64']);
  await app.push('Water: 18.75 C Light: 65\n');
  await expect(app.testId('found-value')).toHaveText(['18.75', '65']);
  await expect(app.item('plot')).toContainText('Waiting for a');
  await app.button('Other numbers (1)').tap();
  await expect(app.dialog.getByRole('checkbox', { name: 'Boot took' })).not.toBeChecked();

  await app.field('Id of Light').fill('Water');
  await expect(app.dialog.getByRole('alert')).toContainText('must differ');
  await expect(app.button('Confirm')).toBeDisabled();
  await app.field('Id of Light').fill('lux');
  await app.button('Close').tap();
  await app.button('Keep editing').tap();
  await app.button('Show Water as a').tap();
  await app.closeWith('Confirm');
  await app.push('Water: 19.125 C Light: 667\n');
  await expect(app.item('plot')).toContainText(['19.125', '667']);
  expect((await app.stored())[0].linePatterns).toEqual(['Water: {a} C Light: {lux}']);

  await app.button('Undo').tap();
  await expect(app.item('plot')).toHaveCount(1);
  await expect.poll(async () => (await app.stored())[0].linePatterns).toEqual([]);
});

test('a sketch that never ends a line gets a line end, which the Editor can undo', async ({
  app,
}) => {
  await app.drive(panelWith([]));
  await app.push('7.2,140;7.1,150;'.repeat(3));
  await app.button('Find readings').tap();
  await expect(app.testId('found-value')).toHaveText(['7.1', '150']);
  await app.closeWith('Confirm');
  await app.push('6.875,163;');
  await expect(app.item('plot')).toContainText('6.875');
  expect((await app.stored())[0].lineEnd).toBe(';');
  await app.button('Edit').tap();
  await expect(app.text('Added 2 readings')).toHaveCount(0);
  await app.button('Undo').tap();
  await expect
    .poll(() => app.stored())
    .toMatchObject([{ items: [], linePatterns: [], lineEnd: null }]);
});

test('a full interface marks the chip, and says that there is no room', async ({ app }) => {
  await app.drive(everyItem);
  await app.push(`a 1\n${'Gas=80\n'.repeat(3)}`);
  await expect(app.testId('state-mark')).toBeVisible();
  await app.state.tap();
  await app.button('Find readings').tap();
  await app.closeWith('Confirm');
  await expect(app.page.getByText('There is no room to plot 1 reading.')).toBeVisible();
});

test('an interface with 100 items names that limit', async ({ app }) => {
  await app.drive(
    panelWith(Array.from({ length: 100 }, (_, n) => itemLike('led', { id: `led-${n}` }))),
  );
  await app.push('Gas=80\n'.repeat(3));
  await app.state.tap();
  await app.button('Find readings').tap();
  await app.closeWith('Confirm');
  await expect(app.page.getByText('holds at most 100 items')).toBeVisible();
});

test('readings with no line ending keep their places in the list', async ({ app }) => {
  await app.drive(panelWith([]));
  await app.push('T21#H40#'.repeat(200));
  await app.button('Find readings').tap();
  await expect(app.testId('found-value')).toHaveText(['40', '21']);
  await app.push('T22#');
  await expect(app.testId('found-value')).toHaveText(['40', '22']);
});

test('a pattern is edited beside a recent line, and removed', async ({ app }) => {
  await app.drive({ ...everyItem, linePatterns: ['Temp: {t} F'] });
  await app.push('Temp: 21.5 C\nGas=80\n');
  await app.button('Edit').tap();
  await app.button('Connection settings').tap();
  await expect(app.testId('pattern-preview')).toHaveText('Temp: 21.5 CNo recent line matches');
  await app.field('Pattern 1').fill('Temp: {t}{u}');
  await expect(app.dialog.getByRole('alert')).toContainText('between the ids in {t}{u}');
  await app.field('Pattern 1').fill('Temp: {t} C');
  await expect(app.testId('pattern-preview')).toHaveText('Temp: 21.5 Ct = 21.5');
  await app.closeWith('Save');
  expect((await app.stored())[0].linePatterns).toEqual(['Temp: {t} C']);
  await app.button('Connection settings').tap();
  await app.button('Remove pattern 1').tap();
  await app.field('Line end').fill('\\r\\n');
  await expect(app.dialog.getByRole('alert')).toContainText('always end a line');
  await app.field('Line end').fill('\\x03');
  await app.closeWith('Save');
  expect((await app.stored())[0]).toMatchObject({ linePatterns: [], lineEnd: '\x03' });
});

test('a listen id field offers the ids that have been heard', async ({ app }) => {
  await app.drive(everyItem);
  await app.push('volts 7.4\namps 0.31\n');
  await app.button('Edit').tap();
  await app.item('led').tap();
  await app.button('amps 0.31').tap();
  await expect(app.field('Listen id')).toHaveValue('amps');
});

test('a heartbeat ends as buttons do, and keeps its message when switched off and on', async ({
  app,
  page,
}) => {
  const toggle = (name) => page.getByRole('switch', { name, exact: true }).tap();
  await app.edit({ ...everyItem, heartbeat: null, terminateButtons: true });
  await app.button('Connection settings').tap();
  await toggle('End button messages with the terminator');
  await toggle('Heartbeat');
  await app.field('Heartbeat message').fill('ping');
  await toggle('Heartbeat');
  await toggle('Heartbeat');
  await app.closeWith('Save');
  expect((await app.stored())[0].heartbeat).toEqual({
    message: 'ping',
    everyMs: 250,
    terminate: false,
  });
});

for (const width of [320, 390, 640, 800]) {
  test(`the state chip is whole with large text at ${width} dp`, async ({ app, page }) => {
    const hiddenWidth = () => app.state.evaluate((text) => text.scrollWidth - text.clientWidth);
    await page.setViewportSize({ width, height: 568 });
    await enlargeText(page, 2);
    const name = 'Wheelchair-mounted watering arm';
    await app.start({ ...everyItem, name });
    await app.open(name);
    expect(await hiddenWidth()).toBe(0);
    await app.connect();
    expect(await hiddenWidth()).toBe(0);
  });
}
