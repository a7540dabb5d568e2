import { clamp } from '../numbers';

export interface Size {
  w: number;
  h: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

export const canvasOf = (panel: { canvasWidth: number; canvasHeight: number }): Size => ({
  w: panel.canvasWidth,
  h: panel.canvasHeight,
});

/** Moves `rect` inside the canvas, shrinking it only if it can't fit. */
export function keepInside<Shape extends Rect>(rect: Shape, canvas: Size): Shape {
  const w = Math.min(rect.w, canvas.w);
  const h = Math.min(rect.h, canvas.h);
  return { ...rect, w, h, x: clamp(rect.x, 0, canvas.w - w), y: clamp(rect.y, 0, canvas.h - h) };
}

/** The largest scale at which `canvas` fits in `area`. */
export const scaleToFit = (canvas: Size, area: Size) =>
  Math.min(area.w / canvas.w, area.h / canvas.h);

export function withinUnitCircle({ x, y }: Point): Point {
  'worklet';
  const length = Math.max(1, Math.hypot(x, y));
  return { x: x / length, y: y / length };
}

export const overlaps = (a: Rect, b: Rect, gap = 0) =>
  a.x < b.x + b.w + gap && b.x < a.x + a.w + gap && a.y < b.y + b.h + gap && b.y < a.y + a.h + gap;
