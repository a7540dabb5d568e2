import { WIRE_ID_LENGTH, WIRE_ID_PATTERN } from './fields';
import { ioOf, listenIdsOf } from './itemIo';
import type { Item } from './itemSchema';

/** The id in each line of a button's message that sets a value, such as `sp 0`. */
const ID_IN_MESSAGE = new RegExp(`^${WIRE_ID_PATTERN}(?= +[-+]?[\\d.]+ *$)`, 'gm');

/** For a button, these are the first words of its messages' lines. */
export function sendIdsOf(item: Item): string[] {
  const { sends } = ioOf(item);
  if (!sends) return [];
  if (sends.kind === 'values') return sends.fields.map(({ id }) => id);
  return `${sends.press}\n${sends.release}`.split('\n').flatMap((line) => line.match(/\S+/) ?? []);
}

export const idsUsedBy = (items: Item[]) =>
  new Set([...items.flatMap(sendIdsOf), ...items.flatMap(listenIdsOf)]);

/** The first of `make(1)`, `make(2)` and so on that shares no numbered id with `others`. */
export function withUnusedIds(others: Item[], make: (serial: number) => Item): Item {
  const used = idsUsedBy(others);
  for (let serial = 1; ; serial += 1) {
    const item = make(serial);
    const numbered = [...idsUsedBy([item])].filter((id) => id.endsWith(String(serial)));
    if (!numbered.some((id) => used.has(id))) return item;
  }
}

/** The item with each id that it sends or listens for passed through `rename`. */
function mapIds(item: Item, rename: (id: string) => string): Item {
  const set = <Typed extends Item>(typed: Typed, props: Partial<Typed['props']>): Typed => ({
    ...typed,
    props: { ...typed.props, ...props },
  });
  switch (item.type) {
    case 'button': {
      const { pressMsg, releaseMsg, hex } = item.props;
      const renamed = (message: string) => (hex ? message : message.replace(ID_IN_MESSAGE, rename));
      return set(item, { pressMsg: renamed(pressMsg), releaseMsg: renamed(releaseMsg) });
    }
    case 'slider':
      return set(item, { sendId: rename(item.props.sendId) });
    case 'joystick':
    case 'tilt':
      return set(item, {
        sendIdX: rename(item.props.sendIdX),
        sendIdY: rename(item.props.sendIdY),
      });
    case 'led':
    case 'level':
      return set(item, { listenId: rename(item.props.listenId) });
    case 'label':
      return set(item, { listenId: item.props.listenId && rename(item.props.listenId) });
    case 'plot':
      return set(item, { listenIds: item.props.listenIds.map(rename) });
  }
}

/** `sl2` after `sl1`, and `speed2` after `speed`. The name is shortened to make room for the number. */
function nextFreeId(id: string, used: Set<string>): string {
  const digits = /\d{1,3}$/.exec(id)?.[0] ?? '';
  const name = id.slice(0, id.length - digits.length);
  for (let serial = Number(digits || 1) + 1; ; serial += 1) {
    const suffix = String(serial).padStart(digits.length, '0');
    const candidate = name.slice(0, WIRE_ID_LENGTH - suffix.length) + suffix;
    if (!used.has(candidate)) return candidate;
  }
}

/** Each id that `item` shares with `others`, with the next id that nothing uses. */
export function freeIdsFor(item: Item, others: Item[]): Map<string, string> {
  const shared = idsUsedBy(others);
  const own = new Set<string>();
  mapIds(item, (id) => {
    own.add(id);
    return id;
  });
  const freeIds = new Map<string, string>();
  for (const id of own) {
    if (shared.has(id))
      freeIds.set(id, nextFreeId(id, new Set([...shared, ...own, ...freeIds.values()])));
  }
  return freeIds;
}

export const withIds = (item: Item, replacements: Map<string, string>) =>
  mapIds(item, (id) => replacements.get(id) ?? id);
