import { clamp } from '../numbers';
import type { Point, Rect, Size } from './geometry';

export const GRID = 8;

export const snap = (value: number, round = Math.round) => round(value / GRID) * GRID;

/** `rect` dragged by `travel`: on the grid, and inside the canvas. */
export const moved = ({ x, y, w, h }: Rect, travel: Point, canvas: Size): Rect => ({
  x: clamp(snap(x + travel.x), 0, snap(canvas.w - w, Math.floor)),
  y: clamp(snap(y + travel.y), 0, snap(canvas.h - h, Math.floor)),
  w,
  h,
});

function stretched(start: number, length: number, least: number, limit: number): number {
  const end = Math.min(snap(start + length), snap(limit, Math.floor));
  return clamp(end - start, least, limit - start);
}

/** `rect` with its corner dragged by `travel`: on the grid, inside, and no smaller than `least`. */
export const resized = ({ x, y, w, h }: Rect, travel: Point, canvas: Size, least: Size): Rect => ({
  x,
  y,
  w: stretched(x, w + travel.x, least.w, canvas.w),
  h: stretched(y, h + travel.y, least.h, canvas.h),
});

export interface Guides {
  xs: number[];
  ys: number[];
}

const linesOf = ({ x, y, w, h }: Rect): Guides => ({
  xs: [x, x + w / 2, x + w],
  ys: [y, y + h / 2, y + h],
});

/** Gives, for a rect in motion, its edges and centres that line up with those of `others`. */
export function guideFinder(others: Rect[]): (rect: Rect) => Guides {
  const lines = others.map(linesOf);
  const allXs = new Set(lines.flatMap(({ xs }) => xs));
  const allYs = new Set(lines.flatMap(({ ys }) => ys));
  return (rect) => {
    const { xs, ys } = linesOf(rect);
    return { xs: xs.filter((x) => allXs.has(x)), ys: ys.filter((y) => allYs.has(y)) };
  };
}
