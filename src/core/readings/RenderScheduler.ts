import { clamp } from '../numbers';

export const TICK_MS = 1000 / 30;
/** However many items are live, and however slow the phone, a touch waits about this long at most. */
const BUDGET_MS = 8;
export const TASKS_PER_TICK = { fewest: 2, most: 8 };

export interface Task {
  /** The least time between two runs. */
  intervalMs: number;
  run(): void;
}

/** Ticks keep to a grid, which a timer may miss on either side. */
const currentTick = () => Math.round(performance.now() / TICK_MS);

/**
 * Redraws items in turns, a few on each tick, and sleeps while none is due. It uses a timer, because
 * animation frames would wake it up to 120 times a second for its 30 ticks.
 */
export class RenderScheduler {
  /** The tick at which each task is due. The task that has waited longest is first. */
  private readonly waiting = new Map<Task, number>();
  private readonly earliestTick = new WeakMap<Task, number>();
  /** What a task has lately cost, including its render. */
  private taskMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerTick = Infinity;

  /** Runs `task` once, as soon after `time` as its interval allows, unless it is due sooner. */
  schedule(task: Task, time = 0): void {
    const tick = Math.max(Math.ceil(time / TICK_MS), this.earliestTick.get(task) ?? 0);
    if (tick >= (this.waiting.get(task) ?? Infinity)) return;
    this.waiting.set(task, tick);
    this.setTimer(tick);
  }

  cancel(task: Task): void {
    this.waiting.delete(task);
    if (this.waiting.size > 0) return;
    clearTimeout(this.timer);
    this.timerTick = Infinity;
  }

  private setTimer(dueTick: number): void {
    const tick = Math.max(dueTick, currentTick() + 1);
    if (tick >= this.timerTick) return;
    clearTimeout(this.timer);
    this.timerTick = tick;
    this.timer = setTimeout(this.onTick, tick * TICK_MS - performance.now());
  }

  private readonly onTick = () => {
    const tick = currentTick();
    const { fewest, most } = TASKS_PER_TICK;
    const tasks = [...this.waiting.keys()]
      .filter((task) => this.waiting.get(task)! <= tick)
      .slice(0, clamp(BUDGET_MS / this.taskMs, fewest, most));
    const start = performance.now();
    try {
      for (const task of tasks) {
        this.waiting.delete(task);
        this.earliestTick.set(task, tick + Math.round(task.intervalMs / TICK_MS));
        task.run();
      }
    } finally {
      this.timerTick = Infinity;
      this.setTimer(Math.min(...this.waiting.values()));
    }
    if (tasks.length === 0) return;
    // React renders what the tasks changed in a microtask, ahead of this one.
    void Promise.resolve().then(() => {
      this.taskMs += ((performance.now() - start) / tasks.length - this.taskMs) / 4;
    });
  };
}
