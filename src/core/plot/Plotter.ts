import type { Range } from '../numbers';
import type { Past } from '../readings/History';
import { isEmpty } from './measure';
import { approach, type Bounds, depthOf, rangeFor, sameRange } from './range';
import { Ribbon, type Ruling, type Strip, STRIP_WIDTH } from './Ribbon';
import { type Axis, type Surface, toPixel, ValueAxis } from './ValueAxis';

/** How far strips are stretched or squeezed while the range moves, and once it has come to rest. */
const MOVING_STRETCH = 1.25;
const RESTING_STRETCH = 1.04;
const REST_MS = 400;

/** All that is needed to show a plot at one moment, in screen dp. */
export interface Picture {
  axis: Axis;
  range: Range;
  strips: Strip[];
  /** The serial of the strip at zero, before the strips are moved. */
  origin: number;
  /** The strips are stretched downward from the plot's top, then shifted. */
  stretch: number;
  shiftX: number;
  shiftY: number;
  /** No line passes through the window. */
  empty: boolean;
  /** The range has more to do, even if the samples and the window stand still. */
  settling: boolean;
}

const NO_STRIPS: Strip[] = [];
const LOOKS = ['axis', 'strips', 'stretch', 'shiftX', 'shiftY', 'empty', 'settling'] as const;

const stretchOf = (drawn: Range, shown: Range) => (drawn.max - drawn.min) / (shown.max - shown.min);

/**
 * Turns samples into pictures. Scrolling, and small changes of range, only move the strips that are
 * already made, because Android paints the whole of an Svg again whenever any of it changes.
 */
export class Plotter {
  private readonly valueAxis: ValueAxis;
  private ribbon: Ribbon | undefined;
  private ruling: Ruling | undefined;
  private last: Picture | undefined;
  private drawnAt = 0;
  private rangeMovedAt = 0;

  constructor(
    private readonly surface: Surface,
    private readonly bounds: Bounds,
  ) {
    this.valueAxis = new ValueAxis(surface);
  }

  /** The `spanMs` up to `until`, as seen at `now`: the same object for as long as it looks the same. */
  draw(pasts: (Past | undefined)[], spanMs: number, until: number, now: number): Picture {
    const { last, surface } = this;
    const from = until - spanMs;
    const measured = this.ribbonFor(spanMs, last?.axis.gutter ?? 0);
    const extent = measured.follow(pasts, from, until);
    const empty = isEmpty(extent);
    const target = rangeFor(extent, this.bounds);
    const eases = last && !last.empty && !empty;
    const range = eases ? approach(last.range, target, now - this.drawnAt) : target;
    const still = last && sameRange(range, last.range);
    if (!still) this.rangeMovedAt = now;
    this.drawnAt = now;

    const axis = still ? last.axis : this.valueAxis.layOut(range);
    const ribbon = this.ribbonFor(spanMs, axis.gutter);
    if (ribbon !== measured) ribbon.follow(pasts, from, until);
    const resting = now - this.rangeMovedAt >= REST_MS;
    const ruling = this.rulingFor(range, resting ? RESTING_STRETCH : MOVING_STRETCH);
    const strips = empty ? NO_STRIPS : ribbon.strips(ruling);
    const scrolled = empty ? 0 : ribbon.origin * STRIP_WIDTH - from / ribbon.msPerDp;
    const picture: Picture = {
      axis,
      range,
      strips,
      origin: ribbon.origin,
      stretch: stretchOf(ruling.range, range),
      // Whole pixels keep the strips sharp, and the seams between them unseen.
      shiftX: toPixel(scrolled, surface.density),
      shiftY: depthOf(ruling.range.max, range, surface.h),
      empty,
      settling: !sameRange(range, target) || (!resting && !sameRange(range, ruling.range)),
    };
    this.last = still && LOOKS.every((key) => picture[key] === last[key]) ? last : picture;
    return this.last;
  }

  private ribbonFor(spanMs: number, gutter: number): Ribbon {
    const msPerDp = spanMs / (this.surface.w - gutter);
    if (this.ribbon?.msPerDp !== msPerDp) this.ribbon = new Ribbon(msPerDp, this.surface.h);
    return this.ribbon;
  }

  private rulingFor(range: Range, mostStretch: number): Ruling {
    if (this.ruling) {
      const { limits } = this.ruling;
      const stretch = stretchOf(this.ruling.range, range);
      const covered = range.min >= limits.min && range.max <= limits.max;
      if (covered && Math.max(stretch, 1 / stretch) <= mostStretch) return this.ruling;
    }
    const { yMin, yMax } = this.bounds;
    const span = range.max - range.min;
    this.ruling = {
      range,
      limits: { min: yMin ?? range.min - span, max: yMax ?? range.max + span },
    };
    return this.ruling;
  }
}
