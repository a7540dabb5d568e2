import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const installed = (path) => readFileSync(join(__dirname, '../../../node_modules', path), 'utf8');

test('the patch is applied: listening to a dropped link returns, and does not throw', () => {
  const java = installed(
    'react-native-bluetooth-classic/android/src/main/java/kjd/reactnative/bluetooth/RNBluetoothClassicModule.java',
  );
  const [addListener] = java.match(/public void addListener\(.*?\n {4}}/s);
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

test('React Native still emits the undocumented event that onRotate listens for', () => {
  const java = installed(
    'react-native/ReactAndroid/src/main/java/com/facebook/react/ReactRootView.java',
  );
  expect(java).toContain('sendEvent("namedOrientationDidChange"');
});
