import { draggedValue, nextValue, typedValue } from '../../core/controls/sliderValues';

const MOTOR = { min: -255, max: 255, step: 10, value: 0 };
const GAIN = { min: 0, max: 1, step: 0.001, value: 0.035 };

/** Every value that a drag passes through, one dp at a time. */
const reachable = (scale, length) =>
  Array.from({ length: length + 1 }, (_, dp) => draggedValue(scale, dp / length, length));

test.each([
  [MOTOR, ['-255', '-5', '0', '5', '255']],
  [GAIN, ['0', '0.035', '1']],
  [{ min: 0, max: 10, step: 4, value: 10 }, ['0', '8', '10']],
  [{ min: 0, max: 255, step: 1, value: 1 }, ['0', '1', '255']],
])('a drag over %j reaches %j', (scale, values) => {
  expect(reachable(scale, 251)).toEqual(expect.arrayContaining(values));
});

test('a small drag from a start value at the end of the range moves the slider', () => {
  expect(draggedValue({ min: 0, max: 255, step: 1, value: 0 }, 3 / 255, 255)).toBe('3');
});

test.each([
  [MOTOR, -5, '-15', '0'],
  [MOTOR, 0, '-5', '5'],
  [MOTOR, 255, '245', '255'],
  [MOTOR, 999, '255', '255'],
  [MOTOR, 18, '15', '25'],
  [GAIN, 0.29, '0.289', '0.291'],
])('on %j, − and + go from %d to %s and %s', (scale, from, below, above) => {
  expect([nextValue(scale, from, -1), nextValue(scale, from, 1)]).toEqual([below, above]);
});

test.each([
  ['0,036', { value: '0.036', rounded: false }],
  ['.0364', { value: '0.036', rounded: true }],
  ['1.5', { problem: 'must be from 0 to 1' }],
  ['', { problem: 'needs a number' }],
])('typing "%s" gives %j', (text, result) => expect(typedValue(GAIN, text)).toEqual(result));
