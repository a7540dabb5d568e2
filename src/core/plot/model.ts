import { type Conversion, conversionOf, type Linear } from '../expression/conversion';
import type { PropsOf } from '../panel/itemSchema';
import { boundsOf, linesOf, type PlotLine, shownNameOf } from '../panel/plotLines';
import type { Readings } from '../readings/Readings';
import type { Bounds } from './range';

export interface Line extends PlotLine {
  conversion: Conversion;
  hidden: boolean;
}

/** A value axis, with the visible lines that are read on it. */
export interface AxisModel {
  side: PlotLine['axis'];
  lines: Line[];
  bounds: Bounds;
  /** It turns the device's values into the numbers on the axis. */
  linear: Linear;
  title: string;
}

/** What a plot shows. */
export interface PlotModel {
  readings: Readings;
  windowMs: number;
  lines: Line[];
  visibleLines: Line[];
  /** There are one or two. The first has the grid. */
  axes: AxisModel[];
  /** There are lines on both sides, counting the hidden ones. */
  twoSided: boolean;
  /** The ids whose new samples change it. A paused plot has none. */
  liveIds: readonly string[];
}

const UNCHANGED: Linear = { slope: 1, offset: 0 };

export const toggleName = ({ name, hidden }: Line) => `${hidden ? 'Show' : 'Hide'} ${name}`;

/** An axis is in its lines' units if they share one linear readout, and otherwise in the device's. */
function unitsOf(lines: Line[]): Pick<AxisModel, 'linear' | 'title'> {
  const conversions = lines.map(({ conversion }) => conversion);
  const { linear, unit } = conversions[0] ?? { linear: UNCHANGED, unit: '' };
  const isShared = ({ linear: other }: Conversion) =>
    other?.slope === linear?.slope && other?.offset === linear?.offset;
  if (!linear || !conversions.every(isShared)) return { linear: UNCHANGED, title: 'raw' };
  return { linear, title: conversions.every((other) => other.unit === unit) ? unit : '' };
}

export function plotModelOf(
  props: PropsOf<'plot'>,
  readings: Readings,
  hiddenIds: readonly string[] = [],
): PlotModel {
  const lines = linesOf(props).map((line) => ({
    ...line,
    name: shownNameOf(line),
    conversion: conversionOf(line.labelExpr),
    hidden: hiddenIds.includes(line.id),
  }));
  const visibleLines = lines.filter(({ hidden }) => !hidden);
  const axisOn = (side: AxisModel['side']): AxisModel => {
    const own = visibleLines.filter(({ axis }) => axis === side);
    return { side, bounds: boundsOf(props, side), lines: own, ...unitsOf(own) };
  };
  const left = axisOn('left');
  const used = [left, axisOn('right')].filter((axis) => axis.lines.length > 0);
  return {
    readings,
    windowMs: props.windowSec * 1000,
    lines,
    visibleLines,
    axes: used.length > 0 ? used : [left],
    twoSided: new Set(lines.map(({ axis }) => axis)).size > 1,
    liveIds: readings.live ? props.listenIds : [],
  };
}
