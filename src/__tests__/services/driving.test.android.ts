import './doubles/appState';
import { radio } from './doubles/radio';

import { bluetooth } from '../../services/bluetooth';
import { lifecycle } from '../../services/lifecycle';
import { BluetoothLink } from '../../services/link/BluetoothLink';
import { REASONS } from '../../services/link/reasons';
import { Phone, wait } from '../core/support/Phone';

// The whole Session over the real link. A transcript holds the calls that reach the native module.
let phone;

async function expectNext(...lines) {
  await radio.run();
  expect(radio.log.splice(0)).toEqual(lines);
}

async function answer(...writes) {
  await expectNext('connect A');
  radio.accept('A');
  radio.receive('A', 't 31\r\n');
  await expectNext('listen A', 'read A', ...writes);
  expect(phone.state.phase).toBe('connected');
}

beforeEach(async () => {
  phone = new Phone(new BluetoothLink(bluetooth, lifecycle));
  phone.open();
  phone.connection.connect({ name: 'HC-05', address: 'A' });
  await answer();
});

afterEach(async () => {
  phone.back();
  await radio.run();
});

test('a line that came before the subscription is read', () => {
  expect(phone.session.readings.latest('t').value).toBe(31);
});

test('Disconnect closes the socket behind every stop', async () => {
  phone.press('forward');
  phone.steer('throttle', 80);
  await wait(50);
  await expectNext('write A F\n', 'write A th 80\n');
  phone.connection.disconnect();
  await expectNext('write A S\n', 'write A th 0\n');
  await wait(1500);
  await expectNext('write A \nth 0\n', 'write A \nth 0\n', 'close A', 'unlisten A');
});

test('a failed write is one loss, and the retry starts with the stop', async () => {
  radio.writes = 'fail';
  phone.press('forward');
  await expectNext('write A F\n', 'close A', 'unlisten A');
  expect(phone.state).toMatchObject({ phase: 'error', retry: 1, reason: REASONS.lost });
  radio.writes = 'pass';
  await wait(2000);
  await answer('write A \nS\n');
});

test('behind a write that blocks the native thread go the stops, and retries run on', async () => {
  radio.writes = 'hang';
  phone.press('forward');
  phone.steer('throttle', 80);
  await wait(2000);
  await expectNext('write A F\n', 'write A S\nth 0\n', 'close A', 'unlisten A');
  expect(phone.state).toMatchObject({ phase: 'error', retry: 1 });

  await wait(12_000);
  expect(phone.state).toMatchObject({ phase: 'error', retry: 2, reason: REASONS.timedOut });
  await wait(4000);
  radio.writes = 'pass';
  await answer('write A \nS\n', 'write A \nth 0\n');
});
