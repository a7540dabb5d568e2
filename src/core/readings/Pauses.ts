import { BURST_MS } from './Burst';

/** The radio makes a sketch's pause longer or shorter by about this much. */
const JITTER_MS = 25;

/** The pauses that have come before one id. A sketch repeats its pauses, and the radio doesn't. */
export class Pauses {
  count = 0;
  /** How many in succession were about as long as the one before. */
  steady = 0;
  /** How many in succession were much longer than the pause before the previous line. */
  distinct = 0;
  private lastMs: number | undefined;

  add(ms: number, previousLineMs: number): void {
    const isPause = ms > BURST_MS;
    const isSteady = isPause && Math.abs(ms - (this.lastMs ?? ms)) <= JITTER_MS;
    this.count += 1;
    this.steady = isSteady ? this.steady + 1 : 0;
    this.distinct = isPause && ms > previousLineMs * 2 ? this.distinct + 1 : 0;
    this.lastMs = ms;
  }
}
