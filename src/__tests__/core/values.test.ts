import * as fc from 'fast-check';

import { ioOf } from '../../core/panel/itemIo';
import { axisValue, deflectedValue, steppedValue } from '../../core/protocol/values';
import { cases } from '../cases/outgoing-values.json';
import { holds } from './support/holds';
import { item } from './support/panels';

const PLAIN = /^(?!-0$)-?(0|[1-9]\d*)(\.\d*[1-9])?$/;

const units = fc.integer({ min: -1e9, max: 1e9 });
const count = fc.integer({ min: 1, max: 1000 });
/** Turns a whole number of units into the decimal that a user would type. */
const decimal = fc.nat(6).map((decimals) => (whole) => Number(`${whole}e-${decimals}`));

test.each(cases)('$min to $max by $step sends $sends at $position', (range) => {
  const value = range.step === null ? axisValue : steppedValue;
  expect(value(range, range.position)).toBe(range.sends);
});

test('a slider sends exactly min + n × step in plain decimals, up to its very last step', () => {
  holds(1000, decimal, units, count, count, fc.nat(), (typed, min, step, steps, pick) => {
    const range = { min: typed(min), max: typed(min + steps * step), step: typed(step) };
    for (const n of [0, pick % steps, steps]) {
      const sent = steppedValue(range, typed(min + n * step) + 0.3 * range.step);
      expect(sent).toMatch(PLAIN);
      expect(Number(sent)).toBe(typed(min + n * step));
    }
  });
});

test.each([
  [-100, 100, ['-100', '0', '0', '0', '33', '100']],
  [0, 255, ['0', '128', '128', '128', '170', '255']],
  [-128, 127, ['-128', '0', '0', '0', '42', '127']],
  [0, 20, ['0', '10', '10', '10', '13', '20']],
  [0, 19, ['0', '9.5', '9.5', '9.5', '12.7', '19']],
  [-1, 1, ['-1', '0', '0', '0', '0.33', '1']],
  [0.1, 0.3, ['0.1', '0.2', '0.2', '0.2', '0.233', '0.3']],
])('an axis from %d to %d reaches its ends, and has an exact centre', (min, max, values) => {
  const deflections = [-1, -0.04, 0, 0.04, 1 / 3, 1];
  expect(deflections.map((share) => deflectedValue({ min, max }, share))).toEqual(values);
});

test('an axis sends plain decimals within its range', () => {
  const deflection = fc.double({ min: -1, max: 1, noNaN: true });
  holds(1000, decimal, units, count, deflection, (typed, min, span, share) => {
    const sent = deflectedValue({ min: typed(min), max: typed(min + span) }, share);
    expect(sent).toMatch(PLAIN);
    expect(Number(sent)).toBeGreaterThanOrEqual(typed(min));
    expect(Number(sent)).toBeLessThanOrEqual(typed(min + span));
  });
});

test("a script's almost-zero is never sent with an exponent, which a sketch would read as 5", () => {
  const almost = 0.1 + 0.2 - 0.3;
  const slider = item('slider', 's', { min: almost, value: almost, autoReturn: true });
  expect([ioOf(slider).sends.fields[0].start, steppedValue(slider.props, 0)]).toEqual(['0', '0']);
});
