/** Shown where there is no number: before a first reading, or after a division by zero. */
export const NO_VALUE = '—';

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export interface Range {
  min: number;
  max: number;
}

/** Where `value` lies in the range, from 0 to 1. */
export const normalize = ({ min, max }: Range, value: number) =>
  clamp((value - min) / (max - min), 0, 1);

export const valueAt = ({ min, max }: Range, share: number) => min + share * (max - min);

/** How many decimals `value` has when written in full. */
export function decimalsOf(value: number): number {
  const [digits = '', exponent = '0'] = Math.abs(value).toExponential().split('e');
  return Math.max(0, digits.replace('.', '').length - 1 - Number(exponent));
}

/** Plain decimals, in full unless rounded to `decimals`: no trailing zeros, exponent or `-0`. */
export function plainDecimal(value: number, decimals = decimalsOf(value)): string {
  // Past these sizes no device means the digits, and toFixed no longer gives them.
  if (decimals > 20 || Math.abs(value) >= 1e21) return String(value);
  const rounded = Number(value.toFixed(decimals));
  return rounded === 0 ? '0' : rounded.toFixed(decimalsOf(rounded));
}

/** `max − min` without the binary noise that makes 0.3 − 0.1 less than 0.2. */
export const spanOf = ({ min, max }: Range) =>
  Number(plainDecimal(max - min, Math.max(decimalsOf(min), decimalsOf(max))));

/** Like `plainDecimal`, but filled up with zeros to exactly `decimals`. */
export function paddedDecimal(value: number, decimals: number): string {
  const text = plainDecimal(value, decimals);
  if (decimals === 0 || decimals > 20 || text.includes('e')) return text;
  const [whole, fraction = ''] = text.split('.');
  return `${whole}.${fraction.padEnd(decimals, '0')}`;
}
