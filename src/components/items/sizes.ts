import type { Size } from '../../core/panel/geometry';
import type { ItemType } from '../../core/panel/itemSchema';

/** A new item's size, and the smallest that it can have. A vertical item has its sides swapped. */
export const ITEM_SIZES: Record<ItemType, { size: Size; minSize: Size }> = {
  button: { size: { w: 112, h: 80 }, minSize: { w: 48, h: 48 } },
  slider: { size: { w: 240, h: 80 }, minSize: { w: 96, h: 56 } },
  joystick: { size: { w: 208, h: 232 }, minSize: { w: 96, h: 112 } },
  led: { size: { w: 88, h: 80 }, minSize: { w: 48, h: 48 } },
  level: { size: { w: 200, h: 80 }, minSize: { w: 104, h: 48 } },
  plot: { size: { w: 280, h: 192 }, minSize: { w: 96, h: 64 } },
  label: { size: { w: 128, h: 80 }, minSize: { w: 48, h: 32 } },
  tilt: { size: { w: 160, h: 176 }, minSize: { w: 80, h: 96 } },
};
