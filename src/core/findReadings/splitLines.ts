import { groups } from 'd3-array';

import { WILDCARD } from '../protocol/linePattern';
import { FAILED_WORD, looksLikeText } from '../protocol/lineSyntax';
import type { RecentLine } from '../protocol/RecentLines';

/** Keys whose value says which sensor a line is about, as in `"sensor":"porch"`. */
export const NAMING_KEYS = 'id|name|sensor|type|topic|key|label|node|device|room|channel|ch';

/** Text that holds digits, or changes from line to line, but is no reading. */
const NOT_READINGS = [
  // Terminal colours and cursor moves.
  String.raw`\x1b\[[\d;]*[A-Za-z]`,
  // Hardware addresses, dates, clocks, and versions or network addresses.
  String.raw`\b[\dA-Fa-f]{2}(?::[\dA-Fa-f]{2}){5,7}\b`,
  String.raw`\b20\d\d[-/]\d\d?[-/]\d\d?(?:T[\d:.+-]+Z?|\b(?![-/.]\d))`,
  String.raw`(?<![\d./-])\d\d?[-/]\d\d?[-/]20\d\d\b(?![-/.]\d)`,
  String.raw`(?<![\d.]|\d:)(?:[01]?\d|2[0-3]):[0-5]?\d:[0-5]?\d(?:\.\d{3})?(?![\d]|[:.]\d)(?: ?[AP]M)?`,
  String.raw`\d+(?:\.\d+){2,}`,
  // Hexadecimal numbers, and the checksum of a GPS sentence.
  String.raw`\b0x[\dA-Fa-f]+`,
  String.raw`(?<=^\$.*\*)[\dA-F]{2}$`,
  // JSON strings, unless they hold only a number or say which sensor this is.
  String.raw`(?<=" ?: ?")(?<!"(?:${NAMING_KEYS})" ?: ?")(?![+-]?[\d.]+"|nan")[^"]+(?=")`,
  // A number with a decimal comma, of which no half may be shown.
  String.raw`(?<=[:=] ?)-?\d+,\d+(?= ?[A-Za-z%°][^:=\d]*$)`,
  // Text that a pattern would take for an id.
  String.raw`\{[^{}:,\d]+\}`,
].join('|');

/** A dash after a digit or another dash separates. A point after a letter ends an abbreviation. */
const NUMBER_IN_TEXT = String.raw`(?:(?<!\d|\D-)[+-])?(?:\d+(?:\.\d+)?|(?<![\w.])\.\d+)(?:[eE][+-]?\d+)?`;
const FAILED_IN_TEXT = String.raw`(?<![A-Za-z])${FAILED_WORD}(?![a-z]|O|\s*[:=])`;
const TOKEN = new RegExp(`(${NOT_READINGS})|${NUMBER_IN_TEXT}|${FAILED_IN_TEXT}`, 'g');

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

function splitAtNumbers(line: RecentLine): SplitLine {
  const numbers: NumberInLine[] = [];
  const gaps = [];
  let gap = '';
  let position = 0;
  for (const { 0: text, 1: notReading, index } of line.text.matchAll(TOKEN)) {
    gap += line.text.slice(position, index);
    position = index + text.length;
    if (notReading) gap += WILDCARD;
    else {
      numbers.push({ text, index });
      gaps.push(gap);
      gap = '';
    }
  }
  return { ...line, numbers, gaps: [...gaps, gap + line.text.slice(position)] };
}

