import { useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import { canResend, type Control } from '../core/controls/Control';
import type { ControlState } from '../core/controls/ControlStates';
import { useObservable } from './useObservable';

/** How long a screen reader's action holds a control that springs back. */
const ACTION_HOLD_MS = 400;

/** One part of a control's state. The component renders again only when that part changes. */
export function useControlState<Part>(itemId: string, select: (state: ControlState) => Part): Part {
  const { subscribe, get } = useSession().controls.states.of(itemId);
  return useSyncExternalStore(subscribe, () => select(get()));
}

/** Gives a function that plays a whole touch, for a screen reader's action. */
export function useControlAction(itemId: string, springsBack: boolean) {
  const { controls } = useSession();
  return (values?: string[]) => {
    controls.begin(itemId);
    if (values) controls.move(itemId, values);
    if (springsBack) setTimeout(() => controls.end(itemId), ACTION_HOLD_MS);
    else controls.end(itemId);
  };
}

/** The unconfirmed controls whose values can be sent again. */
export function useUnconfirmed(): Control[] {
  const { controls } = useSession();
  return useObservable(controls.states.unconfirmed)
    .flatMap((itemId) => controls.protocol.controls.get(itemId) ?? [])
    .filter(canResend);
}
