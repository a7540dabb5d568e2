import { seededRandom } from '../../dev/random';
import {
  button,
  car,
  joystick,
  level,
  panelOf,
  slider,
  toggle,
} from '../../src/__tests__/sketch/support/panels';
import { AWKWARD, randomPanel } from '../../src/__tests__/sketch/support/randomPanel';
import { valueAt } from '../../src/core/numbers';
import { parseLine } from '../../src/core/protocol/parseLine';
import { toBytes } from '../../src/core/protocol/utf8';
import { steppedValue } from '../../src/core/protocol/values';
import { DEFAULT_SKETCH_OPTIONS, generateSketch } from '../../src/core/sketch';
import { compileSource } from './support/compile';
import { printFigure } from './support/printFigure';
import { Terminal } from './support/Terminal';
import { withTracing } from './support/trace';

const withExampleLines = (source) => source.replace(/^ {2}\/\/ (?=\w+Write)/gm, '');
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Starts a panel's sketch. `calls()` gives the calls of its functions since it was last asked. */
function start(panel, options = {}, edit = (source) => source) {
  const sketch = generateSketch(panel, { ...DEFAULT_SKETCH_OPTIONS, ...options });
  const { source, record } = withTracing(edit(sketch.source));
  const { image, warnings } = compileSource(source);
  expect(warnings).toEqual([]);
  const terminal = new Terminal(image, panel.baudRate);
  const log = record(terminal.uno);
  const calls = () =>
    log.splice(0).map(({ name, values }) => `${name}(${values.map((value) => +value.toFixed(5))})`);
  return { terminal, log, calls };
}

test('decimals are read, and a damaged line is ignored without harming the next', () => {
  const { terminal, calls } = start(car(), { stopOnSilence: false });
  const damaged = [
    ...['sl1', 'sl1 ', 'sl1 1x', 'sl1 1 2', 'sl1 1,5', 'sl1 nan', 'sl1 inf', 'sl1 -', 'sl1 .'],
    ...['sl1 256', 'sl1 -1', 'sl1 12sl1 13', 'sl1 1\x008', 'l1 5', '\xffb1 1', 'b1 11', 'b1 1\0'],
    ...[`sl1 ${'0'.repeat(60)}9`, `${'#'.repeat(45)}b1 1`, `${'#'.repeat(256)}b1 1`],
  ];
  for (const line of damaged) {
    terminal.send(`${line}\nsl1 55.5\n`);
    expect([line, ...calls()]).toEqual([line, 'onSpeed(55.5)']);
  }
});

test('a line may come slowly, but half a line from a lost link is forgotten', () => {
  const { terminal, calls } = start(car(), { stopOnSilence: false });
  terminal.send('sl1 1', 400);
  terminal.send('28\n');
  expect(calls()).toEqual(['onSpeed(128)']);
  terminal.send('sl1 25', 2000);
  terminal.send('\nb1 0\n');
  expect(calls()).toEqual(['onForward(0)']);
});

test('the heartbeat keeps a button held, and noise does not', () => {
  const { terminal, calls } = start(panelOf([button('Go', 'F', 'S')]));
  terminal.send('F\n');
  times(6, () => terminal.send('hb\n', 250));
  expect(calls()).toEqual(['onGo(1)']);
  times(12, () => terminal.send('\xfe#\n\n', 250));
  expect(calls()).toEqual(['onGo(0)']);
});

test('silence never starts anything', () => {
  const { terminal, calls } = start(
    panelOf([
      slider('Speed', 'sp'),
      button('Boost', 'sp 255', 'sp 100'),
      button('Brake', 'sp 0', 'sp 100'),
      button('Pause', 'off', 'on'),
      button('Start', 'on'),
    ]),
  );
  terminal.send('hb\n', 1200);
  expect(calls()).toEqual(['onPause(0)']);
  terminal.send('sp 255\n', 1200);
  expect(calls()).toEqual(['onSpeed(255)', 'onSpeed(100)', 'onPause(0)']);
});

test('silence does all that a Stop button does', () => {
  const { terminal, calls } = start(
    panelOf([
      slider('Speed', 'sp'),
      joystick('Cruise', 'x', 'y', { autoCenter: false }),
      toggle('Motor', 'run 1', 'run 0'),
      button('Stop', 'sp 0\nx 0\ny 0\nrun 0', '', { mode: 'stop' }),
    ]),
  );
  terminal.send('sp 200\nx 5\ny 90\nrun 1\n');
  calls();
  terminal.run(1250);
  expect(calls()).toEqual(['onSpeed(0)', 'onCruise(0,90)', 'onCruise(0,0)', 'onMotor(0)']);
  expect(terminal.lines.slice(-4).sort()).toEqual(['run 0', 'sp 0', 'x 0', 'y 0']);
});

test('the example lines move nothing at power-on, wherever the controls start', () => {
  const panel = panelOf([
    slider('Half', 'h', { value: 128 }),
    slider('Reverse', 'r', { min: -255, max: 0 }),
    joystick('Cruise', 'x', 'y', { min: 0, max: 255, autoCenter: false }),
  ]);
  const { terminal } = start(panel, {}, withExampleLines);
  const powered = () => [5, 6, 9].map((pin) => terminal.uno.highMs(pin) > 0);
  terminal.run(200);
  expect(powered()).toEqual([false, false, false]);
  terminal.send('h 129\nr -50\ny 200\n', 100);
  expect(powered()).toEqual([true, true, true]);
});

test('messages with no terminator are read between lines, and after noise', () => {
  const items = [button('Go', 'F', 'S'), button('One', '1'), slider('Speed', 'sl1')];
  const { terminal, calls } = start(panelOf(items, { terminateButtons: false }));
  terminal.send('Fhbsl1 11\n1S');
  expect(calls()).toEqual(['onGo(1)', 'onSpeed(11)', 'onOne()', 'onGo(0)']);
  terminal.send('\0', 100);
  terminal.send('S');
  expect(calls()).toEqual(['onGo(0)']);
});

