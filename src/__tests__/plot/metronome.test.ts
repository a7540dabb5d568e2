import { extent } from 'd3-array';

import { Metronome, TURNS_IN_BEAT } from '../../core/readings/Metronome';

beforeEach(() => jest.useFakeTimers());

const task = (beats, again = true) => ({ beats, run: jest.fn(() => again) });
const runsOf = ({ run }) => run.mock.calls.length;

test('each task keeps its own pace, and no timer is left when all are done', () => {
  const metronome = new Metronome();
  const tasks = [task(1), task(6), task(1, false)];
  tasks.forEach((each) => metronome.wake(each));
  jest.advanceTimersByTime(2010);
  expect(tasks.map(runsOf)).toEqual([60, 10, 1]);
  tasks.slice(0, 2).forEach((each) => metronome.cancel(each));
  expect(jest.getTimerCount()).toBe(0);
});

test('a crowd takes turns, a few to a beat', () => {
  const metronome = new Metronome();
  const tasks = Array.from({ length: TURNS_IN_BEAT.most * 10 }, () => task(1));
  tasks.forEach((each) => metronome.wake(each));
  jest.advanceTimersByTime(1010);
  expect(extent(tasks, runsOf)).toEqual([3, 3]);
});

test('costly turns are taken fewer to a beat', async () => {
  const metronome = new Metronome();
  const now = performance.now.bind(performance);
  let spentMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now() + spentMs);
  const run = jest.fn(() => (spentMs += 4) > 0);
  for (let count = 0; count < 20; count += 1) metronome.wake({ beats: 1, run });
  await jest.advanceTimersToNextTimerAsync(10);
  run.mockClear();
  await jest.advanceTimersToNextTimerAsync();
  expect(run).toHaveBeenCalledTimes(2);
});
