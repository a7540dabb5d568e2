import type { Unsubscribe } from '../Emitter';

export interface Lifecycle {
  /**
   * Reports false when the app loses focus or goes to the background, and true when it is back.
   * Listeners run inside the system's event, before timers freeze. A value may repeat.
   */
  onFrontChange(listener: (inFront: boolean) => void): Unsubscribe;
}
