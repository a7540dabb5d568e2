import { clamp, decimalsOf, plainDecimal, type Range } from '../numbers';

/** The values that an id can take. */
export interface ValueRange extends Range {
  /** The most decimals that a value can have. */
  decimals: number;
}

export const rangeOfValue = (value: number): ValueRange => ({
  min: value,
  max: value,
  decimals: decimalsOf(value),
});

export const unionOf = (a: ValueRange, b: ValueRange): ValueRange => ({
  min: Math.min(a.min, b.min),
  max: Math.max(a.max, b.max),
  decimals: Math.max(a.decimals, b.decimals),
});

/** One way to write a value in a message format. Bytes are text with one character for each byte. */
export interface Encoding {
  /** It writes raw bytes, not text. */
  binary: boolean;
  /** Matches one written value at the start of some bytes. */
  pattern: RegExp;
  write(value: string): string;
  read(bytes: string, range: Range): number;
  /** What it holds, if that is not enough for every value of `range`. Otherwise null. */
  limitFor(range: ValueRange): string | null;
}

const MAX_WIDTH = 20;

const decimal: Encoding = {
  binary: false,
  pattern: /^-?\d+(?:\.\d+)?/,
  write: (value) => value,
  read: Number,
  limitFor: () => null,
};

function longestValue({ min, max, decimals }: ValueRange): number {
  const lengthOf = (end: number) =>
    plainDecimal(Math.trunc(Math.abs(end))).length + (end < 0 ? 1 : 0);
  return Math.max(lengthOf(min), lengthOf(max)) + (decimals > 0 ? decimals + 1 : 0);
}

const zeroPadded = (width: number): Encoding => ({
  binary: false,
  pattern: new RegExp(`^[-\\d][\\d.]{${width - 1}}`),
  write: (value) =>
    value.startsWith('-')
      ? `-${value.slice(1).padStart(width - 1, '0')}`
      : value.padStart(width, '0'),
  read: Number,
  limitFor: (range) =>
    longestValue(range) > width ? `${width} character${width === 1 ? '' : 's'}` : null,
});

/** A whole number of `size` bytes, with negative values in two's complement. */
function integer(
  size: number,
  shape: Pick<Encoding, 'binary' | 'pattern'>,
  write: (bits: number) => string,
  read: (bytes: string) => number,
): Encoding {
  const count = 256 ** size;
  const half = count / 2;
  const holds = ({ min, max, decimals }: ValueRange) =>
    decimals === 0 && (min >= 0 ? max < count : min >= -half && max < half);
  return {
    ...shape,
    write: (value) => write((clamp(Math.round(Number(value)), -half, count - 1) + count) % count),
    read(bytes, { min }) {
      const bits = read(bytes);
      return min < 0 && bits >= half ? bits - count : bits;
    },
    limitFor: (range) =>
      holds(range) ? null : `whole numbers from 0 to ${count - 1} or from −${half} to ${half - 1}`,
  };
}

const NAMED = new Map([
  [
    'hex',
    integer(
      1,
      { binary: false, pattern: /^[0-9a-f]{2}/i },
      (bits) => bits.toString(16).toUpperCase().padStart(2, '0'),
      (digits) => parseInt(digits, 16),
    ),
  ],
  [
    'byte',
    integer(1, { binary: true, pattern: /^[^]/ }, String.fromCharCode, (byte) =>
      byte.charCodeAt(0),
    ),
  ],
  [
    'word',
    integer(
      2,
      { binary: true, pattern: /^[^]{2}/ },
      (bits) => String.fromCharCode(bits % 256, Math.floor(bits / 256)),
      (bytes) => bytes.charCodeAt(0) + 256 * bytes.charCodeAt(1),
    ),
  ],
]);

export const ENCODING_NAMES = `a width from 1 to ${MAX_WIDTH}, hex, byte or word`;

/** The encoding that the text after a placeholder's colon names, if it names one. */
export function encodingNamed(name: string | undefined): Encoding | undefined {
  if (name === undefined) return decimal;
  const width = /^\d+$/.test(name) ? Number(name) : 0;
  return width >= 1 && width <= MAX_WIDTH ? zeroPadded(width) : NAMED.get(name);
}
