import { DEMO_ROVER, LOOPBACK } from '../../../dev/FakeSerialLink';
import { item } from './support/panels';
import { settle, wait } from './support/Phone';
import {
  expectOver,
  expectRepeats,
  expectSent,
  passFrozen,
  phone,
  writesOver,
} from './support/transcript';

const CENTRED = 'x 0\ny 0\n';

async function flickStick(settings) {
  await phone.drive(settings);
  phone.steer('stick', 50, 100).release();
  await expectSent('x 50\ny 100\n', CENTRED);
}

describe.each([
  ['a button', () => phone.press('forward'), 'S\n', false],
  ['a repeating button', () => phone.press('winch'), 'w\n', true],
  ['a returning slider', () => phone.steer('throttle', 80), 'th 0\n', true],
  ['a joystick', () => phone.steer('stick', 50, 100), CENTRED, true],
  ['tilt', () => phone.switchTiltOn(), 'tx 0\nty 0\n', true],
])('%s stops with no timer', (_, touch, stop, repeated) => {
  test.each([
    ['in the background', () => phone.lifecycle.set(false), true],
    ['under another screen', () => phone.session.setRunInFront(false), true],
    ['on Disconnect', () => phone.connection.disconnect(), false],
    ['on Back', () => phone.back(), false],
  ])('%s', async (_, leave, staysOpen) => {
    await phone.drive();
    await touch();
    expect(await writesOver(330)).not.toEqual([]);
    leave();
    await expectSent(stop);
    if (repeated) await expectRepeats(`\n${stop}`);
    expect(phone.link.connected).toBe(staysOpen);
  });
});

test('every finger is lifted before the socket closes, and a lifted one drives no more', async () => {
  await phone.drive();
  phone.press('forward');
  phone.press('horn');
  const slider = phone.steer('speed', 99);
  phone.connection.disconnect();
  slider.move(200);
  await expectSent('F\n', 'horn 1\n', 'S\n', 'horn 0\n', 'sp 99\n');
  expect(phone.link.connected).toBe(false);
});

test('a Stop button ends the repeats of a held button that it stops, and a horn does not', async () => {
  await phone.drive({ items: [item('button', 'halt', { pressMsg: 'w', releaseMsg: '' })] });
  phone.press('winch');
  phone.press('horn');
  await expectOver(150, [0, 'W\n'], [0, 'horn 1\n'], [100, 'W\n']);
  phone.press('halt').release();
  await expectSent('w\n');
  await expectRepeats('\nw\n');
});

test('a returning slider sends exactly its start value, unsnapped', async () => {
  const servo = { sendId: 's', min: 0, max: 180, step: 20, value: 92.5, autoReturn: true };
  await phone.drive({ terminator: 'CRLF', items: [item('slider', 'servo', servo)] });
  phone.steer('servo', 180).release();
  await expectSent('s 180\r\n', 's 92.5\r\n');
  await expectRepeats('\r\ns 92.5\r\n');
});

describe('the repeats of a rest value', () => {
  test('are ended by a new touch, and start afresh when it ends', async () => {
    await flickStick();
    await wait(200);
    const finger = phone.steer('stick', 0, 30);
    await expectOver(3000, [0, 'x 0\ny 30\n']);
    finger.release();
    await expectSent(CENTRED);
    await expectRepeats(`\n${CENTRED}`);
  });

  test.each([
    ['a slider', item('slider', 'other', { sendId: 'y' }), () => phone.steer('other', 40)],
    [
      'a button',
      item('button', 'other', { pressMsg: 'y 40', releaseMsg: '' }),
      () => phone.press('other'),
    ],
  ])('leave out an id that %s has driven since', async (_, other, touch) => {
    await flickStick({ items: [other] });
    touch().release();
    await expectSent('y 40\n');
    await expectRepeats('\nx 0\n');
  });

  test.each(['horn 1', 'yaw 9'])('outlast a button that sends "%s"', async (pressMsg) => {
    await flickStick({ items: [item('button', 'other', { pressMsg, releaseMsg: '' })] });
    phone.press('other');
    await expectSent(`${pressMsg}\n`);
    await expectRepeats(`\n${CENTRED}`);
  });
});

describe("the repeats of a repeating button's release", () => {
  test('have no terminator if buttons have none', async () => {
    await phone.drive({ terminateButtons: false });
    phone.press('winch').release();
    await expectSent('W', 'w');
    await expectRepeats('w');
  });

  test('are ended by any press', async () => {
    await phone.drive();
    phone.press('winch').release();
    phone.press('forward').release();
    await expectSent('W\n', 'w\n', 'F\n', 'S\n');
  });

  test('outlast a press, if the release has an id', async () => {
    const lift = item('button', 'lift', { pressMsg: 'up 1', releaseMsg: 'up 0', repeatMs: 100 });
    await phone.drive({ items: [lift] });
    phone.tap('lift');
    phone.tap('forward');
    await expectSent('up 1\n', 'up 0\n', 'F\n', 'S\n');
    await expectRepeats('\nup 0\n');
  });
});

