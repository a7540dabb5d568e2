import { FakeDisplay } from '../../../../dev/FakeDisplay';
import { FakeLifecycle } from '../../../../dev/FakeLifecycle';
import { FakeSerialLink, LOOPBACK } from '../../../../dev/FakeSerialLink';
import { FakeTiltSensor } from '../../../../dev/FakeTiltSensor';
import { Session } from '../../../core/connection/Session';
import { finger } from './finger';
import { memoryStorage } from './memoryStorage';
import { panelWith } from './panels';

export const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Lets promises settle, and runs no timer. */
export async function settle() {
  for (let turn = 0; turn < 40; turn += 1) await undefined;
}

/** A Session on the stand-ins, used as the screens use it. Needs fake timers. */
export class Phone {
  display = new FakeDisplay();
  lifecycle = new FakeLifecycle();
  sensor = new FakeTiltSensor(this.display);

  constructor(link = new FakeSerialLink(), storage = memoryStorage()) {
    const { display, lifecycle, sensor } = this;
    this.link = link;
    this.storage = storage;
    this.session = new Session({ link, display, lifecycle, storage, tilt: sensor });
    this.controls = this.session.controls;
    this.connection = this.session.connection;
    this.stop = this.session.start();
  }

  get state() {
    return this.connection.state.get();
  }

  /** Opens an interface on Run. */
  open(settings) {
    this.edit(settings);
    this.session.setRunInFront(true);
  }

  edit(settings) {
    this.panel = panelWith(settings);
    this.session.configure(this.panel);
  }

  /** Goes back to the list. */
  back() {
    this.session.close();
    this.session.setRunInFront(false);
  }

  async connect(device = LOOPBACK) {
    this.connection.connect(device);
    await wait(this.link.connectMs);
    expect(this.state.phase).toBe('connected');
  }

  /** Opens an interface and connects. */
  async drive(settings) {
    this.open(settings);
    await this.connect();
  }

  item(name) {
    return this.panel.items.find(({ id }) => id === name);
  }

  press(name) {
    return finger(this.controls, name);
  }

  tap(name) {
    this.press(name).release();
  }

  /** Puts a finger on a slider or joystick and moves it to `values`. */
  steer(name, ...values) {
    return finger(this.controls, name, ...values);
  }

  /** The state that the control's view would show. */
  shown(name) {
    return this.controls.states.of(name).get();
  }

  switchTiltOn() {
    return this.session.tilt.switchOn(this.panel.items.filter(({ type }) => type === 'tilt'));
  }
}
