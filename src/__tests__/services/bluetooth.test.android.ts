import { radio } from './doubles/radio';

import { Linking } from 'react-native';

import { bluetooth } from '../../services/bluetooth';

const status = () => radio.result(bluetooth.status());

test.each([
  [{}, 'ready'],
  [{ present: false, permitted: false, enabled: false }, 'no-adapter'],
  [{ permitted: false, enabled: false }, 'denied'],
  [{ enabled: false }, 'off'],
  [{ apiLevel: 31, permitted: false }, 'denied'],
  [{ apiLevel: 30, permitted: false }, 'ready'],
])('with %j the status is %s, and nothing is asked', async (state, expected) => {
  Object.assign(radio, state);
  expect(await status()).toBe(expected);
  expect(radio.log).toEqual([]);
});

describe.each([
  [
    'requestPermission',
    { permitted: false },
    'denied',
    'ask for android.permission.BLUETOOTH_CONNECT',
  ],
  ['requestEnable', { enabled: false }, 'off', 'ask to enable'],
])('%s', (request, state, obstacle, question) => {
  test('shares one prompt among callers, and can ask again after a no', async () => {
    Object.assign(radio, state);
    for (const answer of [false, true]) {
      const callers = Promise.all([bluetooth[request](), bluetooth[request]()]);
      await radio.run();
      expect(radio.log.splice(0)).toEqual([question]);
      radio.prompts.pop()(answer);
      await radio.result(callers);
      expect(await status()).toBe(answer ? 'ready' : obstacle);
    }
  });

  test.each([{}, { ...state, present: false }])('asks nothing with %j', async (other) => {
    Object.assign(radio, other);
    await radio.result(bluetooth[request]());
    expect(radio.log).toEqual([]);
  });
});

test('opens the settings', async () => {
  await bluetooth.openPairingSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  await bluetooth.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("says so when the settings don't open", async () => {
  Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));
  await expect(bluetooth.openPairingSettings()).rejects.toThrow("Bluetooth settings didn't open.");
});
