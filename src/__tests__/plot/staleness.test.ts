import { Recorder, samplesOf } from './support/Recorder';

function heardAfter(intervals) {
  const recorder = new Recorder();
  intervals.forEach((ms) => recorder.chunk(ms, { lamp: [1] }));
  const heardAt = recorder.now;
  return (silenceMs) => {
    recorder.now = heardAt + silenceMs;
    return recorder.store.latest('lamp').stale;
  };
}

test.each([
  ['at 10 Hz', Array(10).fill(100), 2000],
  ['every 3 s', Array(5).fill(3000), 15_000],
  ['in bursts', Array(6).fill([2, 3, 995]).flat(), 5000],
  ['at 10 Hz after one outage', [...Array(30).fill(100), 12_000, 100], 2000],
])('an id that arrived %s is overdue after its limit', (_, intervals, limitMs) => {
  const staleAfter = heardAfter(intervals);
  expect([staleAfter(limitMs - 1), staleAfter(limitMs)]).toEqual([false, true]);
});

test.each([
  ['once', [0]],
  ['in one short burst', Array(20).fill(10)],
  ['now and then', [0, 1000, 7000, 300, 20_000, 2500, 900, 12_000]],
])('an id that arrived %s never becomes overdue', (_, intervals) => {
  expect(heardAfter(intervals)(3_600_000)).toBe(false);
});

test('a failed reading makes the last good one stale until the next', () => {
  const recorder = new Recorder().chunk(0, { a: [7, NaN] });
  expect(recorder.store.latest('a')).toEqual({ value: 7, stale: true });
  expect(recorder.chunk(50, { a: [8] }).store.latest('a')).toEqual({ value: 8, stale: false });
});

test('on a new link, each reading is stale until its own id is heard', () => {
  const recorder = new Recorder(0).chunk(0, { a: [1], lamp: [1] });
  const { store } = recorder;
  const stale = () => ['a', 'lamp'].map((id) => store.latest(id).stale);
  store.linkEnded(100);
  store.linkOpened(200);
  expect(stale()).toEqual([true, true]);
  recorder.chunk(300, { a: [1, 2] });
  expect(stale()).toEqual([false, true]);
  expect(samplesOf(recorder.history)).toEqual([
    [0, 1],
    [0, NaN],
    [250, 1],
    [300, 2],
  ]);
});
