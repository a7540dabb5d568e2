import { DEMO_ROVER } from '../../../dev/FakeSerialLink';
import { item } from './support/panels';
import { wait } from './support/Phone';
import { expectOver, expectSent, phone, writesOver } from './support/transcript';

const CENTRED = 'x 0\ny 0\n';
/** The first retry's wait, and the module's time to answer. */
const BACK_MS = 2100;

/** Drives on as the vehicle goes out of range, until the loss is noticed. */
async function loseLinkDuring(touch) {
  phone.link.writeMode = 'vanish';
  await touch();
  await wait(3000);
  phone.link.drop();
  phone.link.writeMode = 'deliver';
}

test('a reconnect starts with the stop of each control that was used, then the heartbeat', async () => {
  const items = [
    item('button', 'back', { pressMsg: 'B', releaseMsg: 'S' }),
    item('button', 'fire', { pressMsg: '', releaseMsg: 'fire' }),
    item('button', 'lamp', { pressMsg: 'lamp', releaseMsg: '' }),
  ];
  await phone.drive({ items, heartbeat: { message: 'ping', everyMs: 1000 } });
  await expectSent('ping\n');
  await loseLinkDuring(() => {
    ['forward', 'back', 'fire', 'lamp'].forEach((name) => phone.press(name).release());
    phone.steer('speed', 200).release();
    phone.steer('stick', 0, 100).release();
    return phone.switchTiltOn();
  });
  expect(phone.session.tilt.on.get()).toBe(false);
  const texts = (await writesOver(BACK_MS + 100)).map(([, text]) => text);
  expect(texts).toEqual(['S\n', CENTRED, 'tx 0\nty 0\n', 'ping\n']);
  phone.back();
});

test('nothing that was waiting is replayed, and driving again takes a new touch', async () => {
  await phone.drive();
  phone.link.writeMode = 'stall';
  const [stick, winch] = [phone.steer('stick', 0, 100), phone.press('winch')];
  phone.steer('speed', 255).release();
  phone.link.drop();
  phone.link.writeMode = 'deliver';
  await expectOver(4000, [BACK_MS, CENTRED], [BACK_MS, 'w\n']);
  stick.move(0, 90);
  winch.release();
  await expectOver(1000);
  phone.steer('stick', 0, 80);
  await expectSent('x 0\ny 80\n');
});

test('the stops are owed until a link closes cleanly', async () => {
  await phone.drive();
  await loseLinkDuring(() => phone.press('forward'));
  await loseLinkDuring(() => {});
  await expectOver(3000, [BACK_MS, 'S\n']);
  phone.connection.disconnect();
  await phone.connect();
  await expectSent();
});

test('they wait for their own device, through Cancel, Back and another device', async () => {
  await phone.drive();
  await loseLinkDuring(() => phone.press('forward'));
  phone.connection.disconnect();
  phone.back();
  phone.open();
  await phone.connect(DEMO_ROVER);
  await expectSent();
  await phone.connect();
  await expectSent('S\n');
});

describe('after an edit', () => {
  const bytes = item('joystick', 'stick', { sendIdX: 'x', sendIdY: 'y', min: 0, max: 255 });

  test('a rest value is that of the new range, where the old one would be full speed', async () => {
    await phone.drive({ items: [bytes] });
    await loseLinkDuring(() => phone.steer('stick', 128, 255));
    phone.edit({ terminator: 'CR' });
    await expectOver(3000, [BACK_MS, 'x 0\ry 0\r']);
  });

  test.each([
    ['that was undone', [{ autoCenter: false }, {}]],
    ['of its id', [{ sendIdY: 'arm' }]],
  ])('%s, what was driven is still stopped', async (_, edits) => {
    await phone.drive();
    const { props } = phone.item('stick');
    await loseLinkDuring(() => phone.steer('stick', 0, 100));
    for (const edit of edits)
      phone.edit({ items: [item('joystick', 'stick', { ...props, ...edit })] });
    await expectOver(3000, [BACK_MS, CENTRED]);
  });

  test('another interface sends only stops of its own, and the rest wait', async () => {
    const first = { items: [bytes, item('button', 'up', { pressMsg: 'U', releaseMsg: 'F' })] };
    await phone.drive(first);
    await loseLinkDuring(() => [phone.steer('stick', 128, 255), phone.press('up')]);
    phone.back();
    await phone.drive({ id: 'other' });
    await expectSent(CENTRED);
    phone.back();
    await phone.drive(first);
    await expectSent('F\n');
  });

  test('a release message that was corrected is not sent as it was', async () => {
    await phone.drive({ items: [item('button', 'forward', { releaseMsg: 'B' })] });
    await loseLinkDuring(() => phone.press('forward'));
    phone.edit();
    await expectOver(3000, [BACK_MS, 'S\n']);
  });

  test('a stop that another button shares is still owed', async () => {
    const back = (releaseMsg) => [item('button', 'back', { pressMsg: 'B', releaseMsg })];
    await phone.drive({ items: back('S') });
    await loseLinkDuring(() => phone.press('forward'));
    phone.edit({ items: back('b') });
    expect(await writesOver(3000)).toContainEqual([BACK_MS, 'S\n']);
  });
});

describe('a Disconnect from a device that sends readings', () => {
  async function stopAndReconnect(afterStop) {
    await phone.drive();
    const finger = phone.press('forward');
    phone.link.push('t 1\n');
    await expectSent('F\n');
    finger.release();
    await expectSent('S\n');
    afterStop();
    phone.connection.disconnect();
    await phone.connect();
  }

  test('counts as a loss if it has not been heard since the last stop', async () => {
    await stopAndReconnect(() => {});
    await expectSent('S\n');
  });

  test('is clean if it has', async () => {
    await stopAndReconnect(() => phone.link.push('t 1\n'));
    await expectSent();
  });
});
