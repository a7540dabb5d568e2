import type { Timer, Timers } from '../Timers';

/**
 * A sketch that reads slowly overflows its 64-byte buffer while it is driven, and loses the first
 * stop. These delays find the buffer with some room, and then empty.
 */
const DELAYS_MS = [250, 1500];

/** Stops that are still to be sent again. Each is a list of parts that can be called off singly. */
export class StopRepeats<Part> {
  private readonly stops = new Set<{ parts: Part[]; timers: Timer[] }>();

  constructor(private readonly timers: Timers) {}

  get pending(): boolean {
    return this.stops.size > 0;
  }

  schedule(parts: Part[], send: (parts: Part[]) => void): void {
    const timers = DELAYS_MS.map((delay) =>
      this.timers.after(delay, () => {
        if (delay === DELAYS_MS.at(-1)) this.stops.delete(stop);
        send(stop.parts);
      }),
    );
    const stop = { parts, timers };
    this.stops.add(stop);
  }

  callOff(matches: (part: Part) => boolean = () => true): void {
    for (const stop of this.stops) {
      stop.parts = stop.parts.filter((part) => !matches(part));
      if (stop.parts.length > 0) continue;
      stop.timers.forEach((timer) => timer.cancel());
      this.stops.delete(stop);
    }
  }
}
