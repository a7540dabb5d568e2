import { everyItem, itemLike, panelWith } from '../support/test';
import { LONGEST_LABEL, LONGEST_NAME, READINGS } from './samples';

const restyled = (name, changes) =>
  panelWith(
    everyItem.items.map(({ type }) => itemLike(type, changes)),
    { name },
  );

export async function extremes({ app }, look) {
  const panels = {
    'long-labels': restyled(LONGEST_NAME, { label: LONGEST_LABEL }),
    'size-8': restyled('Size 8', { textSize: 8 }),
    'size-48': restyled('Size 48', { textSize: 48 }),
  };
  for (const [name, panel] of Object.entries(panels)) {
    await app.drive(panel);
    await app.push(READINGS);
    await look(name);
  }
}
