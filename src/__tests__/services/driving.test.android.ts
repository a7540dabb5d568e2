import './doubles/appState';
import { database } from './doubles/database';
import './doubles/expoModules';
import { radio } from './doubles/radio';

import { createServices } from '../../services';
import { REASONS } from '../../services/link/reasons';
import { button, slider } from '../core/support/panels';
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

async function start() {
  const { link, storage } = createServices();
  phone = new Phone(link, storage);
  phone.open();
  phone.connection.connect({ name: 'HC-05', address: 'A' });
  await answer();
}

beforeEach(start);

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

test('raw bytes reach the native module unchanged, and text reaches it as UTF-8', async () => {
  const servo = slider('servo', 's', { format: String.raw`\xF0{v:byte}`, terminate: false });
  phone.edit({
    items: [servo, button('raw', 'FF 00 80', '', { hex: true }), button('text', 'é→')],
  });
  phone.controls.set('servo', ['170']);
  phone.tap('raw');
  phone.tap('text');
  await expectNext('write A \xf0\xaa', 'write A \xff\x00\x80', 'write A \xc3\xa9\xe2\x86\x92\n');
});

test('a slider’s value is stored once the storage has room, and is shown after a restart', async () => {
  database.full = true;
  phone.controls.set('speed', ['35']);
  await expectNext('write A sp 35\n');
  database.full = false;
  phone.lifecycle.set(false);
  phone.back();
  await expectNext('close A', 'unlisten A');
  expect([...database.rows.keys()]).toEqual(['values:A']);

  await start();
  expect(phone.shown('speed')).toMatchObject({ values: ['35'], unconfirmed: true });
});
