import type { ReadonlyHistory } from '../readings/History';
import { downsample } from './downsample';
import { Points } from './Points';

/** One line's samples, reduced to a plot's columns. A finished column is never worked out again. */
export class DownsampledLine {
  readonly points = new Points();

  private history: ReadonlyHistory | undefined;
  private revision: number | undefined;
  private from = Infinity;
  private to = -Infinity;
  /** The start of the first column that may still change. */
  private openFrom = -Infinity;

  constructor(private readonly columnMs: number) {}

  /**
   * Covers the times `from` to `to`, and one point beyond each. Returns the time after which the
   * line has changed, which is Infinity if it has not.
   */
  update(history: ReadonlyHistory | undefined, from: number, to: number): number {
    const changed = history !== this.history || history?.revision !== this.revision;
    if (!changed && from >= this.from && to <= this.to) return Infinity;
    const { points, columnMs } = this;
    const resumes =
      history === this.history &&
      from >= this.from &&
      from < this.openFrom &&
      !this.outlivesSamples;
    points.length = resumes ? points.indexAt(this.openFrom) : 0;
    if (from > this.from) points.dropFirst(points.indexAt(from) - 1);
    const keptUntil = points.times[points.length - 1] ?? -Infinity;
    if (history) {
      this.extend(history, resumes ? this.openFrom : from, to);
      this.openFrom = Math.floor(Math.min(history.settledAt, to) / columnMs) * columnMs;
    }
    this.history = history;
    this.revision = history?.revision;
    this.from = from;
    this.to = to;
    return changed ? keptUntil : Infinity;
  }

  /** Whether it shows samples that the recording has since dropped. */
  private get outlivesSamples(): boolean {
    const { history, points } = this;
    if (!history || points.length === 0) return false;
    return history.start === history.end || points.times[0]! < history.timeAt(history.start);
  }

  private extend(history: ReadonlyHistory, from: number, to: number): void {
    const { points } = this;
    const add = (index: number) => points.push(history.timeAt(index), history.valueAt(index));
    const first = history.indexAt(from);
    const end = history.indexAt(to);
    if (first > history.start && points.length === 0) add(first - 1);
    downsample(history, first, end, this.columnMs, points);
    if (end < history.end) add(end);
  }
}
