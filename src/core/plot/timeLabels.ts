import { lightFormat } from 'date-fns/lightFormat';

import { plainDecimal } from '../numbers';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** A time up to a plot's longest window is given in seconds. */
export const LONGEST_IN_SECONDS = 120 * SECOND;

/** A length of time, such as `50 ms`, `29.5 s` or `38 min 19 s`. */
export function durationLabel(ms: number): string {
  if (Math.round(ms) < SECOND) return `${Math.round(ms)} ms`;
  if (ms <= LONGEST_IN_SECONDS) return `${plainDecimal(ms / SECOND, 1)} s`;
  const [unitMs, large, small] =
    ms < HOUR ? ([SECOND, 'min', 's'] as const) : ([MINUTE, 'h', 'min'] as const);
  const count = Math.round(ms / unitMs);
  const rest = count % 60;
  return `${(count - rest) / 60} ${large}${rest ? ` ${rest} ${small}` : ''}`;
}

const UNITS = { s: SECOND, min: MINUTE, h: HOUR };

/** A time before the end of the plot, such as `−7.8 s`. */
export const ageLabel = (ageMs: number, decimals = 3, unit: keyof typeof UNITS = 's') =>
  `${plainDecimal(-ageMs / UNITS[unit], decimals).replace('-', '−')} ${unit}`;

/** A time of day, such as `14:32:05.25`. `decimals` is at most 3, or null for whole minutes. */
export function clockLabel(clockTime: number, decimals: number | null): string {
  const fraction = decimals ? `.${'S'.repeat(decimals)}` : '';
  return lightFormat(Math.round(clockTime), decimals === null ? 'HH:mm' : `HH:mm:ss${fraction}`);
}
