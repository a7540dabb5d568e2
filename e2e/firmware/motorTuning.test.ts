import { nextRpm } from '../../dev/demo/Motor';
import motorTuning from '../../examples/motor_tuning/motor_tuning.rrui.json';
import { panelSchema } from '../../src/core/panel/schema';
import { compile } from './support/compile';
import { printFigure } from './support/printFigure';
import { Rig } from './support/Rig';

const POWER_PIN = 5;
const ENCODER_PIN = 2;
const PULSES_PER_TURN = 374;
const STEP_MS = 0.1;

const sketch = compile('examples/motor_tuning/motor_tuning.ino');
const panel = panelSchema.parse(motorTuning);

/** Connects, with a motor on the power pin whose encoder pulses the encoder pin. */
async function connectWithMotor() {
  const rig = await Rig.connected(sketch, panel);
  const { uno } = rig;
  let [rpm, pulses, highMs] = [0, 0, 0];
  const step = () => {
    const power = ((uno.highMs(POWER_PIN) - highMs) / STEP_MS) * 100;
    highMs = uno.highMs(POWER_PIN);
    rpm = nextRpm(rpm, power, STEP_MS / 1000);
    pulses += (rpm / 60_000) * STEP_MS * PULSES_PER_TURN;
    uno.setInput(ENCODER_PIN, pulses % 1 > 0.5);
    uno.at(uno.now + STEP_MS, step);
  };
  step();
  return rig;
}

const tap = (rig, label) => rig.press(label).release();

/** The lowest and highest speed that the app is told, in the second after the first 1.2 s. */
async function speedRange(rig) {
  await rig.run(1200);
  const speeds = [];
  await rig.run(1000, () => speeds.push(rig.reading('speed')));
  return [Math.min(...speeds), Math.max(...speeds)];
}

test('with the start gains the speed settles on the target, and Stop cuts the power', async () => {
  const rig = await connectWithMotor();
  expect(await rig.dutyOver(200, [POWER_PIN])).toEqual([0]);
  tap(rig, 'Motor');
  const [low, high] = await speedRange(rig);
  printFigure(`motor tuning, start gains: ${low} to ${high} rpm`);
  expect(low).toBeGreaterThan(118);
  expect(high).toBeLessThan(122);
  expect(rig.reading('target')).toBe(120);
  expect(rig.reading('power')).toBeCloseTo(52, -1);
  expect(rig.session.traffic.ignored).toBe(0);

  tap(rig, 'Stop');
  expect(await rig.msUntilLow(200, [POWER_PIN])).toBeLessThan(50);
});

test.each([
  ['ki', 0.3],
  ['kp', 5],
])('with %s at %d the speed rings', async (gain, value) => {
  const rig = await connectWithMotor();
  rig.slide(gain, value);
  tap(rig, 'Motor');
  const [low, high] = await speedRange(rig);
  printFigure(`motor tuning, ${gain} ${value}: ${low} to ${high} rpm`);
  expect(low).toBeLessThan(112);
  expect(high).toBeGreaterThan(128);
});

test('it starts at the sliders’ start values, and takes exact ones', async () => {
  const rig = await connectWithMotor();
  const reported = {};
  let text = '';
  rig.module.onOutput((chunk) => {
    for (const [, id, value] of (text += chunk).matchAll(/^(\w+) (\S+)\r/gm)) reported[id] = +value;
  });
  await rig.run(550);
  const sliders = panel.items.filter(({ type }) => type === 'slider').map(({ props }) => props);
  expect(sliders.map(({ sendId }) => reported[sendId])).toEqual(sliders.map(({ value }) => value));

  rig.slide('Target', 55.5);
  rig.slide('ki', 0.047);
  await rig.run(550);
  expect(reported).toMatchObject({ set: 55.5, ki: 0.047, run: 0 });
});

test('a cut link switches the motor off, and it stays off when the link is back', async () => {
  const rig = await connectWithMotor();
  tap(rig, 'Motor');
  await rig.run(300);
  rig.link.writeMode = 'vanish';
  const stopMs = await rig.msUntilLow(1000, [POWER_PIN]);
  printFigure(`motor tuning, link cut: motor off after ${stopMs} ms`);
  expect(stopMs).toBeGreaterThan(0);
  expect(stopMs).toBeLessThan(750);
  rig.link.writeMode = 'deliver';
  expect(await rig.dutyOver(600, [POWER_PIN])).toEqual([0]);
});
