import { WILDCARD } from '../protocol/linePattern';
import { LETTER, NAMING_KEYS, STATE_KEYS, STATE_WORDS, UNITS } from './vocabulary';

const FIELD_END = String.raw`(?= *[,;|}\t])`;
const WORDS = `${LETTER}+(?:[ _-]${LETTER}+)*`;
const AFTER_KEY = String.raw`(?<=[:=] ?)(?<!\b(?:${NAMING_KEYS}) ?[:=] ?)`;

const ANYWHERE = new RegExp(
  [
    // `Pump: ON Level:`, `,OFF,`
    String.raw`(?<=[:=] ?)(?:${STATE_WORDS})\b(?= +${LETTER})`,
    String.raw`(?<=^|[,;|:=\t] ?)(?:${STATE_WORDS})${FIELD_END}`,
    // `Mode: Auto`
    String.raw`(?<=\b(?:${STATE_KEYS}) ?[:=] ?)${LETTER}+(?=[ ,;|\t]+${LETTER})`,
    // Squares and bars that draw a value.
    String.raw`[\u2580-\u25ff]+`,
  ].join('|'),
  'gi',
);
/** `Too close!` in front of a label. */
const WARNING = new RegExp(`^${LETTER}.*(?=!.*${LETTER})`);
/** `, Door: Shut, Light:` */
const VALUE_OF_KEY = new RegExp(`${AFTER_KEY}${WORDS}${FIELD_END}`, 'gi');
/** `Door: Shut` at the end of a line. */
const LAST_VALUE_OF_KEY = new RegExp(`${AFTER_KEY}${LETTER}.*`, 'i');
/** ` - Very dry`, ` ON` or `,Idle` at the end of a line. */
const LAST_FIELD = new RegExp(
  String.raw`(?<=[,;|\t(] ?| -+>? |=> )${LETTER}{3}[^:=]*$|(?<=[ ,;|\t])(?:${STATE_WORDS})$`,
  'i',
);
/** `% Dry` at the end of a line, but not `degrees Celsius`. */
const WORDS_AFTER_UNIT = new RegExp(`(?<=^ ?(?!deg|° )(?:${UNITS}) +)${LETTER}{3}[^:=]*$`);
const HAS_LETTER = new RegExp(LETTER);
const HAS_STATE = new RegExp(String.raw`[:=]|\b(?:${STATE_WORDS})\b`, 'i');

/** The `inside` of `Temp: 21 C inside`, which may be a state or may say which sensor this is. */
export function lastWordsOf(gaps: string[]): string {
  const last = gaps.at(-1)!;
  const words = (WORDS_AFTER_UNIT.exec(last) ?? LAST_FIELD.exec(last))?.[0] ?? '';
  return gaps.length === 2 && HAS_LETTER.test(gaps[0]!) && !HAS_STATE.test(last) ? words : '';
}

/**
 * Puts wildcards in place of the words that report a state, so that a pattern goes on matching when
 * the state changes. Words that may say which sensor a line is about are kept.
 */
export function withoutStatusWords(gaps: string[]): string[] {
  // In `20,inside`, the last word is all that names the number.
  const named = gaps.length > 2 || HAS_LETTER.test(gaps[0]!);
  return gaps.map((text, index) => {
    const gap = text.replace(ANYWHERE, WILDCARD);
    if (index === 0) return gap.replace(WARNING, WILDCARD);
    if (index < gaps.length - 1) return gap.replace(VALUE_OF_KEY, WILDCARD);
    const last = gap.replace(LAST_VALUE_OF_KEY, WILDCARD);
    return named ? last.replace(WORDS_AFTER_UNIT, WILDCARD).replace(LAST_FIELD, WILDCARD) : last;
  });
}
