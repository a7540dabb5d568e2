import type { Past } from '../readings/History';
import { pickExtremes } from '../readings/pickExtremes';
import { Series } from '../readings/Series';

/** One line's samples, thinned to a plot's columns. Finished columns are never worked out again. */
export class Trace {
  readonly points = new Series();

  private past: Past | undefined;
  private revision: number | undefined;
  private from = Infinity;
  private to = -Infinity;
  /** The start of the first column that may still change. */
  private openFrom = -Infinity;

  constructor(private readonly columnMs: number) {}

  /**
   * Covers the times `from` to `to`, and one point beyond each. Returns the time after which the
   * line is no longer what it was, which is Infinity if it has no news.
   */
  follow(past: Past | undefined, from: number, to: number): number {
    const news = past !== this.past || past?.revision !== this.revision;
    if (!news && from >= this.from && to <= this.to) return Infinity;
    const { points, columnMs } = this;
    const resumes = past === this.past && from >= this.from && from < this.openFrom;
    points.length = resumes ? points.indexAt(this.openFrom) : 0;
    if (from > this.from) points.remove(0, Math.max(0, points.indexAt(from) - 1));
    const keptUntil = points.length > 0 ? points.times[points.length - 1]! : -Infinity;
    if (past) {
      this.extend(past.points(), resumes ? this.openFrom : from, to);
      this.openFrom = Math.floor(Math.min(past.settledAt, to) / columnMs) * columnMs;
    }
    this.past = past;
    this.revision = past?.revision;
    this.from = from;
    this.to = to;
    return news ? keptUntil : Infinity;
  }

  private extend(samples: Series, from: number, to: number): void {
    const { points } = this;
    const { times, values } = samples;
    const first = samples.indexAt(from);
    const end = samples.indexAt(to);
    const picks = first > 0 && points.length === 0 ? [first - 1] : [];
    pickExtremes(samples, first, end, this.columnMs, picks);
    if (end < samples.length) picks.push(end);
    picks.forEach((pick) => points.push(times[pick]!, values[pick]!));
  }
}
