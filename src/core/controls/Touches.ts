import { containsMessage, type WireLine } from '../protocol/commands';
import { joinLines } from '../protocol/framing';
import type { Timer } from '../Timers';
import type { Control } from './Control';

/** One touch of a control, from finger down to finger up. Tilt that is switched on is a touch too. */
export interface Touch {
  control: Control;
  /** Where it has moved the control to, or what a switch will be on release. Null until then. */
  values: string[] | null;
  /** Sends the press or the values again while the touch lasts. */
  repeat?: Timer;
}

/** A switch drives nothing until the finger lifts, so nothing takes its tap away. */
function idsDrivenBy(control: Control): string[] {
  if (control.kind === 'values') return control.ids;
  return control.mode === 'hold' ? control.press.flatMap(({ drives }) => drives) : [];
}

/** The release message of a held button, if that message stops what the button started. */
const stopOf = (control: Control) =>
  control.kind === 'messages' && control.mode === 'hold' && control.releaseStops
    ? control.release
    : [];

/** Held buttons with the same release message act as one direction pad. */
export const onSamePad = (a: Touch, b: Touch) =>
  stopOf(a.control).length > 0 && joinLines(stopOf(a.control)) === joinLines(stopOf(b.control));

/** The controls that are touched, oldest touch first. */
export class Touches {
  private readonly touches = new Map<string, Touch>();

  get all(): Touch[] {
    return [...this.touches.values()];
  }

  get(itemId: string): Touch | undefined {
    return this.touches.get(itemId);
  }

  add(touch: Touch): void {
    this.touches.set(touch.control.itemId, touch);
  }

  remove(touch: Touch): void {
    this.touches.delete(touch.control.itemId);
  }

  padOf(touch: Touch): Touch[] {
    return this.all.filter((other) => other === touch || onSamePad(touch, other));
  }

  driving(ids: { has(id: string): boolean }): Touch[] {
    return this.all.filter(({ control }) => idsDrivenBy(control).some((id) => ids.has(id)));
  }

  /** The held buttons whose release message is in `lines`. */
  stoppedBy(lines: WireLine[]): Touch[] {
    return this.all.filter(({ control }) => containsMessage(lines, stopOf(control)));
  }
}
