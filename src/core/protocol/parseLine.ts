import { WIRE_ID_PATTERN } from '../panel/fields';
import type { LinePattern } from './linePattern';
import { collapseBlanks, type LineReading, looksLikeText, VALUE, valueOf } from './lineSyntax';

const ID_AND_VALUE = new RegExp(`^(${WIRE_ID_PATTERN}) (${VALUE})$`);
const DECIMAL_COMMA = new RegExp(String.raw`^[^\d,]+[ :=][+-]?\d+,\d+[^\d,]*$`);

export type LineProblem = 'not-text' | 'no-number' | 'decimal-comma' | 'too-large' | 'other-shape';

export interface ParsedLine {
  readings: LineReading[];
  /** Why the line has no readings, or null if it has some. */
  problem: LineProblem | null;
}

function matchPatterns(line: string, patterns: readonly LinePattern[], previous: string) {
  const readings: LineReading[] = [];
  const withoutBlanks = line.replaceAll(' ', '');
  // An iterator would cost more than the test that it feeds.
  for (let index = 0; index < patterns.length; index += 1) {
    const pattern = patterns[index]!;
    if (!withoutBlanks.includes(pattern.required)) continue;
    const matched = pattern.match(pattern.twoLines ? `${collapseBlanks(previous)}\n${line}` : line);
    if (!matched) continue;
    // Two patterns may read the same number as the same id, which is still one sample.
    const isNew = ({ id, value }: LineReading) =>
      !readings.some((other) => other.id === id && Object.is(other.value, value));
    readings.push(...(readings.length > 0 ? matched.filter(isNew) : matched));
  }
  return readings;
}

function matchIdAndValue(line: string): LineReading[] {
  const match = ID_AND_VALUE.exec(line);
  return match ? [{ id: match[1]!, value: valueOf(match[2]!) }] : [];
}

function problemOf(line: string): LineProblem {
  if (!looksLikeText(line)) return 'not-text';
  if (!/\d/.test(line)) return 'no-number';
  return DECIMAL_COMMA.test(line) ? 'decimal-comma' : 'other-shape';
}

const isTooLarge = ({ value }: LineReading) => value === Infinity || value === -Infinity;

/**
 * The readings of one line of text, or why it has none. Each pattern that matches gives its readings,
 * and a line that matches none is tried as `<id> <number>`. `previous` is the line before it.
 */
export function parseLine(
  text: string,
  patterns: readonly LinePattern[] = [],
  previous = '',
): ParsedLine {
  const line = collapseBlanks(text);
  const matched = matchPatterns(line, patterns, previous);
  const readings = matched.length > 0 ? matched : matchIdAndValue(line);
  if (readings.length === 0) return { readings, problem: problemOf(line) };
  if (readings.some(isTooLarge)) return { readings: [], problem: 'too-large' };
  return { readings, problem: null };
}
