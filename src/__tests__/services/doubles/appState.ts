import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// React Native's own AppState runs, in place of the preset's empty one.
jest.unmock('react-native/Libraries/AppState/AppState');

NativeModules.AppState = {
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
  addListener(event) {
    if (Platform.OS === 'ios' && event === 'appStateFocusChange') {
      throw new Error(`\`${event}\` is not a supported event type for RCTAppState`);
    }
  },
  removeListeners() {},
};

export const setAppState = (state) =>
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });

export const setFocus = (hasFocus) => DeviceEventEmitter.emit('appStateFocusChange', hasFocus);
