import { z } from 'zod';

import { button, joystick, slider, tilt } from './items/controls';
import { label, led, level, plot } from './items/indicators';

const types = [button, slider, joystick, led, level, plot, label, tilt] as const;

export const itemSchema = z.discriminatedUnion('type', types, {
  error: ({ code }) =>
    code === 'invalid_union'
      ? `must be one of ${types.map(({ shape }) => shape.type.value).join(', ')}`
      : 'must be an object',
});

export type Item = z.output<typeof itemSchema>;
export type ItemType = Item['type'];
export type ItemOf<Type extends ItemType> = Extract<Item, { type: Type }>;
/** An item as a file may hold it, without the fields that have defaults. */
export type ItemInputOf<Type extends ItemType> = Extract<
  z.input<typeof itemSchema>,
  { type: Type }
>;
export type PropsOf<Type extends ItemType> = ItemOf<Type>['props'];

export const isVertical = ({ props }: Item) => 'vertical' in props && props.vertical;
