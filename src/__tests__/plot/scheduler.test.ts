import { extent } from 'd3-array';

import { RenderScheduler, TASKS_PER_TICK } from '../../core/readings/RenderScheduler';

let scheduler;
beforeEach(() => {
  jest.useFakeTimers();
  scheduler = new RenderScheduler();
});

function start(intervalMs, { repeats = true, at = 0, work = () => {} } = {}) {
  const run = jest.fn(() => {
    work();
    if (repeats) scheduler.schedule(task);
  });
  const task = { intervalMs, run };
  scheduler.schedule(task, at);
  return task;
}

const runsOf = ({ run }) => run.mock.calls.length;

test('each task keeps its own pace, and no timer is left when all are done', () => {
  const tasks = [start(0), start(200), start(0, { repeats: false })];
  jest.advanceTimersByTime(2010);
  expect(tasks.map(runsOf)).toEqual([60, 10, 1]);
  tasks.slice(0, 2).forEach((task) => scheduler.cancel(task));
  expect(jest.getTimerCount()).toBe(0);
});

test('a task sleeps until its time, unless it is scheduled sooner', () => {
  const tasks = [5000, 5000, Infinity].map((at) => start(0, { repeats: false, at }));
  scheduler.schedule(tasks[0]);
  jest.advanceTimersToNextTimer();
  expect([performance.now(), ...tasks.map(runsOf)]).toEqual([33, 1, 0, 0]);
  jest.runAllTimers();
  expect([performance.now(), ...tasks.map(runsOf)]).toEqual([5000, 1, 1, 0]);
});

test('many tasks take turns, a few on each tick', () => {
  const tasks = Array.from({ length: TASKS_PER_TICK.most * 10 }, () => start(0));
  jest.advanceTimersByTime(1010);
  expect(extent(tasks, runsOf)).toEqual([3, 3]);
});

test('fewer tasks run on each tick when they are costly', async () => {
  const now = performance.now.bind(performance);
  let spentMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now() + spentMs);
  const work = jest.fn(() => (spentMs += 4));
  for (let count = 0; count < 20; count += 1) start(0, { work });
  await jest.advanceTimersToNextTimerAsync(10);
  work.mockClear();
  await jest.advanceTimersToNextTimerAsync();
  expect(work).toHaveBeenCalledTimes(2);
});
