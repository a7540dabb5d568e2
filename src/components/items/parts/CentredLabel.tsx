import type { Item } from '../../../core/panel/itemSchema';
import { ItemText } from './ItemText';
import { innerRect } from './layout';

/** An item's label, with the whole card to itself. */
export function CentredLabel({ item }: { item: Item }) {
  const { textSize, label, labelColor } = item;
  return (
    <ItemText
      rect={innerRect(item)}
      size={textSize}
      align="center"
      text={label}
      color={labelColor}
    />
  );
}
