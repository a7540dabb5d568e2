import { bisectLeft } from 'd3-array';

import { Block, BLOCK_SIZE, type Extremes, noTotals, type Totals, type Transform } from './Block';

/**
 * Every sample of one plotted id, in time order. A sample keeps its index for as long as it is
 * held. A NaN value is a failed reading or, if it has the time of the sample before it, a break.
 */
export class History {
  /** It changes whenever the samples do. */
  revision = 0;
  /** Samples up to this time are final. Later ones move if their burst turns out to have more. */
  settledAt = -Infinity;
  /** The index of the oldest sample, and the index after the newest. */
  start = 0;
  end = 0;
  /** Failed readings are counted, and breaks are not. */
  sampleCount = 0;

  private blocks: Block[] = [];
  private broken = false;

  /** Returns the new sample's index. */
  append(time: number, value: number): number {
    if (this.broken && this.end > this.start) this.push(this.timeAt(this.end - 1), NaN).breaks += 1;
    this.broken = false;
    this.push(time, value);
    this.sampleCount += 1;
    return this.end - 1;
  }

  /** No line will join the newest sample to the next one. */
  breakLine(): void {
    this.broken = true;
  }

  setTime(index: number, time: number): void {
    this.blockOf(index).times[index % BLOCK_SIZE] = time;
    this.revision += 1;
  }

  /** The block that `dropOldestBlock` would drop. */
  get oldestBlock(): Block | undefined {
    return this.blocks[0];
  }

  dropOldestBlock(): void {
    const { length, breaks } = this.blocks.shift()!;
    this.start += BLOCK_SIZE;
    this.end = Math.max(this.start, this.end);
    this.sampleCount -= length - breaks;
    this.revision += 1;
  }

  /** What is held up to a time, whatever is added or dropped later. The samples are not copied. */
  snapshot(until = Infinity): ReadonlyHistory {
    const own = { blocks: [...this.blocks], end: this.indexAfter(until) };
    return Object.assign(new History(), this, own);
  }

  timeAt(index: number): number {
    return this.blocks[((index - this.start) / BLOCK_SIZE) | 0]!.times[index % BLOCK_SIZE]!;
  }

  valueAt(index: number): number {
    return this.blocks[((index - this.start) / BLOCK_SIZE) | 0]!.values[index % BLOCK_SIZE]!;
  }

  /** The index of the first sample at or after `time`, or `end` if there is none. */
  indexAt(time: number): number {
    const { blocks, start, end } = this;
    if (start === end || this.timeAt(end - 1) < time) return end;
    let low = 0;
    let high = end - start;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (blocks[(middle / BLOCK_SIZE) | 0]!.times[middle % BLOCK_SIZE]! < time) low = middle + 1;
      else high = middle;
    }
    return start + low;
  }

  /** The index of the first sample after `time`, or `end` if there is none. */
  indexAfter(time: number): number {
    let index = this.indexAt(time);
    while (index < this.end && this.timeAt(index) === time) index += 1;
    return index;
  }

  /** Finds the extremes from index `from` on. The search ends at index `to` or the time `before`. */
  extremes(from: number, to: number, before: number): Extremes & { end: number } {
    const found = { min: Infinity, max: -Infinity, minAt: from, maxAt: from, end: from };
    while (found.end < to) {
      const block = this.blockOf(found.end);
      const limit = Math.min(BLOCK_SIZE, to - block.start);
      const stop = block.findExtremes(found, found.end - block.start, limit, before);
      found.end = block.start + stop;
      if (stop < BLOCK_SIZE) break;
    }
    return found;
  }

  /** The index at which the first gap from index `from` up to `to` starts, or else Infinity. */
  nextGap(from: number, to: number): number {
    for (let index = from; index < to; index += BLOCK_SIZE - (index % BLOCK_SIZE)) {
      const { gapStarts } = this.blockOf(index);
      const gap = gapStarts[bisectLeft(gapStarts, from)];
      if (gap !== undefined) return gap < to ? gap : Infinity;
    }
    return Infinity;
  }

  /** Totals the good samples from index `from` up to `to`, after any `transform`. */
  totals(from: number, to: number, transform?: Transform): Totals {
    let { min, max, sum, count } = noTotals();
    for (let index = from; index < to; index += BLOCK_SIZE - (index % BLOCK_SIZE)) {
      const block = this.blockOf(index);
      const limit = Math.min(BLOCK_SIZE, to - block.start);
      const part = block.totals(index - block.start, limit, transform);
      if (part.min < min) min = part.min;
      if (part.max > max) max = part.max;
      sum += part.sum;
      count += part.count;
    }
    return { min, max, sum, count };
  }

  private push(time: number, value: number): Block {
    if (this.end % BLOCK_SIZE === 0) this.blocks.push(new Block(this.end));
    const block = this.blockOf(this.end);
    block.append(time, value);
    this.end += 1;
    this.revision += 1;
    return block;
  }

  private blockOf(index: number): Block {
    return this.blocks[((index - this.start) / BLOCK_SIZE) | 0]!;
  }
}

export type ReadonlyHistory = Readonly<
  Omit<
    History,
    'append' | 'breakLine' | 'setTime' | 'sampleCount' | 'oldestBlock' | 'dropOldestBlock'
  >
>;
