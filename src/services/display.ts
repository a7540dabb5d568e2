import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { Display } from '../core/device/Display';
import { ignoreFailure } from './failures';
import { rotationSource } from './rotation';

/** One side each, so that steering by tilt can't flip the picture. */
const LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE_RIGHT,
};

let holds = 0;

export const display: Display = {
  ...rotationSource,
  lockOrientation(orientation) {
    ignoreFailure(lockAsync(orientation ? LOCKS[orientation] : OrientationLock.DEFAULT));
  },
  keepAwake() {
    // The screen stays on while any tag is held, so each caller gets its own.
    const tag = `hold-${++holds}`;
    ignoreFailure(activateKeepAwakeAsync(tag));
    return () => ignoreFailure(deactivateKeepAwake(tag));
  },
  tick() {
    // Android's key feedback follows the user's touch setting and needs no VIBRATE permission.
    ignoreFailure(
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : selectionAsync(),
    );
  },
};
