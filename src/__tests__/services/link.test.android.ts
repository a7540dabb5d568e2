import { setAppState } from './doubles/appState';
import { radio } from './doubles/radio';

import * as fc from 'fast-check';
import { DeviceEventEmitter } from 'react-native';

import { bluetooth } from '../../services/bluetooth';
import { lifecycle } from '../../services/lifecycle';
import { BluetoothLink } from '../../services/link/BluetoothLink';
import { OBSTACLES, REASONS } from '../../services/link/reasons';

const EVENTS = [
  ...['A', 'B'].flatMap((address) => [`DEVICE_READ@${address}`, `DEVICE_DISCONNECTED@${address}`]),
  'DEVICE_DISCONNECTED',
  'BLUETOOTH_DISABLED',
  'appStateFocusChange',
];
const LOST = `→ lost: ${REASONS.lost}`;
const CANCELLED = `→ failed: ${REASONS.cancelled}`;
const TIMED_OUT = `→ failed: ${REASONS.timedOut}`;

// A transcript holds the calls that reach the native module and, behind →, what the app is told.
let link;
const tell = (line) => radio.log.push(`→ ${line}`);
const report = (promise, success) =>
  void promise.then(
    () => tell(success),
    (error) => tell(`failed: ${error.message}`),
  );
const connect = (address) => report(link.connect(address), `connected ${address}`);
const write = (text) => report(link.write(text), 'sent');

async function expectNext(...lines) {
  await radio.run();
  expect(radio.log.splice(0)).toEqual(lines);
}

async function dial(address) {
  connect(address);
  await expectNext(`connect ${address}`);
}

async function accept(address) {
  radio.accept(address);
  await expectNext(`listen ${address}`, `read ${address}`, `→ connected ${address}`);
}

async function open(address) {
  await dial(address);
  await accept(address);
}

async function close(address) {
  await link.disconnect();
  await expectNext(`close ${address}`, `unlisten ${address}`);
}

function setInFront(inFront) {
  radio.inFront = inFront;
  setAppState(inFront ? 'active' : 'background');
}

async function expectNothingLeft() {
  await expectNext();
  expect(EVENTS.filter((event) => DeviceEventEmitter.listenerCount(event) > 0)).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
  expect([...radio.attempts.keys()]).toEqual([]);
  // With Bluetooth off the library closes nothing.
  if (radio.enabled) expect([...radio.sockets.keys()]).toEqual([]);
}

beforeEach(() => {
  // One test's leak would otherwise fail all that follow it.
  EVENTS.forEach((event) => DeviceEventEmitter.removeAllListeners(event));
  link = new BluetoothLink(bluetooth, lifecycle);
  link.onData((chunk) => tell(`data ${chunk}`));
  link.onDisconnect((reason) => tell(`lost: ${reason}`));
});

afterEach(expectNothingLeft);

describe('listing', () => {
  test('hides only low-energy devices', async () => {
    radio.bonded = [
      { name: 'HC-05', address: 'A', type: 'CLASSIC' },
      { name: 'HM-10', address: 'B', type: 'LOW_ENERGY' },
      { name: 'ESP32', address: 'C', type: 'DUAL' },
      { name: 'HC-06', address: 'D', type: 'UNKNOWN' },
    ];
    expect(await radio.result(link.listPaired())).toEqual([
      { name: 'HC-05', address: 'A' },
      { name: 'ESP32', address: 'C' },
      { name: 'HC-06', address: 'D' },
    ]);
  });
});

test.each([
  [{ present: false }, 'This device has no Bluetooth.'],
  [{ permitted: false }, 'Tillerpad needs the Nearby devices permission.'],
  [{ enabled: false }, 'Bluetooth is off.'],
])('with %j, listing and connecting name the obstacle', async (state, message) => {
  Object.assign(radio, state);
  report(link.listPaired(), 'listed');
  connect('A');
  await expectNext(`→ failed: ${message}`, `→ failed: ${message}`);
});

