import { statisticsLabel } from '../../core/plot/figures';
import { Fingers } from '../../core/plot/Fingers';
import { sampleAtCursor, viewAround, wholeWindow } from '../../core/plot/timeView';
import { Recording } from './support/Recording';

/** Fingers on a paused plot 400 wide, which shows 10 s of the 60 s that it holds. */
function pausedPlot() {
  const plot = {
    width: 400,
    view: wholeWindow(10),
    cursorAge: null,
    setCursor: (age) => (plot.cursorAge = age),
    moveTo: (...place) => (plot.view = viewAround(...place, 60_000)),
  };
  const fingers = new Fingers(plot);
  return { plot, fingers, at: (...places) => fingers.move(places.map((x, id) => ({ id, x }))) };
}

test('one finger drags the cursor, as far as the edges', () => {
  const { plot, at } = pausedPlot();
  at(100);
  expect(plot.cursorAge).toBe(7500);
  at(450);
  expect(plot).toMatchObject({ cursorAge: 0, view: wholeWindow(10) });
});

test('two fingers keep the times under them, and leave the cursor alone', () => {
  const { plot, fingers, at } = pausedPlot();
  at(150);
  at(150, 250);
  at(100, 300);
  expect(plot.view).toEqual({ spanMs: 5000, ageMs: 2500 });
  at(200, 400);
  fingers.lift([{ id: 1 }]);
  at(20);
  expect(plot).toMatchObject({ cursorAge: null, view: { spanMs: 5000, ageMs: 3750 } });
});

test('a view stays within what is held', () => {
  expect(viewAround(1000, 0.5, 1e9, 60_000)).toEqual({ spanMs: 60_000, ageMs: 0 });
  expect(viewAround(90_000, 0.5, 0, 60_000)).toEqual({ spanMs: 50, ageMs: 59_950 });
});

test.each([
  [4600, 1],
  [4400, 2],
  [3900, 2],
  [3000, undefined],
  [1400, 4],
  [0, undefined],
])('a cursor %d ms back reads %s: a real sample, and none in a gap', (age, value) => {
  const recording = new Recording();
  recording.stream(5, 1000, (index) => [1, 2, NaN, 3, 4][index]);
  const end = recording.now + 1000;
  expect(sampleAtCursor(recording.past, end, wholeWindow(10), age)?.value).toBe(value);
});

test.each([
  [{ min: -63, max: 69, mean: 4.2371 }, 'min -63 · max 69 · mean 4'],
  [{ min: 0.0001, max: 0.0002, mean: 0.00015234 }, 'min 0.0001 · max 0.0002 · mean 0.000152'],
  [null, 'min — · max — · mean —'],
])('%j reads %s', (statistics, label) => {
  expect(statisticsLabel(statistics)).toBe(label);
});
