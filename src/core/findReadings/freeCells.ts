import { greatest, range } from 'd3-array';

import type { Rect, Size } from '../panel/geometry';
import { GRID, snap } from '../panel/grid';

/** The smallest plot that is still worth reading. */
const MIN_CELL: Size = { w: 152, h: 104 };
const BEST_ASPECT = 1.6;

const area = ({ w, h }: Size) => w * h;
const fitCount = (length: number, cell: number) => Math.floor((length + GRID) / (cell + GRID));

/** The largest rectangle that has a grid step of clear space around it, if a plot fits in any. */
function largestFreeRect(taken: Rect[], canvas: Size): Rect | undefined {
  const after = (end: number) => snap(end + GRID, Math.ceil);
  const before = (start: number) => snap(start - GRID, Math.floor);
  const bottomEdge = { x: 0, y: canvas.h, w: canvas.w, h: 0 };
  const topToBottom = [...taken, bottomEdge].sort((a, b) => a.y - b.y);
  const candidates: Rect[] = [];
  for (const y of new Set([GRID, ...taken.map((rect) => after(rect.y + rect.h))])) {
    const below = topToBottom.filter((rect) => after(rect.y + rect.h) > y);
    for (const x of new Set([GRID, ...below.map((rect) => after(rect.x + rect.w))])) {
      // Going down from this corner, each item in the way ends one rectangle and narrows the next.
      let right = before(canvas.w);
      for (const rect of below) {
        if (right - x < MIN_CELL.w) break;
        if (after(rect.x + rect.w) <= x || before(rect.x) >= right) continue;
        candidates.push({ x, y, w: right - x, h: before(rect.y) - y });
        right = before(rect.x);
      }
    }
  }
  return greatest(
    candidates.filter(({ h }) => h >= MIN_CELL.h),
    area,
  );
}

/** Divides a length into `count` parts on the grid, with a grid step between them. */
function divide(start: number, length: number, count: number) {
  const edge = (index: number) => start + snap(((length + GRID) * index) / count);
  return range(count).map((index) => ({
    start: edge(index),
    length: edge(index + 1) - edge(index) - GRID,
  }));
}

/** Fills `space` with `count` cells, or with as many as fit. */
function cellsIn(space: Rect, wanted: number): Rect[] {
  const [maxColumns, maxRows] = [fitCount(space.w, MIN_CELL.w), fitCount(space.h, MIN_CELL.h)];
  const count = Math.min(wanted, maxColumns * maxRows);
  const columns = greatest(
    range(Math.ceil(count / maxRows), Math.min(count, maxColumns) + 1),
    (n) => Math.min(space.w / n / BEST_ASPECT, space.h / Math.ceil(count / n)),
  )!;
  return divide(space.y, space.h, Math.ceil(count / columns)).flatMap((row, index) =>
    divide(space.x, space.w, Math.min(columns, count - index * columns)).map((column) => ({
      x: column.start,
      y: row.start,
      w: column.length,
      h: row.length,
    })),
  );
}

/** Places for `count` plots that fill the free space. There are fewer if the space is short. */
export function freeCells(count: number, taken: Rect[], canvas: Size): Rect[] {
  const space = count > 0 && largestFreeRect(taken, canvas);
  if (!space) return [];
  const cells = cellsIn(space, count);
  return [...cells, ...freeCells(count - cells.length, [...taken, space], canvas)];
}
