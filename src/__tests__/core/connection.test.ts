import { DEMO_ROVER, LOOPBACK } from '../../../dev/FakeSerialLink';
import { item } from './support/panels';
import { settle, wait } from './support/Phone';
import { passFrozen, phone } from './support/transcript';

const REFUSED = 'The module refused the connection.';

let states;

beforeEach(() => {
  states = [];
  phone.connection.state.subscribe(({ phase, retry }) =>
    states.push(`${performance.now() / 1000} s ${phase}${retry ? `, retry ${retry}` : ''}`),
  );
  phone.link.connectMs = 1000;
});

/** Every change of state since the last look, and in the minute to come. */
async function expectStates(...expected) {
  await wait(60_000);
  expect(states.splice(0)).toEqual(expected);
}

async function powerOffAtOneSecond(settings) {
  await phone.drive(settings);
  states = [];
  phone.link.connectMode = 'refuse';
  phone.link.drop('Gone.');
}

test('connects, and a deliberate Disconnect is never retried', async () => {
  await phone.drive();
  phone.connection.disconnect();
  await expectStates('0 s connecting', '1 s connected', '1 s disconnected');
  expect(phone.link.connected).toBe(false);
  expect(phone.state.reason).toBeNull();
});

test.each([
  ['refuse', '1 s error', REFUSED],
  ['hang', '10 s error', 'The module did not answer within 10 s.'],
])('with auto-reconnect off, a module that will %s leaves Error', async (mode, end, reason) => {
  phone.open({ autoReconnect: false });
  phone.link.connectMode = mode;
  phone.connection.connect(LOOPBACK);
  await expectStates('0 s connecting', end);
  expect(phone.state.reason).toBe(reason);
});

test('with auto-reconnect off, a lost link leaves Error', async () => {
  await powerOffAtOneSecond({ autoReconnect: false });
  await expectStates('1 s error');
  expect(phone.state.reason).toBe('Gone.');
});

test('retries come 2, 4 and 8 s after each failure, then Disconnected keeps the reason', async () => {
  await powerOffAtOneSecond();
  await expectStates(
    '1 s error, retry 1',
    '3 s connecting, retry 1',
    '4 s error, retry 2',
    '8 s connecting, retry 2',
    '9 s error, retry 3',
    '17 s connecting, retry 3',
    '18 s disconnected',
  );
  expect(phone.state.reason).toBe(REFUSED);
});

test('a first attempt that times out is retried too, each time for 10 s', async () => {
  phone.open();
  phone.link.connectMode = 'hang';
  phone.connection.connect(LOOPBACK);
  await wait(120_000);
  expect(phone.link.connectAttempts).toEqual([0, 12_000, 26_000, 44_000]);
  expect(states.at(-1)).toBe('54 s disconnected');
});

test('a retry that succeeds clears the reason, and the next loss counts from one', async () => {
  await powerOffAtOneSecond();
  await wait(4000);
  phone.link.connectMode = 'accept';
  await wait(4000);
  expect(phone.state).toMatchObject({ phase: 'connected', reason: null, lastError: REFUSED });
  states = [];
  phone.link.drop();
  await expectStates('9 s error, retry 1', '11 s connecting, retry 1', '12 s connected');
});

describe.each([
  ['Cancel', () => phone.connection.disconnect()],
  ['Back', () => phone.back()],
])('%s', (_, cancel) => {
  test.each([
    ['is awaited', 1000, '2 s disconnected'],
    ['is under way', 2500, '3.5 s disconnected'],
  ])('ends a retry that %s', async (_, ms, end) => {
    await phone.drive();
    phone.link.drop();
    await wait(ms);
    states = [];
    cancel();
    await expectStates(end);
    expect(phone.state.reason).toBeNull();
    expect(phone.link.connected).toBe(false);
  });

  test('closes a socket that opens in the same instant', async () => {
    phone.open();
    phone.connection.connect(LOOPBACK);
    jest.advanceTimersByTime(1000);
    cancel();
    await expectStates('0 s connecting', '1 s disconnected');
    expect(phone.link.connected).toBe(false);
  });
});

