import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../src/core/device/Services';
import { browserFiles } from './browserFiles';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeDisplay } from './FakeDisplay';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeSerialLink } from './FakeSerialLink';
import { FakeTiltSensor } from './FakeTiltSensor';
import { FaultyStorage } from './FaultyStorage';

const link = new FakeSerialLink();
const bluetooth = new FakeBluetooth();
const display = new FakeDisplay();
const lifecycle = new FakeLifecycle();

bluetooth.onPowerChange((enabled) => {
  if (!enabled) link.drop('Bluetooth was turned off.');
});

document.addEventListener('visibilitychange', () =>
  lifecycle.set(document.visibilityState === 'visible'),
);
window.addEventListener('blur', () => lifecycle.set(false));
window.addEventListener('focus', () => lifecycle.set(true));

/** The device, as a browser page plays it. */
export const standIns = {
  link,
  bluetooth,
  display,
  lifecycle,
  tilt: new FakeTiltSensor(display),
  storage: new FaultyStorage(AsyncStorage),
  files: browserFiles,
  newId: randomUUID,
} satisfies Services;
