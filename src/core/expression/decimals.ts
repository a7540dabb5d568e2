import { decimalsOf } from '../numbers';

/** Rounds to 3 decimals, or to 3 significant digits if that keeps more. */
const rounded = (result: number) =>
  Number(Math.abs(result) < 0.1 ? result.toPrecision(3) : result.toFixed(3));

/** A bare value is shown in full, and a computed one is rounded. */
export const decimalsNeeded = (result: number, computed: boolean) =>
  decimalsOf(computed ? rounded(result) : result);
