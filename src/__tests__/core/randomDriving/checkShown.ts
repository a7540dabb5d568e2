import { keyOf, restsOf, valuesInMessage } from './wire';

/** The values that a control's state claims for the device. */
export function claimsOf(control, { values, otherLines }) {
  if (control.ids) return control.ids.map((id, index) => ({ id, value: values[index] }));
  if (control.mode !== 'switch') return [];
  return valuesInMessage(
    otherLines.join('\n') || (values[0] === '1' ? control.press : control.release),
  );
}

export const startOf = (control) =>
  control.ids ? restsOf(control) : valuesInMessage(control.release);

/** A control must show what the firmware holds, or look unconfirmed. */
export function checkShown(control, state, device) {
  if (state.unconfirmed || state.problem) return;
  claimsOf(control, state).forEach((claim, index) => {
    const held = device.holds.get(claim.id) ?? startOf(control)[index].value;
    if (held !== claim.value && !device.unknowable.has(claim.id)) {
      throw new Error(`A ${control.type} shows ${keyOf(claim)}, but the firmware holds ${held}.`);
    }
  });
}
