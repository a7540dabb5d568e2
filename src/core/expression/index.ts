import { NO_VALUE, paddedDecimal } from '../numbers';
import { RecentMax } from '../RecentMax';
import { findAmbiguity } from './ambiguity';
import { decimalsNeeded } from './decimals';
import { type NumberPart, parseTemplate } from './template';
import { ExpressionError, PLACEHOLDER } from './tokens';

export { PLACEHOLDER };

/** The text for a value, or for null before the first reading. */
export type Label = (value: number | null) => string;

/** A live label keeps decimals until it has changed this many times without needing them. */
const CHANGES_REMEMBERED = 20;

type DecimalsRule = (part: NumberPart) => (result: number) => number;

function compile(template: string, decimalsRule: DecimalsRule): Label {
  const parts = parseTemplate(template).map((part): Label => {
    if (typeof part === 'string') return () => part;
    const decimalsFor = decimalsRule(part);
    return (value) => {
      const result = value === null ? NaN : part.formula(value);
      return Number.isFinite(result) ? paddedDecimal(result, decimalsFor(result)) : NO_VALUE;
    };
  });
  return (value) => parts.map((part) => part(value)).join('');
}

/** Compiles a template such as `{v}/10 °C`. Throws unless `labelError` gives null for it. */
export const compileLabel = (template: string): Label =>
  compile(template, (part) => (result) => decimalsNeeded(result, part.computed));

/**
 * Like `compileLabel`, for a value that keeps changing. The label remembers the decimals that it
 * has lately needed, so 24.9 is followed by 25.0. Each readout needs a label of its own.
 */
export const compileLiveLabel = (template: string): Label =>
  compile(template, (part) => {
    const recent = new RecentMax(CHANGES_REMEMBERED);
    return (result) => recent.next(result, decimalsNeeded(result, part.computed));
  });

/** Why `template` is invalid, or null if it is valid. */
export function labelError(template: string): string | null {
  try {
    parseTemplate(template);
    return null;
  } catch (error) {
    if (error instanceof ExpressionError) return error.message;
    throw error;
  }
}

/** The two ways to read a valid template such as `Tank 2 - {v}`, or none if it has one meaning. */
export const meaningsOf = (template: string): string[] =>
  labelError(template) === null ? findAmbiguity(template) : [];

/** Why a form doesn't save a valid `template`, or null. A stored template isn't held to this. */
export function ambiguityError(template: string): string | null {
  const [asText, asArithmetic] = meaningsOf(template);
  return asText ? `has two meanings: write “${asText}” or “${asArithmetic}”` : null;
}
