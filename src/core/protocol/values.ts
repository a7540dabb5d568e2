import { clamp, decimalsOf, plainDecimal, type Range, spanOf } from '../numbers';

/** The share of each half axis that counts as the centre. */
const DEAD_ZONE = 0.05;
/** Keeps binary noise, as in 0.29 × 100, from costing a range its last value. */
const NOISE = 1e-9;
/** More than any step needs. Digits beyond these are binary noise, from a file that a script wrote. */
const MAX_DECIMALS = 12;

export const wireValue = (value: number, decimals = decimalsOf(value)) =>
  plainDecimal(value, Math.min(decimals, MAX_DECIMALS));

/** What a slider sends at `position`: the nearest `min + n × step` within its range. */
export function steppedValue(range: Range & { step: number }, position: number): string {
  const { min, max, step } = range;
  const steps = Math.round((clamp(position, min, max) - min) / step);
  const decimals = Math.max(decimalsOf(min), decimalsOf(step));
  const nearest = wireValue(min + steps * step, decimals);
  return Number(nearest) > max ? wireValue(min + (steps - 1) * step, decimals) : nearest;
}

/** A joystick or tilt axis sends whole numbers, or enough decimals for at least 100 steps. */
export function axisDecimals(range: Range): number {
  const span = spanOf(range);
  return span >= 20 ? 0 : Math.ceil(Math.log10(100 / span) - NOISE);
}

/** What a joystick or tilt axis sends at `position`. */
export function axisValue(range: Range, position: number): string {
  const decimals = axisDecimals(range);
  const unit = 10 ** decimals;
  const lowest = Math.ceil(range.min * unit - NOISE) / unit;
  const highest = Math.floor(range.max * unit + NOISE) / unit;
  // A half rounds up, so the midpoint of 0..255 is 128 and that of −128..127 is 0.
  const rounded = Math.floor(position * unit + 0.5 + NOISE) / unit;
  return plainDecimal(clamp(rounded, lowest, highest), decimals);
}

/** What an axis sends when deflected from −1 (min) through 0 (the midpoint) to 1 (max). */
export function deflectedValue(range: Range, deflection: number): string {
  const share = Math.abs(deflection) < DEAD_ZONE ? 0 : deflection;
  return axisValue(range, (range.min + range.max + share * spanOf(range)) / 2);
}
