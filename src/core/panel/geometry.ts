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
  'worklet';
  const w = Math.min(rect.w, canvas.w);
  const h = Math.min(rect.h, canvas.h);
  return { ...rect, w, h, x: clamp(rect.x, 0, canvas.w - w), y: clamp(rect.y, 0, canvas.h - h) };
}

/** The largest scale at which `canvas` fits in `area`. */
export const scaleToFit = (canvas: Size, area: Size) =>
  Math.min(area.w / canvas.w, area.h / canvas.h);
