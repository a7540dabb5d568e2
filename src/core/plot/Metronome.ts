/** A little under a thirtieth of a second, so that displays of 60, 90 and 120 Hz all give 30 beats. */
const BEAT_MS = 28;
/** However many plots there are, a frame ends soon enough for a touch to be answered. */
export const TURNS_IN_FRAME = 8;

export interface Task {
  /** It runs at most once in this many beats. */
  beats: number;
  /** Returns whether it wants to run again without being woken. */
  run(): boolean;
}

/** Runs plots' work on a shared beat, in turns, and asks for no frames while there is none. */
export class Metronome {
  /** The longest waiting first. */
  private readonly awake = new Set<Task>();
  private readonly dueAt = new WeakMap<Task, number>();
  private beat = 0;
  private beatAt = -Infinity;
  private frame: number | null = null;

  wake(task: Task): void {
    this.awake.add(task);
    this.frame ??= requestAnimationFrame(this.onFrame);
  }

  cancel(task: Task): void {
    this.awake.delete(task);
    if (this.awake.size > 0) return;
    if (this.frame !== null) cancelAnimationFrame(this.frame);
    this.frame = null;
    this.beatAt = -Infinity;
  }

  private readonly onFrame = (now: number) => {
    this.frame = null;
    if (now - this.beatAt >= BEAT_MS) {
      this.beat += 1;
      this.beatAt = now;
    }
    const due = [...this.awake].filter((task) => (this.dueAt.get(task) ?? 0) <= this.beat);
    for (const task of due.slice(0, TURNS_IN_FRAME)) {
      this.awake.delete(task);
      this.dueAt.set(task, this.beat + task.beats);
      if (task.run()) this.awake.add(task);
    }
    if (this.awake.size > 0) this.frame ??= requestAnimationFrame(this.onFrame);
  };
}
