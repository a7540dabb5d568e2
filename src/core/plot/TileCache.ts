import { clamp, type Range } from '../numbers';
import type { ReadonlyHistory } from '../readings/History';
import { DownsampledLine } from './DownsampledLine';
import { noExtent, widenToLine } from './extent';
import { pathOf, UNITS_PER_DP } from './path';
import { valueToY } from './range';
import { sameItems } from './surface';

// These are in dp.
export const COLUMN_WIDTH = 2;
export const TILE_WIDTH = 48;
/** How far a stroke or a dot reaches from its point, rounded up to whole columns. */
const BLEED = 4;
/** A tile's height grows by this much at a time. */
const HEIGHT_STEP = 16;

/** Positions start again from zero after this many tiles, since a phone lays out in 32-bit floats. */
const TILES_PER_ORIGIN = 256;

/** A narrow piece of the plot, no taller than what it holds, with a path for each line. */
export interface Tile {
  serial: number;
  top: number;
  height: number;
  paths: string[];
}

/** The vertical scale that tiles are drawn at, and the values beyond which they are cut off. */
export interface YScale {
  range: Range;
  limits: Range;
}

/**
 * The lines of one axis at one time scale, cut into tiles that are counted from time zero. A tile is
 * made once, and stays the same object until new samples fall in it or the vertical scale changes.
 */
export class TileCache {
  private readonly lines: DownsampledLine[] = [];
  private readonly tileMs: number;
  private readonly bleedMs: number;
  private yScale: YScale | undefined;
  /** It starts at the tile `cachedFirst`, and holds null where there is nothing to draw. */
  private cached: (Tile | null)[] = [];
  private cachedFirst = 0;
  private shown: Tile[] = [];
  private first = 0;
  private last = 0;
  private changedFrom = Infinity;
  /** The middle of the view is measured once for each tile, so an update measures only the ends. */
  private middle = { from: NaN, to: NaN, extent: noExtent() };

  constructor(
    readonly msPerDp: number,
    private readonly height: number,
  ) {
    this.tileMs = TILE_WIDTH * msPerDp;
    this.bleedMs = BLEED * msPerDp;
  }

  /** The serial of the tile whose left edge is at zero. */
  get origin(): number {
    return Math.floor(this.first / TILES_PER_ORIGIN) * TILES_PER_ORIGIN;
  }

  /** Moves to the times `from` to `to`, and returns the extent of the lines there. */
  update(histories: (ReadonlyHistory | undefined)[], from: number, to: number): Range {
    const { tileMs, bleedMs } = this;
    this.first = Math.floor(from / tileMs);
    this.last = Math.floor((to + bleedMs) / tileMs);
    const start = this.first * tileMs - bleedMs;
    const end = (this.last + 1) * tileMs + bleedMs;
    let changedFrom = Infinity;
    histories.forEach((history, index) => {
      const line = (this.lines[index] ??= new DownsampledLine(COLUMN_WIDTH * this.msPerDp));
      changedFrom = Math.min(changedFrom, line.update(history, start, end));
    });
    this.changedFrom = Math.min(this.changedFrom, changedFrom);
    return this.extentOf(from, to, changedFrom);
  }

  /** The extent of each line by itself. */
  lineExtents(from: number, to: number): Range[] {
    return this.lines.map(({ points }) => widenToLine(noExtent(), points, from, to));
  }

  /** The tiles in view. It is the same array for as long as they are the same. */
  tiles(yScale: YScale): Tile[] {
    const changedFrom = yScale === this.yScale ? this.changedFrom : -Infinity;
    const firstChanged = Math.floor((changedFrom - this.bleedMs) / this.tileMs);
    const tiles: (Tile | null)[] = [];
    for (let serial = this.first; serial <= this.last; serial += 1) {
      const old = this.cached[serial - this.cachedFirst];
      const outdated = old === undefined || serial >= firstChanged;
      tiles.push(outdated ? this.makeTile(serial, yScale, old) : old);
    }
    this.cached = tiles;
    this.cachedFirst = this.first;
    this.yScale = yScale;
    this.changedFrom = Infinity;
    const shown = tiles.filter((tile) => tile !== null);
    if (!sameItems(shown, this.shown)) this.shown = shown;
    return this.shown;
  }

  private extentOf(from: number, to: number, changedFrom: number): Range {
    const start = Math.min(to, (this.first + 1) * this.tileMs);
    const end = clamp(changedFrom, start, to);
    if (start !== this.middle.from || end < this.middle.to || changedFrom < start) {
      this.middle = { from: start, to: end, extent: this.widen(noExtent(), start, end) };
    }
    return this.widen(this.widen({ ...this.middle.extent }, from, start), this.middle.to, to);
  }

  private widen(extent: Range, from: number, to: number): Range {
    this.lines.forEach(({ points }) => widenToLine(extent, points, from, to));
    return extent;
  }

  private makeTile(serial: number, { range, limits }: YScale, old?: Tile | null): Tile | null {
    const leftTime = serial * this.tileMs;
    const from = leftTime - this.bleedMs;
    const to = leftTime + this.tileMs + this.bleedMs;
    const extent = this.widen(noExtent(), from, to);
    const min = Math.max(extent.min, limits.min);
    const max = Math.min(extent.max, limits.max);
    if (min > max) return null;

    const top = Math.floor((valueToY(max, range, this.height) - BLEED) / HEIGHT_STEP) * HEIGHT_STEP;
    const height =
      Math.ceil((valueToY(min, range, this.height) + BLEED - top) / HEIGHT_STEP) * HEIGHT_STEP;
    const projection = {
      leftTime,
      unitsPerMs: UNITS_PER_DP / this.msPerDp,
      topValue: range.max,
      unitsPerValue: (UNITS_PER_DP * this.height) / (range.max - range.min),
    };
    const paths = this.lines.map(({ points }) => pathOf(points, from, to, projection));
    const same = old?.top === top && old.height === height && sameItems(paths, old.paths);
    return same ? old : { serial, top, height, paths };
  }
}
