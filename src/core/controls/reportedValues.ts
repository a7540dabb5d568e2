import { type Values, valuesIn } from '../protocol/commands';
import type { ReceivedLine } from '../protocol/Receiver';
import { toBytes } from '../protocol/utf8';
import { wireValue } from '../protocol/values';
import { type Control, SWITCH_OFF, SWITCH_ON } from './Control';
import type { PanelProtocol } from './PanelProtocol';

/** What an incoming line says about the controls: their ids' values, and the state of a switch. */
export function reportedValues({ text, readings }: ReceivedLine, protocol: PanelProtocol): Values {
  const values = new Map<string, string>();
  for (const { id, value } of readings) {
    if (protocol.controlsOn(id).length > 0 && Number.isFinite(value)) {
      values.set(id, wireValue(value));
    }
  }
  const bytes = protocol.switches.length > 0 ? toBytes(text) : '';
  for (const { distinct, press, release, stateId } of protocol.switches) {
    const [on, off] = [press, release].map(
      (message) => distinct && message.length === 1 && message[0]?.bytes.trim() === bytes,
    );
    if (on || off) values.set(stateId, on ? SWITCH_ON : SWITCH_OFF);
  }
  return values;
}

/**
 * Whether a control takes a reported value. One that follows the device moves to it, and any other
 * takes only the value that it is showing, which the report then confirms.
 */
export function takesReport(control: Control, shown: string[], id: string, value: string): boolean {
  if (control.kind === 'values') {
    return control.followDevice || shown[control.ids.indexOf(id)] === value;
  }
  const states = control.followDevice ? [SWITCH_ON, SWITCH_OFF] : shown;
  return states.some((state) => {
    const message = state === SWITCH_ON ? control.press : control.release;
    return (id === control.stateId ? state : valuesIn(message).get(id)) === value;
  });
}
