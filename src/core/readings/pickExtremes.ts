import type { Series } from './Series';

/**
 * Adds to `picks` the indices, in order, that can stand for the points `from` up to `to`: the lowest
 * and highest of each slice of time, every gap between those, and the points beside an empty slice,
 * where a long straight line starts or ends. Slices are counted from time zero, so what is picked
 * doesn't change as a plot scrolls.
 */
export function pickExtremes(
  { times, values, length }: Series,
  from: number,
  to: number,
  sliceMs: number,
  picks: number[],
): void {
  for (let start = from, end = from; start < to; start = end) {
    const opens = Math.floor(times[start]! / sliceMs) * sliceMs;
    const closes = opens + sliceMs;
    let low = Infinity;
    let high = -Infinity;
    let lowAt = start;
    let highAt = start;
    let hasGap = false;
    do {
      const value = values[end]!;
      if (value < low) {
        low = value;
        lowAt = end;
      }
      if (value >= high) {
        high = value;
        highAt = end;
      } else if (value !== value) hasGap = true;
      end += 1;
    } while (end < to && times[end]! < closes);

    const earlier = lowAt < highAt ? lowAt : highAt;
    const later = lowAt < highAt ? highAt : lowAt;
    const first = start === 0 || times[start - 1]! < opens - sliceMs ? start : earlier;
    const last = end === length || times[end]! >= closes + sliceMs ? end - 1 : later;
    if (hasGap) pickAmongGaps(values, start, end, [first, earlier, later, last], picks);
    else {
      picks.push(first);
      if (earlier > first) picks.push(earlier);
      if (later > earlier) picks.push(later);
      if (last > later) picks.push(last);
    }
  }
}

function pickAmongGaps(
  values: Float64Array,
  start: number,
  end: number,
  wanted: number[],
  picks: number[],
): void {
  let inGap = false;
  for (let index = start; index < end; index += 1) {
    const gap = Number.isNaN(values[index]);
    if (gap ? inGap : !wanted.includes(index)) continue;
    picks.push(index);
    inGap = gap;
  }
}
