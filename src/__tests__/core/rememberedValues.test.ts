import { DEMO_ROVER, LOOPBACK } from '../../../dev/FakeSerialLink';
import { button, slider } from './support/panels';
import { Phone, settle, wait } from './support/Phone';
import { expectSent, linesOver, phone, writesOver } from './support/transcript';

const fanWith = (props?) => ({
  items: [slider('fan', 'fan', props), button('lamp', 'ON', 'OFF', { mode: 'switch', ...props })],
});
const shows = (value, unconfirmed) => ({ values: [String(value)], unconfirmed });

async function setFan(value, props?) {
  await phone.drive(fanWith(props));
  phone.steer('fan', value).release();
  await writesOver(0);
}

async function reconnect(device?) {
  phone.connection.disconnect();
  await phone.connect(device);
}

describe('a slider that stays put', () => {
  test('shows its value after Back, unconfirmed once connected, and sends nothing', async () => {
    await setFan(35);
    phone.back();
    phone.open({ ...fanWith(), lastDeviceAddress: LOOPBACK.address });
    expect(phone.shown('fan')).toMatchObject(shows(35, false));
    await phone.connect();
    expect(phone.shown('fan')).toMatchObject(shows(35, true));
    expect(phone.controls.states.unconfirmed.get()).toEqual(['fan']);
  });

  test('shows it after a restart, and so does a switch', async () => {
    await setFan(35);
    phone.tap('lamp');
    await expectSent('ON\n');
    const restarted = new Phone(undefined, phone.storage);
    await restarted.drive(fanWith());
    expect(restarted.shown('fan')).toMatchObject(shows(35, true));
    expect(restarted.shown('lamp')).toMatchObject(shows(1, true));
    expect(restarted.link.writes).toEqual([]);
  });

  test.each(['{', 'null', '[{"id":"fan","value":"x","doubted":false}]'])(
    'starts at its start value if the stored record is %s',
    async (text) => {
      phone.storage.rows.set(`values:${LOOPBACK.address}`, text);
      const restarted = new Phone(undefined, phone.storage);
      await restarted.drive(fanWith());
      expect(restarted.shown('fan')).toMatchObject(shows(0, false));
    },
  );

  test('shows its start value on another device, and its own again on the first', async () => {
    await setFan(140);
    await reconnect(DEMO_ROVER);
    expect(phone.shown('fan')).toMatchObject(shows(0, false));
    await reconnect();
    expect(phone.shown('fan')).toMatchObject(shows(140, true));
  });

  test('moves with no link, and goes back to what was last written on connecting', async () => {
    await phone.drive(fanWith());
    phone.steer('fan', 20).move(30);
    phone.link.drop();
    await expectSent('fan 20\n');
    phone.steer('fan', 200).release();
    expect(phone.shown('fan').values).toEqual(['200']);
    await phone.connect();
    expect(phone.shown('fan')).toMatchObject(shows(20, true));
  });

  test.each([
    [{ max: 100 }, shows(0, true)],
    [{ autoReturn: true }, shows(0, true)],
    [{ format: 'A{v}' }, shows(255, true)],
    [{ max: 1000, value: 7 }, shows(255, false)],
  ])('at 255, after the edit %j, has the state %j', async (edit, state) => {
    await setFan(255);
    phone.edit(fanWith(edit));
    expect(phone.shown('fan')).toMatchObject(state);
  });

  test('is unconfirmed at its start value, if that stop may have been lost with the app', async () => {
    await setFan(200);
    phone.link.writeMode = 'vanish';
    phone.steer('fan', 0).release();
    await settle();
    phone.link.drop();
    const restarted = new Phone(undefined, phone.storage);
    await restarted.drive(fanWith());
    expect(restarted.shown('fan')).toMatchObject(shows(0, true));
  });
});

