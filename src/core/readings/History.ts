import { Series } from './Series';
import { Summary, type Total } from './Summary';

/** The newest this many samples of an id are always held as they came. */
export const RAW_SAMPLES = 2000;
const LONGEST_SPREAD_MS = 500;
/** One radio burst often reaches the app as several chunks, no further apart than this. */
const TOGETHER_MS = 8;

/** The past of one plotted id: its raw samples, behind a summary of the older ones. */
export class History {
  /** Changes whenever the points do. */
  revision = 0;
  /** Points up to this time are final. Later ones move if their burst turns out to have more. */
  settledAt = -Infinity;

  private settled = 0;
  private stamped = 0;
  private arrived = 0;
  private arrivedAt = -Infinity;
  private burstAt = -Infinity;
  private tidyAt = RAW_SAMPLES * 2;

  constructor(
    private readonly series = new Series(),
    private readonly summary = new Summary(series),
  ) {}

  /** Takes a sample of the chunk being read. True for the chunk's first, which calls for a commit. */
  add(value: number): boolean {
    return this.series.append(value) === this.arrived;
  }

  /** Ends the chunk that arrived at `now`. */
  commit(now: number): void {
    if (now - this.burstAt > TOGETHER_MS) {
      this.settle();
      this.burstAt = now;
    }
    this.arrived = this.series.length;
    this.arrivedAt = now;
    this.revision += 1;
    if (this.arrived >= this.tidyAt) this.tidy();
  }

  breakLine(now: number): void {
    const { values, length } = this.series;
    if (length === 0 || Number.isNaN(values[length - 1])) return;
    this.settle();
    this.add(NaN);
    this.commit(now);
    this.settle();
  }

  /** Every point held, to be read at once and not changed. */
  points(): Series {
    this.stamp();
    return this.series;
  }

  /** Of the good samples that the points from index `from` up to `to` stand for. */
  total(from: number, to: number): Total {
    return this.summary.total(from, to);
  }

  /** What is held now, out of the way of later samples. */
  frozen(): Past {
    const points = this.points().copy();
    return new History(points, this.summary.over(points));
  }

  /** Spreads the latest burst evenly back toward the sample before it. */
  private stamp(): void {
    const { settled, arrived, arrivedAt } = this;
    if (this.stamped === arrived) return;
    const { times } = this.series;
    const silence = arrivedAt - this.settledAt;
    const step = (silence < LONGEST_SPREAD_MS ? silence : LONGEST_SPREAD_MS) / (arrived - settled);
    for (let index = settled; index < arrived; index += 1) {
      times[index] = arrivedAt - step * (arrived - 1 - index);
    }
    this.stamped = arrived;
  }

  private settle(): void {
    this.stamp();
    this.settled = this.arrived;
    this.settledAt = this.arrivedAt;
  }

  private tidy(): void {
    // A burst stays open across a tidy, unless it reaches back into what may be thinned.
    if (this.arrived - this.settled > RAW_SAMPLES) this.settle();
    else this.stamp();
    this.summary.tidy(RAW_SAMPLES, this.arrivedAt);
    this.settled -= this.arrived - this.series.length;
    this.stamped = this.arrived = this.series.length;
    this.tidyAt = this.arrived + RAW_SAMPLES;
  }
}

/** A history as those who draw and measure it see it. */
export type Past = Readonly<Pick<History, 'revision' | 'settledAt' | 'points' | 'total'>>;
