import type { ReadonlyHistory } from './History';

/** A number that the device sent. NaN is a failed reading. */
export interface Received {
  id: string;
  value: number;
}

export interface Reading {
  /** The last good value, or null before the first. */
  value: number | null;
  /** The value may no longer be true: the link has ended, or the sensor failed or fell silent. */
  stale: boolean;
}

export const NO_READING: Reading = { value: null, stale: false };

/** Something that the user sent, such as `kp 30.4`. */
export interface Mark {
  time: number;
  text: string;
}

/** Times are those of `performance.now()`, and both ends are included. */
export interface TimeRange {
  from: number;
  to: number;
}

/** What a plot is drawn from: the live store, or a snapshot of it. */
export interface Readings {
  readonly live: boolean;
  /** The oldest is first. */
  readonly marks: readonly Mark[];
  /** The present time, or the time at which the snapshot was taken. */
  endTime(): number;
  latest(id: string): Reading;
  history(id: string): ReadonlyHistory | undefined;
  /** What `Date.now()` was at `time`. */
  clockTimeOf(time: number): number;
}

export const NO_READINGS: Readings = {
  live: false,
  marks: [],
  endTime: () => 0,
  latest: () => NO_READING,
  history: () => undefined,
  clockTimeOf: (time) => time,
};
