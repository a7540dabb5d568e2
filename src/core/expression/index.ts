import { NO_VALUE, plainDecimal } from '../numbers';
import { parseArithmetic } from './arithmetic';
import {
  ExpressionError,
  isLiteral,
  PLACEHOLDER,
  refuseCall,
  type Token,
  tokenize,
} from './tokens';

export { PLACEHOLDER };

/** The text for a value, or for null before the first reading. */
export type Label = (value: number | null) => string;

const OPERAND_ENDS: Token['kind'][] = ['value', 'number', 'close'];
const OPERAND_STARTS: Token['kind'][] = ['value', 'number', 'open'];

/** Whether a space is inside a sum, as in `2 + {v}`, and not beside one, as in `Motor 1 {v}`. */
function joins(before: Token | undefined, after: Token | undefined): boolean {
  if (!before || !after || isLiteral(before) || isLiteral(after)) return false;
  return !(OPERAND_ENDS.includes(before.kind) && OPERAND_STARTS.includes(after.kind));
}

/** Groups joined arithmetic into runs. Every other token is a run of its own. */
function splitRuns(tokens: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  let depth = 0;
  tokens.forEach((token, index) => {
    if (token.kind === 'open') depth += 1;
    if (token.kind === 'close') depth -= 1;
    const parts =
      token.kind === 'space'
        ? depth === 0 && !joins(tokens[index - 1], tokens[index + 1])
        : isLiteral(token);
    if (parts) runs.push([token], []);
    else runs.at(-1)?.push(token);
  });
  return runs;
}

/** Up to 3 decimals, or 3 significant digits if that is more. */
export function showComputed(result: number): string {
  if (!Number.isFinite(result)) return NO_VALUE;
  const decimals = 2 - Math.floor(Math.log10(Math.abs(result) || 1));
  return decimals > 3 ? plainDecimal(Number(result.toPrecision(3))) : plainDecimal(result, 3);
}

function compileRun(run: Token[], before?: Token, after?: Token): Label {
  if (!run.some(({ kind }) => kind === 'value')) {
    const literal = run.map(({ text }) => text).join('');
    return () => literal;
  }
  if (run[0]?.kind === 'open') refuseCall(before);
  if (before?.text === '^' || after?.text === '^') {
    throw new ExpressionError('can’t use “^”: only + − * / and brackets work');
  }
  const formula = parseArithmetic(run);
  const show = run.some(({ kind }) => kind === 'operator') ? showComputed : plainDecimal;
  return (value) => (value === null ? NO_VALUE : show(formula(value)));
}

/** Compiles a template such as `{v}/10 °C`. Throws unless `labelError` gives null for it. */
export function compileLabel(template: string): Label {
  const runs = splitRuns(tokenize(template.trim() || PLACEHOLDER));
  const parts = runs.map((run, index) =>
    compileRun(run, runs[index - 1]?.[0], runs[index + 1]?.[0]),
  );
  return (value) => parts.map((part) => part(value)).join('');
}

/** Why `template` is invalid, or null if it is valid. */
export function labelError(template: string): string | null {
  try {
    compileLabel(template);
    return null;
  } catch (error) {
    if (error instanceof ExpressionError) return error.message;
    throw error;
  }
}
