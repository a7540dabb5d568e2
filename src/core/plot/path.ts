import type { Points } from './Points';

/** Paths are written in whole quarters of a dp, which print and parse faster than decimals. */
export const UNITS_PER_DP = 4;
/** Far enough outside any plot for a line to leave at its true slope, yet safe as a 32-bit float. */
const FAR = 1_000_000;
/** A small ring with a bar across it, which the line's own stroke turns into a solid dot. */
export const DOT = 'm-7 0a7 7 0 1 0 14 0a7 7 0 1 0 -14 0h14';

/** From a time and a value to path units. */
export interface Projection {
  leftTime: number;
  unitsPerMs: number;
  topValue: number;
  unitsPerValue: number;
}

/** The SVG path of all of the line between two times. A point with no neighbour is a dot. */
export function pathOf(points: Points, from: number, to: number, projection: Projection): string {
  const { times, values } = points;
  const { leftTime, unitsPerMs, topValue, unitsPerValue } = projection;
  const { round } = Math;
  const inside = points.indexAt(from);
  const beyond = points.indexAt(to);
  const end = Math.min(points.length, beyond + 1);
  let path = '';
  let joined = false;
  for (let index = Math.max(0, inside - 1); index < end; index += 1) {
    let depth = (topValue - values[index]!) * unitsPerValue;
    if (depth !== depth) {
      joined = false;
      continue;
    }
    let x = round((times[index]! - leftTime) * unitsPerMs);
    if (x < -FAR || x > FAR) {
      // A point this far outside is moved closer, along the line to its neighbour.
      const way = x < 0 ? 1 : -1;
      const share = (-way * FAR - x) / ((times[index + way]! - times[index]!) * unitsPerMs);
      depth += (values[index]! - values[index + way]!) * unitsPerValue * share;
      x = -way * FAR;
    }
    const y = depth > FAR ? FAR : depth < -FAR ? -FAR : round(depth);
    if (joined) path += `L${x} ${y}`;
    else if (index + 1 < end && !Number.isNaN(values[index + 1])) path += `M${x} ${y}`;
    else if (index >= inside && index < beyond) path += `M${x} ${y}${DOT}`;
    joined = true;
  }
  return path;
}
