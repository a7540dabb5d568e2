import { clamp } from '../numbers';
import type { Size } from './geometry';
import { GRID, snap } from './grid';
import { isVertical, type Item, type ItemType } from './itemSchema';

/** A phone in portrait is this many columns wide. A wider canvas has a multiple of it. */
const PHONE_COLUMNS = 6;
const PHONE_WIDTH = 400;

interface Sizing {
  /** A new item's width, in columns. */
  columns: number;
  /** A new item's height at that width. Without it, the item is one row high. */
  height?: (width: number) => number;
  /** The smallest size that the Editor allows. A vertical item has its sides swapped. */
  min: Size;
}

const squareUnderLabel = (width: number) => width + 3 * GRID;

const SIZING: Record<ItemType, Sizing> = {
  button: { columns: 2, min: { w: 48, h: 48 } },
  slider: { columns: 6, min: { w: 96, h: 56 } },
  joystick: { columns: 3, height: squareUnderLabel, min: { w: 96, h: 112 } },
  led: { columns: 2, min: { w: 48, h: 48 } },
  level: { columns: 6, min: { w: 104, h: 48 } },
  plot: { columns: 6, height: (width) => snap(width * 0.68), min: { w: 96, h: 64 } },
  label: { columns: 2, min: { w: 48, h: 32 } },
  tilt: { columns: 3, height: squareUnderLabel, min: { w: 80, h: 96 } },
};

export function minSizeOf(item: Item): Size {
  const { w, h } = SIZING[item.type].min;
  return isVertical(item) ? { w: h, h: w } : { w, h };
}

/** The columns that new items line up on: where the first starts, and how far apart they are. */
export function columnsOf(canvas: Size) {
  const count = PHONE_COLUMNS * Math.max(1, Math.round(canvas.w / PHONE_WIDTH));
  const pitch = snap((canvas.w - GRID) / count, Math.floor);
  return { pitch, left: snap((canvas.w - count * pitch + GRID) / 2, Math.floor) };
}

export function defaultSizeOf(type: ItemType, canvas: Size): Size {
  const { columns, height, min } = SIZING[type];
  const { pitch } = columnsOf(canvas);
  const w = Math.max(min.w, columns * pitch - GRID);
  const h = height?.(w) ?? clamp(pitch + 2 * GRID, 64, 80);
  return { w, h: Math.max(min.h, Math.min(h, snap(canvas.h - 2 * GRID, Math.floor))) };
}
