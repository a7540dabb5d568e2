export interface Timer {
  cancel(): void;
}

/**
 * Timers that can also be run by hand. Android freezes JavaScript's timers in the background while
 * the socket stays open, so any event that wakes the app calls `runOverdue`.
 */
export class Timers {
  private readonly waiting = new Set<{ at: number; run: () => void }>();

  after(delayMs: number, action: () => void): Timer {
    const cancel = () => {
      clearTimeout(timer);
      this.waiting.delete(entry);
    };
    const run = () => {
      cancel();
      action();
    };
    const entry = { at: performance.now() + delayMs, run };
    const timer = setTimeout(run, Math.ceil(delayMs));
    this.waiting.add(entry);
    return { cancel };
  }

  every(periodMs: number, action: () => void): Timer {
    const run = () => {
      next = this.after(periodMs, run);
      action();
    };
    let next = this.after(periodMs, run);
    return { cancel: () => next.cancel() };
  }

  runOverdue(now = performance.now()): void {
    for (const { at, run } of this.waiting) if (at <= now) run();
  }
}
