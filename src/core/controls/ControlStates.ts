import { Observable } from '../Observable';
import type { ShownValues } from './shownValues';

/** All that a control's view shows. */
export interface ControlState extends ShownValues {
  touched: boolean;
  /** Why it sends nothing, or null if it works. */
  problem: string | null;
}

/** The state of an item that is not a control of the open interface. */
const UNKNOWN: ControlState = {
  values: [],
  unconfirmed: false,
  otherLines: [],
  touched: false,
  problem: null,
};

/** What views subscribe to. Each is told only when its own control's state changes. */
export class ControlStates {
  /** The ids of the items that are unconfirmed. */
  readonly unconfirmed = new Observable<string[]>([]);

  private readonly states = new Map<string, Observable<ControlState>>();

  of(itemId: string): Observable<ControlState> {
    const state = this.states.get(itemId) ?? new Observable(UNKNOWN);
    this.states.set(itemId, state);
    return state;
  }

  publish(itemId: string, next: ControlState = UNKNOWN): void {
    const state = this.of(itemId);
    if (JSON.stringify(state.get()) === JSON.stringify(next)) return;
    if (state.get().unconfirmed !== next.unconfirmed) {
      const others = this.unconfirmed.get().filter((id) => id !== itemId);
      this.unconfirmed.set(next.unconfirmed ? [...others, itemId] : others);
    }
    state.set(next);
  }
}
