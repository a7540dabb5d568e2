import type { History } from './History';

export const LONGEST_SPREAD_MS = 500;
/** One radio burst often reaches the app as several chunks, all within this time. */
export const BURST_MS = 8;
/** Rows are told apart by their times, so no two rows are closer together than this. */
const SMALLEST_STEP_MS = 1e-5;
/** Each chunk moves all the samples of its burst, so a flood is cut into bursts of this size. */
const LARGEST_BURST = 2000;

/**
 * Gives samples their times. Bluetooth delivers in bursts, so the rows of a burst are spread evenly
 * back toward the row before them. All the samples of a row have exactly the same time.
 */
export class Burst {
  /** The time of the newest row. */
  lastRowAt = -Infinity;

  /** Row 0 is the last row of the burst before, which a late sample can still join. */
  private samples: { history: History; index: number; row: number }[] = [];
  private rowCount = 0;
  private startedAt = -Infinity;
  private earliest = -Infinity;

  startChunk(now: number): void {
    if (now - this.startedAt <= BURST_MS && this.samples.length < LARGEST_BURST) return;
    this.settle();
    this.startedAt = now;
  }

  startRow(): void {
    this.rowCount += 1;
  }

  add(history: History, value: number): void {
    const index = history.append(this.lastRowAt, value);
    this.samples.push({ history, index, row: this.rowCount });
  }

  endChunk(now: number): void {
    const { rowCount } = this;
    if (rowCount === 0) return;
    const from = Math.max(this.earliest, now - LONGEST_SPREAD_MS);
    const to = Math.max(now, from + rowCount * SMALLEST_STEP_MS);
    const step = (to - from) / rowCount;
    for (const { history, index, row } of this.samples) {
      if (row > 0) history.setTime(index, to - step * (rowCount - row));
    }
    this.lastRowAt = to;
  }

  /** Makes every time so far final. No later row is spread back past `earliest`. */
  settle(earliest = this.earliest): void {
    for (const { history, index } of this.samples) {
      if (index === history.end - 1 && index >= history.start) {
        history.settledAt = history.timeAt(index);
      }
    }
    this.samples = [];
    this.rowCount = 0;
    this.earliest = Math.max(earliest, this.lastRowAt);
  }
}
