import type { Unsubscribe } from '../Emitter';

/** In g, on the device's own axes: face up z = +1, right edge down x < 0, top raised y > 0. */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

export interface TiltSensor {
  isAvailable(): Promise<boolean>;
  /** Raw, noisy samples, about every 10 ms. */
  subscribe(listener: (gravity: Gravity) => void): Unsubscribe;
}
