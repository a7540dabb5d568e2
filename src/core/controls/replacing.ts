import { type Values, valuesIn, type WireLine } from '../protocol/commands';
import type { Control } from './Control';

export const idsDrivenBy = (lines: WireLine[]) => new Set(lines.flatMap(({ drives }) => drives));

/** Whether one of `lines` sets `id` as a line in `form` would. A sketch may read only one form. */
export const setsAlike = (
  lines: WireLine[],
  id: string,
  form: Pick<WireLine, 'format' | 'ending'>,
) =>
  lines.some(
    ({ drives, format, ending }) =>
      drives.includes(id) && format?.key === form.format?.key && ending === form.ending,
  );

/** The values that `next` gives to a control's ids in the control's own form. */
export const replacedValues = (control: Control, next: WireLine[]): Values =>
  new Map(
    [...valuesIn(next)].filter(
      ([id]) =>
        control.kind === 'values' && control.ids.includes(id) && setsAlike(next, id, control),
    ),
  );
