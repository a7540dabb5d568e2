import { extent, least, max, mean, min, pairs } from 'd3-array';
import * as fc from 'fast-check';

import { seededRandom } from '../../../dev/random';
import { cursorAt } from '../../core/plot/cursor';
import { Plotter } from '../../core/plot/Plotter';
import { statisticsOf } from '../../core/plot/statistics';
import { COLUMN_WIDTH } from '../../core/plot/TileCache';
import { holds } from '../core/support/holds';
import { readFrame } from './support/readFrame';
import { Recorder } from './support/Recorder';

const SURFACE = { w: 400, h: 300, textSize: 11, labelled: true, density: 3 };
const READOUTS = [
  ['{v}', (v) => v],
  ['(1023-{v})/10 %', (v) => (1023 - v) / 10],
  ['1000/{v} Hz', (v) => 1000 / v],
];

/** Records stretches of whole numbers with spikes and failures, and returns a plain list of them. */
function record(recorder, stretches, random) {
  const valueAt = () => {
    const luck = random();
    return luck < 0.003 ? NaN : Math.round((random() - 0.4) * (luck < 0.006 ? 5000 : 50)) + 0;
  };
  recorder.chunk(0, { a: [NaN] });
  return [
    { time: recorder.now, value: NaN },
    ...stretches.flatMap(([count, everyMs]) => recorder.stream(count, everyMs, valueAt)),
  ];
}

function expectTrueDrawing(recorder, samples, { from, to }, random) {
  const frame = new Plotter(SURFACE, recorder.model()).draw(to - from, to, recorder.now);
  const { points, msPerDp, valuePerDp, hasLineAt } = readFrame(frame, SURFACE);
  const column = (COLUMN_WIDTH + 0.7) * msPerDp;
  const extentOf = (list, start, end) =>
    extent(list, ({ time, value }) => (time >= start && time <= end ? value : NaN));
  for (let probe = 0; probe < 5; probe += 1) {
    const start = from + column * 2 + random() * (to - from - column * 10);
    const end = start + column * 6;
    // What one list has in this stretch, the other has within a column of it.
    for (const [inner, outer] of [
      [samples, points],
      [points, samples],
    ]) {
      const [low, high] = extentOf(inner, start, end);
      if (low === undefined) continue;
      const [outerLow, outerHigh] = extentOf(outer, start - column, end + column);
      expect(outerLow).toBeLessThanOrEqual(low + valuePerDp / 4);
      expect(outerHigh).toBeGreaterThanOrEqual(high - valuePerDp / 4);
    }
  }
  const inside = ({ time }) => time > from + column && time < to - column;
  for (const { time } of samples.filter((each) => inside(each) && Number.isNaN(each.value))) {
    expect(hasLineAt(time, msPerDp / 2)).toBe(false);
  }
}

test('the drawing, statistics, cursor and CSV agree with a plain list, at any rate and zoom', () => {
  const stretch = fc.tuple(
    fc.integer({ min: 1, max: 200 }).map((chunks) => chunks * 20),
    fc.constantFrom(1, 5, 20, 250, 1500),
  );
  const stretches = fc.array(stretch, { minLength: 1, maxLength: 4 });
  holds(
    40,
    fc.nat(),
    stretches,
    fc.constantFrom(...READOUTS),
    (seed, parts, [labelExpr, convert]) => {
      const random = seededRandom(seed);
      const recorder = new Recorder();
      const samples = record(recorder, parts, random);
      const wholeMs = recorder.now - samples[0].time + 100;
      const model = recorder.model({ labelExpr });
      for (const spanMs of [wholeMs, ...[1, 2, 3].map(() => 50 * (wholeMs / 50) ** random())]) {
        const to = recorder.now - random() * (wholeMs - spanMs);
        const times = { from: to - spanMs, to };
        const seen = samples.filter(({ time }) => time >= times.from && time <= to);
        expectTrueDrawing(recorder, samples, times, random);

        const values = seen.map(({ value }) => convert(value)).filter(Number.isFinite);
        expect(statisticsOf(recorder.history, times, model.lines[0].conversion)).toEqual(
          values.length === 0
            ? null
            : { min: min(values), max: max(values), mean: expect.closeTo(mean(values), 8) },
        );

        const joined = pairs(seen).filter((pair) => !Number.isNaN(pair[0].value + pair[1].value));
        const pair = joined[Math.floor(random() * joined.length)];
        if (pair) {
          const time = pair[0].time + random() * (pair[1].time - pair[0].time);
          const cursor = cursorAt(model, times, time);
          const nearest = least(pair, (sample) => Math.abs(sample.time - time));
          expect([cursor.time, cursor.samples.get('a')]).toEqual([nearest.time, nearest]);
        }

        const rowOf = ({ time, value }) =>
          `${((time - seen[0].time) / 1000).toFixed(4)} ${Number.isNaN(value) ? '' : value}`;
        const rows = recorder.rows({}, times).map(([time, a]) => `${time} ${a}`);
        expect(rows.join()).toBe(seen.map(rowOf).join());
      }
    },
  );
});
