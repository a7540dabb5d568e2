import type { ComponentType } from 'react';

import type { ItemInputOf, ItemOf, ItemType, PropsOf } from '../../core/panel/itemSchema';
import type { Panel } from '../../core/panel/schema';
import type { Field } from '../../hooks/useDraft';
import type { IconName } from '../common/Icon';

/** Only on `run` does an item take touches. A `preview` shows a made-up reading. */
export type ItemMode = 'run' | 'edit' | 'preview';

export interface ItemViewProps<Type extends ItemType> {
  item: ItemOf<Type>;
  mode: ItemMode;
}

export interface ItemFormProps<Type extends ItemType> {
  props: Field<PropsOf<Type>>;
  /** The interface as it was when the form opened, and the id of the item within it. */
  panel: Panel;
  itemId: string;
}

/** All that the app knows of an item type, beyond its schema, its messages and its sizes. */
export interface ItemDefinition<Type extends ItemType> {
  title: string;
  /** Its line in the Add menu. */
  summary: string;
  icon: IconName;
  /** A new item's fields. Its ids must differ for each `serial`. */
  defaults: (serial: number) => Partial<ItemInputOf<Type>> & Pick<ItemInputOf<Type>, 'props'>;
  /** Fills a box of the item's size at the canvas's scale. */
  View: ComponentType<ItemViewProps<Type>>;
  Form: ComponentType<ItemFormProps<Type>>;
  /** What only some users need. It stands at the foot of the form, inside `MoreOptions`. */
  MoreForm?: ComponentType<ItemFormProps<Type>>;
  /** A few SVG shapes for a thumbnail, within the item's width and height. */
  Thumbnail: ComponentType<ItemOf<Type>>;
}
