import { groups, sort } from 'd3-array';

import { WILDCARD } from '../protocol/linePattern';
import { FAILED_WORD, looksLikeText } from '../protocol/lineSyntax';
import type { RecentLine } from '../protocol/RecentLines';
import { isPartOfText } from './labelDigits';
import { takeTurns } from './takeTurns';
import { NAMING_KEYS } from './vocabulary';

const CLOCK = String.raw`(?:[01]?\d|2[0-3]):[0-5]?\d:[0-5]?\d`;
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*';

/** Text that holds digits, or changes from line to line, but is no reading. */
const NOT_READINGS = [
  // Terminal colours and cursor moves.
  String.raw`\x1b\[[\d;]*[A-Za-z]`,
  // Hardware addresses, dates and clocks.
  String.raw`\b[\dA-Fa-f]{2}(?::[\dA-Fa-f]{2}){5,7}\b`,
  String.raw`\b20\d\d[-/]\d\d?[-/]\d\d?(?:T[\d:.+-]+Z?|\b(?![-/.]\d))`,
  String.raw`(?<![\d./-])\d\d?[-/]\d\d?[-/](?:20\d\d\b(?![-/.]\d)|\d\d(?=[ ,;\t]+${CLOCK}))`,
  String.raw`\b(?:(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun),? )?(?:${MONTH} +\d\d?,?|\d\d? ${MONTH}) (?:${CLOCK} )?20\d\d\b`,
  String.raw`\b(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day\b`,
  String.raw`(?<![\d.]|\d:)${CLOCK}(?:\.\d{3})?(?!\d|[:.]\d)(?: ?[AP]M)?`,
  String.raw`(?<=(?:[Tt]ime|TIME)[ :=]{1,3})\d+(?::\d\d){1,2}\b`,
  String.raw`(?<=^\[?)\d\d:[0-5]\d(?=\]? [A-Za-z]+ ?[:=])`,
  // Hexadecimal numbers and bytes, and the checksum of a GPS sentence.
  String.raw`\b(?=(?:\d\d ){0,6}\d?[A-F])[\dA-F]{2}(?: [\dA-F]{2}){3,}\b`,
  String.raw`\b0x[\dA-Fa-f]+`,
  String.raw`(?<=^\$.*\*)[\dA-F]{2}$`,
  // JSON strings, unless they hold only a number or say which sensor this is.
  String.raw`(?<=" ?: ?")(?<!"(?:${NAMING_KEYS})" ?: ?")(?![+-]?[\d.]+"|nan")[^"]+(?=")`,
  // A number with a decimal comma, of which no half may be shown.
  String.raw`(?<=[:=] ?)-?\d+,\d+(?= ?[A-Za-z%°][^:=\d]*$)`,
  // Text that a pattern would take for an id.
  String.raw`\{[^{}:,\d]+\}`,
].join('|');

/** The dashes in `1-2` and `Gap ---2` aren't signs. A point after a letter ends an abbreviation. */
const NUMBER_IN_TEXT = String.raw`(?:(?<!\d|[^\dA-Za-z]-)[+-])?(?:\d+|(?<![\w.])\.\d+)(?:\.\d+|\.?[eE][+-]?\d+)*`;
const FAILED_IN_TEXT = String.raw`(?<![A-Za-z\d])${FAILED_WORD}(?![a-z]|O|[.+-]*\d|\s*[:=])`;
const TOKEN = new RegExp(`(${NOT_READINGS})|${NUMBER_IN_TEXT}|${FAILED_IN_TEXT}`, 'g');
/** `X--5` shows that a sketch prints a dash after its labels, so its `X-5` is positive. */
const DASH_THEN_SIGN = /[A-Za-z]--\d/;
/** What stands before a line's first colon or equals sign, or the `Temp 2` of `Temp 2 21.5`. */
const FIRST_LABEL = /^[^:=,;|\t]+(?=[:=])|^[A-Za-z ]+\d\d?(?= +\S+$)/;

export interface NumberInLine {
  text: string;
  /** Where it starts in the line. */
  index: number;
}

export interface SplitLine extends RecentLine {
  numbers: NumberInLine[];
  /** The text before each number and after the last, with wildcards for what is no reading. */
  gaps: string[];
}

function splitAtNumbers(line: RecentLine, dashEndsLabel: boolean): SplitLine {
  const numbers: NumberInLine[] = [];
  const gaps = [];
  let gap = '';
  let position = 0;
  for (const { 0: text, 1: notReading, index } of line.text.matchAll(TOKEN)) {
    gap += line.text.slice(position, index);
    position = index + text.length;
    // A version or a network address, such as 1.2.3, isn't a number.
    if (notReading || (/\d/.test(text) && !Number.isFinite(Number(text)))) gap += WILDCARD;
    else {
      const dash = dashEndsLabel && text[0] === '-' && /[A-Za-z]$/.test(gap) ? '-' : '';
      numbers.push({ text: text.slice(dash.length), index: index + dash.length });
      gaps.push(gap + dash);
      gap = '';
    }
  }
  return { ...line, numbers, gaps: [...gaps, gap + line.text.slice(position)] };
}

/** Puts the numbers that aren't readings back into the text around them. */
function keepColumns(line: SplitLine, isReading: boolean[]): SplitLine {
  const gaps = [line.gaps[0]!];
  line.numbers.forEach(({ text }, column) => {
    const after = line.gaps[column + 1]!;
    gaps.push(isReading[column] ? after : gaps.pop()! + text + after);
  });
  return { ...line, gaps, numbers: line.numbers.filter((_, column) => isReading[column]) };
}

export const withoutBlanks = (text: string) => text.replace(/[ \t\0]+/g, '');

/** Puts together those that have the same text around their numbers, blanks aside. */
export const groupByGaps = <Line extends { gaps: string[] }>(lines: Line[]) =>
  groups(lines, ({ gaps }) => withoutBlanks(gaps.join('\r'))).map(([, alike]) => alike);

const firstLabelOf = ({ text }: RecentLine) => FIRST_LABEL.exec(text)?.[0] ?? '';

/** For each number in lines that are alike, whether it is a reading. */
function readingColumns(alike: SplitLine[]): boolean[] {
  const first = alike[0]!;
  const { text, gaps, numbers } = first;
  const labels = sort(alike, ({ serial }) => serial).map(firstLabelOf);
  const alternatingLength = takeTurns(labels) ? firstLabelOf(first).length : 0;
  return numbers.map(
    ({ index: start }, index) =>
      !isPartOfText({
        line: text,
        start,
        before: gaps[index]!,
        after: gaps[index + 1]!,
        index,
        count: numbers.length,
        values: [...new Set(alike.map((line) => line.numbers[index]!.text))],
        inAlternatingLabel: start < alternatingLength,
      }),
  );
}

/** Splits lines at the numbers that are readings. Lines that have none are left out. */
export function splitLines(lines: RecentLine[]): SplitLine[] {
  const dashEndsLabel = lines.some(({ text }) => DASH_THEN_SIGN.test(text));
  const split = lines
    .filter(({ text }) => looksLikeText(text))
    .map((line) => splitAtNumbers(line, dashEndsLabel));
  return groupByGaps(split).flatMap((alike) => {
    const isReading = readingColumns(alike);
    return isReading.includes(true) ? alike.map((line) => keepColumns(line, isReading)) : [];
  });
}
