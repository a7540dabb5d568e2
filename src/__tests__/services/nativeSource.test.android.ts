import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import project from '../../../package.json';

const installed = (path) => readFileSync(join(__dirname, '../../../node_modules', path), 'utf8');

const BLUETOOTH_MODULE = installed(
  'react-native-bluetooth-classic/android/src/main/java/kjd/reactnative/bluetooth/RNBluetoothClassicModule.java',
);

test('the patch is applied: received data is not written to the system log', () => {
  const [onReceivedData] = BLUETOOTH_MODULE.match(/onReceivedData = .*?\n {4}}/s);
  expect(onReceivedData).toContain('sendEvent(EventType.DEVICE_READ');
  expect(onReceivedData).not.toContain('Log.');
});

test('the patch is applied: listening to a dropped link returns, and does not throw', () => {
  const [addListener] = BLUETOOTH_MODULE.match(/public void addListener\(.*?\n {4}}/s);
  expect(addListener).toMatch(/if \(connection == null\) {\s+return;/);
  expect(addListener).not.toContain('IllegalStateException');
});

test('the patch is applied: a database that fails to open is not deleted', () => {
  const java = installed(
    '@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
  );
  const [ensureDatabase] = java.match(/boolean ensureDatabase\(.*?\n {2}}/s);
  expect(ensureDatabase).toContain('getWritableDatabase()');
  expect(ensureDatabase).not.toContain('deleteDatabase');
});

// In 4.5.1, which Expo asks for, a thumb can jump back or a button can look held after Home.
test('reanimated is at least 4.5.5, and `expo install --fix` leaves it alone', () => {
  const { version } = JSON.parse(installed('react-native-reanimated/package.json'));
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  expect(project.expo.install.exclude).toContain('react-native-reanimated');
});

test('React Native still emits the undocumented event that onRotate listens for', () => {
  const java = installed(
    'react-native/ReactAndroid/src/main/java/com/facebook/react/ReactRootView.java',
  );
  expect(java).toContain('sendEvent("namedOrientationDidChange"');
});
