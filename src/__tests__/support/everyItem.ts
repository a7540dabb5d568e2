import everyItem from '../cases/every-item.rrui.json';

export { everyItem };

type Changes = Record<string, unknown>;

let serial = 0;

/** The item of this type in the Every item interface, under a new id and with some changes. */
export function itemLike(type: string, { props, ...changes }: Changes & { props?: Changes } = {}) {
  const item = everyItem.items.find((candidate) => candidate.type === type)!;
  return { ...item, id: `item-${++serial}`, ...changes, props: { ...item.props, ...props } };
}

/** A 360×640 interface named Car. */
export function panelWith(items: object[], changes: Changes = {}) {
  const id = `panel-${++serial}`;
  const owned = items.map((item) => ({ ...item, interfaceId: id }));
  return { ...everyItem, id, name: 'Car', ...changes, items: owned };
}
