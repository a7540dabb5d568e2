import { extent } from 'd3-array';
import * as fc from 'fast-check';

import { seededRandom } from '../../../dev/random';
import { Plotter } from '../../core/plot/Plotter';
import { COLUMN_WIDTH } from '../../core/plot/TileCache';
import { holds } from '../core/support/holds';
import { readFrame } from './support/readFrame';
import { Recorder } from './support/Recorder';

const between = (min, max) => fc.integer({ min, max });
const surfaces = fc.record({
  w: between(80, 1200),
  h: between(24, 700),
  textSize: fc.constant(11),
  labelled: fc.boolean(),
  density: fc.constantFrom(1, 2.625, 3),
});
const clocks = fc.constantFrom(0, 1e6, 3e9);

/** A random walk, with one-sample spikes and failed readings about `oneIn` samples apart. */
function signal(seed, oneIn) {
  const random = seededRandom(seed);
  let level = 0;
  return () => {
    level += random() - 0.5;
    const luck = random() * oneIn;
    return luck < 1 ? NaN : luck < 2 ? level + (random() - 0.5) * 2000 : level;
  };
}

/** Begins with a failed reading, so that the first chunk has a time to be spread back to. */
const recorderAt = (clock) => new Recorder(clock).chunk(0, { a: [NaN] });

function expectTrueExtremes(frame, surface, spanMs, until, samples) {
  const { points, msPerDp, valuePerDp } = readFrame(frame, surface);
  // Positions are rounded, to a quarter of a dp and to a pixel.
  const column = (COLUMN_WIDTH + 0.7) * msPerDp;
  const slack = valuePerDp / 4;
  const within = (from, to) =>
    extent(samples, ({ time, value }) => (time >= from && time <= to ? value : NaN));
  const end = samples.at(-1).time <= until ? until : until - column;
  const [mustMin = Infinity, mustMax = -Infinity] = within(until - spanMs + column, end);
  const [mayMin = Infinity, mayMax = -Infinity] = within(until - spanMs - column, until + column);
  const [min = Infinity, max = -Infinity] = extent(points, ({ value }) => value);
  expect(max).toBeGreaterThanOrEqual(mustMax - slack);
  expect(max).toBeLessThanOrEqual(mayMax + slack);
  expect(min).toBeLessThanOrEqual(mustMin + slack);
  expect(min).toBeGreaterThanOrEqual(mayMin - slack);
}

describe('the drawn extremes are the data’s, to within a column at the edge', () => {
  test('as a live plot scrolls, at any rate, window and size', () => {
    const stretch = fc.tuple(between(1, 120), fc.constantFrom(1, 5, 20, 250, 5000));
    const stretches = fc.array(stretch, { minLength: 1, maxLength: 30, size: 'max' });
    const cases = fc.tuple(surfaces, between(2000, 120_000), clocks, fc.nat(), stretches);
    holds(60, cases, ([surface, spanMs, clock, seed, parts]) => {
      const recorder = recorderAt(clock);
      const plotter = new Plotter(surface, recorder.model());
      const valueAt = signal(seed, 60);
      const samples = [];
      for (const [count, everyMs] of parts) {
        samples.push(...recorder.stream(Math.min(count, 30_000 / everyMs), everyMs, valueAt));
        const { now } = recorder;
        expectTrueExtremes(plotter.draw(spanMs, now, now), surface, spanMs, now, samples);
      }
    });
  });

  test('as it scrolls on with no new samples, and as a paused one is panned and zoomed', () => {
    const view = fc.tuple(fc.constantFrom(50, 700, 8000), between(-9000, 15_000));
    holds(30, surfaces, clocks, fc.nat(), fc.array(view), (surface, clock, seed, views) => {
      const recorder = recorderAt(clock);
      const samples = recorder.stream(3000, 5, signal(seed, 100));
      const { now } = recorder;
      const plotter = new Plotter(surface, recorder.model());
      for (const [spanMs, ageMs] of views) {
        for (const nudge of [0, 0.02, -0.02, 0.3]) {
          const until = now - ageMs + spanMs * nudge;
          const frame = plotter.draw(spanMs, until, now);
          expectTrueExtremes(frame, surface, spanMs, until, samples);
        }
      }
    });
  });

  test('in any window over minutes at 1 kHz, far beyond the raw samples', () => {
    const recorder = recorderAt(1e6);
    const samples = recorder.stream(150_000, 1, signal(1, 3000));
    const { now } = recorder;
    holds(25, surfaces, between(2000, 120_000), (surface, spanMs) => {
      const frame = new Plotter(surface, recorder.model()).draw(spanMs, now, now);
      expectTrueExtremes(frame, surface, spanMs, now, samples);
    });
  });
});
