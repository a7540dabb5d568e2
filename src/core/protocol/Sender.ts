import type { Alarms } from '../Alarms';
import { Emitter } from '../Emitter';
import type { PropsOf } from '../panel/itemSchema';
import type { Panel } from '../panel/schema';
import type { Channel } from './channels';
import { OwedStops } from './OwedStops';
import { type Grip, Transmitter, type TransmitterHost } from './Transmitter';

const DEAD_GRIP: Grip = { release: () => {} };

/** What controls talk to, link or no link. It knows every finger that is down, and can lift them. */
export class Sender {
  /** Every touch has ended. Controls show their rest, and driving again takes a new touch. */
  readonly lifted = new Emitter();
  /** A control was touched with no link. */
  readonly touchedOffline = new Emitter();
  /** The channel with this key has a new `lastWritten`. */
  readonly wrote = new Emitter<string>();

  private panel?: Panel;
  /** The device of the latest link, and the interface that drove it, which may have closed since. */
  private target?: { address: string; panel: Panel };
  private attended = false;
  private transmitter: Transmitter | null = null;
  private accepting = false;
  private readonly grips = new Set<Grip>();
  private readonly written = new Map<string, string[]>();
  private readonly owed = new OwedStops();

  constructor(
    private readonly wire: Pick<TransmitterHost, 'write' | 'onFailure'>,
    private readonly alarms: Alarms,
  ) {}

  hold(button: PropsOf<'button'>): Grip {
    return this.take((transmitter) => transmitter.hold(button));
  }

  steer(channel: Channel): Grip {
    return this.take((transmitter) => transmitter.steer(channel));
  }

  /** Acts as lifting every finger. The stops are on their way when it returns. */
  letGo(): void {
    this.grips.forEach((grip) => grip.release());
    this.endTouches();
  }

  /** Whether Run is in front of the user. Only then are touches and the heartbeat sent. */
  setAttended(attended: boolean): void {
    if (!attended) this.letGo();
    if (attended === this.attended) return;
    this.attended = attended;
    if (this.accepting) this.transmitter?.setBeating(attended);
  }

  configure(panel: Panel): void {
    this.panel = panel;
    if (this.accepting && this.target) this.target.panel = panel;
  }

  deviceHeard(): void {
    this.transmitter?.deviceHeard();
  }

  /** Where the control last left the device, if it is one that stays there. */
  lastWritten(channel: Channel): string[] | undefined {
    return this.written.get(channel.key);
  }

  forgetWritten(): void {
    this.written.clear();
  }

  /** Loss is noticed late, so a stop that seemed sent may not have arrived: those go first. */
  linkOpened(address: string): void {
    if (!this.panel) return;
    const target = { address, panel: this.panel };
    this.target = target;
    this.endTouches();
    const transmitter = new Transmitter(
      {
        ...this.wire,
        settings: () => target.panel,
        allStops: () => this.owed.to(address, target.panel).join(''),
        onUse: (stops) => this.owed.add({ address, panelId: target.panel.id, stops }),
        onValuesWritten: ({ key, rest }, values) => {
          if (rest) this.written.delete(key);
          else this.written.set(key, values);
          this.wrote.emit(key);
        },
      },
      this.alarms,
    );
    this.transmitter = transmitter;
    this.accepting = true;
    this.owed.to(address, target.panel).forEach((stop) => transmitter.sendStop(stop));
    transmitter.setBeating(this.attended);
  }

  /** Lets go, and resolves once the socket has nothing more to carry. */
  async finish(): Promise<void> {
    this.letGo();
    this.accepting = false;
    const { target } = this;
    if ((await this.transmitter?.finish()) && target)
      this.owed.settle(target.address, target.panel);
    this.dropTransmitter();
  }

  linkLost(): void {
    this.accepting = false;
    this.dropTransmitter();
    this.endTouches();
  }

  private dropTransmitter(): void {
    this.transmitter?.close();
    this.transmitter = null;
  }

  private endTouches(): void {
    this.grips.clear();
    this.lifted.emit();
  }

  private take(begin: (transmitter: Transmitter) => Grip): Grip {
    // A press can come from the UI thread after Run has gone, and then no release follows it.
    if (!this.attended) return DEAD_GRIP;
    if (!this.transmitter || !this.accepting) {
      this.touchedOffline.emit();
      return DEAD_GRIP;
    }
    const grip = begin(this.transmitter);
    this.grips.add(grip);
    return {
      move: (values) => this.grips.has(grip) && grip.move?.(values),
      release: () => this.grips.delete(grip) && grip.release(),
    };
  }
}
