import { AppState, Platform } from 'react-native';

import type { Lifecycle } from '../core/device/Lifecycle';

export const lifecycle: Lifecycle = {
  onFrontChange(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => listener(state === 'active')),
    ];
    // Android stays 'active' under the notification shade and under any dialog, the app's own
    // modals included. iOS has no such events, and reports 'inactive' instead.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => listener(false)),
        AppState.addEventListener('focus', () => listener(AppState.currentState === 'active')),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
