import * as fc from 'fast-check';

import { panelSchema } from '../../core/panel/schema';
import { generateSketch } from '../../core/sketch';
import { BOARDS } from '../../core/sketch/boards';
import { anyPanel } from '../core/support/anyPanel';
import { holds } from '../core/support/holds';
import {
  button,
  car,
  item,
  joystick,
  level,
  panelOf,
  plot,
  slider,
  toggle,
} from './support/panels';

const sketchOf = (items, settings) => generateSketch(panelOf(items, settings));
const functionsOf = (items) => sketchOf(items).source.match(/(?<=^void )on.*?\)/gm);
const reportsOf = (items, settings) =>
  sketchOf(items, settings).source.match(/(?<=^ {2})report.*?;/gm);
const leftOut = (items, settings) =>
  sketchOf(items, settings).leftOut.map((entry) => entry.item.label);

test('four buttons, a slider and a level take under 100 lines, with the user’s part first', () => {
  const { source } = generateSketch(car());
  expect(source.split('\n').length).toBeLessThan(100);
  expect(source.match(/(?<=^void )\w+/gm).join(' ')).toBe(
    'setup onForward onBack onLeft onRight onSpeed sendReadings goToRest obey readPhone report loop',
  );
  expect(source).toContain(
    'void onSpeed(float value) {  // 0 to 255\n  // analogWrite(5, value);\n}',
  );
});

test.each([
  ['My car (2)', 'My_car_2.ino'],
  ['Müller’s röver', 'Mullers_rover.ino'],
  ['🚗', 'Tillerpad.ino'],
  ['../-.x', 'x.ino'],
  ['COM1', 'COM1_.ino'],
  ['LPT0', 'LPT0_.ino'],
])('the interface %s gives the file %s', (name, fileName) => {
  expect(generateSketch(car({ name })).fileName).toBe(fileName);
});

test('an empty interface is told what to add', () => {
  expect(sketchOf([]).warnings).toEqual([expect.stringContaining('Add a control')]);
});

describe('functions', () => {
  test('are named after labels, or after messages where a label has no letters', () => {
    const labels = ['int', '1', '1', 'left motor', 'Left\nmotor', '▲', 'Свет'];
    expect(functionsOf(labels.map((label, index) => button(label, `m${index}`)))).toEqual(
      ['onInt', 'on1', 'on1_2', 'onLeftMotor', 'onLeftMotor2', 'onUp', 'onM6'].map((n) => `${n}()`),
    );
  });

  test('say which of two controls with one label they are for', () => {
    const { source } = sketchOf([
      button('Go', 'F', 'f'),
      button('Go', 'B', 'b'),
      slider('Go', 'sp'),
    ]);
    expect(source).toContain('void onGo2(bool pressed) {  // "Go" ("B"): true when pressed');
    expect(source).toContain('void onGo3(float value) {  // "Go" ("sp"): 0 to 255');
  });

  test('are shared by controls that send the same lines', () => {
    const tilt = item('tilt', 'Tilt', { sendIdX: 'x', sendIdY: 'y' });
    const items = [joystick('Drive', 'x', 'y'), tilt, button('Ahead', 'y 100', 'y 0')];
    expect(functionsOf(items)).toEqual(['onDrive(float x, float y)']);
  });

  test('are made for each id that poses have in common', () => {
    const poses = [
      button('Home', 'base 0\nelbow 90\ngo'),
      button('Reach', 'base 45\nelbow 90\ngo'),
    ];
    expect(functionsOf(poses)).toEqual(['onBase(float value)', 'onElbow(float value)', 'onGo()']);
  });

  test.each([true, false])('have an example line with no power at the centre', (autoCenter) => {
    const stick = joystick('Drive', 'x', 'y', { min: 1000, max: 2000, autoCenter });
    expect(sketchOf([stick]).source).toContain('// analogWrite(5, fabs(y - 1500) * 255.0 / 500);');
  });
});

describe('reports', () => {
  test('give an indicator on a control’s id that value, and no analogue pin', () => {
    const items = [slider('Speed', 'sp'), level('Shown', 'sp'), plot('Twice', ['sp', 't'])];
    expect(reportsOf(items)).toEqual([
      'report(F("t"), analogRead(A0), 2);',
      'report(F("sp"), speedValue, 3);',
    ]);
  });

  test('leave out a value that the board would round, with a warning', () => {
    const items = [slider('Fine', 'f', { max: 1000, step: 0.00001 })];
    expect(reportsOf(items)).toBeNull();
    expect(sketchOf(items).warnings).toEqual([expect.stringContaining('rounds the values of “f”')]);
  });
});

