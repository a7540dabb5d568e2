import { ioOf, listenIdsOf } from './itemIo';
import type { Item } from './itemSchema';

/** For a button, these are the first words of its messages' lines. */
export function sendIdsOf(item: Item): string[] {
  const { sends } = ioOf(item);
  if (!sends) return [];
  if (sends.kind === 'values') return sends.fields.map(({ id }) => id);
  return `${sends.press}\n${sends.release}`.split('\n').flatMap((line) => line.match(/\S+/) ?? []);
}

export const idsUsedBy = (items: Item[]) =>
  new Set([...items.flatMap(sendIdsOf), ...items.flatMap(listenIdsOf)]);

/** The first of `make(1)`, `make(2)` and so on that shares no id with `others`. */
export function withUnusedIds(others: Item[], make: (serial: number) => Item): Item {
  const used = idsUsedBy(others);
  for (let serial = 1; ; serial += 1) {
    const item = make(serial);
    if (![...idsUsedBy([item])].some((id) => used.has(id))) return item;
  }
}
