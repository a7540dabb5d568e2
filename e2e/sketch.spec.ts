import { readFile } from 'node:fs/promises';

import { button, car, panelOf, slider } from '../src/__tests__/sketch/support/panels';
import { expect, test } from './support/test';

const HEARTBEAT = { message: 'hb', everyMs: 250, terminate: true };

const storedHeartbeat = (app) => async () => (await app.stored())[0].heartbeat;
const safetySwitch = ({ page }) => page.getByRole('switch', { name: /phone goes silent/ });

async function openSketch(app, panel) {
  await app.start(panel);
  await app.choose(`Menu for ${panel.name}`, 'Arduino sketch');
}

async function share(app) {
  const downloading = app.page.waitForEvent('download');
  await app.button('Share').tap();
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('Share gives the sketch on the screen, and turns the heartbeat on', async ({ app }) => {
  await openSketch(app, car({ name: 'My car (2)' }));
  await expect(safetySwitch(app)).toBeChecked();
  await expect(app.page.getByText(/Share turns on the heartbeat/)).toBeVisible();
  expect(await storedHeartbeat(app)()).toBeNull();

  const shown = await app.testId('sketch-source').textContent();
  expect(await share(app)).toEqual({ name: 'My_car_2.ino', text: `${shown}\n` });
  await expect.poll(storedHeartbeat(app)).toEqual(HEARTBEAT);
  await expect(app.page.getByText(/The heartbeat that this needs is on/)).toBeVisible();
});

test('with the safety switch off, Share leaves the interface as it is', async ({ app }) => {
  await openSketch(app, car());
  await safetySwitch(app).click();
  await app.page.getByRole('radio', { name: 'ESP32' }).tap();
  const { text } = await share(app);
  expect(text).toContain('BluetoothSerial phone;');
  expect(text).not.toContain('lastHeardAt');
  expect(await storedHeartbeat(app)()).toBeNull();
});

test('a heartbeat that Share turned on from the Editor outlasts later edits', async ({ app }) => {
  await app.drive(panelOf([button('Go', 'F', 'S')]));
  await app.button('Edit').tap();
  await app.add('Slider');
  await app.button('Arduino sketch').tap();
  expect((await share(app)).text).toContain('void onSlider(float value)');
  await app.button('Back').tap();
  await app.add('LED');
  await app.button('Undo').tap();
  await app.button('Undo').tap();
  await app.button('Save').tap();
  await expect.poll(app.lastWrite).toBe('hb\n');
  expect(await storedHeartbeat(app)()).toEqual(HEARTBEAT);
});

test('an example offers its own sketch, or one to fill in', async ({ app }) => {
  await app.start();
  await app.addExample('Rover');
  await app.choose('Menu for Rover', 'Arduino sketch');
  const text = await readFile('examples/rover/rover.ino', 'utf8');
  expect(await share(app)).toEqual({ name: 'rover.ino', text });
  await app.page.getByRole('switch', { name: 'Full Rover sketch' }).click();
  expect((await share(app)).text).toContain('void onDrive(float x, float y)');
});

test('the screen names what is left out, and says if the sketch won’t fit', async ({ app }) => {
  const long = Array.from({ length: 99 }, (_, index) =>
    button('Long', `${index}+`.padEnd(200, '.'), `${index}-`.padEnd(200, '.')),
  );
  await openSketch(app, panelOf([slider('Servo', 'a', { format: 'A{v}' }), ...long]));
  await expect(app.text('Left out')).toBeVisible();
  await expect(app.text('Servo')).toBeVisible();
  await expect(app.page.getByText(/won’t fit an Uno/)).toBeVisible();
  await expect(app.testId('sketch-source')).not.toContainText('void loop()');
  await app.page.getByRole('button', { name: /^Show all/ }).tap();
  await expect(app.testId('sketch-source')).toContainText('void loop()');
});
