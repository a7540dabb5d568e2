import { z } from 'zod';

import { ioOf } from './itemIo';
import { checkMessages } from './items/checkMessages';
import { button, joystick, slider, tilt } from './items/controls';
import { label, led, level, plot } from './items/indicators';

const types = [button, slider, joystick, led, level, plot, label, tilt] as const;

const anyType = z.discriminatedUnion('type', types, {
  error: ({ code }) =>
    code === 'invalid_union'
      ? `must be one of ${types.map(({ shape }) => shape.type.value).join(', ')}`
      : 'must be an object',
});

export const itemSchema = anyType.superRefine((item, context): void => {
  if (context.issues.length === 0) checkMessages(ioOf(item), context);
});

export type Item = z.output<typeof anyType>;
export type ItemType = Item['type'];
export type ItemOf<Type extends ItemType> = Extract<Item, { type: Type }>;
/** An item as a file may hold it, without the fields that have defaults. */
export type ItemInputOf<Type extends ItemType> = Extract<z.input<typeof anyType>, { type: Type }>;
export type PropsOf<Type extends ItemType> = ItemOf<Type>['props'];

export const isVertical = ({ props }: Item) => 'vertical' in props && props.vertical;
