import { onScreenAxes, poseFrom, tiltValues } from '../../core/tilt/pose';
import { item } from './support/panels';
import { settle, wait } from './support/Phone';
import { expectOver, expectRepeats, expectSent, phone, writesOver } from './support/transcript';

const FACE_UP = { x: 0, y: 0, z: 1 };
const MIDPOINT = 'tx 0\nty 0\n';
const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees) => sin(90 - degrees);
const near = ({ pitch, roll }) => ({ pitch: expect.closeTo(pitch), roll: expect.closeTo(roll) });

/** What Android's sensor reads with one edge of the phone's own body lowered by 20°. */
const EDGE_DOWN = {
  top: { x: 0, y: -sin(20), z: cos(20) },
  bottom: { x: 0, y: sin(20), z: cos(20) },
  right: { x: -sin(20), y: 0, z: cos(20) },
  left: { x: sin(20), y: 0, z: cos(20) },
};

describe('the pose', () => {
  test.each([
    [0, 'top', 'right'],
    [90, 'right', 'bottom'],
    [180, 'bottom', 'left'],
    [270, 'left', 'top'],
  ])("at %d°, the picture's top is the phone's %s, and its right the %s", (turn, top, right) => {
    const poseOf = (edge) => poseFrom(FACE_UP, onScreenAxes(EDGE_DOWN[edge], turn));
    expect(poseOf(top)).toEqual(near({ pitch: 20, roll: 0 }));
    expect(poseOf(right)).toEqual(near({ pitch: 0, roll: 20 }));
  });

  test.each([0, 45, 85, 90, 120, 175])('is relative to a phone raised by %d°', (raised) => {
    const held = (angle) => ({ x: 0, y: sin(angle), z: cos(angle) });
    for (const pitch of [-25, 0, 25]) {
      expect(poseFrom(held(raised), held(raised - pitch))).toEqual(near({ pitch, roll: 0 }));
    }
  });

  test('is relative to a phone that leans', () => {
    expect(poseFrom(EDGE_DOWN.right, FACE_UP)).toEqual(near({ pitch: 0, roll: -20 }));
  });

  test('gives no throttle on noise when the phone is on its side, or falling', () => {
    expect(Math.abs(poseFrom(FACE_UP, { x: -1, y: 0.01, z: -0.005 }).pitch)).toBeLessThan(1.5);
    expect(poseFrom(FACE_UP, { x: 0, y: 0, z: 0 })).toEqual(near({ pitch: 0, roll: 0 }));
  });
});

test.each([
  ['roll', { pitch: 0, roll: 0 }, ['50', '50']],
  ['roll', { pitch: 1, roll: -1 }, ['50', '50']],
  ['roll', { pitch: -15, roll: 30 }, ['100', '25']],
  ['roll', { pitch: 80, roll: -80 }, ['0', '100']],
  ['pitch', { pitch: -15, roll: 30 }, ['25', '100']],
])('over ±30° and 0 to 100, with %s on X, %j sends %j', (axisX, pose, values) => {
  expect(tiltValues({ axisX, rangeDeg: 30, min: 0, max: 100 }, pose)).toEqual(values);
});

describe('the toggle', () => {
  async function tiltFullyRight(settings) {
    await phone.drive(settings);
    phone.sensor.set({ pitch: -40, roll: 5 });
    await phone.switchTiltOn();
    await expectSent(MIDPOINT);
    phone.sensor.set({ roll: 45 });
    return writesOver(1000);
  }

  async function expectSwitchedOff() {
    expect(phone.session.tilt.on.get()).toBe(false);
    await expectSent(MIDPOINT);
    await expectRepeats(`\n${MIDPOINT}`);
  }

  test.each([0, 90, 180, 270])('calibrates, steers and stops at %d°', async (rotation) => {
    phone.display.turn(rotation);
    expect((await tiltFullyRight()).at(-1)).toEqual([1000, 'tx 100\nty 0\n']);
    phone.session.tilt.switchOff();
    await expectSwitchedOff();
  });

  test.each([
    [50, 10],
    [250, 4],
  ])('at 10 Hz and a throttle of %d ms, sends %d times a second', async (throttleMs, count) => {
    expect(await tiltFullyRight({ throttleMs })).toHaveLength(count);
    phone.session.tilt.switchOff();
    await expectSwitchedOff();
  });

  test("doesn't take the jolt of the tap for flat, which would make the vehicle creep", async () => {
    await phone.drive();
    phone.sensor.set({ pitch: 4 });
    await phone.switchTiltOn();
    await expectSent(MIDPOINT);
    phone.sensor.set({ pitch: 0 });
    expect((await writesOver(1000)).at(-1)).toEqual([1000, MIDPOINT]);
    phone.sensor.set({ pitch: 4 });
    expect((await writesOver(1000)).at(-1)[1]).toMatch(/ty 1[123]\n/);
    phone.session.tilt.switchOff();
    await expectSwitchedOff();
  });

  test('goes off when the display rotates', async () => {
    await tiltFullyRight();
    phone.display.turn(180);
    await expectSwitchedOff();
  });

  test('stays off if the app is left while it is starting', async () => {
    await phone.drive();
    const starting = phone.switchTiltOn();
    phone.lifecycle.set(false);
    await starting;
    expect(phone.session.tilt.on.get()).toBe(false);
  });

  test('shows the pose while offline, and says why it goes off on connecting', async () => {
    phone.open();
    await phone.switchTiltOn();
    await settle();
    phone.sensor.set({ roll: 20 });
    await wait(300);
    expect(phone.session.tilt.pose.get().roll).toBeCloseTo(20, 0);
    const interrupted = jest.fn();
    phone.session.tilt.interrupted.subscribe(interrupted);
    await phone.connect();
    expect(interrupted.mock.calls).toEqual([['connected']]);
    expect(phone.session.tilt.on.get()).toBe(false);
    await expectOver(1000);
  });

  test('skips a sample that is not a number', async () => {
    await tiltFullyRight();
    phone.sensor.set({ roll: NaN });
    await expectOver(200);
    phone.sensor.set({ roll: 5 });
    expect((await writesOver(1000)).at(-1)[1]).toBe(MIDPOINT);
    phone.session.tilt.switchOff();
    await expectSwitchedOff();
  });

  test('stops every tilt control', async () => {
    await phone.drive({ items: [item('tilt', 'camera', { sendIdX: 'cx', sendIdY: 'cy' })] });
    await phone.switchTiltOn();
    await writesOver(50);
    phone.session.tilt.switchOff();
    await expectSent(MIDPOINT, 'cx 50\ncy 50\n');
    expect(await writesOver(1500)).toHaveLength(4);
  });
});
