import { range } from 'd3-array';

import { finger } from '../../src/__tests__/core/support/finger';
import {
  button,
  item,
  level,
  panelOf,
  slider,
  toggle,
} from '../../src/__tests__/sketch/support/panels';
import { randomPanel } from '../../src/__tests__/sketch/support/randomPanel';
import { ioOf } from '../../src/core/panel/itemIo';
import { wireValue } from '../../src/core/protocol/values';
import { generateSketch } from '../../src/core/sketch';
import { planSketch } from '../../src/core/sketch/plan';
import { reportIntervalMs } from '../../src/core/sketch/reports';
import { compileSource } from './support/compile';
import { printFigure } from './support/printFigure';
import { Rig } from './support/Rig';
import { withTracing } from './support/trace';

const PANELS = Number(process.env.SKETCH_PANELS ?? 6);
const LED_PIN = 13;
const VOLTS = 3.75;
const COUNTS = 768;

const shown = (rig, { id }) => rig.session.controls.states.of(id).get().values;
const near = (value) => expect.closeTo(Number(value), 5 - Math.log10(Math.abs(value) || 1));
const valueLines = (message) =>
  [...message.matchAll(/^(\w+) (-?[\d.]+)$/gm)].map((m) => m.slice(1));

/** A panel on Run, linked to its own sketch, whose functions record their calls. */
async function drive(panel, options) {
  const sketch = generateSketch(panel, options);
  const { handlers, reports } = planSketch(panel, options);
  const { source, record } = withTracing(sketch.source);
  const shared = { ...panel, heartbeat: sketch.heartbeat };
  const rig = await Rig.connected(compileSource(source).image, shared);
  const calls = record(rig.uno);
  const lastValues = ({ name }) => calls.findLast((call) => call.name === name)?.values;

  /** The value that each function with this id was last given. */
  const received = (id) =>
    handlers.flatMap((handler) => {
      const index = handler.variables?.findIndex((variable) => variable.id === id) ?? -1;
      return index < 0 ? [] : [lastValues(handler)?.[index]];
    });
  const expectValue = (id, value) => {
    expect(received(id)).not.toEqual([]);
    received(id).forEach((given) => expect([id, given]).toEqual([id, near(value)]));
  };
  /** A message reaches its button's function, or else those of the ids that it sets. */
  const expectMessage = (control, message, on) => {
    const handler = handlers.find((candidate) => candidate.button?.item === control);
    if (handler) return expect(lastValues(handler)).toEqual(handler.kind === 'state' ? [on] : []);
    expect(valueLines(message)).toHaveLength(message.split('\n').length);
    valueLines(message).forEach(([id, value]) => expectValue(id, value));
  };
  const roundMs = reportIntervalMs(reports, panel.baudRate);
  return { sketch, rig, calls, expectValue, expectMessage, roundMs };
}

async function checkControls(controls, { rig, calls, expectValue, expectMessage }) {
  const arrival = async () => {
    await rig.run(20);
    while (rig.module.backlog > 0) await rig.run(20);
    await rig.run(5);
  };
  for (const { control, sends } of controls) {
    calls.length = 0;
    if (sends.kind === 'values') {
      const ends = sends.fields.map(({ min, max }, axis) => wireValue(axis ? min : max));
      const touch = finger(rig.session.controls, control.id, ...ends);
      await rig.run(100);
      await arrival();
      sends.fields.forEach(({ id }, axis) => expectValue(id, ends[axis]));
      touch.release();
      await arrival();
      sends.fields.forEach(({ id, start }, at) =>
        expectValue(id, sends.returns ? start : ends[at]),
      );
    } else if (sends.mode === 'switch') {
      // Another control on the same id may have switched it on already.
      const wasOn = Number(shown(rig, control)[0]);
      for (const on of [1 - wasOn, wasOn]) {
        finger(rig.session.controls, control.id).release();
        await arrival();
        const message = on ? sends.press : sends.release;
        if (message) expectMessage(control, message, on);
      }
    } else {
      const touch = finger(rig.session.controls, control.id);
      await arrival();
      expectMessage(control, sends.press, 1);
      touch.release();
      await arrival();
      if (sends.release) expectMessage(control, sends.release, 0);
    }
  }
}

