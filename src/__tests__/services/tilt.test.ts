import { events, phone } from './doubles/expoModules';

import { Platform } from 'react-native';

import { tilt } from '../../services/tilt';

test.each([true, false])('is available: %s', async (present) => {
  phone.hasAccelerometer = present;
  expect(await tilt.isAvailable()).toBe(present);
});

test('face up, right edge down and top raised reads the same on both platforms', () => {
  const listener = jest.fn();
  const unsubscribe = tilt.subscribe(listener);
  const reading = Platform.select({
    android: { x: -0.36, y: 0.48, z: 0.8 },
    ios: { x: 0.36, y: -0.48, z: -0.8 },
  });
  events.emit('accelerometerDidUpdate', { ...reading, timestamp: 1 });
  unsubscribe();
  expect(listener.mock.calls).toEqual([[{ x: -0.36, y: 0.48, z: 0.8 }]]);
});

test('samples every 10 ms, and only while subscribed', () => {
  const unsubscribe = tilt.subscribe(() => {});
  expect(phone.sampleIntervalMs).toBe(10);
  expect(events.listenerCount('accelerometerDidUpdate')).toBe(1);
  unsubscribe();
  expect(events.listenerCount('accelerometerDidUpdate')).toBe(0);
});
