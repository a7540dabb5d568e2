import { compile } from './support/compile';
import { motorPower } from './support/motors';
import { button, item, roverWith } from './support/panels';
import { Rig } from './support/Rig';
import { Terminal } from './support/Terminal';

const LEFT_ENCODER_PIN = 2;
const LIGHTS_PIN = 9;
const HORN_PIN = 10;

const sketch = compile('examples/rover/rover.ino');

test('a button press changes the motor pins, and its release changes them back', async () => {
  const ahead = button('Ahead', { pressMsg: 'y 100', releaseMsg: 'y 0' });
  const rig = await Rig.connected(sketch, roverWith([ahead]));
  expect(await motorPower(rig)).toEqual([0, 0]);
  const finger = rig.press('Ahead');
  expect(await motorPower(rig)).toEqual([100, 100]);
  finger.release();
  expect(await motorPower(rig)).toEqual([0, 0]);
});

test('a voltage on A0 arrives as a plot sample', async () => {
  const plot = item('plot', 'Volts', {
    listenIds: ['battery'],
    lineColors: ['#D9480F'],
    windowSec: 10,
    yMin: null,
    yMax: null,
    labelExpr: '',
  });
  const rig = await Rig.connected(sketch, roverWith([plot]));
  // To a moment between two reports.
  await rig.run(70);
  for (const volts of [3.75, 2.5]) {
    rig.uno.analog[0] = volts;
    await rig.run(300);
  }
  // The sketch doubles what it measures, to undo the divider.
  const history = rig.session.readings.history('battery');
  expect([6, 5, 4, 3, 2, 1].map((back) => history.valueAt(history.end - back))).toEqual([
    7.5, 7.5, 7.5, 5, 5, 5,
  ]);
});

test('the stick mixes steering and throttle into the two motors', async () => {
  const rig = await Rig.connected(sketch, roverWith());
  const stick = rig.stick('Drive');
  for (const [x, y, left, right] of [
    [0, 0.5, 50, 50],
    [0, -1, -100, -100],
    [0.4, 0, 40, -40],
    [-0.5, 1, 50, 100],
  ]) {
    stick.move(x, y);
    expect(await motorPower(rig)).toEqual([left, right]);
  }
  stick.release();
  expect(await motorPower(rig)).toEqual([0, 0]);
});

test('the slider dims the lights, and the horn sounds while it is held', async () => {
  const rig = await Rig.connected(sketch, roverWith());
  rig.slide('Lights', 60);
  const horn = rig.press('Horn');
  await rig.run(100);
  const [lights, sounding] = await rig.dutyOver(100, [LIGHTS_PIN, HORN_PIN]);
  expect(lights).toBeCloseTo(0.6, 1);
  expect(sounding).toBeCloseTo(1);
  horn.release();
  expect(await rig.msUntilLow(200, [HORN_PIN])).toBeLessThan(50);
});

test('every indicator gets its reading, and no line is ignored', async () => {
  const rig = await Rig.connected(sketch, roverWith());
  rig.uno.analog[0] = 3.75;
  rig.uno.analog[1] = 1.8;
  // One slot in 20 ms is 150 rpm on a 20-slot disc.
  for (let edge = 0; edge < 160; edge += 1) {
    rig.uno.setInput(LEFT_ENCODER_PIN, edge % 2 === 0);
    await rig.run(10);
  }
  const ids = ['left', 'right', 'battery', 'range', 'obstacle'];
  expect(ids.map((id) => rig.reading(id))).toEqual([150, 0, 7.5, 15, 1]);
  expect(rig.session.traffic.ignored).toBe(0);
  expect([...rig.session.traffic.unusedIds]).toEqual([]);
});

test('decimals are read, and the Lights slider’s value is reported', () => {
  const terminal = new Terminal(sketch);
  terminal.run(200);
  expect(terminal.lines).toContain('lights 0.0');
  terminal.send('lights 55.5\n', 200);
  expect(terminal.lines).toContain('lights 55.5');
});

test.each(['y 10x 0', 'y nan', 'y inf', `y 100${' '.repeat(40)}`, `${'#'.repeat(32)}y 100`])(
  'the damaged line "%s" moves nothing, and the next line is read',
  async (damaged) => {
    const noise = button('Noise', { pressMsg: damaged, releaseMsg: 'y 50' });
    const rig = await Rig.connected(sketch, roverWith([noise]));
    const finger = rig.press('Noise');
    expect(await motorPower(rig)).toEqual([0, 0]);
    finger.release();
    expect(await motorPower(rig)).toEqual([50, 50]);
  },
);
