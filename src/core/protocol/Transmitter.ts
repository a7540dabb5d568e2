import type { Alarm, Alarms } from '../Alarms';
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
import { SendQueue, type Wire } from './SendQueue';
import { StopRepeats } from './StopRepeats';

/** One touch of a control, from finger down to finger up. */
export interface Grip {
  /** Only continuous controls move. */
  move?: (values: string[]) => void;
  release: () => void;
}

export interface TransmitterHost extends Pick<Wire, 'write' | 'onFailure'> {
  settings(): LinkSettings;
  /** A control has been used, and `text` stops what it started. */
  onUse(text: string): void;
  onValuesWritten(channel: Channel, values: string[]): void;
}

/** Turns touches into writes for the life of one open link. */
export class Transmitter {
  private readonly queue: SendQueue;
  private readonly restRepeats: StopRepeats<Command>;
  private readonly releaseRepeats: StopRepeats<string>;
  private buttonsHeld = 0;
  private heartbeat?: Alarm;
  private onFinished?: (delivered: boolean) => void;

  constructor(
    private readonly host: TransmitterHost,
    private readonly alarms: Alarms,
  ) {
    this.queue = new SendQueue(
      { ...host, baudRate: () => host.settings().baudRate, onEmpty: () => this.checkFinished() },
      alarms,
    );
    // The bare terminator in front ends any half line that an overflow left in the sketch.
    this.restRepeats = new StopRepeats(alarms, (commands) =>
      this.send(terminatorOf(host.settings()) + frameCommands(commands, host.settings())),
    );
    this.releaseRepeats = new StopRepeats(alarms, (texts) => {
      if (this.buttonsHeld === 0) this.send(buttonTerminatorOf(host.settings()) + texts.join(''));
    });
  }

  send(text: string): void {
    this.queue.send({ text });
  }

  hold({ pressMsg, releaseMsg, repeatMs }: PropsOf<'button'>): Grip {
    const press = frameButton(pressMsg, this.host.settings());
    const release = frameButton(releaseMsg, this.host.settings());
    const key = Symbol();
    if (press && release) this.host.onUse(release);
    this.buttonsHeld += 1;
    this.releaseRepeats.callOff();
    this.noteButtonMessage(pressMsg);
    this.queue.sendPress(press);
    const repeat =
      repeatMs && this.alarms.every(repeatMs, () => this.queue.offer(key, { text: press }));
    return {
      release: () => {
        if (repeat) repeat.cancel();
        this.queue.withdraw(key);
        this.buttonsHeld -= 1;
        this.noteButtonMessage(releaseMsg);
        if (repeat && release) this.releaseRepeats.schedule([release]);
        this.send(release);
      },
    };
  }

  steer(channel: Channel): Grip {
    const { key, ids, rest, periodMs } = channel;
    const frame = (values: string[]) =>
      frameCommands(commandsOf(ids, values), this.host.settings());
    const drive = (values: string[]) => {
      this.restRepeats.callOff(({ id }) => ids.includes(id));
      return { text: frame(values), onWrite: () => this.host.onValuesWritten(channel, values) };
    };
    let latest: string[] | undefined;
    return {
      move: (values) => {
        if (rest && !latest) this.host.onUse(frame(rest));
        latest = values;
        this.queue.offer(key, drive(values), Math.max(this.host.settings().throttleMs, periodMs));
      },
      release: () => {
        if (!latest) return;
        this.queue.withdraw(key);
        const final = drive(rest ?? latest);
        if (rest) this.restRepeats.schedule(commandsOf(ids, rest));
        this.queue.send(final);
      },
    };
  }

  /** Starts the heartbeat of the current settings, if they have one, or stops it. */
  setBeating(beating: boolean): void {
    this.heartbeat?.cancel();
    this.queue.withdraw('heartbeat');
    const settings = this.host.settings();
    if (!beating || !settings.heartbeat) return;
    const text = settings.heartbeat.message + terminatorOf(settings);
    const beat = () => this.queue.offer('heartbeat', { text });
    this.heartbeat = this.alarms.every(settings.heartbeat.everyMs, beat);
    beat();
  }

  /** Resolves to true once every stop and its repeats are written, or to false if it is cut short. */
  finish(): Promise<boolean> {
    return new Promise((resolve) => {
      this.onFinished = resolve;
      this.setBeating(false);
      this.checkFinished();
    });
  }

  /** Drops all that is waiting. Nothing is written after this. */
  close(): void {
    this.queue.close();
    this.setBeating(false);
    this.restRepeats.callOff();
    this.releaseRepeats.callOff();
    this.onFinished?.(false);
  }

  /** A button that sends `sp 200` drives `sp` as much as a slider does. */
  private noteButtonMessage(message: string): void {
    this.restRepeats.callOff(
      (rest) => message.startsWith(`${rest.id} `) && message !== commandLine(rest),
    );
  }

  private checkFinished(): void {
    if (this.queue.empty && !this.restRepeats.pending && !this.releaseRepeats.pending) {
      this.onFinished?.(true);
    }
  }
}
