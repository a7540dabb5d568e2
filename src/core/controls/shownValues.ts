import type { ValueField } from '../panel/itemIo';
import { type Values, valuesIn } from '../protocol/commands';
import { type ButtonControl, type Control, SWITCH_OFF, SWITCH_ON } from './Control';
import type { KnownValue } from './ControlValues';
import type { PanelProtocol } from './PanelProtocol';

type Lookup = (id: string) => KnownValue | undefined;

export interface ShownValues {
  /** One for each axis. A switch has `SWITCH_ON` or `SWITCH_OFF`. */
  values: string[];
  /** The device may hold something else. */
  unconfirmed: boolean;
  /** For a switch: its ids' values, such as `fan 100`, where neither of its messages sets them. */
  otherLines: string[];
}

function showField(field: ValueField, returns: boolean, known: KnownValue | undefined) {
  const { start, min, max } = field;
  if (!known) return { value: start, unconfirmed: false };
  const { value, status } = known;
  if (status === 'current') return { value, unconfirmed: false };
  if (value === start) return { value, unconfirmed: status === 'doubted' };
  const ruledOut = returns || Number(value) < min || Number(value) > max;
  return { value: ruledOut ? start : value, unconfirmed: ruledOut || status !== 'edited' };
}

function showSwitch({ press, release, stateId }: ButtonControl, lookup: Lookup): ShownValues {
  const [onValues, offValues] = [valuesIn(press), valuesIn(release)];
  const hold = (values: Values) =>
    values.size > 0 && [...values].every(([id, value]) => lookup(id)?.value === value);
  // Ids tell its state only if its two messages give one of them different values.
  const byIds =
    [...onValues].some(([id, value]) => (offValues.get(id) ?? value) !== value) &&
    hold(onValues) !== hold(offValues);
  const on = byIds ? hold(onValues) : lookup(stateId)?.value === SWITCH_ON;
  const expected = on ? onValues : offValues;
  const otherLines = [...expected].flatMap(([id, value]) => {
    const actual = lookup(id)?.value ?? value;
    return actual === value ? [] : `${id} ${actual}`;
  });
  const atStart = !on && otherLines.length === 0;
  const unconfirmed = (expected.size > 0 ? [...expected.keys()] : [stateId])
    .map((id) => lookup(id)?.status)
    .some((status) => status === 'doubted' || (status === 'remembered' && !atStart));
  return { values: [on ? SWITCH_ON : SWITCH_OFF], unconfirmed, otherLines };
}

/** What a control shows while no finger is moving it. */
export function shownValuesOf(control: Control, lookup: Lookup): ShownValues {
  if (control.kind === 'messages' && control.mode === 'switch') return showSwitch(control, lookup);
  const fields =
    control.kind === 'values'
      ? control.fields.map((field) => showField(field, control.returns, lookup(field.id)))
      : [];
  return {
    values: fields.map(({ value }) => value),
    unconfirmed: fields.some(({ unconfirmed }) => unconfirmed),
    otherLines: [],
  };
}

/** The value that a message format writes for `id`: the one that the id's first control shows. */
export function shownValueOf(id: string, protocol: PanelProtocol, lookup: Lookup): string {
  const control = protocol.controlsOn(id).find(({ kind }) => kind === 'values');
  const shown = control && shownValuesOf(control, lookup).values[control.ids.indexOf(id)];
  const known = lookup(id);
  // A held button is let go when its link ends, so what it was last sent is not carried over.
  const lasts = known?.status === 'current' || protocol.controlsOn(id).length > 0;
  return shown ?? (known && lasts ? known.value : protocol.startOf(id));
}
