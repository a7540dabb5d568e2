import { max, min, pairs } from 'd3-array';

import { Plotter } from '../../core/plot/Plotter';
import { readPicture } from './support/readPicture';
import { Recording } from './support/Recording';

const SURFACE = { w: 600, h: 200, textSize: 11, labelled: true, density: 2 };

/** Gives a function that lets some time pass and then looks at the plot. */
function watch(recording, spanMs = 10_000, bounds = {}) {
  const plotter = new Plotter(SURFACE, { yMin: null, yMax: null, ...bounds });
  return (afterMs = 0) => {
    const now = (recording.now += afterMs);
    const picture = plotter.draw([recording.past], spanMs, now, now);
    return { ...picture, ...readPicture(picture, SURFACE, spanMs, now), until: now, picture };
  };
}

const valuesOf = (points) => points.map(({ value }) => value);

test.each([0.2, 10, 200, 1000])('a 120 s window is drawn from end to end at %d Hz', (rate) => {
  const recording = new Recording();
  recording.stream(135 * rate, 1000 / rate, (index) => index % 7);
  const { hasLineAt, until } = watch(recording, 120_000)();
  for (let age = 119_876; age > 0; age -= 2345) expect(hasLineAt(until - age)).toBe(true);
});

test('a lone sample is a dot in the middle, which scrolls away with time', () => {
  const recording = new Recording().chunk(0, { a: [253] });
  const arrival = recording.now;
  const look = watch(recording);
  for (const afterMs of [0, 4000, 5000]) {
    const { dots, range, msPerDp } = look(afterMs);
    expect(valuesOf(dots)).toEqual([expect.closeTo(253)]);
    expect(Math.abs(dots[0].time - arrival)).toBeLessThan(msPerDp);
    expect((range.min + range.max) / 2).toBeCloseTo(253);
  }
  expect(look(1100)).toMatchObject({ empty: true, strips: [] });
});

test('a one-sample spike at 1 kHz keeps its height until it scrolls out', () => {
  const recording = new Recording();
  const look = watch(recording, 60_000);
  recording.stream(1000, 1, (index) => (index === 500 ? 900 : 1));
  for (let second = 1; second <= 60; second += 1) {
    expect(max(valuesOf(look().points))).toBeCloseTo(900, -0.5);
    recording.stream(1000, 1, (index) => index % 2);
  }
  expect(max(valuesOf(look().points))).toBeLessThan(2);
});

describe('a gap', () => {
  const interruptions = {
    'a failed reading': (recording) => recording.chunk(500, { a: [NaN] }),
    'a lost link': (recording) => recording.store.breakLines((recording.now += 500)),
  };

  test.each(Object.entries(interruptions))('is left by %s, however old', (_, interrupt) => {
    const recording = new Recording();
    recording.stream(2000, 1, (index) => index % 5);
    interrupt(recording);
    const gapAt = recording.now;
    recording.chunk(500, { a: [1] });
    for (const count of [1000, 50_000]) {
      recording.stream(count, 1, (index) => index % 5);
      const { hasLineAt } = watch(recording, 60_000)();
      const found = [-901, -301, 301, 901].map((offset) => hasLineAt(gapAt + offset));
      expect(found).toEqual([true, false, false, true]);
    }
  });

  test('on both sides of a sample leaves a dot', () => {
    const recording = new Recording();
    recording.stream(7, 500, (index) => [1, 2, NaN, 5, NaN, 2, 1][index]);
    expect(valuesOf(watch(recording)().dots)).toEqual([expect.closeTo(5, 1)]);
  });
});

test('a sine that arrives in bursts of several chunks is still a sine', () => {
  const sine = (ms) => Math.sin((ms / 1000) * Math.PI);
  const recording = new Recording(0).chunk(0, { a: [0] });
  const look = watch(recording, 4000);
  for (let start = 0; start < 4000; start += 250) {
    const burst = Array.from({ length: 25 }, (_, index) => sine(start + (index + 1) * 10));
    recording.chunk(246, { a: burst.slice(0, 4) });
    look();
    recording.chunk(2, { a: burst.slice(4, 20) }).chunk(2, { a: burst.slice(20) });
  }
  const { points } = look();
  expect(points.length).toBeGreaterThan(300);
  expect(max(points, ({ time, value }) => Math.abs(value - sine(time)))).toBeLessThan(0.02);
});

describe('the range', () => {
  const zigzag = (recording, low, high) =>
    recording.stream(20, 100, (index) => (index % 2 ? high : low));

  test('is what can be seen plus 5%, growing at once and shrinking smoothly', () => {
    const recording = new Recording();
    const look = watch(recording, 3000);
    zigzag(recording, 0, 10);
    expect(look().range).toEqual({ min: -0.5, max: 10.5 });
    recording.chunk(10, { a: [100] }).chunk(10, { a: [0] });
    expect(look().range).toEqual({ min: -5, max: 105 });

    const tops = Array.from({ length: 200 }, (_, index) => {
      recording.chunk(33, { a: [(index % 2) * 10] });
      return look().range.max;
    });
    const falls = pairs(tops, (before, after) => before - after);
    expect([tops[85], tops.at(-1), min(falls)]).toEqual([105, 10.5, 0]);
    expect(max(falls)).toBeLessThan(15);
  });

  test.each([
    [{ yMin: 0 }, { min: 0, max: 105 }, [100]],
    [{ yMax: 0 }, { min: -105, max: 0 }, [-100]],
    [{ yMin: -20, yMax: 20 }, { min: -20, max: 20 }, []],
  ])('keeps to %j, and clips what lies beyond', (bounds, expected, seen) => {
    const recording = new Recording();
    zigzag(recording, -100, 100);
    const { range, points, hasLineAt, until } = watch(recording, 3000, bounds)();
    expect(range).toEqual(expected);
    expect([...new Set(valuesOf(points).map(Math.round))]).toEqual(seen);
    expect(hasLineAt(until - 150)).toBe(true);
  });

  test('keeps strips small when a value is far past a bound', () => {
    const recording = new Recording();
    zigzag(recording, -1e30, 4e9);
    const { strips } = watch(recording, 3000, { yMin: 0, yMax: 1 })();
    expect(max(strips, ({ height }) => height)).toBeLessThan(SURFACE.h * 1.25);
    strips.forEach(({ paths }) => expect(paths[0]).toMatch(/^([ML]-?\d+ -?\d{1,7})+$/));
  });
});

describe('work is not done twice', () => {
  test('new samples change the newest strips alone, and scrolling changes none', () => {
    const recording = new Recording();
    const look = watch(recording);
    const madeSince = ({ strips }, next) => next.strips.filter((strip) => !strips.includes(strip));
    recording.stream(3000, 5, (index) => index % 8);
    const live = Array.from({ length: 100 }, () => {
      recording.stream(8, 5, (index) => index);
      return look();
    });
    expect(min(live, ({ strips }) => strips.length)).toBeGreaterThan(10);
    expect(max(pairs(live, madeSince), ({ length }) => length)).toBe(2);
    const silent = Array.from({ length: 100 }, () => look(33));
    expect(pairs(silent, madeSince).flat()).toEqual([]);
  });

  test('an empty plot is the same picture as time passes', () => {
    const look = watch(new Recording());
    expect(look().picture).toBe(look(5000).picture);
  });
});
