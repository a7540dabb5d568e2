import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { TiltSensor } from '../core/device/TiltSensor';

const SAMPLE_INTERVAL_MS = 10;

/** Face up, Android reads z = +1 and iOS z = -1; the other two axes are opposite as well. */
const SIGN = Platform.OS === 'ios' ? -1 : 1;

export const tilt: TiltSensor = {
  isAvailable: () => Accelerometer.isAvailableAsync(),
  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      listener({ x: SIGN * x, y: SIGN * y, z: SIGN * z }),
    );
    return () => subscription.remove();
  },
};
