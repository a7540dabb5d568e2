import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { browserFiles } from './browserFiles';
import { DemoRover } from './demo/DemoRover';
import { WeatherStation } from './demo/WeatherStation';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeDisplay } from './FakeDisplay';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeSerialLink, WEATHER_STATION } from './FakeSerialLink';
import { FakeTiltSensor } from './FakeTiltSensor';
import { FaultyStorage } from './FaultyStorage';

const rover = new DemoRover();
const weatherStation = new WeatherStation();
const bluetooth = new FakeBluetooth();
const link = new FakeSerialLink(rover, bluetooth);
const display = new FakeDisplay();
const lifecycle = new FakeLifecycle();

link.pair(WEATHER_STATION, weatherStation);
document.addEventListener('visibilitychange', () =>
  lifecycle.set(document.visibilityState === 'visible'),
);
window.addEventListener('blur', () => lifecycle.set(false));
window.addEventListener('focus', () => lifecycle.set(true));

/** The device, as a browser page plays it, and the demo devices at the far end of its link. */
export const standIns = {
  link,
  bluetooth,
  display,
  lifecycle,
  tilt: new FakeTiltSensor(display),
  storage: new FaultyStorage(AsyncStorage),
  files: browserFiles,
  newId: randomUUID,
  rover,
  weatherStation,
};
