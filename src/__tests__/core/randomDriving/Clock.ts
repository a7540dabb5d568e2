/** Replaces the timers and `performance.now`. It is many times faster than Jest's fake timers. */
export class Clock {
  now = 0;
  timers = new Set();
  real = { setTimeout, clearTimeout, now: performance.now };

  constructor() {
    globalThis.setTimeout = (run, ms) => {
      const timer = { at: this.now + ms, run };
      this.timers.add(timer);
      return timer;
    };
    globalThis.clearTimeout = (timer) => this.timers.delete(timer);
    performance.now = () => this.now;
  }

  /** Runs the next timer that is due by `time`. If there is none, moves to that time and gives false. */
  runNext(time) {
    let next;
    for (const timer of this.timers) if (timer.at <= time && !(next?.at <= timer.at)) next = timer;
    this.now = next?.at ?? time;
    this.timers.delete(next);
    next?.run();
    return next !== undefined;
  }

  restore() {
    const { now, ...timers } = this.real;
    Object.assign(globalThis, timers);
    performance.now = now;
  }
}
