import { button, car, level, panelOf, slider } from '../../src/__tests__/sketch/support/panels';
import { expect } from '../support/test';
import { LONGEST_NAME } from './samples';

export async function sketch({ app, page }, look) {
  const open = async (name) => {
    await app.choose(`Menu for ${name}`, 'Arduino sketch');
    await expect(app.button('Share')).toBeVisible();
  };
  const scrollTo = (text) => app.text(text).evaluate((node) => node.scrollIntoView());

  await app.start(car());
  await open('Car');
  await look('uno');
  await page.getByRole('radio', { name: 'ESP32' }).tap();
  await page.getByRole('switch').click();
  await look('esp32-unsafe');
  await scrollTo('Car.ino');
  await look('source');

  await app.start();
  await app.addExample('Rover');
  await open('Rover');
  await look('example');

  const items = [
    slider('Servo', 'a', { format: 'A{v}' }),
    slider('Frequency', 'sf', { max: 1e10 }),
    button('Relay', 'A0 01', 'A0 00', { hex: true }),
    button('Stop', 's'),
    level('Tank', 'water'),
  ];
  const settings = { linePatterns: ['Water: {water}'], terminateButtons: false, baudRate: 57_600 };
  await app.start(panelOf(items, { name: LONGEST_NAME, ...settings }));
  await open(LONGEST_NAME);
  await page.getByRole('radio', { name: 'SoftwareSerial' }).tap();
  await scrollTo('Board and wiring');
  await look('warnings');
  await scrollTo('Left out');
  await look('left-out');
}
