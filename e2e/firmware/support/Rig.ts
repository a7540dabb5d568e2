import { setImmediate } from 'node:timers/promises';

import { FakeDisplay } from '../../../dev/FakeDisplay';
import { FakeLifecycle } from '../../../dev/FakeLifecycle';
import { DEMO_ROVER, FakeSerialLink } from '../../../dev/FakeSerialLink';
import { FakeTiltSensor } from '../../../dev/FakeTiltSensor';
import { finger } from '../../../src/__tests__/core/support/finger';
import { memoryStorage } from '../../../src/__tests__/core/support/memoryStorage';
import { Session } from '../../../src/core/connection/Session';
import type { Panel } from '../../../src/core/panel/schema';
import { deflectedValue, steppedValue } from '../../../src/core/protocol/values';
import { SerialModule } from './SerialModule';
import { Uno } from './Uno';

/** How often a phone reports a moving finger. */
const FRAME_MS = 16;
/** How often the module sends what it has gathered. */
const BURST_MS = 20;

/** The app's Session on Run, linked to a sketch in a simulated Uno, with one clock for both. */
export class Rig {
  readonly uno: Uno;
  readonly module: SerialModule;
  readonly link: FakeSerialLink;
  readonly session: Session;
  readonly tilt = new FakeTiltSensor();
  readonly lifecycle = new FakeLifecycle();

  private elapsedMs = 0;

  static async connected(image: Uint8Array, panel: Panel) {
    jest.clearAllTimers();
    globalThis.requestAnimationFrame = (draw) => setTimeout(draw, FRAME_MS);
    const rig = new Rig(image, panel);
    rig.session.start();
    rig.session.configure(panel);
    rig.session.setRunInFront(true);
    rig.session.connection.connect(DEMO_ROVER);
    await rig.run(rig.link.connectMs + FRAME_MS);
    expect(rig.phase).toBe('connected');
    return rig;
  }

  private constructor(
    image: Uint8Array,
    private readonly panel: Panel,
  ) {
    this.uno = new Uno(image);
    this.module = new SerialModule(this.uno);
    this.link = new FakeSerialLink(this.module);
    const { link, tilt, lifecycle } = this;
    const [display, storage] = [new FakeDisplay(), memoryStorage()];
    this.session = new Session({ link, tilt, lifecycle, display, storage });
  }

  get phase() {
    return this.session.connection.state.get().phase;
  }

  /** Lets `ms` pass, calling `onFrame` with the time so far at each frame of the phone's. */
  async run(ms: number, onFrame?: (ms: number) => void) {
    for (let passed = 0; passed < ms; passed += 1) {
      if (passed % FRAME_MS === 0) onFrame?.(passed);
      await setImmediate();
      this.uno.runUntil(++this.elapsedMs);
      jest.advanceTimersByTime(1);
      if (this.elapsedMs % BURST_MS === 0) this.module.transmit();
    }
  }

  /** The share of the next `ms` for which each pin is high. */
  async dutyOver(ms: number, pins: number[]) {
    const start = this.uno.now;
    const before = pins.map((pin) => this.uno.highMs(pin));
    await this.run(ms);
    return pins.map(
      (pin, index) => (this.uno.highMs(pin) - before[index]) / (this.uno.now - start),
    );
  }

  /** Watches the next `ms`, and gives how far into them any of the pins was last high. */
  async msUntilLow(ms: number, pins: number[]) {
    const start = this.uno.now;
    await this.run(ms);
    return Math.round(Math.max(...pins.map((pin) => this.uno.lastHighAt(pin))) - start);
  }

  reading(id: string) {
    return this.session.readings.latest(id).value;
  }

  item(label: string) {
    return this.panel.items.find((item) => item.label.includes(label));
  }

  press(label: string) {
    return finger(this.session.controls, this.item(label).id);
  }

  /** Puts a finger on a joystick. `move` takes deflections from −1 to 1. */
  stick(label: string) {
    const item = this.item(label);
    const { move, release } = finger(this.session.controls, item.id);
    return {
      move: (x: number, y: number) =>
        move(...[x, y].map((axis) => deflectedValue(item.props, axis))),
      release,
    };
  }

  slide(label: string, position: number) {
    const item = this.item(label);
    finger(this.session.controls, item.id, steppedValue(item.props, position)).release();
  }
}
