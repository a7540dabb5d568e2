import { cross, sort } from 'd3-array';

import { keepInside, overlaps, type Rect, type Size } from './geometry';
import { GRID, snap } from './grid';
import { columnsOf } from './sizes';

/** When space is short, each side of a new item is tried at these fractions of its length. */
const FRACTIONS = [1, 5 / 6, 2 / 3, 1 / 2, 1 / 3, 0];

/** How far an item is moved from the one under it, so that both can be seen. */
const STAGGER = 2 * GRID;

/** The highest, then leftmost, place for `size` with a grid step of clear space around it. */
export function freeSpot({ w, h }: Size, taken: Rect[], canvas: Size, left = GRID): Rect | null {
  const after = (end: number) => snap(end + GRID, Math.ceil);
  const leftToRight = sort(taken, ({ x }) => x);
  const rows = new Set([GRID, ...taken.map((rect) => after(rect.y + rect.h))]);
  for (const y of sort(rows)) {
    if (y + h > canvas.h) break;
    const spot = { x: left, y, w, h };
    for (const rect of leftToRight) if (overlaps(spot, rect, GRID)) spot.x = after(rect.x + rect.w);
    if (spot.x + w <= canvas.w) return spot;
  }
  return null;
}

/** A free spot that keeps the left margin of the columns, or of the items, if it can. */
function alignedSpot(size: Size, taken: Rect[], canvas: Size): Rect | null {
  const left = Math.min(columnsOf(canvas).left, ...taken.map(({ x }) => Math.max(GRID, snap(x))));
  return freeSpot(size, taken, canvas, left) ?? freeSpot(size, taken, canvas);
}

export const coversAny = (rect: Rect, others: Rect[]) =>
  others.some((other) => overlaps(rect, other));

const areaOf = ({ w, h }: Size) => w * h;

/** A place over the large items, which it can't hide, and clear of the rest. Or else near the middle. */
function spotOnTop(size: Size, taken: Rect[], canvas: Size): Rect {
  const { w, h } = size;
  const large = Math.max(2 * areaOf(size), ...taken.map((rect) => areaOf(rect) / 2));
  const small = taken.filter((rect) => areaOf(rect) < large);
  const stagger = ((taken.length % 7) - 3) * STAGGER;
  const middle = { x: snap((canvas.w - w) / 2) + stagger, y: snap((canvas.h - h) / 2) + stagger };
  return alignedSpot(size, small, canvas) ?? keepInside({ ...middle, w, h }, canvas);
}

/** Where a new item goes: in free space, smaller if need be, or else on top of others. */
export function findPlace(size: Size, min: Size, taken: Rect[], canvas: Size): Rect {
  const lengths = (side: keyof Size) =>
    new Set(FRACTIONS.map((part) => Math.max(min[side], snap((size[side] + GRID) * part) - GRID)));
  const sizes = cross(lengths('w'), lengths('h'), (w, h) => ({ w, h }));
  // The side that has shrunk most comes first in the order, so that an item keeps its shape.
  const kept = ({ w, h }: Size) => Math.min(w / size.w, h / size.h);
  for (const smaller of sizes.sort((a, b) => kept(b) - kept(a) || b.w * b.h - a.w * a.h)) {
    const spot = alignedSpot(smaller, taken, canvas);
    if (spot) return spot;
  }
  return spotOnTop(size, taken, canvas);
}

/** Moves `shape` to free space if it covers something and there is any. It keeps its size. */
export function movedClear<Shape extends Rect>(shape: Shape, taken: Rect[], canvas: Size): Shape {
  const inside = keepInside(shape, canvas);
  return coversAny(inside, taken) ? { ...inside, ...alignedSpot(inside, taken, canvas) } : inside;
}

/** Where a copy goes, at its full size: beside the original, in free space, or else on top of it. */
export function placeCopy<Shape extends Rect>(copy: Shape, taken: Rect[], canvas: Size): Shape {
  const shifted = (dx: number, dy: number) =>
    keepInside({ ...copy, x: copy.x + dx, y: copy.y + dy }, canvas);
  const beside = [shifted(copy.w + GRID, 0), shifted(0, copy.h + GRID)];
  const inward = (start: number, room: number) => (start + STAGGER <= room ? STAGGER : -STAGGER);
  const onTop = shifted(inward(copy.x, canvas.w - copy.w), inward(copy.y, canvas.h - copy.h));
  return (
    beside.find((place) => !taken.some((other) => overlaps(place, other, GRID))) ??
    movedClear(onTop, taken, canvas)
  );
}
