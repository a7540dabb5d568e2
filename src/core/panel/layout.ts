import { sort, sum } from 'd3-array';

import { clamp } from '../numbers';
import { canvasOf, type Rect, scaleToFit, type Size } from './geometry';
import { GRID, snap } from './grid';
import type { Item } from './itemSchema';
import { LIMITS } from './limits';
import { freeSpot } from './placement';
import type { Orientation, Panel } from './schema';

// Nothing here changes an item's own size. Where the items need more room than the screen has, the
// canvas grows instead, and so they are all drawn smaller.

export type Layout = Pick<Panel, 'orientation' | 'canvasWidth' | 'canvasHeight' | 'items'>;

/** Each attempt to pack the items draws them this much smaller than the one before. */
const PACKING_STEP = 0.96;

/** The canvas that fills `screen` when it is drawn at `scale`. */
function canvasAt(scale: number, screen: Size): Size {
  const { min, max } = LIMITS.canvasSide;
  const side = (length: number) => clamp(Math.round(length / scale), min, max);
  return { w: side(screen.w), h: side(screen.h) };
}

function boundsOf(rects: Rect[]): Rect {
  if (rects.length === 0) return { x: 0, y: 0, w: 0, h: 0 };
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const w = Math.max(...rects.map((rect) => rect.x + rect.w)) - x;
  const h = Math.max(...rects.map((rect) => rect.y + rect.h)) - y;
  return { x, y, w, h };
}

/** How far back a span must move to end within `limit`. */
function overhang(start: number, length: number, limit: number): number {
  const excess = start + length - limit;
  return excess <= 0 ? 0 : Math.min(start, snap(excess + GRID / 2, Math.ceil));
}

/** The same arrangement in another orientation. The items move together, and only if they must. */
export function turned(
  layout: Layout,
  orientation: Orientation,
  screenIn: (orientation: Orientation) => Size,
): Layout {
  const screen = screenIn(orientation);
  const bounds = boundsOf(layout.items);
  const wanted = Math.max(1, scaleToFit(canvasOf(layout), screenIn(layout.orientation)));
  const padded = { w: bounds.w + 2 * GRID, h: bounds.h + 2 * GRID };
  const scale = scaleToFit(bounds, screen) >= wanted ? wanted : scaleToFit(padded, screen);
  const { w, h } = canvasAt(scale, screen);
  const dx = overhang(bounds.x, bounds.w, w);
  const dy = overhang(bounds.y, bounds.h, h);
  const items = layout.items.map((item) => ({ ...item, x: item.x - dx, y: item.y - dy }));
  return { orientation, canvasWidth: w, canvasHeight: h, items };
}

/** Every item in free space, the tallest first, or null if one finds none. */
function packed(items: Item[], canvas: Size): Item[] | null {
  const spots = new Map<Item, Rect>();
  for (const item of sort(items, (a, b) => b.h - a.h || b.w - a.w || a.y - b.y || a.x - b.x)) {
    const spot = freeSpot(item, [...spots.values()], { w: canvas.w - GRID, h: canvas.h - GRID });
    if (!spot) return null;
    spots.set(item, spot);
  }
  return items.map((item) => ({ ...item, ...spots.get(item) }));
}

/** The items in new places, so that `screen` shows them clearly larger. Null if none are found. */
export function rearranged(layout: Layout, screen: Size): Layout | null {
  const worthwhile = 1.25 * scaleToFit(canvasOf(layout), screen);
  const area = sum(layout.items, ({ w, h }) => (w + GRID) * (h + GRID));
  const largest = Math.min(1, Math.sqrt((screen.w * screen.h) / area));
  for (let scale = largest; scale >= worthwhile; scale *= PACKING_STEP) {
    const { w, h } = canvasAt(scale, screen);
    const items = packed(layout.items, { w, h });
    if (items) return { orientation: layout.orientation, canvasWidth: w, canvasHeight: h, items };
  }
  return null;
}
