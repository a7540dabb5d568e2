import { least } from 'd3-array';

import { BLOCK_SIZE } from './Block';
import { Burst } from './Burst';
import { History, type ReadonlyHistory } from './History';
import type { Received } from './Readings';
import { couldBeOnePass, RowGrouper } from './RowGrouper';

/** All plotted ids together keep at least this many samples. */
export const RECORDING_SAMPLES = 1_000_000;
/** Each plotted id keeps at least this many, however busy the others are. */
export const SAMPLES_PER_ID = 2000;

const firstRepeatIn = (line: Received[]) =>
  line.findIndex(({ id }, at) => line.findIndex((other) => other.id === id) < at);

/** The samples of every plotted id. When it is full, the oldest are dropped a block at a time. */
export class Recording {
  private readonly histories = new Map<string, History>();
  private plotted: ReadonlySet<string> = new Set();
  private readonly plotOrder = () => [...this.plotted];
  private readonly burst = new Burst();
  private rows = new RowGrouper(this.plotOrder);
  private sampleCount = 0;

  get lastSampleAt(): number {
    return this.burst.lastRowAt;
  }

  /** An id that is no longer plotted keeps what it has, so that undoing the edit brings it back. */
  setPlotted(ids: ReadonlySet<string>): void {
    this.burst.settle();
    this.plotted = ids;
    this.histories.forEach((history, id) => ids.has(id) || history.breakLine());
  }

  addChunk(lines: readonly (readonly Received[])[], now: number, endsMidLine: boolean): void {
    const { burst, rows } = this;
    rows.startChunk(now, endsMidLine);
    const plottedLines = lines
      .map((line) => line.filter(({ id }) => this.plotted.has(id)))
      .filter((line) => line.length > 0);
    if (plottedLines.length === 0) return;
    burst.startChunk(now);
    plottedLines.forEach((line, at) =>
      this.addLine(line, now, at === 0 && couldBeOnePass(plottedLines)),
    );
    burst.endChunk(now);
    this.dropOldest();
  }

  breakLine(id: string): void {
    this.histories.get(id)?.breakLine();
  }

  /** Nothing that comes after `now` is joined to what came before, by a line or in a row. */
  interrupt(now: number): void {
    this.burst.settle(now);
    this.rows = new RowGrouper(this.plotOrder, now);
    this.histories.forEach((history) => history.breakLine());
  }

  history(id: string): ReadonlyHistory | undefined {
    return this.histories.get(id);
  }

  snapshot(id: string, until: number): ReadonlyHistory | undefined {
    this.burst.settle();
    return this.histories.get(id)?.snapshot(until);
  }

  clear(id: string): void {
    this.sampleCount -= this.histories.get(id)?.sampleCount ?? 0;
    this.histories.delete(id);
  }

  private addLine(line: Received[], now: number, leadsChunk: boolean): void {
    // A row holds one sample of each id, so a line that repeats an id goes on in the next row.
    const repeatAt = line.length > 1 ? firstRepeatIn(line) : -1;
    const rest = repeatAt < 0 ? null : line.splice(repeatAt);
    if (this.rows.addLine(line, now, leadsChunk)) this.burst.startRow();
    for (const { id, value } of line) {
      if (!this.histories.has(id)) this.histories.set(id, new History());
      this.burst.add(this.histories.get(id)!, value);
    }
    this.sampleCount += line.length;
    if (rest) this.addLine(rest, now, false);
  }

  private dropOldest(): void {
    while (this.sampleCount >= RECORDING_SAMPLES + BLOCK_SIZE) {
      const droppable = [...this.histories].flatMap(([id, history]) => {
        const block = history.oldestBlock;
        if (!block) return [];
        const count = block.length - block.breaks;
        if (this.plotted.has(id) && history.sampleCount - count < SAMPLES_PER_ID) return [];
        return { history, count, endsAt: block.times[block.length - 1] };
      });
      const oldest = least(droppable, ({ endsAt }) => endsAt);
      if (!oldest) return;
      oldest.history.dropOldestBlock();
      this.sampleCount -= oldest.count;
    }
  }
}
