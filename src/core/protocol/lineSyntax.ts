import { WIRE_ID_PATTERN, wireId } from '../panel/fields';

const NUMBER = String.raw`[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?`;
const line = (value: string) => `^[ \\t]*(${WIRE_ID_PATTERN})[ \\t]+(${value})[ \\t]*$`;

/** `<id> <number>`, capturing both. */
export const READING = new RegExp(line(NUMBER));
/** The numbers that `Serial.print` writes. */
export const PLAIN_NUMBER = /^-?\d+(?:\.\d+)?$/;
/** How an Arduino prints a reading that failed, capturing the id. */
export const FAILED_READING = new RegExp(line(String.raw`-?nan|-?inf|-?ovf|\?`), 'i');
export const BLANK = /^[ \t]*$/;

/** A wrong baud rate gives mostly unprintable bytes; a degree sign in a line of text doesn't. */
export function looksLikeText(bytes: string): boolean {
  const sample = bytes.slice(0, 64);
  return sample.replace(/[\t -~]/g, '').length <= sample.length * 0.4;
}

/** Why a line that is neither a reading nor blank was ignored. */
export function whyIgnored(text: string): string {
  if (!looksLikeText(text)) return 'not text';
  const [id, value, ...more] = text.trim().split(/[ \t]+/);
  if (value === undefined) return 'needs an id, a space and a number';
  if (!wireId.safeParse(id).success) return 'an id is 1 to 16 letters, digits or _';
  if (/^[+-]?\d+,\d+$/.test(value)) return 'needs a decimal point, not a comma';
  if (more.length > 0 && READING.test(`${id} ${value}`)) return 'more follows the number';
  return READING.test(text) ? 'the number is too large' : 'the value is not a number';
}