describe('with timers frozen in the background', () => {
  test.each([
    ['data', () => phone.link.push('t 1\n')],
    ['a change of app state', () => phone.lifecycle.set(false)],
  ])('%s sends the repeats that are due, once each', async (_, wake) => {
    await flickStick();
    phone.connection.disconnect();
    phone.lifecycle.set(false);
    for (const [ms, ...sent] of [[249], [1, `\n${CENTRED}`], [1249], [1, `\n${CENTRED}`]]) {
      expect(phone.link.connected).toBe(true);
      passFrozen(ms);
      wake();
      await expectSent(...sent);
    }
    expect(phone.link.connected).toBe(false);
  });

  test('a stop behind a slow write follows as soon as that ends', async () => {
    await phone.drive();
    phone.link.writeMode = 'stall';
    phone.press('forward');
    phone.lifecycle.set(false);
    passFrozen(900);
    phone.link.writeMode = 'deliver';
    await expectSent('F\n', 'S\n');
  });

  test('a write that has hung all the while is a lost link on return', async () => {
    await phone.drive({ autoReconnect: false });
    phone.link.writeMode = 'stall';
    phone.press('forward');
    phone.lifecycle.set(false);
    passFrozen(60_000);
    phone.lifecycle.set(true);
    expect(phone.state.phase).toBe('error');
  });
});

describe('while the socket lingers for the repeats', () => {
  test('the state is Disconnected already, and nothing else goes out or comes in', async () => {
    await flickStick();
    phone.connection.disconnect();
    expect(phone.state.phase).toBe('disconnected');
    phone.steer('stick', 9, 9);
    phone.press('forward');
    phone.link.push('t 5\n');
    await expectRepeats(`\n${CENTRED}`);
    expect(phone.session.readings.latest('t').value).toBeNull();
  });

  test('connecting waits for them', async () => {
    const device = DEMO_ROVER;
    await flickStick();
    phone.connection.disconnect();
    phone.connection.connect(device);
    expect(phone.state).toMatchObject({ phase: 'connecting', device });
    await expectRepeats(`\n${CENTRED}`);
    await expectOver(100);
    expect(phone.state).toMatchObject({ phase: 'connected', device });
    expect(phone.link.connectAttempts).toEqual([0, 1600]);
  });

  test("the old device's readings and loss are not taken for the new one's", async () => {
    await flickStick({ autoReconnect: false });
    phone.connection.connect(DEMO_ROVER);
    phone.link.push('t 5\n');
    phone.link.drop();
    await expectOver(100);
    expect(phone.state).toMatchObject({ phase: 'connected', device: DEMO_ROVER, lastError: null });
    expect(phone.session.readings.latest('t').value).toBeNull();
  });

  test('a connect that is cancelled neither connects nor cuts them short', async () => {
    await flickStick();
    phone.connection.connect(DEMO_ROVER);
    phone.connection.disconnect();
    await expectRepeats(`\n${CENTRED}`);
    await wait(1000);
    expect(phone.link.connectAttempts).toHaveLength(1);
    expect(phone.link.connected).toBe(false);
  });

  test("they keep their own terminator under another interface's settings", async () => {
    await phone.drive();
    phone.steer('throttle', 50);
    phone.press('winch');
    phone.back();
    await expectSent('th 50\n', 'W\n', 'th 0\n', 'w\n');
    const heartbeat = { message: 'hi', everyMs: 100 };
    phone.open({ id: 'other', terminator: 'CR', terminateButtons: false, heartbeat });
    phone.connection.connect(LOOPBACK);
    await expectOver(1000, [250, '\nth 0\n'], [250, '\nw\n']);
    await expectOver(600, [500, '\nth 0\n'], [500, '\nw\n'], [600, 'hi\r']);
    phone.back();
  });

  test.each([
    ['drops', () => phone.link.drop()],
    ['stalls', () => (phone.link.writeMode = 'stall')],
  ])('a link that %s is no error, and its stops open the next one', async (_, fail) => {
    await flickStick();
    phone.connection.disconnect();
    await settle();
    fail();
    await expectOver(20_000);
    expect(phone.state).toMatchObject({ phase: 'disconnected', reason: null });
    expect(phone.link.connected).toBe(false);
    phone.link.writeMode = 'deliver';
    await phone.connect();
    await expectSent(`\n${CENTRED}`);
    await expectRepeats(`\n${CENTRED}`);
  });
});