describe('unconfirmed controls', () => {
  beforeEach(async () => {
    await setFan(35);
    phone.tap('lamp');
    await expectSent('ON\n');
    await reconnect();
  });

  test.each([
    ['sendShownValues', ['fan 35', 'ON']],
    ['sendStartValues', ['fan 0', 'OFF', 'fan 0', 'fan 0']],
  ])('are confirmed by %s', async (method, lines) => {
    phone.controls[method](phone.controls.states.unconfirmed.get());
    expect(await linesOver(2000)).toEqual(lines);
    expect(phone.controls.states.unconfirmed.get()).toEqual([]);
  });

  test('are confirmed by a report of what they show, and ignore any other', async () => {
    phone.link.push('fan 36\nOFF\n');
    await wait(100);
    expect(phone.shown('fan')).toMatchObject(shows(35, true));
    expect(phone.shown('lamp')).toMatchObject(shows(1, true));
    phone.link.push('fan 35.00\nON\n');
    await wait(100);
    expect(phone.controls.states.unconfirmed.get()).toEqual([]);
  });
});

describe('a control that follows the device', () => {
  const follows = { followDevice: true };

  test('moves at once and sends nothing', async () => {
    await phone.drive(fanWith(follows));
    phone.link.push('fan 80\n');
    expect(phone.shown('fan')).toMatchObject(shows(80, false));
    phone.link.push('ON\nfan nan\n');
    await wait(100);
    expect([phone.shown('lamp').values, phone.shown('fan').values]).toEqual([['1'], ['80']]);
  });

  test('takes the newest report, once its last write is 2 s old', async () => {
    await setFan(200, follows);
    phone.link.push('fan 120\nfan 180\n');
    await wait(1950);
    expect(phone.shown('fan').values).toEqual(['200']);
    await wait(100);
    expect(phone.shown('fan').values).toEqual(['180']);
  });

  test('waits for the finger, and forgets a report that came before its last write', async () => {
    await phone.drive(fanWith(follows));
    const thumb = phone.press('fan');
    phone.link.push('fan 80\n');
    await wait(3000);
    expect(phone.shown('fan').values).toEqual(['0']);
    thumb.move(5);
    thumb.release();
    await writesOver(3000);
    expect(phone.shown('fan').values).toEqual(['5']);
  });
});

test('a switch that is on becomes unconfirmed when its press message is edited', async () => {
  await phone.drive(fanWith());
  phone.tap('lamp');
  await expectSent('ON\n');
  phone.edit(fanWith({ pressMsg: 'ON\nBRIGHT' }));
  expect(phone.shown('lamp')).toMatchObject(shows(0, true));
});

test.each([
  [
    ['back', 'forward'],
    ['B', 'F'],
  ],
  [['forward'], ['S', 'F']],
  [['back'], ['S', 'B']],
  [[], ['S']],
])(
  'after the switches %j were turned on, sending their values again gives %j',
  async (taps, lines) => {
    const mode = { mode: 'switch' };
    await phone.drive({
      items: [button('forward', 'F', 'S', mode), button('back', 'B', 'S', mode)],
    });
    taps.forEach((name) => phone.tap(name));
    await writesOver(0);
    phone.controls.sendShownValues(['forward', 'back']);
    expect(await linesOver(2000)).toEqual(lines);
  },
);

test('start values in a shared frame carry none of the values that the user declined', async () => {
  await phone.drive({ items: ['l', 'r'].map((id) => slider(id, id, { format: '{l},{r}' })) });
  ['l', 'r'].forEach((id) => phone.controls.set(id, ['200']));
  await writesOver(0);
  phone.controls.sendStartValues(['l', 'r']);
  expect(new Set(await linesOver(2000))).toEqual(new Set(['0,0']));
});

test.each([
  ['went quiet before', false, true],
  ['was heard after', true, false],
])('a stop that is too old to resend, where the device %s it', async (_, heard, unconfirmed) => {
  await setFan(200);
  phone.link.push('t 1\n');
  await wait(100);
  phone.link.writeMode = 'vanish';
  phone.steer('fan', 0).release();
  await wait(100);
  phone.connection.disconnect();
  if (heard) phone.link.push('t 1\n');
  await wait(61_000);
  await phone.connect();
  expect(phone.shown('fan')).toMatchObject(shows(0, unconfirmed));
});
