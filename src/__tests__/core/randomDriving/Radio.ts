import { DEMO_ROVER, FakeSerialLink, LOOPBACK } from '../../../../dev/FakeSerialLink';
import { Device } from './Device';
import { isLinkId, keyOf, valuesIn } from './wire';

export const PAIRED = [LOOPBACK, DEMO_ROVER];

/** The link, with a model device behind each address. It logs what is written, for checking later. */
export class Radio extends FakeSerialLink {
  devices = new Map(PAIRED.map(({ address }) => [address, new Device()]));
  /** Each entry is a link that opened, a write, or a write that arrived. */
  log = [];
  inFlight = 0;
  /** Counts the sockets, so that a late echo doesn't reach the next one. */
  sockets = 0;

  constructor(echoMs) {
    super();
    this.echoMs = echoMs;
  }

  connect(address) {
    return super.connect(address).then(() => {
      this.writeMode = 'deliver';
      this.sockets += 1;
      this.device = this.devices.get(address);
      this.vanished = new Set();
      this.log.push({ device: this.device, opened: true });
    });
  }

  write(bytes) {
    const { device, writeMode } = this;
    // The stops that the app puts behind a stalled write are rejected with it.
    if (this.inFlight > 0 || !this.connected) return super.write(bytes);
    const values = valuesIn(bytes);
    this.log.push({ device, written: values });
    if (writeMode === 'vanish') values.forEach(({ id }) => this.vanished.add(id));
    this.inFlight += 1;
    return super.write(bytes).then(
      () => {
        this.inFlight -= 1;
        if (writeMode === 'vanish') return;
        this.log.push({ device, arrived: values });
        if (this.echoMs !== null) values.forEach((value) => this.print(value));
      },
      (error) => {
        this.inFlight -= 1;
        throw error;
      },
    );
  }

  /** A link that the user closes while writes vanish looks like any other to the app. */
  disconnect() {
    if (this.connected) this.vanished?.forEach((id) => this.device.unknowable.add(id));
    return super.disconnect();
  }

  print(value) {
    const { sockets } = this;
    const line = isLinkId(value.id) ? keyOf(value) : value.value;
    setTimeout(() => {
      if (sockets !== this.sockets || this.writeMode === 'vanish') return;
      this.log.push({ device: this.device, reported: value });
      this.push(`${line}\n`);
    }, this.echoMs ?? 0);
  }
}
