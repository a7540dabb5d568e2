import type { Range } from '../numbers';
import type { Readings, TimeRange } from '../readings/Readings';
import { isEmpty, noExtent } from './extent';
import type { AxisModel, Line } from './model';
import { approach, mapRange, rangeFor, sameRange, valueToY } from './range';
import { sameItems, type Surface, toPixel } from './surface';
import { type Tile, TILE_WIDTH, TileCache, type YScale } from './TileCache';
import { type AxisLayout, ValueAxis } from './ValueAxis';

/** How far tiles are stretched or squeezed while the range moves, and after it has stopped. */
const MOVING_STRETCH = 1.25;
const RESTING_STRETCH = 1.04;
const REST_MS = 400;
const NONE: never[] = [];

/** One axis and its lines at one moment, in screen dp. */
export interface Layer {
  axis: AxisLayout;
  /** It is in the device's units. */
  range: Range;
  tiles: Tile[];
  /** The serial of the tile at zero, before the tiles are moved. */
  origin: number;
  /** The tiles are stretched downward from the plot's top, and then shifted. */
  stretch: number;
  shiftX: number;
  shiftY: number;
  /** The lines that go past a fixed bound at each edge. */
  aboveTop: Line[];
  belowBottom: Line[];
  /** No line passes through the view. */
  empty: boolean;
  /** The range will change again, even if the samples and the view don't. */
  settling: boolean;
}

/** A readout that falls as its value rises turns the lines over, so that the axis counts upward. */
const isInverted = ({ linear }: AxisModel) => linear.slope < 0;

/** How far below the plot's top a value of `axis` is drawn. */
export function screenYOf(value: number, axis: AxisModel, range: Range, height: number): number {
  const y = valueToY(value, range, height);
  return isInverted(axis) ? height - y : y;
}

/** An axis with nothing on it lies beside its fixed bounds, or else around zero in its own units. */
function emptyRangeOf({ bounds, linear }: AxisModel): Range {
  const range = rangeFor(noExtent(), bounds);
  if (bounds.min !== null || bounds.max !== null) return range;
  return mapRange(range, (shown) => (shown - linear.offset) / linear.slope);
}

const stretchOf = (drawn: Range, shown: Range) => (drawn.max - drawn.min) / (shown.max - shown.min);

/**
 * Draws the lines of one axis. Scrolling and small changes of range only move the tiles that are
 * already made, because Android paints the whole of an Svg again whenever any of it changes.
 */
export class AxisPlotter {
  private readonly valueAxis: ValueAxis;
  private cache: TileCache | undefined;
  private yScale: YScale | undefined;
  private extent = noExtent();
  private range = noExtent();
  private target: Range;
  private axis: AxisLayout = { gutter: 0, title: '', ticks: [] };
  private overMax: Line[] = NONE;
  private underMin: Line[] = NONE;
  private measuredAt = 0;
  private rangeMovedAt = 0;

  constructor(
    private readonly surface: Surface,
    private readonly model: AxisModel,
    private readonly readings: Readings,
    widestGutter: number,
  ) {
    this.valueAxis = new ValueAxis(surface, model, widestGutter);
    this.target = emptyRangeOf(model);
  }

  /** Fits the range to the lines in `times`, and returns the width that the axis then needs. */
  measure(times: TimeRange, msPerDp: number, now: number): number {
    const extent = this.updateCache(times, msPerDp);
    const eases = !isEmpty(this.extent) && !isEmpty(extent);
    this.extent = extent;
    // When the lines scroll out of view, the axis stays as it was.
    if (!isEmpty(extent)) this.target = rangeFor(extent, this.model.bounds);
    const range = eases ? approach(this.range, this.target, now - this.measuredAt) : this.target;
    this.measuredAt = now;
    if (!sameRange(range, this.range)) {
      this.range = range;
      this.rangeMovedAt = now;
      this.axis = this.valueAxis.layOut(range);
    }
    return this.axis.gutter;
  }

  /** Draws what was just measured. `msPerDp` differs from then if a gutter has changed. */
  draw(times: TimeRange, msPerDp: number): Layer {
    if (this.cache?.msPerDp !== msPerDp) this.updateCache(times, msPerDp);
    const { range, model, surface } = this;
    const cache = this.cache!;
    const empty = isEmpty(this.extent);
    const resting = this.measuredAt - this.rangeMovedAt >= REST_MS;
    const yScale = this.yScaleFor(resting ? RESTING_STRETCH : MOVING_STRETCH);
    const inverted = isInverted(model);
    this.findOverflows(cache, times);
    return {
      axis: this.axis,
      range,
      tiles: empty ? NONE : cache.tiles(yScale),
      origin: cache.origin,
      stretch: stretchOf(yScale.range, range) * (inverted ? -1 : 1),
      // Whole pixels keep the tiles sharp, and hide the seams between them.
      shiftX: toPixel(cache.origin * TILE_WIDTH - times.from / msPerDp, surface.density),
      shiftY: screenYOf(yScale.range.max, model, range, surface.h),
      aboveTop: inverted ? this.underMin : this.overMax,
      belowBottom: inverted ? this.overMax : this.underMin,
      empty,
      settling: !sameRange(range, this.target) || (!resting && !sameRange(range, yScale.range)),
    };
  }

  private updateCache({ from, to }: TimeRange, msPerDp: number): Range {
    if (this.cache?.msPerDp !== msPerDp) this.cache = new TileCache(msPerDp, this.surface.h);
    const histories = this.model.lines.map(({ id }) => this.readings.history(id));
    return this.cache.update(histories, from, to);
  }

  private findOverflows(cache: TileCache, { from, to }: TimeRange): void {
    const { extent, range } = this;
    if (extent.min >= range.min && extent.max <= range.max) {
      this.overMax = this.underMin = NONE;
      return;
    }
    const extents = cache.lineExtents(from, to);
    const overMax = this.model.lines.filter((_, index) => extents[index]!.max > range.max);
    const underMin = this.model.lines.filter((_, index) => extents[index]!.min < range.min);
    if (!sameItems(overMax, this.overMax)) this.overMax = overMax;
    if (!sameItems(underMin, this.underMin)) this.underMin = underMin;
  }

  private yScaleFor(mostStretch: number): YScale {
    const { range } = this;
    if (this.yScale) {
      const { limits } = this.yScale;
      const stretch = stretchOf(this.yScale.range, range);
      const covered = range.min >= limits.min && range.max <= limits.max;
      if (covered && Math.max(stretch, 1 / stretch) <= mostStretch) return this.yScale;
    }
    const { min, max } = this.model.bounds;
    const span = range.max - range.min;
    this.yScale = { range, limits: { min: min ?? range.min - span, max: max ?? range.max + span } };
    return this.yScale;
  }
}
