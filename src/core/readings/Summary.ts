import { pickExtremes } from './pickExtremes';
import type { Series } from './Series';

/** The longest window, and a little more. */
const REACH_MS = 121_000;
/** Old points are left as they came until there are this many. */
const THIN_FROM = 12_000;
const SLICES_MS = [128, 64, 32, 16, 8, 4];
/** A slice is no longer than its age over this, which keeps it within one column of a live plot. */
const SLICES_IN_AGE = 500;

export interface Total {
  sum: number;
  count: number;
}

/**
 * Keeps the old end of a series to a bounded size, by thinning it in place to the extremes and gaps
 * of each slice of time. Each point left carries the sum and count of the samples that it stands for.
 */
export class Summary {
  constructor(
    private readonly points: Series,
    private sums = new Float64Array(0),
    private counts = new Uint32Array(0),
  ) {}

  /** Forgets or thins what is old at `now`, leaving the `newest` points alone. */
  tidy(newest: number, now: number): void {
    const { points } = this;
    // One point past the reach stays, for the line that comes in from it.
    const expired = Math.min(points.indexAt(now - REACH_MS) - 1, points.length - newest);
    if (expired > 0) {
      points.remove(0, expired);
      this.sums = this.sums.subarray(expired);
      this.counts = this.counts.subarray(expired);
    }
    if (points.length - newest >= THIN_FROM) this.thin(points.length - newest, now);
  }

  /** Of the good samples that the points `from` up to `to` stand for. */
  total(from: number, to: number): Total {
    const { sums, counts } = this;
    const { values } = this.points;
    const thinned = sums.length;
    let sum = 0;
    let count = 0;
    for (let index = from; index < to; index += 1) {
      const part = index < thinned ? sums[index]! : values[index]!;
      if (part !== part) continue;
      sum += part;
      count += index < thinned ? counts[index]! : 1;
    }
    return { sum, count };
  }

  /** The same summary over a copy of its points. Sums and counts are replaced, never rewritten. */
  over(points: Series): Summary {
    return new Summary(points, this.sums, this.counts);
  }

  private thin(end: number, now: number): void {
    const picks = this.pickByAge(end, now);
    const { times, values } = this.points;
    const sums = new Float64Array(picks.length);
    const counts = new Uint32Array(picks.length);
    for (let index = 0, from = 0; index < picks.length; index += 1) {
      const pick = picks[index]!;
      const { sum, count } = this.total(from, pick + 1);
      sums[index] = sum;
      counts[index] = count;
      times[index] = times[pick]!;
      values[index] = values[pick]!;
      from = pick + 1;
    }
    this.points.remove(picks.length, end);
    this.sums = sums;
    this.counts = counts;
  }

  private pickByAge(end: number, now: number): number[] {
    const picks: number[] = [];
    let from = 0;
    for (const sliceMs of SLICES_MS) {
      const until = sliceMs === SLICES_MS.at(-1) ? Infinity : now - sliceMs * SLICES_IN_AGE;
      const to = Math.min(end, this.points.indexAt(until));
      pickExtremes(this.points, from, to, sliceMs, picks);
      from = to;
    }
    // The samples after the last extreme need a point to carry their sum.
    if (picks.at(-1) !== end - 1) picks.push(end - 1);
    return picks;
  }
}
