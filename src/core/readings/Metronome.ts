import { clamp } from '../numbers';

const BEAT_MS = 1000 / 30;
/** However many items are live, and however slow the phone, a touch waits about this long at most. */
const BUDGET_MS = 8;
export const TURNS_IN_BEAT = { fewest: 2, most: 8 };

export interface Task {
  /** It runs at most once in this many beats. */
  beats: number;
  /** Returns whether it wants to run again without being woken. */
  run(): boolean;
}

/**
 * Redraws items on a shared beat, in turns, and sleeps while there is none. It keeps time by a
 * timer, because animation frames would wake it up to 120 times a second for its 30 beats.
 */
export class Metronome {
  /** The longest waiting first. */
  private readonly awake = new Set<Task>();
  private readonly dueAt = new WeakMap<Task, number>();
  private beat = 0;
  /** What a turn has cost of late, its render included. */
  private turnMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  wake(task: Task): void {
    this.awake.add(task);
    this.awaitBeat();
  }

  cancel(task: Task): void {
    this.awake.delete(task);
    if (this.awake.size > 0) return;
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private awaitBeat(): void {
    if (this.timer !== undefined) return;
    // Beats keep to a grid, which a timer may miss on either side.
    const beats = performance.now() / BEAT_MS;
    this.timer = setTimeout(this.onBeat, (Math.round(beats) + 1 - beats) * BEAT_MS);
  }

  private readonly onBeat = () => {
    this.timer = undefined;
    this.beat += 1;
    const due = [...this.awake].filter((task) => (this.dueAt.get(task) ?? 0) <= this.beat);
    const turns = due.slice(
      0,
      clamp(BUDGET_MS / this.turnMs, TURNS_IN_BEAT.fewest, TURNS_IN_BEAT.most),
    );
    const start = performance.now();
    for (const task of turns) {
      this.awake.delete(task);
      this.dueAt.set(task, this.beat + task.beats);
      if (task.run()) this.awake.add(task);
    }
    if (this.awake.size > 0) this.awaitBeat();
    if (turns.length === 0) return;
    // React renders what the turns changed in a microtask, ahead of this one.
    void Promise.resolve().then(() => {
      this.turnMs += ((performance.now() - start) / turns.length - this.turnMs) / 4;
    });
  };
}
