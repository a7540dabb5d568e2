import { pairs } from 'd3-array';
import * as fc from 'fast-check';

import { textWidth } from '../../core/panel/fitText';
import { momentLabel, timeTicks } from '../../core/plot/timeAxis';
import { durationLabel, HOUR, MINUTE } from '../../core/plot/timeLabels';
import { holds } from '../core/support/holds';
import { Recorder } from './support/Recorder';

const TEXT = 11;
/** This is 20:00 by the recorder's clock. */
const END = 6 * HOUR;
const between = (min, max) => fc.integer({ min, max });

function readingsOf(live) {
  const { store } = new Recorder(END);
  return live ? store : store.snapshot([]);
}

test.each([
  [true, 30_000, null, 'now, −10 s, −20 s, −30 s'],
  [true, 120_000, null, 'now, −30 s, −60 s, −90 s, −120 s'],
  [true, 32 * MINUTE, null, 'now, −10 min, −20 min, −30 min'],
  [false, 4 * HOUR, null, '0 h, −1 h, −2 h, −3 h, −4 h'],
  [false, 50, END - 7790, '−7.8 s, −7.82 s, −7.84 s'],
  [false, 10_000, END - 2_299_200, '19:21:32, 19:21:34, 19:21:36, 19:21:38, 19:21:40'],
  [false, 50, END - 2_299_200, '19:21:40.76, 19:21:40.78'],
  [true, 20 * MINUTE, END - HOUR, '18:45, 18:50, 18:55'],
])('live: %s, %d ms up to %s has the ticks %s', (live, spanMs, to, labels) => {
  const ticks = timeTicks({ spanMs, to }, readingsOf(live), 300, TEXT);
  expect(ticks.flatMap(({ label }) => label || []).join(', ')).toBe(labels);
});

test('there is always a time to read, and times never run into each other', () => {
  holds(300, between(0, HOUR), between(0, 17), between(220, 1200), (age, zoom, width) => {
    const view = { spanMs: 50 * 2 ** zoom, to: END - age };
    const ticks = timeTicks(view, readingsOf(false), width, TEXT);
    expect(ticks.some(({ label }) => label !== '')).toBe(true);
    for (const [a, b] of pairs(ticks)) {
      expect(Math.abs(a.place - b.place) * width).toBeGreaterThan(
        textWidth(b.label, TEXT) + TEXT / 2,
      );
    }
  });
});

test.each([
  [7840, 30_000, '−7.8 s'],
  [2_299_200, HOUR, '19:21:40'],
])('a moment %d ms back in a view of %d ms reads %s', (age, spanMs, label) => {
  expect(momentLabel(END - age, { spanMs, to: null }, readingsOf(false))).toBe(label);
});

test('lengths of time have fitting units', () => {
  const lengths = [50, 29_500, 240_000, 2_299_200, 2.5 * HOUR];
  expect(lengths.map(durationLabel)).toEqual([
    '50 ms',
    '29.5 s',
    '4 min',
    '38 min 19 s',
    '2 h 30 min',
  ]);
});
