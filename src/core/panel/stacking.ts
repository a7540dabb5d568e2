import type { Item } from './itemSchema';

export const backToFront = (items: Item[]) => [...items].sort((a, b) => a.zIndex - b.zIndex);

/** The items with `top` in front of the rest, numbered from 1 so that zIndex never grows. */
export function withOnTop(items: Item[], top: Item): Item[] {
  const ordered = [...backToFront(items).filter(({ id }) => id !== top.id), top];
  return ordered.map((item, index) =>
    item.zIndex === index + 1 ? item : { ...item, zIndex: index + 1 },
  );
}
