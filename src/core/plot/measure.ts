import { clamp, type Range } from '../numbers';
import type { Past } from '../readings/History';
import type { Series } from '../readings/Series';

export interface Sample {
  time: number;
  value: number;
}

export interface Statistics extends Range {
  mean: number;
}

/** An extent that holds nothing yet. */
export const noExtent = (): Range => ({ min: Infinity, max: -Infinity });
export const isEmpty = ({ min, max }: Range) => min > max;

function widenToValues(extent: Range, values: Float64Array, from: number, to: number): void {
  let { min, max } = extent;
  for (let index = from; index < to; index += 1) {
    const value = values[index]!;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  extent.min = min;
  extent.max = max;
}

/** Takes in the height at `time` of the stretch of line that ends at point `index`, if any. */
function widenToCrossing(extent: Range, points: Series, index: number, time: number): void {
  const { times, values, length } = points;
  if (index === 0 || index === length) return;
  const share = (times[index]! - time) / (times[index]! - times[index - 1]!);
  const value = values[index]! + (values[index - 1]! - values[index]!) * share;
  if (value < extent.min) extent.min = value;
  if (value > extent.max) extent.max = value;
}

/** Less than any clock can tell apart: added to a time, it takes in the points at that time. */
const INSTANT_MS = 1e-4;

/** Widens `extent` to all of the line that lies between two times. */
export function widenToLine(extent: Range, points: Series, from: number, to: number): void {
  const first = points.indexAt(from);
  const end = points.indexAt(to + INSTANT_MS);
  widenToValues(extent, points.values, first, end);
  widenToCrossing(extent, points, first, from);
  widenToCrossing(extent, points, end, to);
}

/** Of the good samples between two times, or null if there are none. */
export function statisticsOf(past: Past, from: number, to: number): Statistics | null {
  const points = past.points();
  const first = points.indexAt(from);
  const end = points.indexAt(to + INSTANT_MS);
  const extent = noExtent();
  widenToValues(extent, points.values, first, end);
  if (isEmpty(extent)) return null;
  const { sum, count } = past.total(first, end);
  return { ...extent, mean: clamp(sum / count, extent.min, extent.max) };
}

/** The sample nearest to `time`. Where no line passes, it has to be within `reachMs`. */
export function sampleNear(points: Series, time: number, reachMs: number): Sample | null {
  const next = points.indexAt(time);
  const distance = (sample: Sample) => Math.abs(sample.time - time);
  const [nearest, other] = [next - 1, next]
    .filter((index) => index >= 0 && index < points.length)
    .map((index) => ({ time: points.times[index]!, value: points.values[index]! }))
    .filter(({ value }) => !Number.isNaN(value))
    .sort((a, b) => distance(a) - distance(b));
  return nearest && (other || distance(nearest) <= reachMs) ? nearest : null;
}
