import { overlaps, type Point, type Rect } from '../../core/panel/geometry';
import type { Item } from '../../core/panel/itemSchema';
import { backToFront } from '../../core/panel/stacking';

/** The resize handle, in screen dp, so that it suits a finger at any scale. */
export const HANDLE = {
  size: 26,
  /** How far it is drawn beyond the selected item's corner. */
  overhang: 9,
  /** How far from the corner it takes a touch on empty canvas. */
  reach: 26,
};

/** The item under a finger at `point` on the screen, and whether the finger is on its handle. */
export function hitTest(items: Item[], selectedId: string | null, point: Point, scale: number) {
  const finger = { x: point.x / scale, y: point.y / scale, w: 0, h: 0 };
  const onHandle = ({ x, y, w, h }: Rect, outward: number) => {
    // Most of a small item must stay free for moving it.
    const inward = Math.min(HANDLE.reach / scale, w / 3, h / 3);
    const side = inward + outward;
    return overlaps(finger, { x: x + w - inward, y: y + h - inward, w: side, h: side });
  };
  const frontToBack = backToFront(items).reverse();
  const selected = items.filter(({ id }) => id === selectedId);
  const under = frontToBack.find((item) => overlaps(finger, item));
  if (!under) {
    const item = [...selected, ...frontToBack].find((near) => onHandle(near, HANDLE.reach / scale));
    return item && { item, byHandle: true };
  }
  // Over another item, the handle takes only what it covers, and never that item's middle.
  const overhang = Math.min(HANDLE.overhang / scale, under.w / 3, under.h / 3);
  const resized = [...selected, under].find((item) => onHandle(item, overhang));
  return { item: resized ?? under, byHandle: resized !== undefined };
}
