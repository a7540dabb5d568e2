import { colours } from '../../constants/colours';
import { canvasOf } from '../../core/panel/geometry';
import { withUnusedIds } from '../../core/panel/ids';
import { type Item, itemSchema, type ItemType } from '../../core/panel/itemSchema';
import { findPlace } from '../../core/panel/placement';
import type { Panel } from '../../core/panel/schema';
import { defaultSizeOf, minSizeOf } from '../../core/panel/sizes';
import { button } from './button';
import type { ItemDefinition } from './definition';
import { joystick } from './joystick';
import { label } from './label';
import { led } from './led';
import { level } from './level';
import { plot } from './plot';
import { slider } from './slider';
import { type ItemTemplate, READY_MADE } from './templates';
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

function templateOf(type: ItemType): ItemTemplate {
  const { title, summary, icon, defaults } = definitionOf(type);
  return { type, title, summary, icon, defaults };
}

export const ITEM_TEMPLATES = [...ITEM_TYPES.map(templateOf), ...READY_MADE];

/** An item that works as it is. It has unused ids, and lies in free space if `panel` has any. */
export function newItemFrom(
  { type, title, defaults }: ItemTemplate,
  id: string,
  panel: Panel,
): Item {
  const canvas = canvasOf(panel);
  const common = { id, interfaceId: panel.id, type, x: 0, y: 0, zIndex: 0 };
  const text = { label: title, labelColor: colours.text, textSize: 14 };
  const item = withUnusedIds(panel.items, (serial) =>
    itemSchema.parse({ ...common, ...defaultSizeOf(type, canvas), ...text, ...defaults(serial) }),
  );
  return { ...item, ...findPlace(item, minSizeOf(item), panel.items, canvas) };
}

export const newItem = (type: ItemType, id: string, panel: Panel) =>
  newItemFrom(templateOf(type), id, panel);
