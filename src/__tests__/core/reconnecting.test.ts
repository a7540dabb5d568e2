import { DEMO_ROVER } from '../../../dev/FakeSerialLink';
import { button, item, slider } from './support/panels';
import { wait } from './support/Phone';
import {
  expectOver,
  expectRepeats,
  expectSent,
  linesOver,
  phone,
  writesOver,
} from './support/transcript';

/** The first retry's wait, and the module's time to answer. */
const BACK_MS = 2100;

const stickWith = (props) => item('joystick', 'stick', { sendIdX: 'x', sendIdY: 'y', ...props });

/** Drives on as the vehicle goes out of range, until the loss is noticed. */
async function loseLinkDuring(touch = () => {}) {
  await wait(100);
  phone.link.writeMode = 'vanish';
  await touch();
  await wait(3000);
  phone.link.drop();
  phone.link.writeMode = 'deliver';
  phone.link.writes = [];
}

/** The different lines of the next link's first seconds, in order. */
const resent = async () => [...new Set(await linesOver(BACK_MS + 2000))];

test('a reconnect starts with the stops in order, then the heartbeat', async () => {
  const items = [button('back', 'B', 'S'), button('fire', '', 'fire'), button('lamp', 'lamp')];
  await phone.drive({ items, heartbeat: { message: 'ping', everyMs: 1000 } });
  await loseLinkDuring(() => {
    ['forward', 'back', 'fire', 'lamp'].forEach((name) => phone.tap(name));
    phone.steer('speed', 200).release();
    phone.steer('stick', 0, 100).release();
    return phone.switchTiltOn();
  });
  expect(phone.session.tilt.on.get()).toBe(false);
  const texts = (await writesOver(BACK_MS + 100)).map(([, text]) => text);
  expect(texts).toEqual(['\nS\n', '\nx 0\ny 0\n', '\ntx 0\nty 0\n', 'ping\n']);
  phone.back();
  expect(await linesOver(2000)).toHaveLength(8);
});

test('nothing that was waiting is replayed, and driving again takes a new touch', async () => {
  await phone.drive();
  phone.link.writeMode = 'stall';
  const [stick, winch] = [phone.steer('stick', 0, 100), phone.press('winch')];
  phone.steer('speed', 255).release();
  phone.link.drop();
  phone.link.writeMode = 'deliver';
  expect(await resent()).toEqual(['x 0', 'y 0', 'w']);
  stick.move(0, 90);
  winch.release();
  await expectOver(1000);
  phone.steer('stick', 0, 80);
  await expectSent('x 0\ny 80\n');
});

test.each([
  ['out of range', (pull) => loseLinkDuring(pull)],
  ['during the retries', (pull) => loseLinkDuring().then(pull)],
])(
  'a slider that is pulled to its start value %s stops the motor on reconnecting',
  async (_, when) => {
    await phone.drive({ items: [slider('speed', 'sp')] });
    phone.steer('speed', 200).release();
    await when(() => phone.steer('speed', 0).release());
    await expectOver(BACK_MS, [BACK_MS, '\nsp 0\n']);
    await expectRepeats('\nsp 0\n');
    expect(phone.shown('speed')).toMatchObject({ values: ['0'], unconfirmed: false });
  },
);

test('nothing else that is done offline is sent, or cancels a stop', async () => {
  await phone.drive({ items: [slider('speed', 'sp'), button('go', 'F')] });
  await loseLinkDuring(() => [phone.steer('speed', 0).release(), phone.tap('forward')]);
  phone.steer('speed', 90).release();
  phone.tap('go');
  expect(await resent()).toEqual(['sp 0', 'S']);
});

test('a report from the device cancels no stop, and neither does a horn', async () => {
  await phone.drive({
    items: [slider('speed', 'sp', { followDevice: true }), button('beep', 'H')],
  });
  phone.steer('speed', 0).release();
  phone.tap('forward');
  phone.tap('beep');
  await wait(4000);
  phone.link.push('sp 80\n');
  expect(phone.shown('speed').values).toEqual(['80']);
  await loseLinkDuring();
  expect(await resent()).toEqual(['sp 0', 'S']);
});

test('a release that a newer value has replaced is never sent again', async () => {
  const items = [
    slider('speed', 'sp'),
    button('boost', 'sp 255', 'sp 100'),
    button('halt', 'sp 0'),
  ];
  await phone.drive({ items });
  phone.tap('boost');
  phone.tap('halt');
  await loseLinkDuring();
  expect(await resent()).toEqual(['sp 0']);
});

test.each([
  [26_000, ['S']],
  [28_000, []],
])('a stop %d ms before the link went quiet gives %j', async (ms, lines) => {
  await phone.drive();
  phone.tap('forward');
  await wait(ms);
  await loseLinkDuring();
  expect(await resent()).toEqual(lines);
});

