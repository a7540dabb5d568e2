import { item } from './support/panels';
import { wait } from './support/Phone';
import { expectOver, expectRepeats, expectSent, phone, writesOver } from './support/transcript';

const fixedStick = (name, sendIdX, sendIdY) =>
  item('joystick', name, { sendIdX, sendIdY, autoCenter: false });

describe('a button', () => {
  test.each([
    [{ terminator: 'LF' }, 'F\n', 'S\n', 'sp 128\n'],
    [{ terminator: 'CR' }, 'F\r', 'S\r', 'sp 128\r'],
    [{ terminator: 'CRLF' }, 'F\r\n', 'S\r\n', 'sp 128\r\n'],
    [{ terminateButtons: false }, 'F', 'S', 'sp 128\n'],
  ])('and a slider end their messages as %j says', async (settings, press, release, value) => {
    await phone.drive(settings);
    const finger = phone.press('forward');
    await expectOver(3000, [0, press]);
    finger.release();
    await expectOver(3000, [0, release]);
    phone.steer('speed', 128);
    await expectSent(value);
  });

  test('reaches the link inside the touch event', async () => {
    await phone.drive();
    phone.press('forward');
    expect(phone.link.writes).toHaveLength(1);
    await expectSent('F\n');
  });

  test('sends its message verbatim, and nothing for an empty one', async () => {
    await phone.drive({ items: [item('button', 'odd', { pressMsg: ' 5° \\n', releaseMsg: '' })] });
    phone.press('odd').release();
    await expectSent(' 5\xc2\xb0 \\n\n');
    expect(phone.session.traffic.bytesOut).toBe(8);
  });

  test('repeats its press while it is held', async () => {
    await phone.drive();
    const finger = phone.press('winch');
    await expectOver(250, [0, 'W\n'], [100, 'W\n'], [200, 'W\n']);
    finger.release();
    await expectSent('w\n');
    await expectRepeats('\nw\n');
  });

  test('releases once, however often it is let go', async () => {
    await phone.drive();
    const finger = phone.press('forward');
    finger.release();
    finger.release();
    phone.session.controls.letGo();
    await expectSent('F\n', 'S\n');
  });
});

describe('the throttle', () => {
  test('sends the first change at once, then the newest, and the last on release', async () => {
    await phone.drive({ throttleMs: 200 });
    const finger = phone.steer('speed', 1);
    await expectSent('sp 1\n');
    finger.move(2);
    finger.move(3);
    await expectOver(210, [200, 'sp 3\n']);
    finger.move(4);
    finger.release();
    await expectSent('sp 4\n');
  });

  test('holds a one-second drag to 21 lines, ending on the final value', async () => {
    await phone.drive({ throttleMs: 50 });
    const finger = phone.steer('speed', 0);
    for (let value = 1; value < 250; value += 1) {
      await wait(4);
      finger.move(value);
    }
    finger.release();
    const writes = await writesOver(0);
    expect(writes).toHaveLength(21);
    expect(writes.at(-1)).toEqual([0, 'sp 249\n']);
  });

  test('is kept for each item, and a joystick is one item with one write', async () => {
    await phone.drive({ throttleMs: 1000, items: [fixedStick('arm', 'a', 'b')] });
    phone.steer('speed', 1).move(2);
    await expectOver(100, [0, 'sp 1\n']);
    phone.steer('arm', 3, 4).move(5, 6);
    await expectOver(1000, [0, 'a 3\nb 4\n'], [900, 'sp 2\n'], [1000, 'a 5\nb 6\n']);
  });
});

describe('the budget', () => {
  const sticks = [fixedStick('a', 'ax', 'ay'), fixedStick('b', 'bx', 'by')];

  test.each([9600, 19_200])('is 80%% of %d baud, taken in turns', async (baudRate) => {
    await phone.drive({ throttleMs: 0, baudRate, items: sticks });
    const fingers = [phone.steer('a', -99, -99), phone.steer('b', -99, -99)];
    for (let ms = 0; ms < 1000; ms += 5) {
      await wait(5);
      fingers.forEach((finger) => finger.move(-99, ms % 2 ? -99 : -98));
    }
    const texts = (await writesOver(0)).map(([, text]) => text);
    expect(await writesOver(100)).toHaveLength(2);
    const share = (texts.slice(1).join('').length * 10) / baudRate;
    expect(share).toBeGreaterThan(0.7);
    expect(share).toBeLessThanOrEqual(0.8);
    expect(texts.map(([initial]) => initial).join('')).toMatch(/^(ab)+a?$/);
  });

  test('holds up neither a button nor a final value', async () => {
    await phone.drive({ throttleMs: 0, items: sticks });
    phone.steer('a', 1, 1);
    const waiting = phone.steer('b', 2, 2);
    await expectSent('ax 1\nay 1\n');
    phone.press('forward').release();
    waiting.release();
    await expectSent('F\n', 'S\n', 'bx 2\nby 2\n');
  });
});

