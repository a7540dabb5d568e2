export interface Alarm {
  cancel(): void;
}

/**
 * Timers that can also be run by hand. Android freezes JavaScript's timers in the background while
 * the socket stays open, so any event that wakes the app calls `ringDue`.
 */
export class Alarms {
  private readonly waiting = new Set<{ at: number; ring: () => void }>();

  after(delayMs: number, action: () => void): Alarm {
    const cancel = () => {
      clearTimeout(timer);
      this.waiting.delete(entry);
    };
    const ring = () => {
      cancel();
      action();
    };
    const entry = { at: performance.now() + delayMs, ring };
    const timer = setTimeout(ring, Math.ceil(delayMs));
    this.waiting.add(entry);
    return { cancel };
  }

  every(periodMs: number, action: () => void): Alarm {
    const ring = () => {
      next = this.after(periodMs, ring);
      action();
    };
    let next = this.after(periodMs, ring);
    return { cancel: () => next.cancel() };
  }

  ringDue(now = performance.now()): void {
    for (const { at, ring } of this.waiting) if (at <= now) ring();
  }
}