test('a socket that drops in the instant that it opens is never Connected', async () => {
  phone.open({ autoReconnect: false });
  phone.connection.connect(LOOPBACK);
  jest.advanceTimersByTime(1000);
  phone.link.drop();
  await expectStates('0 s connecting', '1 s error');
});

test.each([
  ['connecting', () => phone.connection.connect(LOOPBACK)],
  ['connected', () => phone.connect()],
  ['waiting to retry', () => phone.connect().then(() => phone.link.drop())],
])('choosing another device while %s connects only to that one', async (_, begin) => {
  phone.open();
  await begin();
  const connect = jest.spyOn(phone.link, 'connect');
  phone.connection.connect(DEMO_ROVER);
  await wait(60_000);
  expect(connect.mock.calls).toEqual([[DEMO_ROVER.address]]);
  expect(phone.state).toMatchObject({ phase: 'connected', device: DEMO_ROVER, retry: null });
  expect(phone.link.connected).toBe(true);
});

test('a rejected write is one loss', async () => {
  await phone.drive();
  states = [];
  phone.link.writeMode = 'reject';
  phone.steer('speed', 1).release();
  await expectStates('1 s error, retry 1', '3 s connecting, retry 1', '4 s connected');
  expect(phone.state.lastError).toBe('The message could not be sent.');
});

test('a stalled write that fails long afterwards spares the next link', async () => {
  await phone.drive();
  const late = () => new Promise((_, reject) => setTimeout(reject, 20_000, new Error('Closed.')));
  jest.spyOn(phone.link, 'write').mockImplementationOnce(late);
  states = [];
  phone.steer('speed', 1);
  await expectStates('3 s error, retry 1', '5 s connecting, retry 1', '6 s connected');
});

test('a retry that fell due while timers were frozen starts on return, once', async () => {
  await phone.drive();
  phone.lifecycle.set(false);
  phone.link.drop();
  passFrozen(30_000);
  phone.lifecycle.set(true);
  await wait(60_000);
  expect(phone.link.connectAttempts).toEqual([0, 31_000]);
  expect(phone.state.phase).toBe('connected');
});

test('the link survives the Editor, and readings survive Back too', async () => {
  const items = [item('plot', 'plot', { listenIds: ['t', 'u'] })];
  await phone.drive({ items });
  phone.link.push('t 30\nt 31\nT 32\n');
  phone.session.setRunInFront(false);
  phone.open({ items, throttleMs: 100 });
  await wait(60_000);
  expect(phone.state.phase).toBe('connected');
  expect(phone.session.readings.latest('t').value).toBe(31);
  expect(phone.session.readings.history('t').sampleCount).toBe(2);
  expect([...phone.session.traffic.unusedIds]).toEqual(['T']);

  phone.back();
  await settle();
  phone.open();
  expect(phone.link.connected).toBe(false);
  expect(phone.state).toMatchObject({ phase: 'disconnected', device: null });
  expect(phone.session.readings.latest('t')).toEqual({ value: 31, stale: true });
  expect(phone.session.traffic.bytesIn).toBe(0);
});

test.each([
  ['lost', () => phone.link.drop()],
  ['closed', () => phone.connection.disconnect()],
])('half a line is forgotten when the link is %s', async (_, end) => {
  await phone.drive();
  phone.link.push('t 1\nt 2');
  end();
  await phone.connect();
  phone.link.push('5\n');
  expect(phone.session.readings.latest('t').value).toBe(1);
});

test('many drops leave no timer or listener behind', async () => {
  await phone.drive({ heartbeat: { message: 'ping', everyMs: 5000 } });
  const { listenerCount } = phone.link;
  for (let cycle = 0; cycle < 10; cycle += 1) {
    phone.press('winch');
    phone.steer('stick', 1, 1).release();
    await phone.switchTiltOn();
    phone.link.drop();
    await wait(3000);
  }
  expect(phone.link.listenerCount).toBe(listenerCount);
  phone.back();
  phone.stop();
  await wait(1600);
  phone.link.writes = [];
  expect(jest.getTimerCount()).toBe(0);
  expect(phone.link.listenerCount).toBe(0);
});
