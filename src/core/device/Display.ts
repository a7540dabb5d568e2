import type { Unsubscribe } from '../Emitter';
import type { Orientation } from '../panel/schema';

/**
 * How far the phone is turned anticlockwise from upright for the picture to stand upright, in
 * degrees: at 90 the phone's top edge is on the user's left.
 */
export type Rotation = 0 | 90 | 180 | 270;

export interface Display {
  /** Locks to one side of `orientation`, or unlocks with null. Large screens may ignore it. */
  lockOrientation(orientation: Orientation | null): void;
  rotation(): Promise<Rotation>;
  onRotate(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the result is called. */
  keepAwake(): Unsubscribe;
  /** A light haptic tick. */
  tick(): void;
}