describe('connecting', () => {
  test('a refusal is told in plain words', async () => {
    await dial('A');
    radio.refuse('A');
    await expectNext(`→ failed: ${REASONS.refused}`);
  });

  test('times out at 10 s, and closes the success that comes later', async () => {
    await dial('A');
    jest.advanceTimersByTime(9_999);
    await expectNext();
    jest.advanceTimersByTime(1);
    await expectNext(TIMED_OUT);
    radio.accept('A');
    await expectNext('close A');
  });

  test('the timeout spares an open link', async () => {
    await open('A');
    jest.advanceTimersByTime(60_000);
    await expectNext();
    await close('A');
  });

  test('a retry joins the pending attempt, with 10 s of its own', async () => {
    await dial('A');
    jest.advanceTimersByTime(12_000);
    connect('A');
    await expectNext(TIMED_OUT);
    jest.advanceTimersByTime(9_999);
    await accept('A');
    await close('A');
  });

  test('disconnect abandons a connect, whose late failure goes untold', async () => {
    await dial('A');
    await link.disconnect();
    await expectNext(CANCELLED);
    radio.refuse('A');
  });

  test('a connect abandoned at once never dials', async () => {
    connect('A');
    await link.disconnect();
    await expectNext(CANCELLED);
  });

  test('connect, disconnect and connect, as the first attempt succeeds, open one socket', async () => {
    await dial('A');
    link.disconnect();
    connect('A');
    radio.accept('A');
    await expectNext(CANCELLED, 'listen A', 'read A', '→ connected A');
    await close('A');
  });

  test('B replaces a pending A, which is closed when it answers', async () => {
    await dial('A');
    connect('B');
    await expectNext(CANCELLED, 'connect B');
    await accept('B');
    radio.accept('A');
    radio.receive('A', 't 1\n');
    await expectNext('close A');
    radio.loseDevice('A');
    write('S');
    await expectNext('write B S', '→ sent');
    await close('B');
  });

  test("A's refusal doesn't fail a pending B", async () => {
    await dial('A');
    connect('B');
    radio.refuse('A');
    await expectNext(CANCELLED, 'connect B');
    await accept('B');
    await close('B');
  });

  test.each(['A', 'B'])('connecting to %s first closes the open A', async (address) => {
    await open('A');
    connect(address);
    await expectNext('close A', 'unlisten A', `connect ${address}`);
    await accept(address);
    await close(address);
  });

  test('a socket that drops as it opens fails the connect, and is not a loss', async () => {
    await dial('A');
    radio.accept('A');
    radio.failSocket('A');
    await expectNext('listen A', 'read A', 'close A', 'unlisten A', `→ failed: ${REASONS.lost}`);
  });

  test('disconnect while the backlog is being fetched delivers none of it', async () => {
    await dial('A');
    radio.accept('A');
    radio.receive('A', 't 1\n');
    await radio.run(0);
    await link.disconnect();
    await expectNext('listen A', 'read A', 'close A', 'unlisten A', CANCELLED);
  });
});

describe('receiving', () => {
  test('passes on line ends, half lines and every byte value', async () => {
    const everyByte = Array.from({ length: 256 }, (_, byte) => byte);
    await open('A');
    radio.receive('A', 't 31\r\nt 3');
    radio.receive('A', everyByte);
    await expectNext('→ data t 31\r\nt 3', `→ data ${String.fromCharCode(...everyByte)}`);
    await close('A');
  });

  test('fetches what came before the subscription', async () => {
    await dial('A');
    radio.accept('A');
    radio.receive('A', 'ready 1\n');
    await expectNext('listen A', 'read A', '→ data ready 1\n', '→ connected A');
    await close('A');
  });

  test('keeps the order when an event overtakes the backlog', async () => {
    await dial('A');
    radio.accept('A');
    radio.receive('A', 't 1');
    await radio.run(1);
    radio.thread.shift().run();
    radio.receive('A', '2\n');
    await expectNext('listen A', 'read A', '→ data t 12\n', '→ connected A');
    await close('A');
  });

  test('has one listener, renewed on each connect', async () => {
    for (let round = 0; round < 20; round++) {
      await open('A');
      radio.receive('A', `n ${round}\n`);
      radio.failSocket('A');
      await expectNext(`→ data n ${round}\n`, 'close A', 'unlisten A', LOST);
    }
  });
});

describe('writing', () => {
  test('sends each of the 256 bytes unchanged', async () => {
    const bytes = String.fromCharCode(...Array(256).keys());
    await open('A');
    write(bytes);
    await expectNext(`write A ${bytes}`, '→ sent');
    await close('A');
  });

  test('a stop reaches the library inside the background event, ahead of the close', async () => {
    await open('A');
    const unsubscribe = lifecycle.onFrontChange(() => {
      write('S');
      link.disconnect();
    });
    setInFront(false);
    unsubscribe();
    expect(radio.log.splice(0)).toEqual(['write A S', 'close A', 'unlisten A']);
    await expectNext('→ sent');
  });

  test('is refused until the link is open', async () => {
    await dial('A');
    write('F');
    await expectNext('→ failed: Not connected.');
    await accept('A');
    await close('A');
  });

  test('a rejected write is a loss', async () => {
    await open('A');
    radio.writes = 'fail';
    write('F');
    await expectNext('write A F', 'close A', 'unlisten A', LOST, `→ failed: ${REASONS.lost}`);
  });

  test("a hung write doesn't delay the news of a loss, or a connect's timeout", async () => {
    await open('A');
    radio.writes = 'hang';
    write('F');
    radio.loseDevice('A');
    await expectNext('write A F', 'close A', 'unlisten A', LOST);
    connect('A');
    jest.advanceTimersByTime(10_000);
    await expectNext(TIMED_OUT);
  });

  test("a hung write doesn't delay disconnect, and its late failure spares the next link", async () => {
    await open('A');
    radio.writes = 'hang';
    write('F');
    await link.disconnect();
    connect('A');
    await expectNext('write A F', 'close A', 'unlisten A');
    radio.writes = 'fail';
    await expectNext(`→ failed: ${REASONS.lost}`, 'connect A');
    await accept('A');
    await close('A');
  });
});

