import type { Item } from './itemSchema';

export function listenIdsOf({ props }: Item): string[] {
  if ('listenIds' in props) return props.listenIds;
  return 'listenId' in props && props.listenId !== null ? [props.listenId] : [];
}

/** For a button, the first word of each message. */
function sendIdsOf({ props }: Item): string[] {
  if ('sendId' in props) return [props.sendId];
  if ('sendIdX' in props) return [props.sendIdX, props.sendIdY];
  const messages = 'pressMsg' in props ? [props.pressMsg, props.releaseMsg] : [];
  return messages.flatMap((message) => message.match(/\S+/) ?? []);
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