test('every awkward label and message stays text', () => {
  const { terminal, calls } = start(panelOf(AWKWARD.map((text) => button(text, text))));
  const called = AWKWARD.map((text) => (terminal.send(toBytes(`${text}\n`)), calls()));
  expect(called.map(({ length }) => length)).toEqual(AWKWARD.map(() => 1));
  expect(new Set(called.flat()).size).toBe(AWKWARD.length);
});

test('a slider’s value is reported exactly, up to the sixth digit', () => {
  const random = seededRandom(1);
  const steps = [1, 0.1, 0.001, 0.000001, 0.000000001];
  const sliders = steps.map((step, index) => {
    const max = Number((step * 1e6).toPrecision(1));
    return slider('Fine', `s${index}`, { min: -max, max, step });
  });
  const { terminal } = start(panelOf(sliders, { baudRate: 115_200 }));
  times(30, () => {
    const sent = sliders.map(({ props }) => steppedValue(props, valueAt(props, random())));
    sent.forEach((value, index) => terminal.send(`s${index} ${value}\n`, 2));
    terminal.run(120);
    const reported = Object.fromEntries(terminal.lines.map((line) => line.split(' ')));
    expect(sent.map((_, index) => Number(reported[`s${index}`]))).toEqual(sent.map(Number));
  });
});

test.each(['uno', 'softwareSerial'])(
  'the example lines and an empty sketch compile on %s',
  (board) => {
    for (const panel of [panelOf([]), randomPanel(1, 40)]) {
      const { source } = generateSketch(panel, { board, stopOnSilence: true });
      expect(compileSource(withExampleLines(source)).warnings).toEqual([]);
    }
  },
);

test('many reports fit the module’s speed, and hold no stop back', () => {
  const levels = times(60, (index) => level('Level', `lv${index}`));
  const { terminal, log } = start(panelOf([button('Go', 'F', 'S'), ...levels]));
  terminal.uno.analog.fill(3.3);
  const delays = times(100, () => {
    const sentAt = terminal.uno.now;
    terminal.send('S\n', 61);
    return log.pop().at - sentAt;
  });
  const share = terminal.text.length / (terminal.uno.now * 0.96);
  printFigure(
    `generated sketch, 60 readings: ${Math.round(share * 100)}% of the line, ` +
      `slowest stop ${Math.max(...delays).toFixed(1)} ms`,
  );
  expect(Math.max(...delays)).toBeLessThan(5);
  expect(share).toBeLessThan(0.6);
  expect(new Set(terminal.lines)).toEqual(new Set(times(60, (index) => `lv${index} 66.0`)));
});

test.each([9600, 19_200])('SoftwareSerial at %d baud loses no command to a report', (baudRate) => {
  const items = [joystick('Drive', 'x', 'y'), level('Tank', 'mj', { min: -500, max: 0 })];
  const panel = panelOf([...items, level('Battery', 'lv1')], { baudRate });
  const { terminal, calls } = start(panel, { board: 'softwareSerial' });
  terminal.uno.analog.fill(3.3);
  terminal.run(450);
  expect(new Set(terminal.lines)).toEqual(new Set(['mj -170.1', 'lv1 66.0']));

  terminal.text = '';
  const values = times(200, (index) => index - 100);
  values.forEach((value, index) => terminal.send(`y ${value}\n`, 40 + ((index * 7.31) % 20)));
  expect(calls()).toEqual(values.map((value) => `onDrive(0,${value})`));
  const readings = terminal.lines.flatMap((line) => parseLine(line).readings);
  printFigure(`SoftwareSerial, ${baudRate} baud: ${readings.length} readings in 10 s of driving`);
  expect(readings.length).toBeGreaterThan(100);
  expect(new Set(readings.map(({ id, value }) => `${id} ${value}`))).toEqual(
    new Set(['mj -170.1', 'lv1 66']),
  );
});

test('SoftwareSerial’s own printing would lose commands', () => {
  const panel = panelOf([
    joystick('Drive', 'x', 'y'),
    level('Tank', 'mj'),
    level('Battery', 'lv1'),
  ]);
  const { terminal, calls } = start(panel, { board: 'softwareSerial' }, (source) =>
    source.replaceAll('reporter.print', 'phone.print'),
  );
  times(100, (index) => terminal.send('y 0\n', 40 + ((index * 7.31) % 20)));
  const lost = 100 - calls().length;
  printFigure(`SoftwareSerial’s own printing: ${lost} of 100 commands lost`);
  expect(lost).toBeGreaterThan(0);
});

test('the ESP32 form runs on an Uno with stand-ins for its two libraries', () => {
  const standIns = `
struct BluetoothSerial {
  void begin(String) { Serial.begin(9600); }
  int available() { return Serial.available(); }
  int read() { return Serial.read(); }
  void print(const char *text) { Serial.print(text); }
};
struct StreamString : Print, String {
  size_t write(uint8_t data) { return concat((char)data); }
};`;
  const { terminal, calls } = start(car(), { board: 'esp32' }, (source) =>
    source.replace('#include <BluetoothSerial.h>\n#include <StreamString.h>', standIns),
  );
  terminal.send('b2 1\nsl1 55.5\n', 250);
  expect(calls()).toEqual(['onBack(1)', 'onSpeed(55.5)']);
  expect(terminal.lines).toEqual(['lv1 0', 'sl1 55.500', 'lv1 0', 'sl1 55.500']);
  terminal.run(1000);
  expect(calls()).toContain('onBack(0)');
});
