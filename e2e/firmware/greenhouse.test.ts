import greenhouse from '../../examples/greenhouse/greenhouse.rrui.json';
import { panelSchema } from '../../src/core/panel/schema';
import { compile } from './support/compile';
import { printFigure } from './support/printFigure';
import { Rig } from './support/Rig';
import { Terminal } from './support/Terminal';

const FAN_PIN = 5;
const PUMP_PIN = 6;

const sketch = compile('examples/greenhouse/greenhouse.ino');
const panel = panelSchema.parse(greenhouse);

test('each sensor reaches its item, and a dead one is a failed reading', async () => {
  const rig = await Rig.connected(sketch, panel);
  Object.assign(rig.uno.analog, [0.782, 0.625, 2.5, 2.68]);
  await rig.run(300);
  const ids = ['inside', 'outside', 'light', 'soil', 'dry'];
  expect(ids.map((id) => rig.reading(id))).toEqual([28.1, 12.5, 50, 20, 1]);
  expect(rig.session.traffic.ignored).toBe(0);
  expect([...rig.session.traffic.unusedIds]).toEqual([]);

  rig.uno.analog[0] = 0;
  await rig.run(300);
  expect(rig.session.readings.latest('inside')).toMatchObject({ value: 28.1, stale: true });
});

test('the pump runs while its button is held', async () => {
  const rig = await Rig.connected(sketch, panel);
  const finger = rig.press('water');
  await rig.run(50);
  expect((await rig.dutyOver(2000, [PUMP_PIN]))[0]).toBeCloseTo(1, 9);
  finger.release();
  expect(await rig.msUntilLow(200, [PUMP_PIN])).toBeLessThan(50);
});

test('a cut link stops the pump within 2 s, and leaves the fan at its setting', async () => {
  const rig = await Rig.connected(sketch, panel);
  rig.slide('Fan', 40);
  rig.press('water');
  await rig.run(50);
  rig.link.writeMode = 'vanish';
  const stopMs = await rig.msUntilLow(2200, [PUMP_PIN]);
  printFigure(`greenhouse, link cut: pump off after ${stopMs} ms`);
  expect(stopMs).toBeGreaterThan(0);
  expect(stopMs).toBeLessThanOrEqual(2000);
  expect((await rig.dutyOver(100, [FAN_PIN]))[0]).toBeCloseTo(0.4, 1);
});

test('decimals are read, and the Fan slider’s value is reported', () => {
  const terminal = new Terminal(sketch);
  terminal.send('fan 37.5\nfan \nfan nan\n', 400);
  expect(terminal.lines).toContain('fan 37.5');
});
