import * as fc from 'fast-check';

// A control is described here in the model's own terms, beside the props that the app gets.

const id = fc.constantFrom('a', 'b', 'c');
const twoIds = fc.constantFrom(['a', 'b'], ['b', 'a'], ['b', 'c'], ['c', 'a']);
const sometimes = fc.constantFrom(false, false, false, true);
const repeatMs = fc.constantFrom(null, null, 100);
const axisRange = fc.constantFrom(
  { min: -100, max: 100, rest: 0 },
  { min: 0, max: 255, rest: 128 },
  { min: 0, max: 100, rest: 50 },
);

/** No format, a text frame that may carry another control's id, or one raw byte. */
const style = fc.record({ kind: fc.constantFrom('plain', 'plain', 'frame', 'shared', 'byte'), id });

function formatting({ kind, id: other }, ids, names, min) {
  if (kind === 'plain') return { format: null };
  if (kind === 'byte' && ids.length === 1 && min >= 0) {
    return { format: String.raw`\xF0${ids[0]}{v:byte}`, terminate: false };
  }
  const carried = kind === 'shared' && !ids.includes(other) ? [other] : [];
  const values = [...names, ...carried].map((name) => `{${name}}`);
  return { format: `@${ids.join('')}:${carried.join('')}=${values.join()}` };
}

const slider = fc
  .record({
    id,
    range: axisRange,
    value: fc.constantFrom(0, 0, 50),
    returns: sometimes,
    onRelease: sometimes,
    follows: fc.boolean(),
    repeatMs,
    style,
  })
  .map(({ id, range: { min, max }, value, returns, onRelease, follows, repeatMs, style }) => ({
    type: 'slider',
    ids: [id],
    min,
    max,
    rest: value,
    returns,
    onRelease: onRelease && !returns,
    follows: follows && !returns,
    props: {
      ...{ sendId: id, min, max, step: 1, value, autoReturn: returns, repeatMs },
      ...{ sendOnRelease: onRelease, followDevice: follows },
      ...formatting(style, [id], ['v'], min),
    },
  }));

const axes = fc
  .record({ ids: twoIds, range: axisRange, tilt: sometimes, staysPut: sometimes, repeatMs, style })
  .map(({ ids, range, tilt, staysPut, repeatMs, style }) => ({
    type: tilt ? 'tilt' : 'joystick',
    ids,
    ...range,
    returns: tilt || !staysPut,
    props: {
      ...{ sendIdX: ids[0], sendIdY: ids[1], min: range.min, max: range.max },
      ...(!tilt && { autoCenter: !staysPut, repeatMs }),
      ...formatting(style, ids, ['x', 'y'], range.min),
    },
  }));

const number = fc.constantFrom(0, 0, 50, 60, 100);
const line = fc.tuple(id, number).map((words) => words.join(' '));
const twoLines = fc.tuple(twoIds, number, number).map(([[a, b], m, n]) => `${a} ${m}\n${b} ${n}`);
const message = fc.oneof({ arbitrary: line, weight: 4 }, { arbitrary: twoLines, weight: 1 });
const messages = {
  hold: fc.oneof(
    fc.tuple(message, message),
    fc.tuple(message, fc.constantFrom('')),
    fc.constantFrom(['F', 'S'], ['L', 'S'], ['S', ''], ['H', '']),
  ),
  switch: fc.oneof(
    id.map((name) => [`${name} 100`, `${name} 0`]),
    fc.constantFrom(['ON', 'OFF']),
  ),
  stop: fc.oneof(fc.constantFrom('STOP', 'S'), message).map((press) => [press, '']),
};

const button = (mode) =>
  fc.tuple(messages[mode], repeatMs, fc.boolean()).map(([[press, release], repeatMs, follows]) => ({
    type: 'button',
    mode,
    press,
    release,
    props: {
      mode,
      pressMsg: press,
      releaseMsg: release,
      repeatMs: ['H', 'S'].includes(press) ? null : repeatMs,
      followDevice: follows,
    },
  }));

const control = fc.oneof(
  { arbitrary: slider, weight: 4 },
  { arbitrary: axes, weight: 3 },
  { arbitrary: button('hold'), weight: 5 },
  { arbitrary: button('switch'), weight: 1 },
  { arbitrary: button('stop'), weight: 1 },
);

const place = fc.nat(5);
const share = fc.nat(8).map((eighths) => eighths / 8);
const step = (weight, name, ...rest) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...rest),
});

/** Each names a method of `Simulation`, and gives its arguments. */
const anyStep = fc.oneof(
  step(16, 'wait', fc.constantFrom(1, 10, 60, 60, 300, 300, 700, 1600, 2200)),
  step(20, 'drag', place, share, share),
  step(3, 'touch', place),
  step(12, 'lift', place),
  step(10, 'flick', place, share, share),
  step(2, 'setExactly', place, share),
  step(1, 'type', line),
  step(2, 'acceptOffer', fc.constantFrom('shown', 'start')),
  step(5, 'radio', fc.constantFrom('deliver', 'stall', 'vanish')),
  step(3, 'drop', fc.constantFrom(0, 2200)),
  step(2, 'deviceChanges', id, fc.constantFrom(0, 30, 70)),
  step(1, 'background'),
  step(2, 'edit', place, fc.option(control)),
  step(1, 'disconnect', fc.constantFrom(0, 0, 61_000)),
  step(3, 'connect', fc.constantFrom(0, 0, 1)),
  step(2, 'open', fc.nat(1)),
  step(1, 'restart'),
  step(2, 'goQuiet'),
);

const controls = fc.array(control, { minLength: 2, maxLength: 6 });

export const scenario = fc.record({
  panels: fc.tuple(controls, controls),
  throttleMs: fc.constantFrom(50, 0, 400),
  /** How long the firmware takes to print a value that it was sent, if it does. */
  echoMs: fc.constantFrom(null, 20, 900),
  steps: fc.array(anyStep, { maxLength: 60, size: 'max' }),
});
