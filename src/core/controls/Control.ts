import type { MessageFormat } from '../format/MessageFormat';
import type { MessageOutput, ValueOutput } from '../panel/itemIo';
import type { Values, WireLine } from '../protocol/commands';

interface Common {
  itemId: string;
  /** The ids whose values it shows. */
  ids: string[];
  /** Changes when an edit changes what the control sends. */
  signature: string;
  /** Why it sends nothing, or null if it works. */
  problem: string | null;
}

/** A slider, joystick or tilt control. */
export interface ValueControl extends Common, Omit<ValueOutput, 'format' | 'terminate'> {
  format: MessageFormat | null;
  ending: string;
}

export interface ButtonControl extends Common, Omit<MessageOutput, 'press' | 'release'> {
  press: WireLine[];
  release: WireLine[];
  /** Its two messages differ and neither is empty, so the release stops what the press starts. */
  releaseStops: boolean;
  /** Its two messages differ, so a line that equals one of them tells whether it is on. */
  distinct: boolean;
  /** A switch keeps `SWITCH_ON` or `SWITCH_OFF` under this id. No id on the link has a space. */
  stateId: string;
}

/** An item that sends, bound to the rest of its interface. */
export type Control = ValueControl | ButtonControl;

export const SWITCH_ON = '1';
export const SWITCH_OFF = '0';

export const isSwitch = (control: Control): control is ButtonControl & { mode: 'switch' } =>
  control.kind === 'messages' && control.mode === 'switch';

/** It keeps its value when it is let go. */
export const staysPut = (
  control: Pick<ValueOutput, 'kind' | 'returns'> | Pick<MessageOutput, 'kind' | 'mode'>,
) => (control.kind === 'values' ? !control.returns : control.mode === 'switch');

export const startValuesOf = (control: Control) =>
  control.kind === 'values' ? control.fields.map(({ start }) => start) : [SWITCH_OFF];

/** A switch that sends one message both ways would flip the device if that were sent again. */
export const canResend = (control: Control) =>
  !control.problem && (control.kind === 'values' || (isSwitch(control) && control.distinct));

export const valuesById = ({ ids }: ValueControl, values: string[]): Values =>
  new Map(ids.flatMap((id, index) => (values[index] ? [[id, values[index]]] : [])));
