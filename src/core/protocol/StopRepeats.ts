import type { Alarm, Alarms } from '../Alarms';

/**
 * A sketch that reads slowly overflows its 64-byte buffer while it is driven, and loses the first
 * stop. These delays find the buffer with some room, and then empty.
 */
const DELAYS_MS = [250, 1500];

/** Stops that are still to be sent again. Each is a list of parts that can be called off singly. */
export class StopRepeats<Part> {
  private readonly stops = new Set<{ parts: Part[]; alarms: Alarm[] }>();

  constructor(private readonly alarms: Alarms) {}

  get pending(): boolean {
    return this.stops.size > 0;
  }

  schedule(parts: Part[], send: (parts: Part[]) => void): void {
    const alarms = DELAYS_MS.map((delay) =>
      this.alarms.after(delay, () => {
        if (delay === DELAYS_MS.at(-1)) this.stops.delete(stop);
        send(stop.parts);
      }),
    );
    const stop = { parts, alarms };
    this.stops.add(stop);
  }

  callOff(matches: (part: Part) => boolean = () => true): void {
    for (const stop of this.stops) {
      stop.parts = stop.parts.filter((part) => !matches(part));
      if (stop.parts.length > 0) continue;
      stop.alarms.forEach((alarm) => alarm.cancel());
      this.stops.delete(stop);
    }
  }
}
