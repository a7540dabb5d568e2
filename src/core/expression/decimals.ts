import { decimalsOf } from '../numbers';

/** A readout keeps decimals until it has changed this many times without needing them. */
const CHANGES_REMEMBERED = 20;

/** Rounds to 3 decimals, or to 3 significant digits if that keeps more. */
const rounded = (result: number) =>
  Number(Math.abs(result) < 0.1 ? result.toPrecision(3) : result.toFixed(3));

/** A bare value is shown in full, and a computed one is rounded. */
export const decimalsNeeded = (result: number, computed: boolean) =>
  decimalsOf(computed ? rounded(result) : result);

/** Remembers the most decimals that a changing number has lately needed. */
export class RecentDecimals {
  private last = NaN;
  private recent: number[] = [];

  /** The decimals to show. Asking again for the same value changes nothing. */
  next(value: number, needed: number): number {
    if (value !== this.last) this.recent = [...this.recent, needed].slice(-CHANGES_REMEMBERED);
    this.last = value;
    return Math.max(...this.recent);
  }
}
