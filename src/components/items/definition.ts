import type { ComponentType } from 'react';

import type { Size } from '../../core/panel/geometry';
import type { ItemOf, ItemType, PropsOf } from '../../core/panel/itemSchema';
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
  /** The ids that the interface sends or listens for. */
  usedIds: ReadonlySet<string>;
}

/** All that the app knows of an item type, beyond its schema. */
export interface ItemDefinition<Type extends ItemType> {
  title: string;
  /** Its line in the Add menu. */
  summary: string;
  icon: IconName;
  size: Size;
  /** A vertical item has these two swapped. */
  minSize: Size;
  /** A new item's fields. Its ids must differ for each `serial`. */
  defaults: (serial: number) => Partial<ItemOf<Type>> & { props: PropsOf<Type> };
  /** Lines that it sends or listens for, as examples. */
  wire: (props: PropsOf<Type>) => { sends: string[] } | { listensFor: string[] };
  /** Fills a box of the item's size at the canvas's scale. */
  View: ComponentType<ItemViewProps<Type>>;
  Form: ComponentType<ItemFormProps<Type>>;
  /** A few SVG shapes for a thumbnail, within the item's width and height. */
  Thumbnail: ComponentType<ItemOf<Type>>;
}
