import { NO_READING, type Reading } from './Readings';

/** A steady id is overdue after this many of its usual intervals, but never in under 2 s. */
const OVERDUE_INTERVALS = 5;
const SHORTEST_INTERVAL_MS = 2000 / OVERDUE_INTERVALS;
/** Arrivals closer together than this count as one, so a single burst doesn't look steady. */
const MERGED_MS = 200;
const INTERVALS = { needed: 4, remembered: 8 };
/** An interval is usual if it is within this factor of the median. */
const TOLERANCE = 1.5;

/** The usual interval, or Infinity if the intervals are too few or too uneven to have one. */
function usualInterval(intervals: readonly number[]): number {
  const median = [...intervals].sort((a, b) => a - b)[intervals.length >> 1] ?? Infinity;
  const unusual = intervals.filter((ms) => ms > median * TOLERANCE || ms < median / TOLERANCE);
  return intervals.length - unusual.length * 2 >= INTERVALS.needed ? median : Infinity;
}

/** The newest value of one id, and whether it is still live. */
export class LatestReading {
  private value: number | null = null;
  private failed = false;
  /** It is null until the id is heard on this link. */
  private heardAt: number | null = null;
  private intervalStart: number | null = null;
  private intervals: number[] = [];
  private usualMs = Infinity;
  private reading = NO_READING;

  /** The time from which the value is stale, unless the id is heard again. */
  get staleAt(): number {
    if (this.heardAt === null || this.failed) return -Infinity;
    return this.heardAt + this.usualMs * OVERDUE_INTERVALS;
  }

  /** NaN is a failed reading. */
  set(value: number, now: number): void {
    this.failed = Number.isNaN(value);
    if (!this.failed) this.value = value;
    this.heardAt = now;
    const elapsed = now - (this.intervalStart ??= now);
    if (elapsed < MERGED_MS) return;
    const interval = Math.max(elapsed, SHORTEST_INTERVAL_MS);
    this.intervalStart = now;
    this.intervals = [...this.intervals, interval].slice(-INTERVALS.remembered);
    this.usualMs = usualInterval(this.intervals);
  }

  /** The next link may be to another device, with a pace of its own. */
  linkChanged(): void {
    this.heardAt = this.intervalStart = null;
    this.intervals = [];
    this.usualMs = Infinity;
  }

  /** Returns the same object until the reading changes. */
  at(now: number): Reading {
    const { value, reading } = this;
    const stale = value !== null && now >= this.staleAt;
    if (reading.value !== value || reading.stale !== stale) this.reading = { value, stale };
    return this.reading;
  }
}
