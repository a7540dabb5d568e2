import { keepInside, overlaps, type Rect, scaleToFit, type Size } from './geometry';
import { GRID, snap } from './grid';

/** The sizes that an item is tried at, as shares of its own, when space is short. */
const SHARES = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.35, 0];

const MILD_SQUEEZE = 0.6;

const shrunk = ({ w, h }: Size, share: number, least: Size): Size => ({
  w: Math.max(Math.min(least.w, w), share < 1 ? snap(w * share, Math.floor) : w),
  h: Math.max(Math.min(least.h, h), share < 1 ? snap(h * share, Math.floor) : h),
});

/** The highest, then leftmost, place for `size` with a grid step of clear space around it. */
function freeSpot({ w, h }: Size, taken: Rect[], canvas: Size): Rect | null {
  const after = (end: number) => snap(end + GRID, Math.ceil);
  const leftToRight = [...taken].sort((a, b) => a.x - b.x);
  const rows = new Set([GRID, ...taken.map((rect) => after(rect.y + rect.h))]);
  for (const y of [...rows].sort((a, b) => a - b)) {
    if (y + h > canvas.h) break;
    const spot = { x: GRID, y, w, h };
    for (const rect of leftToRight) if (overlaps(spot, rect, GRID)) spot.x = after(rect.x + rect.w);
    if (spot.x + w <= canvas.w) return spot;
  }
  return null;
}

/** Where a new item goes: in free space, smaller if need be, or else on top near the middle. */
export function findPlace(size: Size, least: Size, taken: Rect[], canvas: Size): Rect {
  for (const share of SHARES) {
    const spot = freeSpot(shrunk(size, share, least), taken, canvas);
    if (spot) return spot;
  }
  const { w, h } = size;
  const stagger = ((taken.length % 7) - 3) * 2 * GRID;
  const middle = { x: snap((canvas.w - w) / 2) + stagger, y: snap((canvas.h - h) / 2) + stagger };
  return keepInside({ ...middle, w, h }, canvas);
}

type LeastSize<Shape> = (shape: Shape) => Size;

/** The same arrangement, stretched to the new canvas. */
function stretch<Shape extends Rect>(
  shapes: Shape[],
  from: Size,
  to: Size,
  least: LeastSize<Shape>,
) {
  const edge = (value: number, side: keyof Size) =>
    snap((value * (to[side] - GRID)) / (from[side] - GRID));
  return shapes.map((shape) => {
    // The gap before each item is stretched with it and then taken off, so that gaps stay even.
    const x = edge(shape.x - GRID, 'w') + GRID;
    const y = edge(shape.y - GRID, 'h') + GRID;
    const w = Math.max(least(shape).w, edge(shape.x + shape.w, 'w') - x);
    const h = Math.max(least(shape).h, edge(shape.y + shape.h, 'h') - y);
    return keepInside({ ...shape, x, y, w, h }, to);
  });
}

/** Every shape in free space at `share` of its size, the tallest first, or null if one finds none. */
function pack<Shape extends Rect>(
  shapes: Shape[],
  share: number,
  to: Size,
  least: LeastSize<Shape>,
) {
  const spots = new Map<Shape, Rect>();
  for (const shape of [...shapes].sort((a, b) => b.h - a.h)) {
    const room = (side: keyof Size) => Math.min(shape[side], snap(to[side] - 2 * GRID, Math.floor));
    const spot = freeSpot(
      shrunk({ w: room('w'), h: room('h') }, share, least(shape)),
      [...spots.values()],
      to,
    );
    if (!spot) return null;
    spots.set(shape, spot);
  }
  return shapes.map((shape) => ({ ...shape, ...spots.get(shape) }));
}

const countOverlaps = (rects: Rect[]) =>
  rects.reduce((count, a) => count + rects.filter((b) => overlaps(a, b)).length, 0);

/**
 * Fits items to a canvas of another shape. They stay put if they can, else keep their arrangement if
 * a mild squeeze is enough, and else are packed afresh.
 */
export function refit<Shape extends Rect>(
  shapes: Shape[],
  from: Size,
  to: Size,
  least: LeastSize<Shape>,
): Shape[] {
  if (shapes.every(({ x, y, w, h }) => x + w <= to.w && y + h <= to.h)) return shapes;
  const used = {
    w: Math.max(to.w, ...shapes.map(({ x, w }) => x + w + GRID)),
    h: Math.max(to.h, ...shapes.map(({ y, h }) => y + h + GRID)),
  };
  const squeezed = stretch(shapes, used, to, least);
  if (scaleToFit(used, to) >= MILD_SQUEEZE && countOverlaps(squeezed) <= countOverlaps(shapes)) {
    return squeezed;
  }
  for (const share of SHARES) {
    const packed = pack(shapes, share, to, least);
    if (packed) return packed;
  }
  return stretch(shapes, from, to, least);
}