function checkReadings(panel, { rig }) {
  for (const input of panel.items.flatMap((indicator) => ioOf(indicator).listensFor)) {
    const { min, max } = input.range ?? { min: 0, max: 1023 };
    const reading = rig.reading(input.id);
    if (input.threshold !== undefined) expect(reading).toBeGreaterThanOrEqual(input.threshold);
    else expect(Math.abs((reading - min) / (max - min) - COUNTS / 1023)).toBeLessThan(0.01);
  }
}

async function checkCutLink(controls, { sketch, rig, expectValue, expectMessage }) {
  const held = controls.filter(
    ({ sends }) => sends.returns || (sends.mode === 'hold' && sends.release),
  );
  for (const { control, sends } of held) {
    finger(
      rig.session.controls,
      control.id,
      ...(sends.fields ?? []).map(({ max }) => wireValue(max)),
    );
    await rig.run(80);
  }
  rig.link.writeMode = 'vanish';
  if (held.length > 0) await rig.run(sketch.silenceMs + 150);
  for (const { control, sends } of held) {
    if (sends.fields) sends.fields.forEach(({ id, start }) => expectValue(id, start));
    else expectMessage(control, sends.release, 0);
  }
}

test.each(range(7, 7 + PANELS))('random panel %d drives its sketch', async (seed) => {
  const panel = randomPanel(seed);
  const options = { board: seed % 5 === 0 ? 'softwareSerial' : 'uno', stopOnSilence: true };
  const run = await drive(panel, options);
  const { source, memory, leftOut } = run.sketch;
  const { image, ramBytes, warnings } = compileSource(source);
  expect(warnings).toEqual([]);
  expect(image.length).toBeLessThanOrEqual(memory.flash);
  expect(ramBytes).toBeLessThanOrEqual(memory.ram);
  if (panel.terminateButtons) expect(leftOut).toEqual([]);

  const controls = panel.items
    .filter((control) => ioOf(control).sends && !leftOut.some((left) => left.item === control))
    .map((control) => ({ control, sends: ioOf(control).sends }));
  run.rig.uno.analog.fill(VOLTS);
  await checkControls(controls, run);
  await checkCutLink(controls, run);
  await run.rig.run(run.roundMs * 2);
  checkReadings(panel, run);
});

describe('a sketch as it comes', () => {
  const panel = panelOf([
    button('Go', 'F', 'S'),
    slider('Gain', 'ki', { max: 1, step: 0.001, value: 0.035 }),
    slider('Frequency', 'hz', { max: 40_000_000 }),
    toggle('Lamp', 'W', 'w'),
    toggle('Slow', 'mode 1', 'mode 0'),
    toggle('Fast', 'mode 2', 'mode 0'),
    level('Battery', 'volts', { min: 6, max: 8.4 }),
    item('led', 'Hot', { listenId: 'hot', threshold: 30 }),
  ]);
  const { source, heartbeat } = generateSketch(panel);
  const connect = () => Rig.connected(compileSource(source).image, { ...panel, heartbeat });

  test('lights the LED while the first button is held, until the link is cut', async () => {
    const rig = await connect();
    rig.press('Go');
    await rig.run(20);
    expect((await rig.dutyOver(1500, [LED_PIN]))[0]).toBeCloseTo(1, 9);
    rig.link.writeMode = 'vanish';
    const stopMs = await rig.msUntilLow(1200, [LED_PIN]);
    printFigure(`generated sketch, link cut: at rest after ${stopMs} ms`);
    expect(stopMs).toBeLessThanOrEqual(1010);
  });

  test('shows an analogue pin on each indicator', async () => {
    const rig = await connect();
    await rig.run(300);
    expect(['volts', 'hot'].map((id) => rig.reading(id))).toEqual([6, 29]);
    rig.uno.analog.fill(5);
    await rig.run(300);
    expect(['volts', 'hot'].map((id) => rig.reading(id))).toEqual([8.4, 30]);
    expect(rig.session.traffic.ignored).toBe(0);
  });

  test('confirms sliders and switches exactly, and moves them back after a restart', async () => {
    const rig = await connect();
    const values = () => panel.items.slice(1, 6).flatMap((control) => shown(rig, control));
    rig.slide('Gain', 0.937);
    rig.slide('Frequency', 39_999_999);
    ['Lamp', 'Fast'].forEach((label) => rig.press(label).release());
    await rig.run(2500);
    expect(values()).toEqual(['0.937', '39999999', '1', '0', '1']);
    rig.uno.restart();
    await rig.run(500);
    expect(values()).toEqual(['0.035', '0', '0', '0', '0']);
  });
});
