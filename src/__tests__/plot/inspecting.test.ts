import { conversionOf } from '../../core/expression/conversion';
import { ALL_TIME } from '../../core/plot/coverage';
import { cursorAt } from '../../core/plot/cursor';
import { placeMarks } from '../../core/plot/marks';
import { PlotGestures } from '../../core/plot/PlotGestures';
import { statisticsLabels, statisticsOf } from '../../core/plot/statistics';
import { newestView, timesOf, viewAround } from '../../core/plot/timeView';
import { Recorder } from './support/Recorder';

const LIMITS = { from: 0, to: 60_000 };

/** Fingers on a plot 400 wide, which shows the last 10 s of the 60 s that it holds. */
function touchPlot(scrolling = false) {
  const plot = {
    width: 400,
    scrolling,
    view: newestView(10_000),
    times: () => timesOf(plot.view, { endTime: () => LIMITS.to }),
    cursorTime: null,
    setCursorTime: (time) => (plot.cursorTime = time),
    moveTo: (...place) => (plot.view = viewAround(...place, LIMITS)),
  };
  const gestures = new PlotGestures(plot);
  return { plot, gestures, at: (...places) => gestures.move(places.map((x, id) => ({ id, x }))) };
}

test('one finger drags the cursor, as far as the edges', () => {
  const { plot, at } = touchPlot();
  at(100);
  expect(plot.cursorTime).toBe(52_500);
  at(450);
  expect(plot).toMatchObject({ cursorTime: 60_000, view: newestView(10_000) });
});

test('two fingers keep the times under them, and leave the cursor alone', () => {
  const { plot, gestures, at } = touchPlot();
  at(150);
  at(150, 250);
  at(100, 300);
  expect(plot.view).toEqual({ spanMs: 5000, to: 57_500 });
  at(200, 400);
  gestures.lift([{ id: 1 }]);
  at(20);
  expect(plot).toMatchObject({ cursorTime: null, view: { spanMs: 5000, to: 56_250 } });
});

test('a live plot keeps scrolling while it is pinched, and stops when it is dragged', () => {
  const { plot, at } = touchPlot(true);
  at(150, 250);
  at(100, 300);
  expect(plot.view).toEqual(newestView(5000));
  at(180, 380);
  at(200, 400);
  expect(plot.view).toEqual({ spanMs: 5000, to: 59_750 });
});

test('a view stays within what is recorded', () => {
  expect(viewAround(1000, 0.5, 1e9, LIMITS)).toEqual(newestView(60_000));
  expect(viewAround(-9000, 0.5, 0, LIMITS)).toEqual({ spanMs: 50, to: 50 });
});

test.each([
  [1400, 1000, 1],
  [1600, 2000, 2],
  [2100, 2000, 2],
  [3000, 3000, undefined],
  [5100, 5000, 4],
  [6000, 6000, undefined],
  [9500, 9500, undefined],
])('a cursor put at %d goes to %d and reads %s', (placed, time, value) => {
  const recorder = new Recorder(0);
  recorder.stream(5, 1000, (index) => [1, 2, NaN, 3, 4][index]);
  recorder.store.linkEnded(5500);
  recorder.chunk(3000, { a: [5] });
  const cursor = cursorAt(recorder.model(), { from: 0, to: 10_000 }, placed);
  expect([cursor.time, cursor.samples.get('a')?.value]).toEqual([time, value]);
});

function figuresOf(recorder, template = '', times = ALL_TIME) {
  const conversion = conversionOf(template);
  return statisticsLabels(statisticsOf(recorder.history, times, conversion), conversion).join(
    ' · ',
  );
}

test.each([
  [
    [...Array(1700).keys()].map((n) => (n === 0 ? 120 : n % 2 ? 0.2 : 0.5)),
    '',
    'min 0.2 · max 120 · mean 0.42',
  ],
  [[101_323, 101_327, 101_326], '{v} Pa', 'min 101323 Pa · max 101327 Pa · mean 101325.3 Pa'],
  [[0.1, 0.2, -0.3], '', 'min -0.3 · max 0.2 · mean 0'],
  [[200, 253], 'Air {v}/10 °C', 'min 20 °C · max 25.3 °C · mean 22.65 °C'],
  [[10, 40], '100-{v}%', 'min 60% · max 90% · mean 75%'],
  [[10, 0, 40], '1000/{v}', 'min 25 · max 100 · mean 62.5'],
  [[-3, 0, 2], '{v}*{v}', 'min 0 · max 9 · mean 4.33'],
  [[NaN], '{v} V', 'min — · max — · mean —'],
])('statistics %#', (a, template, figures) => {
  expect(figuresOf(new Recorder().chunk(0, { a }), template)).toBe(figures);
});

test('a square wave at 200 Hz has true figures in a close view 100 s back', () => {
  const recorder = new Recorder(0).chunk(0, { a: [0] });
  recorder.stream(24_000, 5, (index) => (index % 12 < 5 ? 100 : 0));
  expect(figuresOf(recorder, '', { from: 20_001, to: 20_061 })).toBe('min 0 · max 100 · mean 41.7');
});

test('where marks crowd, the newest keeps its text and the others become ticks', () => {
  const marks = [1000, 5000, 5010, 5200, 5400, 9990].map((time) => ({ time, text: `kp ${time}` }));
  const placed = placeMarks(marks, { from: 0, to: 10_000 }, 400, 11);
  expect(placed.map(({ time, label }) => label?.text ?? time)).toEqual([
    'kp 1000',
    5010,
    'kp 5200',
    'kp 5400',
    'kp 9990',
  ]);
  expect(placed.at(-1).label.inset).toBe(placed.at(-1).label.width - 1);
});

test('a mark’s text is never cut off at the left edge', () => {
  const marks = [500, 1000].map((time) => ({ time, text: 'kp 17.3' }));
  expect(placeMarks(marks, { from: 0, to: 10_000 }, 400, 11)[0]).toEqual({
    time: 500,
    label: null,
  });
});
