import type { Conversion } from '../expression/conversion';
import type { Range } from '../numbers';

export const BLOCK_SIZE = 1024;
/** The index covers groups of 8, 16, 32 and so on up to a whole block. */
const SMALLEST_GROUP = 8;
const GROUPS = (BLOCK_SIZE / SMALLEST_GROUP) * 2;

/** The lowest and highest value that a search has found so far, and their indices. */
export interface Extremes extends Range {
  minAt: number;
  maxAt: number;
}

export interface Totals extends Range {
  sum: number;
  count: number;
}

export type Transform = Pick<Conversion, 'source' | 'formula'>;

export const noTotals = (): Totals => ({ min: Infinity, max: -Infinity, sum: 0, count: 0 });

/** A run of one id's samples, with an index of their extremes. A NaN value is a gap. */
export class Block {
  readonly times = new Float64Array(BLOCK_SIZE);
  readonly values = new Float64Array(BLOCK_SIZE);
  /** The index of each NaN that doesn't follow another. */
  readonly gapStarts: number[] = [];
  length = 0;
  /** How many of the entries only break the line, and so are not samples. */
  breaks = 0;

  /**
   * A binary tree, in which group `n` has the halves `2n` and `2n + 1`. Each group takes two
   * entries: the offsets of its lowest and its highest value.
   */
  private readonly tree = new Uint16Array(GROUPS * 2);
  private rawTotals: Totals | undefined;
  private transformed: { source: string; totals: Totals } | undefined;

  /** `start` is the index of its first sample within the history. */
  constructor(readonly start: number) {}

  append(time: number, value: number): void {
    const offset = this.length++;
    this.times[offset] = time;
    this.values[offset] = value;
    if (Number.isNaN(value) && !Number.isNaN(this.values[offset - 1])) {
      this.gapStarts.push(this.start + offset);
    }
    if (this.length % SMALLEST_GROUP === 0) this.indexLastGroup();
    if (this.length === BLOCK_SIZE) this.rawTotals = this.sum(0, BLOCK_SIZE);
  }

  /**
   * Widens `found` to the samples from `offset` on, stopping at the offset `limit` or the time
   * `before`. Returns the offset at which it stopped.
   */
  findExtremes(found: Extremes, offset: number, limit: number, before: number): number {
    const { times, values, tree, start } = this;
    while (offset < limit && times[offset]! < before) {
      // The largest group that starts here has the size of the offset's lowest bit.
      let size = offset & -offset || BLOCK_SIZE;
      while (size >= SMALLEST_GROUP) {
        if (offset + size <= limit && times[offset + size - 1]! < before) break;
        size >>= 1;
      }
      let minAt = offset;
      let maxAt = offset;
      if (size < SMALLEST_GROUP) offset += 1;
      else {
        const entry = ((BLOCK_SIZE + offset) / size) * 2;
        minAt = tree[entry]!;
        maxAt = tree[entry + 1]!;
        offset += size;
      }
      if (values[minAt]! < found.min) {
        found.min = values[minAt]!;
        found.minAt = start + minAt;
      }
      if (values[maxAt]! >= found.max) {
        found.max = values[maxAt]!;
        found.maxAt = start + maxAt;
      }
    }
    return offset;
  }

  /** Totals the good samples between two offsets. A whole block's totals are worked out once. */
  totals(from: number, to: number, transform?: Transform): Totals {
    if (to - from < BLOCK_SIZE) return this.sum(from, to, transform);
    if (!transform) return this.rawTotals!;
    if (this.transformed?.source !== transform.source) {
      this.transformed = { source: transform.source, totals: this.sum(from, to, transform) };
    }
    return this.transformed.totals;
  }

  private sum(from: number, to: number, transform?: Transform): Totals {
    const { values } = this;
    let { min, max, sum, count } = noTotals();
    for (let offset = from; offset < to; offset += 1) {
      const value = transform ? transform.formula(values[offset]!) : values[offset]!;
      if (!(value > -Infinity && value < Infinity)) continue;
      if (value < min) min = value;
      if (value > max) max = value;
      sum += value;
      count += 1;
    }
    return { min, max, sum, count };
  }

  /** Indexes the smallest group that has just been filled, and each larger one that it completes. */
  private indexLastGroup(): void {
    const { values, tree, length } = this;
    let minAt = length - 1;
    let maxAt = minAt;
    const includeEarlier = (low: number, high: number) => {
      if (values[low]! <= values[minAt]! || Number.isNaN(values[minAt])) minAt = low;
      if (values[high]! > values[maxAt]! || Number.isNaN(values[maxAt])) maxAt = high;
    };
    for (let offset = length - 2; offset >= length - SMALLEST_GROUP; offset -= 1) {
      includeEarlier(offset, offset);
    }
    for (let group = (BLOCK_SIZE + length) / SMALLEST_GROUP - 1; ; group >>= 1) {
      tree[group * 2] = minAt;
      tree[group * 2 + 1] = maxAt;
      if (group === 1 || group % 2 === 0) return;
      includeEarlier(tree[group * 2 - 2]!, tree[group * 2 - 1]!);
    }
  }
}
