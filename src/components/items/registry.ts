import { colours } from '../../constants/colours';
import type { Size } from '../../core/panel/geometry';
import { withUnusedIds } from '../../core/panel/ids';
import { isVertical, type Item, itemSchema, type ItemType } from '../../core/panel/itemSchema';
import type { Panel } from '../../core/panel/schema';
import { button } from './button';
import type { ItemDefinition } from './definition';
import { joystick } from './joystick';
import { label } from './label';
import { led } from './led';
import { level } from './level';
import { plot } from './plot';
import { ITEM_SIZES } from './sizes';
import { slider } from './slider';
import { tilt } from './tilt';

/** In the order of the Add menu. */
const definitions: { [Type in ItemType]: ItemDefinition<Type> } = {
  button,
  slider,
  joystick,
  led,
  level,
  plot,
  label,
  tilt,
};

export const ITEM_TYPES = Object.keys(definitions) as ItemType[];

export const definitionOf = <Type extends ItemType>(type: Type): ItemDefinition<Type> =>
  definitions[type];

export function minSizeOf(item: Item): Size {
  const { w, h } = ITEM_SIZES[item.type].minSize;
  return isVertical(item) ? { w: h, h: w } : { w, h };
}

/** An item that works as it is, yet to be given a place on the canvas. */
export function newItem(type: ItemType, id: string, panel: Panel): Item {
  const { title, defaults } = definitionOf(type);
  const { size } = ITEM_SIZES[type];
  const common = { id, interfaceId: panel.id, type, x: 0, y: 0, ...size, zIndex: 0 };
  const text = { label: title, labelColor: colours.text, textSize: 14 };
  return withUnusedIds(panel.items, (serial) =>
    itemSchema.parse({ ...common, ...text, ...defaults(serial) }),
  );
}