const LETTER = String.raw`[A-Za-z\xc0-\u1fff\u3040-\ud7ff]`;
const ENDS_IN_LETTER = new RegExp(`${LETTER}[_-]?$`);
const ENDS_IN_WORD = new RegExp(String.raw`${LETTER}[ _.-]?[#[(]?$`);
const STARTS_WITH_WORD = new RegExp(`^[ _]${LETTER}`);
/** The rest of a label up to its colon, as in `": `, ` (cm) =` or ` value:`. */
const ENDS_LABEL = /^["'\])]? ?(?:[([][^)\]]*[)\]])? ?[:=]/;
const CONTINUES_LABEL = new RegExp(`^(?:[ _]?${LETTER})+["']? ?[:=]`);

/** Whether the number at `column` of these lines is part of a name or a unit, such as `Probe 2:`. */
function isPartOfText(lines: SplitLine[], column: number): boolean {
  const { gaps, numbers } = lines[0]!;
  const [before, after] = [gaps[column]!, gaps[column + 1]!];
  const values = new Set(lines.map((line) => line.numbers[column]!.text));
  const isIndex = values.size <= 16 && [...values].every((value) => /^-?[01]?\d$/.test(value));
  const isConstant = values.size === 1;
  const isLast = column === numbers.length - 1;
  const [value = ''] = values;

  const isPower =
    isConstant && /^[23]$/.test(value) && /(?:\^|\/[a-z]{1,2}|^ ?[ck]?m)$/.test(before);
  if (isPower && (column > 0 || before.length > 2)) return true;
  const isMenuEntry =
    column === 0 && /^[[(]?$/.test(before) && /^(?:[.)\]]| ?[-:]) ?[A-Za-z]{3}/.test(after);
  if (isMenuEntry && isIndex && isLast) return true;
  if (!isIndex && !isConstant) return false;
  // A part number or a version, as in "DHT11 ready", "HC-05" or "Logger v2.1".
  if (isConstant && /\w v$/.test(before)) return true;
  if (
    isConstant &&
    /[A-Z]{2}$/.test(before) &&
    (/^-0\d/.test(value) || /^ [A-Za-z]{4}/.test(after))
  )
    return true;
  if (ENDS_IN_LETTER.test(before) && ENDS_LABEL.test(after)) return !/^:[A-Za-z]$/.test(after);
  if (ENDS_IN_WORD.test(before) && ENDS_LABEL.test(after))
    return isIndex || /^\W*[:=] /.test(after);
  if (isLast) return false;
  // `CO2 400`, `A0,512` and `T1_raw 7`, but not `X1 Y2` or `A1,2,3`.
  const isOnlyPair = numbers.length === 2 && isIndex;
  if (ENDS_IN_LETTER.test(before)) {
    if (/^(?:_?[A-Za-z]\w*)?\s+$/.test(after) || (isOnlyPair && /^\W+$/.test(after))) return true;
    return CONTINUES_LABEL.test(after) || /^_$/.test(after);
  }
  if (!isIndex) return false;
  if (new RegExp(`\\b(?:id|node|ch|channel)"? ?[:=] ?"?$`, 'i').test(before)) return true;
  return (
    (ENDS_IN_WORD.test(before) || before === '_') &&
    (CONTINUES_LABEL.test(after) ||
      ENDS_LABEL.test(after) ||
      (STARTS_WITH_WORD.test(after) && / (?:is|reads) $/.test(after)))
  );
}

/** Puts the numbers that aren't in `readingColumns` back into the text around them. */
function keepColumns(line: SplitLine, isReading: boolean[]): SplitLine {
  const gaps = [line.gaps[0]!];
  line.numbers.forEach(({ text }, column) => {
    const after = line.gaps[column + 1]!;
    gaps.push(isReading[column] ? after : gaps.pop()! + text + after);
  });
  return { ...line, gaps, numbers: line.numbers.filter((_, column) => isReading[column]) };
}

export const withoutBlanks = (text: string) => text.replace(/[ \t\0]+/g, '');

/** Splits lines at the numbers that are readings. Lines that have none are left out. */
export function splitLines(lines: RecentLine[]): SplitLine[] {
  const split = lines.filter(({ text }) => looksLikeText(text)).map(splitAtNumbers);
  return groups(split, ({ gaps }) => withoutBlanks(gaps.join('\r')))
    .flatMap(([, alike]) => {
      const isReading = alike[0]!.numbers.map((_, column) => !isPartOfText(alike, column));
      return isReading.includes(true) ? alike.map((line) => keepColumns(line, isReading)) : [];
    })
    .sort((a, b) => a.serial - b.serial);
}
