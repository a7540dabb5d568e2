import type { Values } from '../protocol/commands';
import type { Timer, Timers } from '../Timers';

/** A report this soon after a write may be the echo of an older value. */
const ECHO_MS = 2000;
/** Reports move controls no more often than this. */
const INTERVAL_MS = 50;

interface DeviceReportsHost {
  /** A finger is on a control with this id, or a command for it has not been written yet. */
  isBusy(id: string): boolean;
  apply(values: Values): void;
}

/** Holds back the values that a device reports, until they can't be echoes of older commands. */
export class DeviceReports {
  /** For each id, the newest report since its last write. */
  private readonly waiting = new Map<string, string>();
  private readonly writtenAt = new Map<string, number>();
  private timer?: Timer;

  constructor(
    private readonly host: DeviceReportsHost,
    private readonly timers: Timers,
  ) {}

  add(values: Values): void {
    values.forEach((value, id) => this.waiting.set(id, value));
    if (!this.timer) this.applyDue();
  }

  written(values: Values): void {
    for (const id of values.keys()) {
      this.waiting.delete(id);
      this.writtenAt.set(id, performance.now());
    }
  }

  clear(): void {
    this.timer?.cancel();
    this.timer = undefined;
    this.waiting.clear();
    this.writtenAt.clear();
  }

  private applyDue(): void {
    this.timer = undefined;
    if (this.waiting.size === 0) return;
    this.timer = this.timers.after(INTERVAL_MS, () => this.applyDue());
    const settled = performance.now() - ECHO_MS;
    const due = [...this.waiting].filter(
      ([id]) => (this.writtenAt.get(id) ?? -Infinity) <= settled && !this.host.isBusy(id),
    );
    due.forEach(([id]) => this.waiting.delete(id));
    if (due.length > 0) this.host.apply(new Map(due));
  }
}
