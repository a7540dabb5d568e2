import type { Timers } from '../Timers';
import { Emitter } from '../Emitter';
import type { PropsOf } from '../panel/itemSchema';
import type { Panel } from '../panel/schema';
import type { Channel } from './channels';
import { PendingStops } from './PendingStops';
import { type Touch, LinkWriter, type LinkWriterHost } from './LinkWriter';

const IGNORED_TOUCH: Touch = { release: () => {} };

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
  private foreground = false;
  private writer: LinkWriter | null = null;
  private accepting = false;
  private readonly touches = new Set<Touch>();
  private readonly written = new Map<string, string[]>();
  private readonly owed = new PendingStops();

  constructor(
    private readonly wire: Pick<LinkWriterHost, 'write' | 'onFailure'>,
    private readonly timers: Timers,
  ) {}

  hold(button: PropsOf<'button'>): Touch {
    return this.take((writer) => writer.hold(button));
  }

  steer(channel: Channel): Touch {
    return this.take((writer) => writer.steer(channel));
  }

  /** Acts as lifting every finger. The stops are on their way when it returns. */
  letGo(): void {
    this.touches.forEach((touch) => touch.release());
    this.endTouches();
  }

  /** Whether Run is in front of the user. Only then are touches and the heartbeat sent. */
  setForeground(foreground: boolean): void {
    if (!foreground) this.letGo();
    if (foreground === this.foreground) return;
    this.foreground = foreground;
    if (this.accepting) this.writer?.setHeartbeat(foreground);
  }

  configure(panel: Panel): void {
    this.panel = panel;
    if (this.accepting && this.target) this.target.panel = panel;
  }

  deviceHeard(): void {
    this.writer?.deviceHeard();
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
    const writer = new LinkWriter(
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
      this.timers,
    );
    this.writer = writer;
    this.accepting = true;
    this.owed.to(address, target.panel).forEach((stop) => writer.sendStop(stop));
    writer.setHeartbeat(this.foreground);
  }

  /** Lets go, and resolves once the socket has nothing more to carry. */
  async finish(): Promise<void> {
    this.letGo();
    this.accepting = false;
    const { target } = this;
    if ((await this.writer?.finish()) && target) this.owed.settle(target.address, target.panel);
    this.dropLinkWriter();
  }

  linkLost(): void {
    this.accepting = false;
    this.dropLinkWriter();
    this.endTouches();
  }

  private dropLinkWriter(): void {
    this.writer?.close();
    this.writer = null;
  }

  private endTouches(): void {
    this.touches.clear();
    this.lifted.emit();
  }

  private take(begin: (writer: LinkWriter) => Touch): Touch {
    // A press can come from the UI thread after Run has gone, and then no release follows it.
    if (!this.foreground) return IGNORED_TOUCH;
    if (!this.writer || !this.accepting) {
      this.touchedOffline.emit();
      return IGNORED_TOUCH;
    }
    const touch = begin(this.writer);
    this.touches.add(touch);
    return {
      move: (values) => this.touches.has(touch) && touch.move?.(values),
      release: () => this.touches.delete(touch) && touch.release(),
    };
  }
}
