import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion, DeviceMotionOrientation } from 'expo-sensors';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { Display, Rotation } from '../core/device/Display';

type RotationSource = Pick<Display, 'rotation' | 'onRotate'>;

const ANDROID_ROTATIONS: Record<DeviceMotionOrientation, Rotation> = {
  [DeviceMotionOrientation.Portrait]: 0,
  [DeviceMotionOrientation.RightLandscape]: 90,
  [DeviceMotionOrientation.UpsideDown]: 180,
  [DeviceMotionOrientation.LeftLandscape]: 270,
};

const IOS_ROTATIONS: Record<Orientation, Rotation> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/**
 * expo-screen-orientation can't serve on Android. Its LANDSCAPE_RIGHT is 90° on a phone but 0° on a
 * tablet built for landscape, which would swap throttle and steering, and its listener misses a
 * half turn, since the window keeps its size.
 */
const android: RotationSource = {
  // Each motion event carries Display.getRotation(), and one comes with the next frame even on a
  // device that lacks the sensors.
  rotation: () =>
    new Promise((resolve) => {
      const subscription = DeviceMotion.addListener(({ orientation }) => {
        subscription.remove();
        resolve(ANDROID_ROTATIONS[orientation]);
      });
    }),
  onRotate(listener) {
    const subscription = DeviceEventEmitter.addListener('namedOrientationDidChange', listener);
    return () => subscription.remove();
  },
};

const ios: RotationSource = {
  rotation: async () => IOS_ROTATIONS[await getOrientationAsync()],
  onRotate(listener) {
    const subscription = addOrientationChangeListener(listener);
    return () => subscription.remove();
  },
};

/** How the picture is turned against the accelerometer's axes. */
export const rotationSource = Platform.OS === 'android' ? android : ios;
