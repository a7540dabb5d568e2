import { messageOf } from '../errors';
import type { Timer, Timers } from '../Timers';

const STALL_MS = 2000;
/** The share of the module's line rate that paced writes may fill. */
const BUDGET = 0.8;
/** A start bit, eight data bits and a stop bit. */
const BITS_PER_BYTE = 10;

export interface Outgoing {
  bytes: string;
  /** Runs just after the bytes have been handed to the link. */
  onWrite?: () => void;
}

export interface SendQueueHost {
  write(bytes: string): Promise<void>;
  baudRate(): number;
  /** A write failed or stalled. The queue is already closed. */
  onFailure(reason: string): void;
  /** Nothing is in flight or waiting. */
  onEmpty(): void;
}

/**
 * The writes of one open link, one in flight at a time. Presses, releases and final values go first,
 * in order, and wait for no timer. Moving values take turns within a budget, so that the module's
 * buffer never holds a backlog ahead of a stop.
 */
export class SendQueue<Urgent extends Outgoing> {
  private urgent: Urgent[] = [];
  /** In order of turn. Each is built when its turn comes, so that it carries the newest values. */
  private readonly paced = new Map<unknown, { build: () => Outgoing; intervalMs: number }>();
  private readonly notBefore = new Map<unknown, number>();
  private budgetFreeAt = 0;
  private writing = false;
  private closed = false;
  /** The stall limit of the write in flight, or else the wait for the next turn. */
  private timer?: Timer;

  constructor(
    private readonly host: SendQueueHost,
    private readonly timers: Timers,
  ) {}

  /** The urgent writes that have not been handed to the link yet. */
  get waiting(): readonly Urgent[] {
    return this.urgent;
  }

  get inFlight(): boolean {
    return this.writing;
  }

  get empty(): boolean {
    return !this.writing && this.urgent.length === 0 && this.paced.size === 0;
  }

  /** Sends next. It takes the place of any waiting write that it `supersedes`. */
  send(outgoing: Urgent, supersedes: (older: Urgent) => boolean = () => false): void {
    this.urgent = [...this.urgent.filter((older) => !supersedes(older)), outgoing];
    this.pump();
  }

  /** Replaces whatever `key` has waiting, to go no sooner than `intervalMs` after its last write. */
  offer(key: unknown, build: () => Outgoing, intervalMs = 0): void {
    this.paced.set(key, { build, intervalMs });
    this.pump();
  }

  withdraw(key: unknown): void {
    this.paced.delete(key);
  }

  close(): void {
    this.closed = true;
    this.timer?.cancel();
  }

  private pump(): void {
    if (this.writing || this.closed) return;
    this.timer?.cancel();
    const now = performance.now();
    const next = this.urgent.shift() ?? this.takeTurn(now);
    if (next) this.write(next, now);
    else if (this.empty) this.host.onEmpty();
  }

  /** The paced write whose turn has come. If there is none yet, sets the timer for the first. */
  private takeTurn(now: number): Outgoing | undefined {
    let firstDue = Infinity;
    for (const [key, { build, intervalMs }] of this.paced) {
      const due = Math.max(this.budgetFreeAt, this.notBefore.get(key) ?? 0);
      if (due <= now) {
        this.paced.delete(key);
        if (intervalMs > 0) this.notBefore.set(key, now + intervalMs);
        return build();
      }
      firstDue = Math.min(firstDue, due);
    }
    if (firstDue < Infinity) this.timer = this.timers.after(firstDue - now, () => this.pump());
    return undefined;
  }

  private write({ bytes, onWrite }: Outgoing, now: number): void {
    const costMs = (bytes.length * BITS_PER_BYTE * 1000) / (this.host.baudRate() * BUDGET);
    this.budgetFreeAt = Math.max(this.budgetFreeAt, now) + costMs;
    this.writing = true;
    this.timer = this.timers.after(STALL_MS, () => this.fail('The module stopped taking data.'));
    this.host.write(bytes).then(
      () => {
        this.writing = false;
        this.pump();
      },
      (error: unknown) => {
        this.writing = false;
        this.fail(messageOf(error));
      },
    );
    onWrite?.();
  }

  private fail(reason: string): void {
    if (this.closed) return;
    this.close();
    this.host.onFailure(reason);
  }
}
