import car from '../../examples/one_letter_car/one_letter_car.rrui.json';
import { panelSchema } from '../../src/core/panel/schema';
import { compile } from './support/compile';
import { motorPower, SPEED_PINS } from './support/motors';
import { printFigure } from './support/printFigure';
import { Rig } from './support/Rig';

const sketch = compile('examples/one_letter_car/one_letter_car.ino');
const panel = panelSchema.parse(car);

test.each([
  ['Forward', 'F', [100, 100]],
  ['Reverse', 'B', [-100, -100]],
  ['Left', 'L', [-60, 60]],
  ['Right', 'R', [60, -60]],
])('%s sends a bare %s, and drives until it is let go', async (label, letter, power) => {
  const rig = await Rig.connected(sketch, panel);
  const finger = rig.press(label);
  expect(await motorPower(rig)).toEqual(power);
  finger.release();
  expect(await motorPower(rig)).toEqual([0, 0]);
  expect(rig.link.writes.map(({ text }) => text)).toEqual([letter, 'S']);
});

test('it drives on while a button is held, and stops within 1 s of a cut link', async () => {
  const rig = await Rig.connected(sketch, panel);
  rig.press('Forward');
  await rig.run(10);
  const duties = await rig.dutyOver(2000, SPEED_PINS);
  duties.forEach((duty) => expect(duty).toBeCloseTo(1, 9));

  rig.link.writeMode = 'vanish';
  const stopMs = await rig.msUntilLow(1500, SPEED_PINS);
  printFigure(`one-letter car, link cut: motors off after ${stopMs} ms`);
  expect(stopMs).toBeLessThanOrEqual(1000);
});

test('it reports the battery', async () => {
  const rig = await Rig.connected(sketch, panel);
  rig.uno.analog[0] = 3.75;
  await rig.run(200);
  expect(rig.reading('battery')).toBe(7.5);
});
