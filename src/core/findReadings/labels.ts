import { WILDCARD } from '../protocol/linePattern';
import { LETTER, NAMING_KEYS, UNITS } from './vocabulary';

/** What the text around one number says about it. Any of these may be empty. */
export interface ColumnLabel {
  label: string;
  unit: string;
  /** Words before the label, as `Tank 1` is in `Tank 1 | Level:`. */
  heading: string;
}

const HAS_LETTER = new RegExp(LETTER);
const WORD = new RegExp(String.raw`(?:${LETTER}|\d)(?:${LETTER}|[\d_]|[./](?=\w))*`, 'g');
const NAMING_KEY = new RegExp(`^(?:${NAMING_KEYS}) (?=${LETTER}{2})`);
const BREAK = /[,;|\t!，；]| {2,}| [-/:] |->|<\/\w+>/;
const IS_UNIT = new RegExp(`^(?:${UNITS})$`);
/** A unit and then the next label, as in `C Hum` or `%Temp`. */
const UNIT_THEN_LABEL = new RegExp(`^(${UNITS})(?: +[(]?|(?=[A-Z][a-z])|(?<=%))(${LETTER}.*)$`);
const UNIT_IN_BRACKETS = /[([]([^\d)\]][^)\]]{0,7})[)\]][\s:="]*$/;
/** What stands between a label and its number. */
const LABEL_END = /(?:[\s:：="'([{<*#,;|-]|->)+$/;

const wordsOf = (text: string) => (text.match(WORD) ?? []).join(' ');

function tidyUnit(text: string): string {
  const unit = text
    .replace(/^[\s"']+(?![CF]\b)|[\s"',;|()\]}>*#:.!$&/-]+$/g, '')
    .trim()
    .replace(/(?<=^deg\w* )(?:celsius|fahrenheit)$/i, (scale) => scale[0]!.toUpperCase())
    .replace(/^(?:[º*'\ufffd]|deg(?:rees?)? ?)(?=[CF]$)|^(?:\ufffd|deg(?:rees?)?)$/, '°');
  const isOneWord = /^[^\s:="{}()\ufffd]{1,10}$/.test(unit) && HAS_LETTER.test(unit);
  if (IS_UNIT.test(unit) || isOneWord) return unit;
  const first = UNIT_THEN_LABEL.exec(unit)?.[1];
  return first ? tidyUnit(first) : '';
}

export function labelOf(text: string): ColumnLabel {
  const bracketed = UNIT_IN_BRACKETS.exec(text);
  const before = bracketed && text.slice(0, bracketed.index);
  const hasUnit = before !== null && HAS_LETTER.test(before);
  const parts = (hasUnit ? before : text)
    .replace(LABEL_END, '')
    .replaceAll(WILDCARD, `${WILDCARD},`)
    .split(BREAK);
  const label = wordsOf(parts.pop()!).replace(/ is$/, '');
  return {
    label: HAS_LETTER.test(label) ? label : '',
    unit: hasUnit ? tidyUnit(bracketed![1]!) : '',
    heading: wordsOf(parts.filter((part) => !part.includes(WILDCARD)).join(' ')).replace(
      NAMING_KEY,
      '',
    ),
  };
}

/** Divides the text between two numbers into the unit of the first and the label of the second. */
function divideGap(gap: string, firstGap: string): [unit: string, label: string] {
  const text = gap.replace(/^ +/, '');
  const body = text.replace(LABEL_END, '');
  const ending = text.slice(body.length);
  const breakAt = body.search(BREAK);
  if (breakAt >= 0) return [text.slice(0, breakAt), text.slice(breakAt)];
  const [, unit, label] = (!IS_UNIT.test(body) && UNIT_THEN_LABEL.exec(body)) || [];
  if (unit && label) return [unit, label + ending];
  if (/[:：=]/.test(ending)) return ['', text];
  const isUnit =
    !HAS_LETTER.test(firstGap) ||
    /[,;|]/.test(ending) ||
    (IS_UNIT.test(body) && (/[:=]/.test(firstGap) || /^\S+\s+$/.test(gap)));
  return isUnit ? [body, ''] : ['', text];
}

/** The label and unit of each number, from the text before each number and after the last. */
export function labelsOf(gaps: string[]): ColumnLabel[] {
  const [first = '', ...later] = gaps;
  const [last = '', ...trailing] = later
    .pop()!
    .replace(/^ +/, '')
    .replaceAll(WILDCARD, '')
    .split(BREAK);
  // In `20,inside`, the label follows the number.
  const lead = first === '' && later.length === 0 ? (trailing[0] ?? '') : first;
  const divided = later.map((gap) => divideGap(gap, first));
  const units = [...divided.map(([unit]) => unit), last].map(tidyUnit);
  // The unit in `Gaps (cm): 1, 2` applies up to the next label.
  let unitOfLabel = '';
  return [lead, ...divided.map(([, label]) => label)].map(labelOf).map((column, index) => {
    if (column.label !== '') unitOfLabel = column.unit;
    return { ...column, unit: units[index] || unitOfLabel };
  });
}

/** The labels in a header line such as `time,A0,temp (C)`. Any other line has none. */
export function headerLabels(line: string): ColumnLabel[] {
  if (/(?<![\w.^])\d/.test(line)) return [];
  const fields = line.split(/[,;|\t]/).filter((field) => field.trim() !== '');
  const labels = fields.map(labelOf);
  return labels.length > 1 && labels.every(({ label }) => label) ? labels : [];
}

/**
 * A name for each column. `Accel X: 1 Y: 2` gives "Accel X" and "Accel Y", and `Gyro: 1,2` gives
 * "Gyro 1" and "Gyro 2". A column that no label applies to has an empty name.
 */
export function namesOf(columns: ColumnLabel[]): string[] {
  let stem = '';
  let labelled = -1;
  return columns.map(({ label, unit }, index) => {
    if (label !== '') labelled = index;
    const owner = columns[labelled];
    if (!owner) return '';
    if (label === '' || columns[index + 1]?.label === '') {
      const otherUnit = (label === '' ? owner : columns[index + 1]!).unit;
      const byUnit = unit && otherUnit && unit !== otherUnit;
      return `${owner.label} ${byUnit ? unit : index - labelled + 1}`;
    }
    if (label.length === 1 && stem) return `${stem} ${label}`;
    stem = /^(.+) [XR]$/i.exec(label)?.[1] ?? '';
    return label;
  });
}
