import { events, phone } from './doubles/expoModules';

import { OrientationLock } from 'expo-screen-orientation';
import { promiseHooks } from 'node:v8';
import { DeviceEventEmitter, Platform } from 'react-native';

import { display } from '../../services/display';

const settle = () => new Promise((resolve) => setTimeout(resolve));

describe.each([
  ['a phone', false],
  ['a tablet built for landscape', true],
])('on %s', (_, builtForLandscape) => {
  test.each([0, 1, 2, 3])('rotation follows %d quarter turns', async (quarterTurns) => {
    Object.assign(phone, { builtForLandscape, quarterTurns });
    expect(await display.rotation()).toBe(quarterTurns * 90);
    expect(events.listenerCount('deviceMotionDidUpdate')).toBe(0);
  });
});

test("reports a turn that leaves the window's size alone, until unsubscribed", () => {
  const turn = Platform.select({
    android: () => DeviceEventEmitter.emit('namedOrientationDidChange', { rotationDegrees: 180 }),
    ios: () => events.emit('expoDidUpdateDimensions', { orientationInfo: { orientation: 2 } }),
  });
  const listener = jest.fn();
  const unsubscribe = display.onRotate(listener);
  turn();
  unsubscribe();
  turn();
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['portrait', OrientationLock.PORTRAIT_UP],
  ['landscape', OrientationLock.LANDSCAPE_RIGHT],
  [null, OrientationLock.DEFAULT],
])('locks to %s', (orientation, lock) => {
  display.lockOrientation(orientation);
  expect(phone.lock).toBe(lock);
});

test('the screen stays on until its last holder lets go', () => {
  const [first, second] = [display.keepAwake(), display.keepAwake()];
  first();
  first();
  expect(phone.awakeTags.size).toBe(1);
  second();
  expect(phone.awakeTags.size).toBe(0);
});

test('ticks without the vibrator', () => {
  display.tick();
  expect(phone.haptics).toEqual([Platform.select({ android: 'virtual-key', ios: 'selection' })]);
});

test.each([
  ['lockOrientation', () => display.lockOrientation('portrait')],
  ['keepAwake', () => display.keepAwake()()],
  ['tick', () => display.tick()],
])('%s leaves no unhandled rejection when the activity is gone', async (_, act) => {
  phone.hasActivity = false;
  // Jest hides the process's own event, so find the promises that nothing was chained to.
  const ends = new Set();
  const stop = promiseHooks.onInit((promise, parent) => void ends.add(promise).delete(parent));
  act();
  await settle();
  stop();
  const outcomes = await Promise.allSettled([...ends].map((end) => Promise.race([end, null])));
  expect(outcomes.filter(({ status }) => status === 'rejected')).toEqual([]);
});
