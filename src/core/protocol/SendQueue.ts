import type { Timer, Timers } from '../Timers';
import { messageOf } from '../errors';

const STALL_MS = 2000;
const STALE_PRESS_MS = 500;
/** The share of the module's line rate that paced values may fill. */
const BUDGET = 0.8;
/** A start bit, eight data bits and a stop bit. */
const BITS_PER_BYTE = 10;

const encoder = new TextEncoder();
const bytesIn = (text: string) => encoder.encode(text).length;

interface Outgoing {
  text: string;
  onWrite?: () => void;
}

export interface Wire {
  write(text: string, bytes: number): Promise<void>;
  baudRate(): number;
  /** What stops every control that has been used. */
  allStops(): string;
  /** A write failed or stalled. The queue is already closed. */
  onFailure(reason: string): void;
  /** Nothing is in flight or waiting. */
  onEmpty(): void;
}

/**
 * The writes of one open link, one in flight at a time. Edges and final values go first, in order,
 * and wait for no timer. Continuous values take turns within a budget, so that the module's buffer
 * never holds a backlog ahead of a stop.
 */
export class SendQueue {
  private urgent: (Outgoing & { expiresAt: number })[] = [];
  /** In order of turn. */
  private readonly paced = new Map<unknown, Outgoing & { intervalMs: number }>();
  private readonly notBefore = new Map<unknown, number>();
  private budgetFreeAt = 0;
  private inFlight = false;
  private closed = false;
  /** The stall limit of the write in flight, or else the wait for the next turn. */
  private timer?: Timer;

  constructor(
    private readonly wire: Wire,
    private readonly timers: Timers,
  ) {}

  get empty(): boolean {
    return !this.inFlight && this.urgent.length === 0 && this.paced.size === 0;
  }

  /** Sends next, and is never dropped. */
  send(outgoing: Outgoing, expiresAt = Infinity): void {
    if (outgoing.text) this.urgent.push({ ...outgoing, expiresAt });
    this.pump();
  }

  /** Sends next, unless it has to wait so long that it would surprise the driver. */
  sendPress(text: string): void {
    this.send({ text }, performance.now() + STALE_PRESS_MS);
  }

  /** Replaces whatever `key` has waiting, to go no sooner than `intervalMs` after its last. */
  offer(key: unknown, outgoing: Outgoing, intervalMs = 0): void {
    if (outgoing.text) this.paced.set(key, { ...outgoing, intervalMs });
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
    if (this.inFlight || this.closed) return;
    this.timer?.cancel();
    const now = performance.now();
    this.urgent = this.urgent.filter(({ expiresAt }) => expiresAt >= now);
    const next = this.urgent.shift() ?? this.takeTurn(now);
    if (next) this.write(next, now);
    else if (this.empty) this.wire.onEmpty();
  }

  /** The paced value whose turn has come. If there is none yet, sets the timer for the first. */
  private takeTurn(now: number): Outgoing | undefined {
    let firstDue = Infinity;
    for (const [key, outgoing] of this.paced) {
      const due = Math.max(this.budgetFreeAt, this.notBefore.get(key) ?? 0);
      if (due <= now) {
        this.paced.delete(key);
        if (outgoing.intervalMs > 0) this.notBefore.set(key, now + outgoing.intervalMs);
        return outgoing;
      }
      firstDue = Math.min(firstDue, due);
    }
    if (firstDue < Infinity) this.timer = this.timers.after(firstDue - now, () => this.pump());
    return undefined;
  }

  private write({ text, onWrite }: Outgoing, now: number): void {
    const bytes = bytesIn(text);
    const costMs = (bytes * BITS_PER_BYTE * 1000) / (this.wire.baudRate() * BUDGET);
    this.budgetFreeAt = Math.max(this.budgetFreeAt, now) + costMs;
    this.inFlight = true;
    this.timer = this.timers.after(STALL_MS, () => this.giveUp());
    onWrite?.();
    this.wire.write(text, bytes).then(
      () => {
        this.inFlight = false;
        this.pump();
      },
      (error: unknown) => this.fail(messageOf(error)),
    );
  }

  /** A stalled write can't be taken back. If it gets through after all, stops must follow it. */
  private giveUp(): void {
    const stops = this.wire.allStops();
    if (stops) this.wire.write(stops, bytesIn(stops)).catch(() => {});
    this.fail('The module stopped taking data.');
  }

  private fail(reason: string): void {
    if (this.closed) return;
    this.close();
    this.wire.onFailure(reason);
  }
}
