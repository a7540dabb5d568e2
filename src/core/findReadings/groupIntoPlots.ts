import { max } from 'd3-array';

import { LIMITS } from '../panel/limits';
import type { FoundReading } from './findReadings';

/** The readings of one plot, by the axis that they use. */
export interface PlotGroup {
  left: FoundReading[];
  right: FoundReading[];
}

/** Beside a reading this many times larger, a line looks flat. */
const FLAT_RATIO = 10;

const magnitudeOf = ({ values }: FoundReading) => max(values, Math.abs) ?? 0;

/** `Accel X` and `Accel Y` are parts of one measurement, and so are `ax` and `ay`. */
const vectorOf = ({ name }: FoundReading) =>
  /^(.{0,2}|.*[ _]|.*[a-z](?=[XYZ]))[xyzXYZ]$/.exec(name)?.[1];

function shareAxis(a: FoundReading, b: FoundReading): boolean {
  if (vectorOf(a) !== undefined || vectorOf(b) !== undefined) return vectorOf(a) === vectorOf(b);
  if (a.unit !== b.unit) return false;
  const [small = 0, large = 0] = [magnitudeOf(a), magnitudeOf(b)].sort((x, y) => x - y);
  return large <= (small || 1) * FLAT_RATIO;
}

/** Puts readings of one unit and size on one axis, and up to two axes on a plot. */
export function groupIntoPlots(readings: FoundReading[]): PlotGroup[] {
  const axes: FoundReading[][] = [];
  for (const reading of readings) {
    const axis = axes.find(
      (others) =>
        others.length < LIMITS.plotLines && others.every((other) => shareAxis(reading, other)),
    );
    if (axis) axis.push(reading);
    else axes.push([reading]);
  }
  const plots: PlotGroup[] = [];
  for (const axis of axes) {
    const plot = plots.find(
      ({ left, right }) => right.length === 0 && left.length + axis.length <= LIMITS.plotLines,
    );
    if (plot) plot.right = axis;
    else plots.push({ left: axis, right: [] });
  }
  return plots;
}
