import type { Past } from './History';

export interface Reading {
  /** The last good value, or null before the first. */
  value: number | null;
  /** The device has since reported a failed reading, such as `nan`. */
  failed: boolean;
}

export const NO_READING: Reading = { value: null, failed: false };

/** What a plot is drawn from: the live store, or a snapshot. */
export interface Readings {
  /** The time at which a snapshot stands still. */
  readonly frozenAt?: number;
  latest(id: string): Reading;
  past(id: string): Past | undefined;
}

/** The time at the right-hand end of `readings`. */
export const endOf = (readings: Readings) => readings.frozenAt ?? performance.now();
