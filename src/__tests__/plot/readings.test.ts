import { max, mean, min } from 'd3-array';

import { statisticsOf } from '../../core/plot/measure';
import { Topics } from '../../core/readings/Topics';
import { pointsOf, Recording } from './support/Recording';

test('only ids that are listened for are kept, and only plotted ones have a past', () => {
  const { store } = new Recording().chunk(0, { a: [1], lamp: [2] });
  expect([store.add('lamp', 3), store.add('other', 4)]).toEqual([true, false]);
  expect(['a', 'lamp', 'other'].map((id) => store.latest(id).value)).toEqual([1, 3, null]);
  expect([store.past('lamp'), store.past('other')]).toEqual([undefined, undefined]);
});

test('an edit keeps the past of the ids that stay', () => {
  const { store } = new Recording(0).chunk(0, { a: [1], b: [2] });
  store.listenFor(['a'], ['a']);
  store.listenFor(['a', 'b'], ['a', 'b']);
  expect([pointsOf(store.past('a')), pointsOf(store.past('b'))]).toEqual([[[0, 1]], []]);
});

test('a failed reading marks the last good one until the next', () => {
  const recording = new Recording().chunk(0, { a: [7, NaN] });
  expect(recording.store.latest('a')).toEqual({ value: 7, failed: true });
  expect(recording.chunk(50, { a: [8] }).store.latest('a')).toEqual({ value: 8, failed: false });
});

test('a listener hears of its own id, once a frame, and a repeated value is the same reading', () => {
  const recording = new Recording();
  const [a, b] = [jest.fn(() => recording.store.latest('a')), jest.fn()];
  recording.store.subscribe('a', a);
  recording.store.subscribe('b', b);
  for (const values of [[1, 2, 3], [3]]) {
    recording.chunk(1, { a: values }).chunk(1, { a: values });
    jest.runAllTimers();
  }
  expect([a, b].map(({ mock }) => mock.calls.length)).toEqual([2, 0]);
  expect(a.mock.results[1].value).toBe(a.mock.results[0].value);
});

test('an id is let go with its last listener', () => {
  const topics = new Topics();
  const [first, second] = [topics.subscribe('a', () => {}), topics.subscribe('a', () => {})];
  first();
  expect(topics.size).toBe(1);
  second();
  expect(topics.size).toBe(0);
});

test.each([
  ['back to the sample before', 100, [25, 50, 75, 100]],
  ['over 500 ms at most', 3000, [2625, 2750, 2875, 3000]],
])('samples that arrive together are spread %s', (_, afterMs, times) => {
  const { past } = new Recording(0).chunk(0, { a: [0] }).chunk(afterMs, { a: [1, 2, 3, 4] });
  expect(pointsOf(past).map(([time]) => time)).toEqual([0, ...times]);
});

test('a snapshot stands while the buffer wraps and is cleared', () => {
  const recording = new Recording();
  recording.stream(20_000, 1, (index) => index);
  const snapshot = recording.store.snapshot(['a'], recording.now);
  const seen = () => [pointsOf(snapshot.past('a')), statisticsOf(snapshot.past('a'), 0, Infinity)];
  const before = seen();
  recording.stream(130_000, 1, () => -1);
  recording.store.clear(['a']);
  expect(seen()).toEqual(before);
  expect(snapshot.latest('a').value).toBe(19_999);
  expect([pointsOf(recording.past), recording.store.latest('a').value]).toEqual([[], -1]);
});

test('statistics count every sample, also of the part that is summarised', () => {
  const recording = new Recording();
  const values = recording
    .stream(100_000, 1, (index) => (index % 997 === 0 ? NaN : (index % 100) ** 2))
    .map(({ value }) => value);
  expect(recording.past.points().length).toBeLessThan(20_000);
  expect(statisticsOf(recording.past, 0, recording.now)).toEqual({
    min: min(values),
    max: max(values),
    mean: expect.closeTo(mean(values), 6),
  });
});

test.each([
  ['1 kHz', 20, (index) => index % 13],
  ['1 kHz with every other reading failed', 20, (index) => (index % 2 ? NaN : index % 13)],
  ['a flood within one instant', 0, (index) => index % 13],
])('what is held stays bounded and in order under %s', (_, everyMs, valueAt) => {
  const recording = new Recording();
  const a = Array.from({ length: 20 }, (_, index) => valueAt(index));
  for (let chunk = 0; chunk < 15_000; chunk += 1) recording.chunk(everyMs, { a });
  const points = pointsOf(recording.past);
  expect(recording.past.points().values.length).toBeLessThanOrEqual(32_768);
  expect(points.every(([time], at) => at === 0 || time >= points[at - 1][0])).toBe(true);
  expect(points.slice(-2000).map(([, value]) => value)).toEqual(Array(100).fill(a).flat());
});
