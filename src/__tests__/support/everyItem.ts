import everyItem from '../cases/every-item.rrui.json';

export { everyItem };

let serial = 0;

/** The item of this type in the Every item interface, under a new id and with some changes. */
export function itemLike(type, { props = {}, ...changes } = {}) {
  const item = everyItem.items.find((candidate) => candidate.type === type);
  return { ...item, id: `item-${++serial}`, ...changes, props: { ...item.props, ...props } };
}

/** A 360×640 interface named Car. */
export const panelWith = (items, changes = {}) => ({
  ...everyItem,
  id: `panel-${++serial}`,
  name: 'Car',
  ...changes,
  items,
});
