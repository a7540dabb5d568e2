import { canvasOf, keepInside } from './geometry';
import type { Item } from './itemSchema';
import { movedClear } from './placement';
import type { Panel } from './schema';
import { minSizeOf } from './sizes';

// A file that was written by hand can hold items that are smaller than the Editor allows.

/** The item at its smallest allowed size, or null if it is large enough already. */
function enlarged(item: Item, panel: Panel): Item | null {
  const min = minSizeOf(item);
  const size = { w: Math.max(item.w, min.w), h: Math.max(item.h, min.h) };
  const larger = keepInside({ ...item, ...size }, canvasOf(panel));
  return larger.w === item.w && larger.h === item.h ? null : larger;
}

export const countTinyItems = (panel: Panel) =>
  panel.items.filter((item) => enlarged(item, panel)).length;

/** An item that would then cover another is moved to free space. No other item changes. */
export function enlargeTinyItems(panel: Panel): Panel {
  const taken = panel.items.filter((item) => !enlarged(item, panel));
  const items = panel.items.map((item) => {
    const larger = enlarged(item, panel);
    if (!larger) return item;
    const placed = movedClear(larger, taken, canvasOf(panel));
    taken.push(placed);
    return placed;
  });
  return { ...panel, items };
}
