import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Classic from 'react-native-bluetooth-classic';

import type { Bluetooth, BluetoothStatus } from '../core/device/Bluetooth';
import { orFailWith } from './failures';

const PERMISSION = 'android.permission.BLUETOOTH_CONNECT';

// The library isn't linked on iOS. It imports there, but every call to it throws.
const supported = Platform.OS === 'android';

/** Before Android 12, Bluetooth is granted at install, and this permission always reads denied. */
const needsPermission = () => Platform.OS === 'android' && Platform.Version >= 31;

async function status(): Promise<BluetoothStatus> {
  if (!supported) return 'unsupported';
  if (!(await Classic.isBluetoothAvailable())) return 'no-adapter';
  if (needsPermission() && !(await PermissionsAndroid.check(PERMISSION))) return 'denied';
  return (await Classic.isBluetoothEnabled()) ? 'ready' : 'off';
}

/**
 * A request that shows its prompt only while `obstacle` is the one in the way. Callers share an
 * open prompt, since the library forgets the first caller when it gets a second.
 */
function promptFor(obstacle: BluetoothStatus, show: () => Promise<unknown>): () => Promise<void> {
  let open: Promise<void> | null = null;
  const close = () => void (open = null);
  // The library rejects when the user declines, which is an answer like any other.
  return () =>
    (open ??= status()
      .then((current) => current === obstacle && show())
      .then(close, close));
}

export const bluetooth: Bluetooth = {
  supported,
  status,
  requestPermission: promptFor('denied', () => PermissionsAndroid.request(PERMISSION)),
  requestEnable: promptFor('off', () => Classic.requestBluetoothEnabled()),
  // The library's own openBluetoothSettings says nothing when it fails.
  openPairingSettings: () =>
    orFailWith("Bluetooth settings didn't open. Open them from the phone's Settings app.", () =>
      Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
    ),
  openAppSettings: () =>
    orFailWith("The settings didn't open. Look for Tillerpad in the phone's Settings app.", () =>
      Linking.openSettings(),
    ),
};
