import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App';
import { FakeBluetooth } from '../../../dev/FakeBluetooth';
import { FakeDisplay } from '../../../dev/FakeDisplay';
import { FakeLifecycle } from '../../../dev/FakeLifecycle';
import { FakeSerialLink } from '../../../dev/FakeSerialLink';
import { FakeTiltSensor } from '../../../dev/FakeTiltSensor';
import { tap } from './touches';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  jest.spyOn(console, 'warn').mockImplementation((warning) => {
    // react-native-modal causes this one.
    if (!/^InteractionManager has been deprecated/.test(warning)) throw new Error(warning);
  });
});

/** Lets time pass in steps, so that React renders between one timer and the next. */
export async function pass(ms) {
  for (let left = ms; left >= 0; left -= 100) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 100)));
  }
}

/** Gives a phone's size to each view that waits to be measured, as layout would. */
export async function layOut() {
  const layout = { x: 0, y: 0, width: 360, height: 640 };
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  )) {
    await act(async () => fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} }));
  }
}

/** Renders the whole app on stand-ins, with these interfaces stored. */
export function startApp(...panels) {
  const rows = new Map(panels.map((panel) => [`interface:${panel.id}`, JSON.stringify(panel)]));
  return startAppOn({
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key),
    setItem: async (key, text) => void rows.set(key, text),
  });
}

export async function startAppOn(storage) {
  const bluetooth = new FakeBluetooth();
  const services = {
    bluetooth,
    link: new FakeSerialLink(undefined, bluetooth),
    display: new FakeDisplay(),
    lifecycle: new FakeLifecycle(),
    tilt: new FakeTiltSensor(),
    storage,
    newId: () => crypto.randomUUID(),
  };
  render(<App services={services} />);
  await pass(0);
  return { ...services, wire: () => services.link.writes.map(({ text }) => text) };
}

export async function openRun(panel) {
  const app = await startApp(panel);
  await tap(new RegExp(`^${panel.name}`));
  await layOut();
  return app;
}

export async function drive(panel) {
  const app = await openRun(panel);
  await tap('Connect');
  await tap(/Loopback/);
  await pass(app.link.connectMs);
  expect(screen.getByTestId('connection-state')).toHaveTextContent(/^Connected/);
  return app;
}
