import { pairs } from 'd3-array';
import * as fc from 'fast-check';

import { textWidth } from '../../core/panel/fitText';
import { rangeFor } from '../../core/plot/range';
import { ValueAxis } from '../../core/plot/ValueAxis';
import { holds } from '../core/support/holds';

const TEXT = 11;
const RAW = { linear: { slope: 1, offset: 0 }, title: '' };
const between = (min, max) => fc.integer({ min, max });

function axisFor(min, max, h = 120) {
  const axis = new ValueAxis({ w: 400, h, textSize: TEXT, labelled: true, density: 2 }, RAW, 180);
  return axis.layOut(rangeFor({ min, max }, { min: null, max: null }));
}

function expectReadable({ ticks, gutter }, h) {
  expect(ticks.length).toBeGreaterThanOrEqual(2);
  for (const { label, y } of ticks) {
    expect(textWidth(label, TEXT)).toBeLessThan(gutter);
    expect(y >= 0 && y <= h).toBe(true);
  }
  const read = ({ label }) => Number(label.replaceAll('−', '-'));
  for (const [lower, upper] of pairs(ticks)) {
    expect(Math.abs(read(upper) - upper.value)).toBeLessThan((upper.value - lower.value) / 10);
    expect(lower.y - upper.y).toBeGreaterThan(TEXT);
  }
}

test.each([
  [0, 1023, '0 200 400 600 800 1000'],
  [-1, 1, '−1.0 −0.5 0.0 0.5 1.0'],
  [0.0001, 0.0002, '0.00010 0.00012 0.00014 0.00016 0.00018 0.00020'],
  [101_323, 101_327, '101323 101324 101325 101326 101327'],
  [-4e9, 4e9, '−4e9 −2e9 0 2e9 4e9'],
  [1e-9, 3e-9, '1e−9 1.5e−9 2e−9 2.5e−9 3e−9'],
  [20, 20, '19.0 19.5 20.0 20.5 21.0'],
])('%d to %d has the ticks %s', (min, max, labels) => {
  const axis = axisFor(min, max);
  expect(axis.ticks.map(({ label }) => label).join(' ')).toBe(labels);
  expectReadable(axis, 120);
});

test('any readings get true, distinct ticks that fit', () => {
  const digits = between(-1e9, 1e9);
  const spreads = fc.oneof(between(0, 3), between(0, 1e9));
  holds(500, digits, spreads, between(-30, 30), between(64, 800), (low, spread, power, h) => {
    expectReadable(axisFor(Number(`${low}e${power}`), Number(`${low + spread}e${power}`), h), h);
  });
});

test('no finite number gives a tick that is not one', () => {
  const numbers = fc.double({ noNaN: true, noDefaultInfinity: true });
  holds(500, numbers, numbers, fc.boolean(), (a, b, flat) => {
    const { ticks } = flat ? axisFor(a, a) : axisFor(Math.min(a, b), Math.max(a, b));
    expect(ticks.length).toBeGreaterThan(0);
    expect(ticks.filter(({ value, y }) => !Number.isFinite(value + y))).toEqual([]);
  });
});
