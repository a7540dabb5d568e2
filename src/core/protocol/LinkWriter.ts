import type { LinkSettings } from '../panel/schema';
import type { Timer, Timers } from '../Timers';
import { afterBareTerminator, type Command, type WireLine } from './commands';
import { joinLines, terminatorOf } from './framing';
import type { PendingStops, Target } from './PendingStops';
import { type Outgoing, SendQueue, type SendQueueHost } from './SendQueue';
import { StopRepeats } from './StopRepeats';
import { toBytes } from './utf8';

const HEARTBEAT = Symbol('heartbeat');
/** A longer wait than this would be felt as a slow button. */
const MAX_WAIT_MS = 100;

export interface LinkWriterHost extends Pick<SendQueueHost, 'write' | 'onFailure'> {
  onWritten(command: Command): void;
  onLost(): void;
  /** The user closed the link, and its last stops have been written. */
  onClosed(): void;
}

/** A final value that is no stop need not go, once a newer command sets all that it would. */
const supersedes = (newer: Command, older?: Command) =>
  older?.kind === 'final' &&
  older.lines.every(({ stop }) => !stop) &&
  [...older.sets.keys()].every((id) => newer.sets.has(id));

/** Writes commands, the repeats of their stops and the heartbeat, for the life of one socket. */
export class LinkWriter {
  private readonly queue: SendQueue<Outgoing & { command?: Command }>;
  private readonly repeats: StopRepeats;
  private heartbeat?: { bytes: string; everyMs: number; timer: Timer };
  private onNoneWaiting?: () => void;
  private onDrained?: () => void;

  constructor(
    readonly target: Target,
    private baudRate: number,
    private readonly host: LinkWriterHost,
    private readonly stops: PendingStops,
    private readonly timers: Timers,
  ) {
    this.queue = new SendQueue(
      { ...host, baudRate: () => this.baudRate, onEmpty: () => this.checkDrained() },
      timers,
    );
    this.repeats = new StopRepeats(
      (lines) => this.queue.send({ bytes: joinLines(afterBareTerminator(lines)) }),
      timers,
    );
  }

  /** The commands that have not been handed to the link yet, moving values aside. */
  get waiting(): Command[] {
    return this.queue.waiting.flatMap(({ command }) => command ?? []);
  }

  /** Sends next, in order. */
  send(command: Command): void {
    const outgoing = { ...this.prepare(command), command };
    // A switch with an empty message changes its state and writes nothing.
    if (outgoing.bytes === '') outgoing.onWrite();
    else this.queue.send(outgoing, (older) => supersedes(command, older.command));
  }

  /** Sends what `build` gives when the item's turn comes, unless it is replaced or withdrawn first. */
  offer(itemId: string, build: () => Command, intervalMs: number): void {
    this.queue.offer(itemId, () => this.prepare(build()), intervalMs);
  }

  withdraw(itemId: string): void {
    this.queue.withdraw(itemId);
  }

  /** Runs `action` as soon as no command is waiting, or after a short time. The newest action wins. */
  afterWaitingWrites(action: () => void): void {
    if (this.waiting.length === 0) return action();
    const run = () => {
      if (this.onNoneWaiting !== run) return;
      this.onNoneWaiting = undefined;
      action();
    };
    this.onNoneWaiting = run;
    this.timers.after(MAX_WAIT_MS, run);
  }

  /** Follows the interface's settings. Its heartbeat is sent only while `inFront`. */
  configure(settings: LinkSettings, inFront: boolean): void {
    this.baudRate = settings.baudRate;
    const { heartbeat } = settings;
    if (!heartbeat || !inFront) return this.stopHeartbeat();
    const { message, terminate, everyMs } = heartbeat;
    const bytes = toBytes(message) + (terminate ? terminatorOf(settings) : '');
    if (bytes === this.heartbeat?.bytes && everyMs === this.heartbeat.everyMs) return;
    this.stopHeartbeat();
    const offer = () => this.queue.offer(HEARTBEAT, () => ({ bytes }));
    this.heartbeat = { bytes, everyMs, timer: this.timers.every(everyMs, offer) };
    offer();
  }

  /** After an edit, ends the repeats of any line that is no longer a stop. */
  keepRepeatsOf(isStop: (line: WireLine) => unknown): void {
    this.repeats.update((lines) => lines.filter(isStop));
  }

  /** The user has closed the link. Resolves once every stop and its repeats are written. */
  drain(): Promise<void> {
    this.stops.linkEnded(this.target, 'closed');
    this.stopHeartbeat();
    return new Promise((resolve) => {
      this.onDrained = resolve;
      this.checkDrained();
    });
  }

  /** The link is lost. Drops all that is waiting. */
  abort(): void {
    this.stops.linkEnded(this.target, 'lost');
    this.host.onLost();
    // A write in flight can't be taken back. If it gets through after all, the stops must follow it.
    const stops = joinLines(this.stops.due(this.target).flat());
    if (this.queue.inFlight && stops) this.host.write(stops).catch(() => {});
    this.close();
  }

  private prepare(command: Command): Required<Outgoing> {
    const { kind, lines } = command;
    const cancelOlderStops = this.stops.add(this.target, command);
    this.repeats.queued(command);
    return {
      bytes: joinLines(kind === 'resend' ? afterBareTerminator(lines) : lines),
      onWrite: () => {
        cancelOlderStops();
        this.repeats.written(command);
        this.host.onWritten(command);
        if (this.waiting.length === 0) this.onNoneWaiting?.();
      },
    };
  }

  private stopHeartbeat(): void {
    this.heartbeat?.timer.cancel();
    this.heartbeat = undefined;
    this.queue.withdraw(HEARTBEAT);
  }

  private checkDrained(): void {
    if (!this.onDrained || !this.queue.empty || this.repeats.pending) return;
    this.host.onClosed();
    this.close();
  }

  private close(): void {
    this.queue.close();
    this.stopHeartbeat();
    this.repeats.update(() => []);
    this.onDrained?.();
  }
}