describe('while a write is stalled', () => {
  async function stall() {
    const lamp = item('button', 'lamp', { pressMsg: 'lamp', releaseMsg: '' });
    await phone.drive({ autoReconnect: false, items: [lamp] });
    const write = jest.spyOn(phone.link, 'write');
    phone.link.writeMode = 'stall';
    phone.press('lamp').release();
    return write;
  }

  test('no other is started, and only the newest value waits', async () => {
    const write = await stall();
    const finger = phone.steer('speed', 1);
    await wait(1000);
    finger.move(2);
    expect(write).toHaveBeenCalledTimes(1);
    phone.link.writeMode = 'deliver';
    await expectOver(100, [0, 'lamp\n'], [0, 'sp 2\n']);
  });

  test('no press, release or final value is dropped', async () => {
    await stall();
    phone.press('forward').release();
    phone.steer('speed', 7).release();
    await wait(1999);
    phone.link.writeMode = 'deliver';
    await expectSent('lamp\n', 'F\n', 'S\n', 'sp 7\n');
  });

  test("a button's repeats don't pile up", async () => {
    await stall();
    const finger = phone.press('winch');
    await wait(1050);
    phone.link.writeMode = 'deliver';
    await expectOver(40, [0, 'lamp\n'], [0, 'W\n'], [3, 'W\n']);
    finger.release();
    await expectSent('w\n');
    await expectRepeats('\nw\n');
  });

  test('neither a waiting repeat nor a waiting value follows its stop', async () => {
    await stall();
    phone.press('winch');
    phone.steer('throttle', 90);
    await wait(1000);
    phone.session.controls.letGo();
    phone.link.writeMode = 'deliver';
    const texts = (await writesOver(1500)).map(([, text]) => text.trim());
    expect(texts).toEqual(['lamp', 'W', 'w', 'th 0', 'w', 'th 0', 'w', 'th 0']);
  });

  test('for 2 s, the link is lost', async () => {
    await stall();
    await wait(1999);
    expect(phone.state.phase).toBe('connected');
    await wait(1);
    expect(phone.state).toMatchObject({
      phase: 'error',
      reason: 'The module stopped taking data.',
    });
    expect(phone.link.connected).toBe(false);
  });
});

describe('the heartbeat', () => {
  const heartbeat = { message: 'ping', everyMs: 200 };

  test('starts with the link, keeps its terminator, and ends at Disconnect', async () => {
    await phone.drive({ heartbeat, terminateButtons: false });
    await expectOver(450, [0, 'ping\n'], [200, 'ping\n'], [400, 'ping\n']);
    phone.steer('throttle', 50);
    phone.connection.disconnect();
    await expectSent('th 50\n', 'th 0\n');
    phone.lifecycle.set(false);
    phone.lifecycle.set(true);
    await expectRepeats('\nth 0\n');
  });

  test('has no terminator if its setting says so', async () => {
    await phone.drive({ heartbeat: { ...heartbeat, terminate: false } });
    phone.back();
    await expectSent('ping');
  });

  test.each([
    ['the app', (inFront) => phone.lifecycle.set(inFront)],
    ['Run', (inFront) => phone.session.setRunInFront(inFront)],
  ])('is sent only while %s is in front', async (_, setInFront) => {
    await phone.drive({ heartbeat });
    setInFront(false);
    await expectOver(1000, [0, 'ping\n']);
    setInFront(true);
    setInFront(true);
    await expectOver(250, [0, 'ping\n'], [200, 'ping\n']);
    setInFront(false);
  });

  test("doesn't start on a reconnect under the Editor, and follows what was set there", async () => {
    await phone.drive();
    phone.session.setRunInFront(false);
    phone.edit({ heartbeat, terminator: 'CR' });
    phone.link.drop();
    await expectOver(3000);
    phone.session.setRunInFront(true);
    await expectSent('ping\r');
    phone.back();
  });

  test('gets its turn among controls that fill the budget', async () => {
    await phone.drive({ heartbeat, throttleMs: 0, items: [fixedStick('arm', 'a', 'b')] });
    const finger = phone.steer('arm', 100, 100);
    for (let ms = 0; ms < 1050; ms += 5) {
      finger.move(100, ms % 2 ? 100 : -99);
      await wait(5);
    }
    phone.back();
    expect((await writesOver(0)).filter(([, text]) => text === 'ping\n')).toHaveLength(6);
  });
});

test('with no link a touch is reported, and is not sent on connecting', async () => {
  phone.open();
  const usedOffline = jest.fn();
  phone.session.controls.usedOffline.subscribe(usedOffline);
  phone.steer('speed', 200).release();
  const [button, stick] = [phone.press('winch'), phone.steer('stick', 5, 5)];
  expect(usedOffline).toHaveBeenCalledTimes(3);
  await phone.connect();
  stick.move(9, 9);
  button.release();
  await expectOver(2000);
});
