import { WIRE_ID_PATTERN } from '../panel/fields';
import { escapeRegExp, type LineReading, VALUE, valueOf } from './lineSyntax';

export const WILDCARD = '{*}';

const PLACEHOLDER = new RegExp(String.raw`\{(${WIRE_ID_PATTERN})\}`);
/** Braces around something that was probably meant as an id. Those of JSON hold a colon or a comma. */
const BAD_PLACEHOLDER = new RegExp(String.raw`\{(?!(?:${WIRE_ID_PATTERN}|\*)\})[^{}:,]+\}`);

const NUMBER_ENDS = String.raw`(?!\.?(?:[eE][+-]?)?\d)`;
/** Holds at every position that isn't in the middle of a number. */
const BETWEEN_NUMBERS = [
  String.raw`(?!(?<=\d)(?:\.?\d|[eE][+-]?\d))`,
  String.raw`(?!(?<=\d\.|\d[eE][+-])\d)`,
  String.raw`(?!(?<=\d[eE])[+-]?\d)`,
].join('');
/** Keeps the `inf` of `info` and the `0` of `0x1F` from being read beside a wildcard. */
const BETWEEN_WORDS = String.raw`(?!(?<=[A-Za-z])[A-Za-z]|(?<=\b0)x[\dA-Fa-f]|(?<=\b0x)\d)`;

/**
 * The parts of a pattern between its wildcards. In each, literal text and ids alternate, starting and
 * ending with literal text. Blanks are left out, because they may come and go.
 */
const segmentsOf = (source: string) =>
  source
    .split(WILDCARD)
    .map((segment) => segment.split(PLACEHOLDER).map((part) => part.replace(/[ \t\0]/g, '')));

const isId = (_part: string, index: number) => index % 2 === 1;

export const patternIdsOf = (source: string) =>
  segmentsOf(source).flatMap((parts) => parts.filter(isId));

/** Why `source` isn't a pattern, as the end of a sentence that starts with the field's name. */
export function patternError(source: string): string | null {
  const bad = BAD_PLACEHOLDER.exec(source)?.[0];
  if (bad) return `has ${bad}, but an id is 1 to 16 letters, digits or _`;
  const ids = patternIdsOf(source);
  if (ids.length === 0) return 'needs an id in braces where the number is, such as {temp}';
  const repeated = ids.find((id, index) => ids.indexOf(id) < index);
  if (repeated) return `has {${repeated}} twice`;
  const touching = /\{\w+\}\{\w+\}/.exec(source)?.[0];
  if (touching) return `needs a space or other text between the ids in ${touching}`;
  return /^[^\r\n]+(\n[^\r\n]+)?$/.test(source) ? null : 'must be one or two lines, neither empty';
}

function segmentSource(parts: string[], afterWildcard: boolean, beforeWildcard: boolean): string {
  const atoms = parts.flatMap((part, index) => {
    if (!isId(part, index)) return part.split('').map(escapeRegExp);
    // Only a digit can continue a number, so other text before one needs no check.
    const check = /\d[.eE]?[+-]?$/.test(parts[index - 1]!) ? BETWEEN_NUMBERS : '';
    return `${check}(${VALUE})${NUMBER_ENDS}`;
  });
  const wildcardEdge = (character: string | undefined) => {
    if (character === undefined) return BETWEEN_NUMBERS + BETWEEN_WORDS;
    return /[\d.eE+-]/.test(character) ? BETWEEN_NUMBERS : '';
  };
  return [
    afterWildcard ? wildcardEdge(parts[0]!.at(0)) : '^',
    atoms.join(' ?'),
    beforeWildcard ? wildcardEdge(parts.at(-1)!.at(-1)) : '$',
  ].join('');
}

/**
 * Reads lines of one shape, such as `Water: {water} C`. Each part between wildcards is searched for
 * once, from where the last one ended, so no pattern can make matching slow.
 */
export class LinePattern {
  readonly ids: string[];
  /** It describes a line together with the line before it. */
  readonly twoLines: boolean;
  /** The literal text right before each id, with no blanks. */
  readonly labels: string[];
  /** Text that every matching line holds, blanks aside. It rules most lines out cheaply. */
  readonly required: string;
  private readonly segments: RegExp[];

  /** `source` must have no `patternError`. */
  constructor(source: string) {
    const segments = segmentsOf(source);
    const literals = segments.map((parts) => parts.filter((part, index) => !isId(part, index)));
    this.ids = patternIdsOf(source);
    this.twoLines = source.includes('\n');
    this.labels = literals.flatMap((texts) => texts.slice(0, -1));
    this.required = this.twoLines
      ? ''
      : literals.flat().reduce((a, b) => (b.length > a.length ? b : a));
    this.segments = segments.flatMap((parts, index) =>
      parts.join('') === ''
        ? []
        : new RegExp(segmentSource(parts, index > 0, index < segments.length - 1), 'g'),
    );
  }

  /** The readings of `line`, whose blanks are collapsed, or null if it doesn't match. */
  match(line: string): LineReading[] | null {
    const readings: LineReading[] = [];
    let position = 0;
    for (const segment of this.segments) {
      segment.lastIndex = position;
      const match = segment.exec(line);
      if (!match) return null;
      position = segment.lastIndex;
      for (let group = 1; group < match.length; group += 1) {
        readings.push({ id: this.ids[readings.length]!, value: valueOf(match[group]!) });
      }
    }
    return readings;
  }
}
