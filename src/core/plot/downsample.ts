import type { ReadonlyHistory } from '../readings/History';
import type { Points } from './Points';

/**
 * Adds to `points` the samples that can stand for those from index `from` up to `to`. They are the
 * lowest and highest of each column, a gap wherever there is one between those, and the samples
 * beside an empty column, where a long straight line starts or ends. Columns are counted from time
 * zero, so the result doesn't change as a plot scrolls.
 */
export function downsample(
  history: ReadonlyHistory,
  from: number,
  to: number,
  columnMs: number,
  points: Points,
): void {
  let gap = history.nextGap(from, to);
  let added = -1;
  const addGapBefore = (index: number) => {
    if (gap >= index) return;
    if (gap > added) points.push(history.timeAt(gap), NaN);
    gap = history.nextGap(index, to);
  };
  const add = (index: number) => {
    if (index <= added) return;
    addGapBefore(index);
    points.push(history.timeAt(index), history.valueAt(index));
    added = index;
  };

  const columnOf = (index: number) => Math.floor(history.timeAt(index) / columnMs);
  let previous = from > history.start ? columnOf(from - 1) : -Infinity;
  let column = from < to ? columnOf(from) : Infinity;
  for (let start = from; start < to;) {
    const found = history.extremes(start, to, (column + 1) * columnMs);
    const { minAt, maxAt } = found;
    // Rounding can put a sample exactly on the far edge of its own column.
    const end = found.end > start ? found.end : start + 1;
    const next = end < history.end ? columnOf(end) : Infinity;
    if (column - previous > 1) add(start);
    add(minAt < maxAt ? minAt : maxAt);
    add(minAt < maxAt ? maxAt : minAt);
    if (next - column > 1) add(end - 1);
    addGapBefore(end);
    previous = column;
    column = next;
    start = end;
  }
}