describe('losing the link', () => {
  test.each([
    [['failSocket']],
    [['loseDevice']],
    [['failSocket', 'loseDevice']],
    [['loseDevice', 'failSocket', 'switchOff']],
  ])('%j is reported once', async (causes) => {
    await open('A');
    causes.forEach((cause) => radio[cause]('A'));
    await expectNext('close A', 'unlisten A', LOST);
  });

  test('Bluetooth going off is named', async () => {
    await open('A');
    radio.switchOff();
    await expectNext('close A', 'unlisten A', '→ lost: Bluetooth is off.');
  });

  test('neither lost headphones nor our own disconnect is reported', async () => {
    await open('A');
    radio.loseDevice('headphones');
    await expectNext();
    await close('A');
    radio.loseDevice('A');
    await link.disconnect();
  });

  test.each([
    ['spares a socket that is still there', () => {}, []],
    ['ends one that is gone', () => radio.sockets.clear(), [LOST]],
  ])('a loss event that may be about the last socket %s', async (_, afterRead, told) => {
    await dial('A');
    radio.accept('A');
    await radio.run(0);
    DeviceEventEmitter.emit('DEVICE_DISCONNECTED@A', {});
    await radio.run(2);
    afterRead();
    await radio.run();
    await link.disconnect();
    await expectNext(
      'listen A',
      'read A',
      'check A',
      '→ connected A',
      'close A',
      'unlisten A',
      ...told,
    );
  });

  test('a socket failure is heard in the background', async () => {
    await open('A');
    setInFront(false);
    radio.failSocket('A');
    await expectNext('close A', 'unlisten A', LOST);
  });

  test.each([
    ['a missing socket', () => radio.sockets.clear(), REASONS.lost],
    ['Bluetooth off', () => radio.switchOff(), OBSTACLES.off],
  ])('resuming finds %s', async (_, meanwhile, reason) => {
    await open('A');
    setInFront(false);
    meanwhile();
    await expectNext();
    setInFront(true);
    await expectNext('check A', 'close A', 'unlisten A', `→ lost: ${reason}`);
  });

  test('resuming keeps a sound link', async () => {
    await open('A');
    setInFront(false);
    setInFront(true);
    await expectNext('check A');
    await close('A');
  });

  test('a listener can reconnect from inside the report', async () => {
    await open('A');
    link.onDisconnect(() => connect('A'));
    radio.failSocket('A');
    await expectNext('close A', 'unlisten A', LOST, 'connect A');
    await accept('A');
    await close('A');
  });
});

test('in any order of events, the open socket is the one that the app believes in', async () => {
  let believed;
  let unsettled = 0;
  link.onDisconnect(() => {
    expect(believed).toHaveLength(1);
    believed = [];
  });
  const steps = {
    connect(address) {
      believed = [];
      unsettled++;
      link
        .connect(address)
        .then(
          () => (believed = [address]),
          () => {},
        )
        .finally(() => unsettled--);
    },
    disconnect() {
      believed = [];
      link.disconnect();
    },
    accept: (address) => radio.attempts.has(address) && radio.accept(address),
    refuse: (address) => radio.attempts.has(address) && radio.refuse(address),
    fail: (address) => radio.failSocket(address),
    vanish: (address) => radio.loseDevice(address),
    write: () => write('F'),
    wait: () => jest.advanceTimersByTime(6_000),
  };
  const names = [...Object.keys(steps), 'connect', 'accept', 'accept', 'accept'];
  const step = fc.tuple(fc.constantFrom(...names), fc.constantFrom('A', 'A', 'B'), fc.nat(6));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 16 }), async (script) => {
      believed = [];
      for (const [name, address, nativeCalls] of script) {
        steps[name](address);
        await radio.run(nativeCalls);
      }
      await radio.run();
      ['A', 'B'].forEach(steps.accept);
      await radio.run();
      expect(unsettled).toBe(0);
      expect([...radio.sockets.keys()]).toEqual(believed);
      radio.sockets.forEach((socket) => expect(socket.listening).toBe(true));

      await link.disconnect();
      radio.log = [];
      await expectNothingLeft();
    }),
    { seed: 1, numRuns: 300 },
  );
});
