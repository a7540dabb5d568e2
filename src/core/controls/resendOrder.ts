import { canResend, type Control, staysPut } from './Control';

/** A control's ids on the link. A switch that has none is known by the id of its state. */
function identityOf(control: Control): string[] {
  const onLink = control.ids.filter((id) => control.kind === 'values' || id !== control.stateId);
  return onLink.length > 0 ? onLink : control.ids;
}

/**
 * Those of `controls` that must send for each of their ids to be sent once. Controls that stay put
 * come first, since a returning control on the same id then shows their value.
 */
export function resendOrder(controls: Control[]): Control[] {
  const covered = new Set<string>();
  return controls
    .filter(canResend)
    .sort((a, b) => Number(staysPut(b)) - Number(staysPut(a)))
    .filter((control) => {
      const missing = identityOf(control).filter((id) => !covered.has(id));
      missing.forEach((id) => covered.add(id));
      return missing.length > 0;
    });
}
