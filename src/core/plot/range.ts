import { clamp, type Range } from '../numbers';
import { isEmpty } from './extent';

/** The fixed ends of an axis, in the device's units. A null one follows the samples. */
export interface Bounds {
  min: number | null;
  max: number | null;
}

const PADDING = 0.05;
/** Beyond this size, or within its reciprocal, arithmetic on a span overflows. */
const LARGEST = 1e300;
/** A span that is less of its values than this is rounding noise. */
const FINEST = 1e-13;
const SHRINK_MS = 220;
/** A shrinking bound starts at most `FURTHEST` spans from its target, and stops within `ARRIVED`. */
const FURTHEST = 40;
const ARRIVED = 0.002;

/** The room to leave beside a flat line at `value`: a round step, and a little for its label. */
function roomAround(value: number): number {
  const magnitude = Math.floor(Math.log10(Math.abs(value) > 1 / LARGEST ? Math.abs(value) : 1));
  return 1.1 * 10 ** clamp(0, magnitude - 5, magnitude);
}

/** The range that shows `extent`, within whichever bounds are fixed. */
export function rangeFor(extent: Range, { min: yMin, max: yMax }: Bounds): Range {
  if (yMin !== null && yMax !== null) return { min: yMin, max: yMax };
  const free = (value: number) =>
    isEmpty(extent) ? (yMin ?? yMax ?? 0) : clamp(value, yMin ?? -LARGEST, yMax ?? LARGEST);
  const min = yMin ?? free(extent.min);
  const max = yMax ?? free(extent.max);
  const flat = max - min <= Math.max(Math.abs(max) * FINEST, 1 / LARGEST);
  const room = flat ? roomAround(max) : (max - min) * PADDING;
  return { min: yMin ?? min - room, max: yMax ?? max + room };
}

/** Moves `shown` toward `target`: outward at once, and inward smoothly. */
export function approach(shown: Range, target: Range, elapsedMs: number): Range {
  const span = target.max - target.min;
  const remaining = (excess: number) => {
    const left = Math.min(excess, span * FURTHEST) * Math.exp(-elapsedMs / SHRINK_MS);
    return left > span * ARRIVED ? left : 0;
  };
  return {
    min: target.min - remaining(target.min - shown.min),
    max: target.max + remaining(shown.max - target.max),
  };
}

/** Converts both ends of a range by a formula that rises or falls throughout. */
export function mapRange({ min, max }: Range, formula: (value: number) => number): Range {
  const ends = [formula(min), formula(max)];
  return { min: Math.min(...ends), max: Math.max(...ends) };
}

export const sameRange = (a: Range, b: Range) => a.min === b.min && a.max === b.max;

/** How far below the top of a plot `value` lies. */
export const valueToY = (value: number, { min, max }: Range, height: number) =>
  ((max - value) / (max - min)) * height;
