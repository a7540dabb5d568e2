// The pieces that every incoming line is made of, as regular expression source where they combine.

/** A decimal number, with an optional sign, fraction and exponent. */
export const NUMBER = String.raw`[+-]?(?:\d+(?:\.\d*)?|(?<![\d.])\.\d+)(?:[eE][+-]?\d+)?`;

/** How an Arduino prints a reading that failed. */
export const FAILED_WORD = String.raw`-?(?:[Nn][Aa][Nn]|[Ii][Nn][Ff]|[Oo][Vv][Ff])`;

/** A number or a failed reading. */
export const VALUE = String.raw`${NUMBER}|${FAILED_WORD}|\?`;

export interface LineReading {
  id: string;
  /** NaN for a failed reading. */
  value: number;
}

/** The value of text that matches `VALUE`. Adding zero turns -0 into 0. */
export const valueOf = (text: string) => Number(text) + 0;

/** Spaces, tabs and NUL bytes pad. This removes them from the ends, and leaves one space for a run. */
export const collapseBlanks = (text: string) =>
  trimBlanks(text).replace(/[ \t\0]{2,}|[\t\0]/g, ' ');

const isBlank = (character?: string) =>
  character === ' ' || character === '\t' || character === '\0';

export function trimBlanks(text: string): string {
  let start = 0;
  let end = text.length;
  while (isBlank(text[start])) start += 1;
  while (end > start && isBlank(text[end - 1])) end -= 1;
  return text.slice(start, end);
}

export const escapeRegExp = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Whether every character is printable, or is a tab or a line ending. */
export const isPlainText = (text: string) => !/[^\t\r\n -~\xa0-\ufffc]/.test(text);

/** A wrong baud rate gives mostly control characters and bytes that aren't UTF-8. */
export function looksLikeText(text: string): boolean {
  const sample = collapseBlanks(text).slice(0, 64);
  const unreadable = sample.replace(/[ -~\xa0-\ufffc]/g, '').length;
  return unreadable <= sample.length * 0.4;
}
