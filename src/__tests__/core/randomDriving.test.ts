import * as fc from 'fast-check';

import { DEMO_ROVER, FakeSerialLink } from '../../../dev/FakeSerialLink';
import { Firmware } from './support/Firmware';
import { item } from './support/panels';
import { Phone, settle } from './support/Phone';

const ITEMS = [item('button', 'winch', { pressMsg: 'w 1', releaseMsg: 'w 0', repeatMs: 100 })];
const IDS = {
  horn: ['horn'],
  winch: ['w'],
  throttle: ['th'],
  stick: ['x', 'y'],
  tilt: ['tx', 'ty'],
};
const CONTROLS = Object.keys(IDS);

/** A driver, a radio with moods, and a vehicle that sends a reading whenever it is in range. */
class Outing {
  firmware = new Firmware();
  fingers = new Map();
  /** Each move is to a value of its own, so that an old one can be told from a new one. */
  lastValue = 1;

  constructor(settings) {
    let writtenAt = 0;
    this.link = new FakeSerialLink({
      receive: (text) => this.firmware.receive(text, performance.now() - writtenAt),
      onOutput: () => {
        this.link.writeMode = 'deliver';
        this.forgetFingers();
        this.firmware.linkOpened();
        return () => {};
      },
    });
    const write = this.link.write.bind(this.link);
    this.link.write = (text) => {
      writtenAt = performance.now();
      return write(text);
    };
    this.settings = { ...settings, items: ITEMS };
    this.phone = new Phone(this.link);
    this.phone.connection.state.subscribe(() => this.forgetFingers());
    this.phone.open(this.settings);
    this.connect();
  }

  /** The app should have lifted them all. They stay on the glass, and may go on moving. */
  forgetFingers() {
    for (const [name, finger] of this.fingers) {
      finger.live = false;
      IDS[name].forEach((id) => this.firmware.want(id, 0));
    }
  }

  async touch(name) {
    const { phone } = this;
    const value = ++this.lastValue;
    const finger = this.fingers.get(name) ?? { live: phone.state.phase === 'connected' };
    const { type } = phone.item(name);
    const wanted = { button: 1, tilt: 'any' }[type] ?? value;
    this.fingers.set(name, finger);
    if (finger.live) IDS[name].forEach((id) => this.firmware.want(id, wanted));
    if (type === 'button') finger.grip ??= phone.press(name);
    else if (type !== 'tilt') (finger.grip ??= phone.steer(name, value, value)).move(value, value);
    else {
      if (!finger.grip) await phone.switchTiltOn().then(settle);
      finger.grip = { release: () => phone.session.tilt.switchOff() };
      phone.sensor.set({ pitch: (value * 17) % 50, roll: (value * 23) % 50 });
    }
  }

  lift(name) {
    IDS[name].forEach((id) => this.firmware.want(id, 0));
    this.fingers.get(name)?.grip.release();
    this.fingers.delete(name);
  }

  /** Out of range is for good: such a link is dropped later, or closed before anyone knows. */
  radio(mode) {
    if (this.link.writeMode !== 'vanish') this.link.writeMode = mode;
  }

  drop() {
    this.link.drop();
  }

  connect() {
    this.phone.connection.connect(DEMO_ROVER);
  }

  disconnect() {
    this.phone.connection.disconnect();
  }

  reopen() {
    this.phone.back();
    this.phone.open(this.settings);
  }

  glanceAway() {
    this.forgetFingers();
    this.phone.lifecycle.set(false);
    this.phone.lifecycle.set(true);
  }

  async wait(ms) {
    for (let left = ms; left > 0; left -= 50) {
      jest.advanceTimersByTime(Math.min(left, 50));
      await this.judge();
    }
  }

  /** Whenever the link carries, nothing moves but what a finger is driving. */
  async judge() {
    await settle();
    if (!this.link.connected || this.link.writeMode !== 'deliver') return;
    this.link.push('t 1\n');
    const driven = CONTROLS.filter((name) => this.fingers.get(name)?.live).flatMap((n) => IDS[n]);
    const runaways = this.firmware.moving().filter((id) => !driven.includes(id));
    this.firmware.faults.push(...runaways.map((id) => `no stop: ${id}`));
  }
}

const step = (weight, action, ...choices) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(action), fc.constantFrom(...choices)),
});

const steps = fc.array(
  fc.oneof(
    step(12, 'touch', ...CONTROLS),
    step(8, 'lift', ...CONTROLS),
    step(10, 'wait', 5, 40, 120, 300, 700, 1600, 2200),
    step(5, 'radio', 'deliver', 'deliver', 'stall', 'stall', 'vanish', 'reject'),
    step(2, 'connect', null),
    ...['drop', 'disconnect', 'reopen', 'glanceAway'].map((action) => step(1, action, null)),
  ),
  { maxLength: 50, size: 'max' },
);

const settings = fc.record({
  throttleMs: fc.constantFrom(0, 50, 1000),
  autoReconnect: fc.boolean(),
  heartbeat: fc.constantFrom(null, { message: 'ping', everyMs: 200 }),
});

afterEach(() => jest.useRealTimers());

test('however it is driven, the vehicle gets no stale command or split line, and every stop', () =>
  fc.assert(
    fc.asyncProperty(settings, steps, async (settings, steps) => {
      jest.useFakeTimers();
      const outing = new Outing(settings);
      const homecoming = [['wait', 100], ['connect'], ['wait', 4000]];
      for (const [action, argument] of [['wait', 100], ...steps, ...homecoming]) {
        await outing[action](argument);
        await outing.judge();
      }
      expect(outing.firmware.faults).toEqual([]);
      expect(outing.phone.state.phase).toBe('connected');
      expect(outing.firmware.moving()).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  ));
