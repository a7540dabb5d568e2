import { clamp } from '../../core/numbers';
import type { Item, ItemOf } from '../../core/panel/itemSchema';
import type { Adjust } from '../../hooks/useDraft';
import { textColourFor } from './textContrast';

const keepStartInRange: Adjust<ItemOf<'slider'>> = (after, before, entered) => {
  const { min, max } = after.props;
  const rangeChanged = !Object.is(min, before.props.min) || !Object.is(max, before.props.max);
  if (!rangeChanged) return after;
  const start = entered.props.value;
  return { ...after, props: { ...after.props, value: min < max ? clamp(start, min, max) : start } };
};

const keepTextReadable: Adjust<ItemOf<'button'>> = (after, before, entered) => {
  const { fillColor } = after.props;
  if (fillColor === before.props.fillColor) return after;
  return { ...after, labelColor: textColourFor(fillColor, entered.labelColor) };
};

/** A slider's start value follows its range, and a button's text colour follows its fill. */
export const adjustDependentFields: Adjust<Item> = (after, before, entered) => {
  // A form never changes an item's type.
  const apply = <Typed extends Item>(adjust: Adjust<Typed>, item: Typed) =>
    adjust(item, before as Typed, entered as Typed);
  if (after.type === 'slider') return apply(keepStartInRange, after);
  if (after.type === 'button') return apply(keepTextReadable, after);
  return after;
};
