import type { Range } from '../numbers';
import type { Points } from './Points';

/** It is too short for any clock. Added to a time, it takes in the points at that time. */
const INSTANT_MS = 1e-4;

/** An extent that holds nothing yet. */
export const noExtent = (): Range => ({ min: Infinity, max: -Infinity });
export const isEmpty = ({ min, max }: Range) => min > max;

/** Takes in the height at `time` of the piece of line that ends at point `index`, if any. */
function widenToCrossing(extent: Range, points: Points, index: number, time: number): void {
  const { times, values } = points;
  if (index === 0 || index === points.length) return;
  const share = (times[index]! - time) / (times[index]! - times[index - 1]!);
  const value = values[index]! + (values[index - 1]! - values[index]!) * (share < 1 ? share : 1);
  if (value < extent.min) extent.min = value;
  if (value > extent.max) extent.max = value;
}

/** Widens `extent` to all of the line that lies between two times, and returns it. */
export function widenToLine(extent: Range, points: Points, from: number, to: number): Range {
  const { values } = points;
  const first = points.indexAt(from);
  const end = points.indexAt(to + INSTANT_MS);
  let { min, max } = extent;
  for (let index = first; index < end; index += 1) {
    const value = values[index]!;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  extent.min = min;
  extent.max = max;
  widenToCrossing(extent, points, first, from);
  widenToCrossing(extent, points, end, to);
  return extent;
}
