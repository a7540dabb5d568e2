import { isSwitch, SWITCH_OFF, SWITCH_ON } from './Control';
import type { ControlValues } from './ControlValues';
import type { PanelProtocol } from './PanelProtocol';

/** After an edit, lowers the status of each value whose control now sends something else. */
export function markEdits(values: ControlValues, before: PanelProtocol, after: PanelProtocol) {
  for (const control of after.controls.values()) {
    const old = before.controls.get(control.itemId);
    if (control.signature === old?.signature) continue;
    for (const id of control.ids) {
      const sameFormat = before.storageKeyOf(id) === after.storageKeyOf(id);
      values.lowerStatus(id, sameFormat ? 'edited' : 'remembered');
    }
    // The device may still be on from the switch's old press message.
    const wasOn = old && isSwitch(old) && values.get(old.stateId)?.value === SWITCH_ON;
    if (wasOn && isSwitch(control) && control.stateId !== old.stateId) {
      values.lowerStatus(control.stateId, 'doubted', SWITCH_OFF);
    }
  }
}
