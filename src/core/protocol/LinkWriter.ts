import type { Timer, Timers } from '../Timers';
import type { PropsOf } from '../panel/itemSchema';
import type { LinkSettings } from '../panel/schema';
import type { Channel } from './channels';
import {
  buttonTerminatorOf,
  type Command,
  commandLine,
  commandsOf,
  frameButton,
  frameCommands,
  terminatorOf,
} from './framing';
import { buttonStops, channelStops, type Stop } from './PendingStops';
import { SendQueue, type Wire } from './SendQueue';
import { StopRepeats } from './StopRepeats';

/** One touch of a control, from finger down to finger up. */
export interface Touch {
  /** Only continuous controls move. */
  move?: (values: string[]) => void;
  release: () => void;
}

export interface LinkWriterHost extends Pick<Wire, 'write' | 'allStops' | 'onFailure'> {
  settings(): LinkSettings;
  /** A control has been used, and these stop what it started. */
  onUse(stops: Stop[]): void;
  onValuesWritten(channel: Channel, values: string[]): void;
}

/** Turns touches into writes for the life of one open link. */
export class LinkWriter {
  private readonly queue: SendQueue;
  private readonly restRepeats: StopRepeats<Command>;
  private readonly releaseRepeats: StopRepeats<string>;
  /** The buttons that are held, each with its repeat if it has one. */
  private readonly held = new Map<symbol, { release: string; repeat: Timer | null }>();
  private heartbeat?: Timer;
  private deviceTalks = false;
  /** A device that talks has said nothing since the last stop, so it may be out of range. */
  private stopInDoubt = false;
  private onFinished?: (delivered: boolean) => void;

  constructor(
    private readonly host: LinkWriterHost,
    private readonly timers: Timers,
  ) {
    this.queue = new SendQueue(
      { ...host, baudRate: () => host.settings().baudRate, onEmpty: () => this.checkFinished() },
      timers,
    );
    this.restRepeats = new StopRepeats(timers);
    this.releaseRepeats = new StopRepeats(timers);
  }

  sendStop(text: string, onWrite?: () => void): void {
    this.queue.send({
      text,
      onWrite: () => {
        this.stopInDoubt = this.deviceTalks;
        onWrite?.();
      },
    });
  }

  deviceHeard(): void {
    this.deviceTalks = true;
    this.stopInDoubt = false;
  }

  hold(button: PropsOf<'button'>): Touch {
    const { pressMsg, releaseMsg, repeatMs } = button;
    const settings = this.host.settings();
    const press = frameButton(pressMsg, settings);
    const release = frameButton(releaseMsg, settings);
    const key = Symbol();
    const pressAgain = () =>
      this.queue.offer(key, { text: press, onWrite: () => this.noteButtonMessage(pressMsg) });
    const releaseAgain = () => {
      if (this.held.size === 0) this.queue.send({ text: buttonTerminatorOf(settings) + release });
    };
    const repeat = repeatMs ? this.timers.every(repeatMs, pressAgain) : null;
    // A Stop button must not be overruled by the next repeat of a button that is still held.
    this.held.forEach(
      (other, otherKey) => press && other.release === press && this.endRepeat(otherKey),
    );
    this.held.set(key, { release, repeat });
    this.host.onUse(buttonStops(button, settings));
    this.releaseRepeats.callOff();
    this.noteButtonMessage(pressMsg);
    this.queue.sendPress(press);
    return {
      release: () => {
        this.endRepeat(key);
        this.held.delete(key);
        this.noteButtonMessage(releaseMsg);
        if (repeat && release) this.releaseRepeats.schedule([release], releaseAgain);
        this.sendStop(release);
      },
    };
  }

  steer(channel: Channel): Touch {
    const { key, ids, rest, periodMs } = channel;
    const settings = this.host.settings();
    const frame = (values: string[]) => frameCommands(commandsOf(ids, values), settings);
    const drive = (values: string[]) => {
      this.restRepeats.callOff(({ id }) => ids.includes(id));
      return { text: frame(values), onWrite: () => this.host.onValuesWritten(channel, values) };
    };
    // The bare terminator in front ends any half line that an overflow left in the sketch.
    const restAgain = (commands: Command[]) =>
      this.queue.send({ text: terminatorOf(settings) + frameCommands(commands, settings) });
    let latest: string[] | undefined;
    return {
      move: (values) => {
        if (rest && !latest) this.host.onUse(channelStops(channel, settings));
        latest = values;
        this.queue.offer(key, drive(values), Math.max(settings.throttleMs, periodMs));
      },
      release: () => {
        if (!latest) return;
        this.queue.withdraw(key);
        const { text, onWrite } = drive(rest ?? latest);
        if (rest) this.restRepeats.schedule(commandsOf(ids, rest), restAgain);
        this.sendStop(text, onWrite);
      },
    };
  }

  /** Starts the heartbeat of the current settings, if they have one, or stops it. */
  setHeartbeat(beating: boolean): void {
    this.heartbeat?.cancel();
    this.queue.withdraw('heartbeat');
    const settings = this.host.settings();
    if (!beating || !settings.heartbeat) return;
    const text =
      settings.heartbeat.message + (settings.heartbeat.terminate ? terminatorOf(settings) : '');
    const beat = () => this.queue.offer('heartbeat', { text });
    this.heartbeat = this.timers.every(settings.heartbeat.everyMs, beat);
    beat();
  }

  /** Resolves once every stop and its repeats are written: to false if they may not have arrived. */
  finish(): Promise<boolean> {
    return new Promise((resolve) => {
      this.onFinished = resolve;
      this.setHeartbeat(false);
      this.checkFinished();
    });
  }

  /** Drops all that is waiting. Nothing is written after this. */
  close(): void {
    this.queue.close();
    this.setHeartbeat(false);
    this.held.forEach(({ repeat }) => repeat?.cancel());
    this.restRepeats.callOff();
    this.releaseRepeats.callOff();
    this.onFinished?.(false);
  }

  private endRepeat(key: symbol): void {
    this.held.get(key)?.repeat?.cancel();
    this.queue.withdraw(key);
  }

  /** A button that sends `sp 200` drives `sp` as much as a slider does. */
  private noteButtonMessage(message: string): void {
    this.restRepeats.callOff(
      (rest) => message.startsWith(`${rest.id} `) && message !== commandLine(rest),
    );
  }

  private checkFinished(): void {
    if (this.queue.empty && !this.restRepeats.pending && !this.releaseRepeats.pending) {
      this.onFinished?.(!this.stopInDoubt);
    }
  }
}
