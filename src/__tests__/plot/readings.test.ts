import { range } from 'd3-array';

import { BLOCK_SIZE } from '../../core/readings/Block';
import { RECORDING_SAMPLES, SAMPLES_PER_ID } from '../../core/readings/Recording';
import { Topics } from '../../core/readings/Topics';
import { PANEL, Recorder, samplesOf } from './support/Recorder';

test('only ids that are listened for are kept, and only plotted ones have a history', () => {
  const { store } = new Recorder().chunk(0, { a: [1], lamp: [3], other: [4] });
  expect(['a', 'lamp', 'other'].map((id) => store.latest(id).value)).toEqual([1, 3, null]);
  expect([store.history('lamp'), store.history('other')]).toEqual([undefined, undefined]);
});

test('samples, marks, a pause and hidden lines last until another interface is opened', () => {
  const { store } = new Recorder(0).chunk(0, { a: [1] });
  const state = { snapshot: store.snapshot(['a']), hiddenIds: ['b'] };
  const held = () => [samplesOf(store.history('a')), store.marks, store.plotState('plot').get()];
  store.plotState('plot').set(state);
  store.mark('kp 3', 0);
  store.configure({ ...PANEL, items: [] });
  store.configure(PANEL);
  expect(held()).toEqual([[[0, 1]], [{ time: 0, text: 'kp 3' }], state]);
  store.configure({ ...PANEL, id: 'boat' });
  expect(held()).toEqual([[], [], { snapshot: null, hiddenIds: [] }]);
});

test('a line that is added to a paused plot has its samples from before the pause', () => {
  const recorder = new Recorder(0).chunk(0, { a: [1], b: [2] });
  const paused = recorder.store.snapshot(['a']);
  recorder.chunk(100, { a: [3], b: [4] });
  expect(samplesOf(paused.history('b'))).toEqual([[0, 2]]);
});

test('a listener hears of its own id once a chunk, and a repeated value is the same reading', () => {
  const recorder = new Recorder();
  const [a, b] = [jest.fn(() => recorder.store.latest('a')), jest.fn()];
  recorder.store.subscribe('a', a);
  recorder.store.subscribe('b', b);
  recorder.chunk(1, { a: [1, 2, 3] }).chunk(1, { a: [3] });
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
  const { history } = new Recorder(0).chunk(0, { a: [0] }).chunk(afterMs, { a: [1, 2, 3, 4] });
  expect(samplesOf(history).map(([time]) => time)).toEqual([0, ...times]);
});

test('a flood within one instant keeps every sample, each with a time of its own', () => {
  const recorder = new Recorder(3e9);
  range(500).forEach((chunk) => recorder.chunk(0, { a: range(chunk * 20, chunk * 20 + 20) }));
  const samples = samplesOf(recorder.history);
  expect(samples.map(([, value]) => value)).toEqual(range(10_000));
  expect(samples.every(([time], at) => at === 0 || time > samples[at - 1][0])).toBe(true);
  expect(samples.at(-1)[0]).toBe(recorder.store.endTime());
});

test('a full recording drops its oldest samples, but not from a slow id or a snapshot', () => {
  const recorder = new Recorder().chunk(0, { a: range(5000), b: range(5000) });
  const { store } = recorder;
  const snapshot = store.snapshot(['a']);
  const before = samplesOf(snapshot.history('a'));
  const lines = Array(1000).fill(['a', -1]);
  range(1010).forEach(() => recorder.lines(100, lines));

  const [a, b] = [store.history('a'), store.history('b')];
  expect(a.totals(a.start, a.end).max).toBe(-1);
  expect(b.sampleCount).toBeGreaterThanOrEqual(SAMPLES_PER_ID);
  expect(b.sampleCount).toBeLessThan(SAMPLES_PER_ID + BLOCK_SIZE);
  expect(a.sampleCount + b.sampleCount).toBeGreaterThanOrEqual(RECORDING_SAMPLES);
  expect(a.sampleCount + b.sampleCount).toBeLessThan(RECORDING_SAMPLES + BLOCK_SIZE);

  store.clear(['a']);
  expect([recorder.history, store.latest('a').value]).toEqual([undefined, -1]);
  expect(samplesOf(snapshot.history('a'))).toEqual(before);
  expect(snapshot.latest('a').value).toBe(4999);
});
