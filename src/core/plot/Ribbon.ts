import { clamp, type Range } from '../numbers';
import type { Past } from '../readings/History';
import { noExtent, widenToLine } from './measure';
import { pathOf, UNITS_PER_DP } from './path';
import { depthOf } from './range';
import { Trace } from './Trace';
import { sameItems } from './ValueAxis';

// All in dp.
export const COLUMN_WIDTH = 2;
export const STRIP_WIDTH = 48;
/** How far a stroke or a dot reaches from its point, in whole columns. */
const BLEED = 4;
/** A strip's height grows by this much at a time. */
const HEIGHT_STEP = 16;
/** Places are counted afresh every so many strips, since a phone lays out in 32-bit floats. */
const STRIPS_IN_LAP = 256;

/** A narrow piece of the plot, no taller than what it holds, with a path for each line. */
export interface Strip {
  serial: number;
  top: number;
  height: number;
  paths: string[];
}

/** The vertical scale of strips, and the values beyond which they are cut off. */
export interface Ruling {
  range: Range;
  limits: Range;
}

/**
 * A plot's lines on an endless ribbon at one time scale, cut into strips that are counted from time
 * zero. A strip is made once and stays the same object until samples land in it or the ruling changes.
 */
export class Ribbon {
  private readonly traces: Trace[] = [];
  private readonly stripMs: number;
  private readonly bleedMs: number;
  private ruling: Ruling | undefined;
  /** From the strip `first` on; null where there is nothing to draw. */
  private made: (Strip | null)[] = [];
  private shown: Strip[] = [];
  private madeFirst = 0;
  private first = 0;
  private last = 0;
  private staleFrom = Infinity;
  /** The part of the view that is measured once a strip, so that an update measures only its ends. */
  private middle = { from: NaN, to: NaN, extent: noExtent() };

  constructor(
    readonly msPerDp: number,
    private readonly height: number,
  ) {
    this.stripMs = STRIP_WIDTH * msPerDp;
    this.bleedMs = BLEED * msPerDp;
  }

  /** The serial of the strip whose left edge is at zero. */
  get origin(): number {
    return Math.floor(this.first / STRIPS_IN_LAP) * STRIPS_IN_LAP;
  }

  /** Moves to the times `from` to `to`, and returns the extent of the lines there. */
  follow(pasts: (Past | undefined)[], from: number, to: number): Range {
    const { stripMs, bleedMs } = this;
    this.first = Math.floor(from / stripMs);
    this.last = Math.floor((to + bleedMs) / stripMs);
    const start = this.first * stripMs - bleedMs;
    const end = (this.last + 1) * stripMs + bleedMs;
    let changedFrom = Infinity;
    pasts.forEach((past, line) => {
      const trace = (this.traces[line] ??= new Trace(COLUMN_WIDTH * this.msPerDp));
      changedFrom = Math.min(changedFrom, trace.follow(past, start, end));
    });
    this.staleFrom = Math.min(this.staleFrom, changedFrom);
    return this.extentOf(from, to, changedFrom);
  }

  /** The strips in view: the same array for as long as they are the same. */
  strips(ruling: Ruling): Strip[] {
    const staleFrom = ruling === this.ruling ? this.staleFrom : -Infinity;
    const firstStale = Math.floor((staleFrom - this.bleedMs) / this.stripMs);
    const made: (Strip | null)[] = [];
    for (let serial = this.first; serial <= this.last; serial += 1) {
      const old = this.made[serial - this.madeFirst];
      made.push(old === undefined || serial >= firstStale ? this.cut(serial, ruling, old) : old);
    }
    this.made = made;
    this.madeFirst = this.first;
    this.ruling = ruling;
    this.staleFrom = Infinity;
    const shown = made.filter((strip) => strip !== null);
    if (!sameItems(shown, this.shown)) this.shown = shown;
    return this.shown;
  }

  private extentOf(from: number, to: number, changedFrom: number): Range {
    const start = Math.min(to, (this.first + 1) * this.stripMs);
    const end = clamp(changedFrom, start, to);
    if (start !== this.middle.from || end < this.middle.to || changedFrom < start) {
      this.middle = { from: start, to: end, extent: this.widen(noExtent(), start, end) };
    }
    return this.widen(this.widen({ ...this.middle.extent }, from, start), this.middle.to, to);
  }

  private widen(extent: Range, from: number, to: number): Range {
    this.traces.forEach(({ points }) => widenToLine(extent, points, from, to));
    return extent;
  }

  private cut(serial: number, { range, limits }: Ruling, old?: Strip | null): Strip | null {
    const leftTime = serial * this.stripMs;
    const from = leftTime - this.bleedMs;
    const to = leftTime + this.stripMs + this.bleedMs;
    const extent = this.widen(noExtent(), from, to);
    const min = Math.max(extent.min, limits.min);
    const max = Math.min(extent.max, limits.max);
    if (min > max) return null;

    const top = Math.floor((depthOf(max, range, this.height) - BLEED) / HEIGHT_STEP) * HEIGHT_STEP;
    const height =
      Math.ceil((depthOf(min, range, this.height) + BLEED - top) / HEIGHT_STEP) * HEIGHT_STEP;
    const projection = {
      leftTime,
      unitsPerMs: UNITS_PER_DP / this.msPerDp,
      topValue: range.max,
      unitsPerValue: (UNITS_PER_DP * this.height) / (range.max - range.min),
    };
    const paths = this.traces.map(({ points }) => pathOf(points, from, to, projection));
    const same = old?.top === top && old.height === height && sameItems(paths, old.paths);
    return same ? old : { serial, top, height, paths };
  }
}
