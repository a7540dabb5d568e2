import { max, min, pairs } from 'd3-array';

import { UNITS_PER_DP } from '../../core/plot/path';
import { Plotter } from '../../core/plot/Plotter';
import { readFrame } from './support/readFrame';
import { Recorder } from './support/Recorder';

const SURFACE = { w: 600, h: 200, textSize: 11, labelled: true, density: 2 };

/** Gives a function that lets some time pass and then looks at the plot. */
function watch(recorder, spanMs = 10_000, props = {}) {
  const plotter = new Plotter(SURFACE, recorder.model(props));
  return (afterMs = 0) => {
    const now = (recorder.now += afterMs);
    const frame = plotter.draw(spanMs, now, now);
    return { ...frame.layers[0], ...readFrame(frame, SURFACE), until: now, frame };
  };
}

const valuesOf = (points) => points.map(({ value }) => value);

test.each([0.2, 10, 200, 1000])('a 120 s window is drawn from end to end at %d Hz', (rate) => {
  const recorder = new Recorder();
  recorder.stream(135 * rate, 1000 / rate, (index) => index % 7);
  const { hasLineAt, until } = watch(recorder, 120_000)();
  for (let age = 119_876; age > 0; age -= 2345) expect(hasLineAt(until - age)).toBe(true);
});

test('a lone sample is a dot in the middle, which scrolls away with time', () => {
  const recorder = new Recorder().chunk(0, { a: [253] });
  const arrival = recorder.now;
  const look = watch(recorder);
  for (const afterMs of [0, 4000, 5000]) {
    const { dots, range, msPerDp } = look(afterMs);
    expect(valuesOf(dots)).toEqual([expect.closeTo(253)]);
    expect(Math.abs(dots[0].time - arrival)).toBeLessThan(msPerDp);
    expect((range.min + range.max) / 2).toBeCloseTo(253);
  }
  const { range } = look();
  expect(look(1100)).toMatchObject({ empty: true, tiles: [], range });
});

test('a one-sample spike at 1 kHz keeps its height until it scrolls out', () => {
  const recorder = new Recorder();
  const look = watch(recorder, 60_000);
  recorder.stream(1000, 1, (index) => (index === 500 ? 900 : 1));
  for (let second = 1; second <= 60; second += 1) {
    expect(max(valuesOf(look().points))).toBeCloseTo(900, -0.5);
    recorder.stream(1000, 1, (index) => index % 2);
  }
  expect(max(valuesOf(look().points))).toBeLessThan(2);
});

describe('a gap', () => {
  const interruptions = {
    'a failed reading': (recorder) => recorder.chunk(500, { a: [NaN] }),
    'a lost link': (recorder) => recorder.store.linkEnded((recorder.now += 500)),
  };

  test.each(Object.entries(interruptions))('is left by %s, however old', (_, interrupt) => {
    const recorder = new Recorder();
    recorder.stream(2000, 1, (index) => index % 5);
    interrupt(recorder);
    const gapAt = recorder.now;
    recorder.chunk(500, { a: [1] });
    for (const count of [1000, 50_000]) {
      recorder.stream(count, 1, (index) => index % 5);
      const { hasLineAt } = watch(recorder, 60_000)();
      const found = [-901, -301, 301, 901].map((offset) => hasLineAt(gapAt + offset));
      expect(found).toEqual([true, false, false, true]);
    }
  });

  test('is left where a steady sensor fell silent, but not between rare readings', () => {
    const recorder = new Recorder(0).chunk(0, { a: [5] }).chunk(12_000, { a: [7] });
    recorder.stream(50, 100, () => 1);
    recorder.chunk(12_000, { a: [9] }).stream(20, 100, () => 9);
    const { hasLineAt } = watch(recorder, 60_000)();
    expect([6001, 16_951, 17_500, 28_500, 30_001].map((time) => hasLineAt(time))).toEqual([
      true,
      true,
      false,
      false,
      true,
    ]);
  });

  test('on both sides of a sample leaves a dot', () => {
    const recorder = new Recorder();
    recorder.stream(7, 500, (index) => [1, 2, NaN, 5, NaN, 2, 1][index]);
    expect(valuesOf(watch(recorder)().dots)).toEqual([expect.closeTo(5, 1)]);
  });
});

test('a sine that arrives in bursts of several chunks is still a sine', () => {
  const sine = (ms) => Math.sin((ms / 1000) * Math.PI);
  const recorder = new Recorder(0).chunk(0, { a: [0] });
  const look = watch(recorder, 4000);
  for (let start = 0; start < 4000; start += 250) {
    const burst = Array.from({ length: 25 }, (_, index) => sine(start + (index + 1) * 10));
    recorder.chunk(246, { a: burst.slice(0, 4) });
    look();
    recorder.chunk(2, { a: burst.slice(4, 20) }).chunk(2, { a: burst.slice(20) });
  }
  const { points } = look();
  expect(points.length).toBeGreaterThan(300);
  expect(max(points, ({ time, value }) => Math.abs(value - sine(time)))).toBeLessThan(0.02);
});

