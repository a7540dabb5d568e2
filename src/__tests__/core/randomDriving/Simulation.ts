import { panelSchema } from '../../../core/panel/schema';
import everyItem from '../../cases/every-item.rrui.json';
import { memoryStorage } from '../support/memoryStorage';
import { item } from '../support/panels';
import { Phone } from '../support/Phone';
import { checkShown } from './checkShown';
import { Clock } from './Clock';
import { PAIRED, Radio } from './Radio';
import { User } from './User';
import { keyOf, restsOf, stopsOf, valuesInMessage } from './wire';

const startsOf = (controls) =>
  new Set(
    controls
      .flatMap((control) => (control.ids ? restsOf(control) : valuesInMessage(control.release)))
      .map(keyOf),
  );

/** The app, a user and two devices. Each method that a scenario names is one step. */
class Simulation extends User {
  clock = new Clock();
  storage = memoryStorage();
  /** An edit, a restart, another interface or a long Disconnect may have left a stop unsent. */
  stopsExcused = false;
  /** The ids of every control so far that has had a message format. */
  formattedIds = new Set();

  constructor({ panels, throttleMs, echoMs }) {
    super();
    this.panels = panels.map((controls, index) => ({
      id: `panel${index}`,
      controls: [...controls],
    }));
    this.throttleMs = throttleMs;
    this.link = new Radio(echoMs);
    this.phone = new Phone(this.link, this.storage);
  }

  get online() {
    return this.phone.state.phase === 'connected';
  }

  /** The device that the open interface drives, or last drove. */
  get device() {
    return this.link.devices.get(this.panel.address);
  }

  configure() {
    const { id, controls, address = null } = this.panel;
    const items = controls.map(({ type, props }, index) => item(type, String(index), props));
    this.panel.parsed ??= panelSchema.parse({
      ...everyItem,
      id,
      items,
      throttleMs: this.throttleMs,
    });
    controls.forEach(
      ({ ids, props }) => props.format && ids.forEach((id) => this.formattedIds.add(id)),
    );
    this.phone.session.configure({ ...this.panel.parsed, lastDeviceAddress: address });
    this.phone.session.setRunInFront(true);
  }

  noteDriver(device) {
    if (device.driver && device.driver !== this.panel.parsed) device.hadOtherDriver = true;
    if (device.hadOtherDriver) device.formatsMayDiffer(this.formattedIds);
    device.driver = this.panel.parsed;
  }

  /** Lets promises settle, and checks all that has been written. */
  async settle() {
    const { log } = this.link;
    for (let quiet = 0, seen = -1; quiet < 10; quiet = seen === log.length ? quiet + 1 : 0) {
      seen = log.length;
      await undefined;
    }
    this.noteEndedTouches();
    for (const { device, opened, written, arrived, reported } of log.splice(0)) {
      if (opened && this.online) {
        this.linkPanel = this.panel;
        this.panel.address = this.phone.state.device.address;
        device.linkOpened();
        this.noteDriver(device);
      }
      const controls = this.linkPanel?.controls;
      written?.forEach((value) => device.check(value, stopsOf(controls), startsOf(controls)));
      arrived?.forEach((value) => device.receive(value));
      if (reported) device.reported(reported);
    }
  }

  async wait(ms) {
    const end = this.clock.now + ms;
    do await this.settle();
    while (this.clock.runNext(end));
  }

  async flick(place, ...shares) {
    await this.drag(place, ...shares);
    await this.settle();
    this.lift(place);
  }

  /** Writes that vanish go on vanishing until the link ends. */
  radio(mode) {
    const { writeMode } = this.link;
    if (writeMode === 'deliver' || (writeMode === 'stall' && mode === 'deliver')) {
      this.link.writeMode = mode;
    }
  }

  drop(ms) {
    if (this.online) this.loseFingers();
    this.link.drop();
    return this.wait(ms);
  }

  /** The firmware changes a value by itself, and prints it for a slider that follows the device. */
  async deviceChanges(id, number) {
    if (!this.panel.controls.some(({ follows, ids }) => follows && ids[0] === id)) return;
    await this.goQuiet();
    const value = { id, value: String(number) };
    this.device.holds.set(id, value.value);
    this.link.print(value);
    await this.goQuiet();
  }

  background() {
    this.loseFingers();
    this.phone.lifecycle.set(false);
    this.phone.lifecycle.set(true);
  }

  async edit(place, control) {
    this.loseFingers();
    this.phone.session.setRunInFront(false);
    this.radio('deliver');
    // Nobody finishes an edit while a closed link is still repeating its stops.
    await this.wait(this.online ? 0 : 1500);
    const { controls } = this.panel;
    if (control) controls[place % controls.length] = control;
    else if (controls.length > 1) controls.pop();
    this.panel.parsed = undefined;
    this.stopsExcused = true;
    this.device?.setByUser.clear();
    this.configure();
    if (this.online) this.noteDriver(this.device);
  }

  disconnect(ms) {
    if (this.online) this.loseFingers();
    this.phone.connection.disconnect();
    this.stopsExcused ||= ms > 0;
    return this.wait(ms);
  }

  async connect(device) {
    if (this.online) this.loseFingers();
    this.phone.connection.connect(PAIRED[device]);
    while (!this.online) await this.wait(100);
  }

  async open(panel) {
    this.loseFingers();
    this.phone.back();
    await this.settle();
    this.panel = this.panels[panel];
    this.stopsExcused ||= panel !== 0;
    this.configure();
  }

  async restart() {
    this.background();
    await this.settle();
    await this.link.disconnect();
    this.phone.stop();
    this.stopsExcused = true;
    await this.settle();
    this.clock.timers.clear();
    this.phone = new Phone(this.link, this.storage);
    await this.settle();
    this.configure();
  }

  /** Lifts every finger, waits for a good link to fall quiet, and compares the screen with the device. */
  async goQuiet() {
    for (const place of [...this.fingers.keys()]) {
      this.lift(place);
      await this.settle();
    }
    if (this.link.writeMode === 'vanish') await this.drop(2200);
    this.radio('deliver');
    await this.settle();
    if (!this.online) await this.connect(Number(this.panel.address === PAIRED[1].address));
    await this.wait(4000);
    if (this.device.hornsOwed > 0) throw new Error('A press was dropped.');
    const running = (this.device.holds.get('motor') ?? 'S') !== 'S';
    if (running && !this.stopsExcused) throw new Error('A stop was lost.');
    this.panel.controls.forEach((control, place) =>
      checkShown(control, this.shown(place), this.device),
    );
    this.device.requests = this.device.requests.filter(({ panel }) => panel !== this.panel);
  }
}

/** Plays a scenario, and throws at the first thing that the app does wrong. */
export async function play(scenario) {
  const simulation = new Simulation(scenario);
  try {
    for (const [name, ...rest] of [['open', 0], ['connect', 0], ...scenario.steps, ['goQuiet']]) {
      await simulation[name](...rest);
      await simulation.settle();
    }
  } finally {
    simulation.clock.restore();
  }
}
