import { clamp, decimalsOf, plainDecimal, type Range } from '../numbers';
import { spanOf } from '../panel/itemSchema';

/** The share of each half axis that counts as the centre. */
const DEAD_ZONE = 0.05;
/** Keeps binary noise, as in 0.3 / 0.1, from costing a range its last step. */
const NOISE = 1e-9;

/** What a slider sends at `position`: the nearest `min + n × step` within its range. */
export function steppedValue(range: Range & { step: number }, position: number): string {
  const { min, max, step } = range;
  const lastStep = Math.floor(spanOf(range) / step + NOISE);
  const steps = clamp(Math.round((position - min) / step), 0, lastStep);
  const decimals = Math.max(decimalsOf(min), decimalsOf(step));
  return plainDecimal(Math.min(min + steps * step, max), decimals);
}

/** What a joystick or tilt axis sends at `position`: whole numbers, or at least 100 steps. */
export function axisValue(range: Range, position: number): string {
  const span = spanOf(range);
  const decimals = span >= 20 ? 0 : Math.ceil(Math.log10(100 / span) - NOISE);
  const unit = 10 ** decimals;
  const lowest = Math.ceil(range.min * unit - NOISE) / unit;
  const highest = Math.floor(range.max * unit + NOISE) / unit;
  return plainDecimal(clamp(position, lowest, highest), decimals);
}

/** What an axis sends when deflected from −1 (min) through 0 (the midpoint) to 1 (max). */
export function deflectedValue(range: Range, deflection: number): string {
  const share = Math.abs(deflection) < DEAD_ZONE ? 0 : deflection;
  return axisValue(range, (range.min + range.max + share * spanOf(range)) / 2);
}