test.each([
  [59_000, ['x 0', 'y 0']],
  [60_500, []],
])('a link that opens %d ms after Disconnect starts with %j', async (ms, lines) => {
  await phone.drive();
  phone.steer('stick', 0, 100);
  phone.connection.disconnect();
  await writesOver(ms);
  await phone.connect();
  expect(await resent()).toEqual(lines);
});

test('a stop outlasts a retry that opens but carries nothing, and a Disconnect after it', async () => {
  await phone.drive();
  const finger = phone.press('forward');
  await loseLinkDuring(finger.release);
  phone.link.writeMode = 'vanish';
  await wait(BACK_MS + 3000);
  expect(phone.state.phase).toBe('connected');
  phone.connection.disconnect();
  phone.link.writeMode = 'deliver';
  await phone.connect();
  await expectSent('\nS\n');
});

test('after a lost link, stops wait for their own device for as long as it takes', async () => {
  await phone.drive();
  await loseLinkDuring(() => phone.press('forward'));
  phone.back();
  await wait(3_600_000);
  phone.open();
  await phone.connect(DEMO_ROVER);
  await expectSent();
  await phone.connect();
  await expectSent('\nS\n');
});

test('another interface sends none of them, and the first still sends both axes', async () => {
  await phone.drive();
  await loseLinkDuring(() => phone.steer('stick', 50, 100));
  phone.back();
  await phone.drive({ id: 'other', items: [stickWith({ sendIdX: 'pan', min: 1000, max: 2000 })] });
  expect(await resent()).toEqual([]);
  phone.back();
  await phone.drive();
  expect(await resent()).toEqual(['x 0', 'y 0']);
});

describe('after an edit', () => {
  test('the rest of a range that nobody drove is not sent', async () => {
    await phone.drive();
    phone.steer('stick', 0, 100).release();
    phone.edit({ items: [stickWith({ min: 0, max: 255, autoCenter: false })] });
    phone.steer('stick', 128, 0).release();
    await loseLinkDuring();
    expect(await resent()).toEqual(['x 128']);
  });

  test('a stop takes the new terminator', async () => {
    await phone.drive();
    await loseLinkDuring(() => phone.press('forward'));
    phone.edit({ terminator: 'CR' });
    await expectOver(3000, [BACK_MS, '\rS\r']);
  });

  test('a release message that was corrected is not sent as it was', async () => {
    await phone.drive({ items: [button('forward', 'F', 'B')] });
    await loseLinkDuring(() => phone.press('forward'));
    phone.edit();
    expect(await resent()).toEqual([]);
  });

  test('a stop that another button shares is still sent', async () => {
    await phone.drive({ items: [button('back', 'B', 'S')] });
    await loseLinkDuring(() => phone.press('back'));
    phone.edit({ items: [button('back', 'B', 'b')] });
    expect(await resent()).toEqual(['S']);
  });
});

test('a stop in a format takes the other ids in it to their start values', async () => {
  const items = [
    slider('left', 'l', { format: '{v},{r}' }),
    slider('right', 'r', { format: '{l},{v}', value: 5 }),
  ];
  await phone.drive({ items });
  phone.steer('right', 200).release();
  await loseLinkDuring(() => phone.steer('left', 0).release());
  expect(await resent()).toEqual(['0,5']);
  expect(phone.shown('right')).toMatchObject({ values: ['5'], unconfirmed: false });
});

test('a button’s stop in such a format stays for the id that was not driven again', async () => {
  const items = [
    ...['l', 'r'].map((id) => slider(id, id, { format: '{l},{r}' })),
    button('stop', '0,0', '', { mode: 'stop' }),
  ];
  await phone.drive({ items });
  phone.steer('l', 200).release();
  await loseLinkDuring(() => [phone.tap('stop'), phone.steer('r', 3).release()]);
  expect(await resent()).toEqual(['0,0']);
});

test('an interface that writes the same id in another format changes neither stop nor value', async () => {
  const [motor, lamp] = ['M{v}', 'L{v}'].map((format) => ({
    id: format,
    items: [slider('speed', 'sl1', { format })],
  }));
  await phone.drive(motor);
  phone.steer('speed', 200).release();
  await loseLinkDuring(() => phone.steer('speed', 0).release());
  phone.back();
  await phone.drive(lamp);
  phone.controls.set('speed', ['255']);
  await expectSent('L255\n');
  phone.back();
  await phone.drive(motor);
  expect(await resent()).toEqual(['M0']);
  phone.back();
  await phone.drive(lamp);
  expect(phone.shown('speed').values).toEqual(['255']);
});