describe('an item is left out', () => {
  test('if it has a format, hex bytes or a line pattern', () => {
    const items = [
      slider('Servo', 'a', { format: 'A{v}' }),
      button('Relay', 'A0 01', '', { hex: true }),
      plot('Tank', ['water', 'air']),
      slider('Kept', 'k'),
    ];
    const settings = { linePatterns: ['Water: {water}'] };
    expect(leftOut(items, settings)).toEqual(['Servo', 'Relay', 'Tank']);
    expect(reportsOf(items, settings).join()).toMatch(/^report\(F\("air".*"k"/);
    expect(sketchOf(items, settings).source).not.toMatch(/Servo|Relay|water/);
  });

  test('if it shows the id of a control that is left out', () => {
    const items = [slider('Servo', 'a', { format: 'A{v}' }), level('Angle', 'a')];
    expect(leftOut(items)).toEqual(['Servo', 'Angle']);
    expect(reportsOf(items)).toBeNull();
  });

  test.each([
    ['s', true],
    ['F', true],
    ['sp 25', true],
    ['sp 26', false],
    ['sp 0', false],
    ['S', false],
  ])('if its message %j has no terminator and begins another: %s', (message, left) => {
    const items = [button('It', message), button('Other', 'FL'), slider('Speed', 'sp')];
    expect(leftOut(items, { terminateButtons: false })).toEqual(left ? ['It'] : []);
    expect(leftOut(items)).toEqual([]);
  });
});

test('the controls that silence does not stop are named', () => {
  const { notStopped } = sketchOf([
    ...[slider('Speed', 'sp'), slider('Gain', 'kp'), joystick('Drive', 'x', 'y')],
    ...[toggle('Motor', 'run 1', 'run 0'), toggle('Lamp', 'L', 'l')],
    button('Stop', 'sp 0\nrun 0', '', { mode: 'stop' }),
  ]);
  expect(notStopped.map(({ label }) => label)).toEqual(['Gain', 'Lamp']);
});

describe('the heartbeat', () => {
  test('is needed by controls that return, unless the user declines', () => {
    expect(generateSketch(car())).toMatchObject({
      heartbeat: { message: 'hb', everyMs: 250, terminate: true },
      silenceMs: 1000,
    });
    const declined = generateSketch(car(), { board: 'uno', stopOnSilence: false });
    expect(declined).toMatchObject({ heartbeat: null, silenceMs: null, canRest: true });
    const still = sketchOf([slider('Fan', 'fan'), toggle('Lamp', 'L', 'l'), button('Beep', 'B')]);
    expect(still).toMatchObject({ heartbeat: null, silenceMs: null, canRest: false });
  });

  test('is kept if the interface has one, and may be missed twice', () => {
    const panel = car({ heartbeat: { message: 'ping', everyMs: 500 } });
    expect(generateSketch(panel).heartbeat).toBe(panel.heartbeat);
    expect(generateSketch(panel).silenceMs).toBe(1500);
  });

  test('is made faster if a machine would run on for seconds', () => {
    const panel = car({ heartbeat: { message: 'ping', everyMs: 5000 } });
    expect(generateSketch(panel)).toMatchObject({
      heartbeat: { message: 'ping', everyMs: 250 },
      silenceMs: 1000,
    });
    const declined = generateSketch(panel, { board: 'uno', stopOnSilence: false });
    expect(declined.heartbeat).toBe(panel.heartbeat);
  });

  test.each(['b1 1', 'sl1 200'])('is replaced if it is the command %j', (message) => {
    const panel = car({ heartbeat: { message, everyMs: 250 } });
    expect(generateSketch(panel).heartbeat.message).toBe('hb');
  });

  test.each([null, { message: 'hb', everyMs: 250 }])(
    'never looks like a button: %j',
    (heartbeat) => {
      const items = [button('Horn', 'h', 'H'), button('Wave', '~')];
      expect(sketchOf(items, { heartbeat, terminateButtons: false }).heartbeat).toEqual({
        message: '#',
        everyMs: 250,
        terminate: false,
      });
    },
  );
});

test('any panel gives a sketch, a name that the IDE takes, and a valid heartbeat', () =>
  holds(200, anyPanel, fc.constantFrom(...Object.keys(BOARDS)), (file, board) => {
    const panel = panelSchema.parse(file);
    const { source, fileName, heartbeat } = generateSketch(panel, { board, stopOnSilence: true });
    expect(fileName).toMatch(/^[A-Za-z0-9]\w{0,62}\.ino$/);
    expect(source.replaceAll('\n', '')).not.toMatch(/\p{C}/u);
    const shared = panelSchema.parse({ ...panel, heartbeat });
    expect(generateSketch(shared, { board, stopOnSilence: true }).source).toBe(source);
  }));