describe('the range', () => {
  const zigzag = (recorder, low, high) =>
    recorder.stream(20, 100, (index) => (index % 2 ? high : low));

  test('is what can be seen plus 5%, growing at once and shrinking smoothly', () => {
    const recorder = new Recorder();
    const look = watch(recorder, 3000);
    zigzag(recorder, 0, 10);
    expect(look().range).toEqual({ min: -0.5, max: 10.5 });
    recorder.chunk(10, { a: [100] }).chunk(10, { a: [0] });
    expect(look().range).toEqual({ min: -5, max: 105 });

    const tops = Array.from({ length: 200 }, (_, index) => {
      recorder.chunk(33, { a: [(index % 2) * 10] });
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
    const recorder = new Recorder();
    zigzag(recorder, -100, 100);
    const { range, points, hasLineAt, until } = watch(recorder, 3000, bounds)();
    expect(range).toEqual(expected);
    expect([...new Set(valuesOf(points).map(Math.round))]).toEqual(seen);
    expect(hasLineAt(until - 150)).toBe(true);
  });

  test('keeps tiles small when a value is far past a bound', () => {
    const recorder = new Recorder();
    zigzag(recorder, -1e30, 4e9);
    const { tiles } = watch(recorder, 3000, { yMin: 0, yMax: 1 })();
    expect(max(tiles, ({ height }) => height)).toBeLessThan(SURFACE.h * 1.25);
    tiles.forEach(({ paths }) => expect(paths[0]).toMatch(/^([ML]-?\d+ -?\d{1,7})+$/));
  });
});

test.each([
  [[150], '', ['a'], []],
  [[-1, 50], '', [], ['a']],
  [[0, 100], '', [], []],
  [[150], '100-{v}', [], ['a']],
])(
  '%j between 0 and 100, read as %j, is marked at the edge that it passes',
  (a, labelExpr, top, bottom) => {
    const recorder = new Recorder().chunk(0, { a, b: [50] });
    const { aboveTop, belowBottom } = watch(recorder, 3000, {
      yMin: 0,
      yMax: 100,
      labelExpr,
      otherLabelExprs: [labelExpr],
    })();
    expect([aboveTop, belowBottom].map((lines) => lines.map(({ id }) => id))).toEqual([
      top,
      bottom,
    ]);
  },
);

test('a close view between samples an hour apart has the true height, and small coordinates', () => {
  const recorder = new Recorder(0).chunk(0, { a: [0] }).chunk(3_600_000, { a: [100] });
  const model = recorder.model({ yMin: 0, yMax: 100 });
  const [{ tiles }] = new Plotter(SURFACE, model).draw(50, 900_000, recorder.now).layers;
  const [x0, y0, x1, y1] = tiles[0].paths[0].match(/-?\d+/g).map(Number);
  expect([x0, x1, (y0 + y1) / 2 / UNITS_PER_DP]).toEqual([-1e6, 1e6, SURFACE.h * 0.75]);
});

describe('axes', () => {
  /** The unit of each axis, and what its first line's points read against its labels. */
  function readAxes(props) {
    const recorder = new Recorder().chunk(0, { a: [100, 900], b: [-2, 2] });
    const { frame } = watch(recorder, 3000, props)();
    return frame.layers.map(({ axis: { title, ticks } }, layer) => {
      const [low, high] = [ticks[0], ticks.at(-1)];
      const read = ({ y }) =>
        low.value + ((low.y - y) / (low.y - high.y)) * (high.value - low.value);
      const values = readFrame(frame, SURFACE, layer).points.map(read);
      return [
        title || low.label.replace(/[−\d.]/g, ''),
        ...new Set(values.map((value) => Number(value.toPrecision(1)))),
      ];
    });
  }

  const TWO = { lineAxes: ['left', 'right'] };
  test.each([
    [
      { ...TWO, labelExpr: '{v} rpm', otherLabelExprs: ['{v}°'] },
      [
        ['rpm', 100, 900],
        ['°', -2, 2],
      ],
    ],
    [{ labelExpr: '{v}/10 °C', otherLabelExprs: ['Out {v}*0.1 °C'] }, [['°C', 10, 90]]],
    [{ labelExpr: '{v}/10 °C' }, [['raw', 100, 900]]],
    [
      { ...TWO, labelExpr: '(1000-{v})/10 %', otherLabelExprs: ['1/{v} Hz'] },
      [
        ['%', 90, 10],
        ['raw', -2, 2],
      ],
    ],
  ])('%j reads %j', (props, axes) => {
    expect(readAxes(props)).toEqual(axes);
  });

  test('each has its own bounds', () => {
    const { frame } = watch(new Recorder(), 3000, {
      ...TWO,
      yMin: 0,
      yMax: 5000,
      rightMin: -2,
      rightMax: 2,
    })();
    expect(frame.layers.map(({ range }) => range)).toEqual([
      { min: 0, max: 5000 },
      { min: -2, max: 2 },
    ]);
  });
});

describe('work is not done twice', () => {
  test('new samples change the newest tiles alone, and scrolling changes none', () => {
    const recorder = new Recorder();
    const look = watch(recorder);
    const madeSince = ({ tiles }, next) => next.tiles.filter((tile) => !tiles.includes(tile));
    recorder.stream(3000, 5, (index) => index % 8);
    const live = Array.from({ length: 100 }, () => {
      recorder.stream(8, 5, (index) => index);
      return look();
    });
    expect(min(live, ({ tiles }) => tiles.length)).toBeGreaterThan(10);
    expect(max(pairs(live, madeSince), ({ length }) => length)).toBe(2);
    const silent = Array.from({ length: 100 }, () => look(33));
    expect(pairs(silent, madeSince).flat()).toEqual([]);
  });

  test('an empty plot keeps its axis as time passes', () => {
    const look = watch(new Recorder());
    expect(look().axis).toBe(look(5000).axis);
  });
});
