import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

const android = Platform.OS === 'android';

const freshPhone = () => ({
  /** Without one, Android's modules reject. */
  hasActivity: true,
  hasAccelerometer: true,
  sampleIntervalMs: 100,
  /** Anticlockwise, from the way up that the device was built for. */
  quarterTurns: 0,
  builtForLandscape: false,
  lock: null,
  awakeTags: new Set(),
  haptics: [],
  /** What the user chooses in the document picker. */
  choice: null,
  pickerOptions: null,
  shared: [],
});

/** The device behind the doubles of the expo-* native modules. */
export const phone = freshPhone();
export const events = new globalThis.expo.EventEmitter();

beforeEach(() => void Object.assign(phone, freshPhone()));

const addListener = (event, listener) => events.addListener(event, listener);

const withActivity =
  (body) =>
  async (...args) => {
    if (!phone.hasActivity) throw new Error('Call to function has been rejected: MissingActivity');
    return body(...args);
  };

const [UP, DOWN, LEFT, RIGHT] = [1, 2, 3, 4];

const modules = {
  ExponentAccelerometer: {
    addListener,
    isAvailableAsync: async () => phone.hasAccelerometer,
    setUpdateInterval: async (ms) => void (phone.sampleIntervalMs = ms),
  },
  ExponentDeviceMotion: {
    addListener: (event, listener) => {
      setTimeout(() => events.emit(event, { orientation: [0, 90, 180, -90][phone.quarterTurns] }));
      return addListener(event, listener);
    },
  },
  ExpoScreenOrientation: {
    addListener,
    lockAsync: withActivity((lock) => void (phone.lock = lock)),
    getOrientationAsync: withActivity(() => {
      const turned = android && phone.builtForLandscape;
      return (turned ? [RIGHT, DOWN, LEFT, UP] : [UP, RIGHT, DOWN, LEFT])[phone.quarterTurns];
    }),
  },
  ExpoKeepAwake: {
    activate: withActivity((tag) => void phone.awakeTags.add(tag)),
    deactivate: withActivity((tag) => void phone.awakeTags.delete(tag)),
  },
  ExpoHaptics: {
    performHapticsAsync: withActivity((type) => void phone.haptics.push(type)),
    selectionAsync: withActivity(() => {
      if (android) throw new Error('java.lang.SecurityException: Requires VIBRATE permission');
      phone.haptics.push('selection');
    }),
  },
  ExpoDocumentPicker: {
    getDocumentAsync: withActivity((options) => {
      phone.pickerOptions = options;
      return { canceled: !phone.choice, assets: phone.choice && [phone.choice] };
    }),
  },
  ExpoSharing: {
    shareAsync: withActivity((uri, { mimeType }) => void phone.shared.push({ uri, mimeType })),
  },
  ExpoLightSensor: {},
  ExpoCrypto: { randomUUID },
};

// The modules not named here keep the preset's doubles.
const core = jest.requireMock('expo-modules-core');
for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const preset = core[finder];
  core[finder] = (name) => modules[name] ?? preset(name);
}
