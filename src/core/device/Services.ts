import type { Bluetooth } from './Bluetooth';
import type { Display } from './Display';
import type { Files } from './Files';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { SerialLink } from './SerialLink';
import type { TiltSensor } from './TiltSensor';

/** All that the app asks of the device. An entry point builds these and hands them to App. */
export interface Services {
  link: SerialLink;
  bluetooth: Bluetooth;
  storage: KeyValueStore;
  files: Files;
  tilt: TiltSensor;
  display: Display;
  lifecycle: Lifecycle;
  /** A fresh UUID. */
  newId: () => string;
}
