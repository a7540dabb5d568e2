import { type Formula, parseArithmetic } from './arithmetic';
import {
  ExpressionError,
  isLiteral,
  PLACEHOLDER,
  refuseCall,
  type Token,
  tokenize,
} from './tokens';

/** A placeholder with the arithmetic that is joined to it. */
export interface NumberPart {
  source: string;
  formula: Formula;
  /** It has an operator, so its result is rounded for display. */
  computed: boolean;
}

const OPERAND_ENDS: Token['kind'][] = ['value', 'number', 'close'];
const OPERAND_STARTS: Token['kind'][] = ['value', 'number', 'open'];

export const textOf = (tokens: Token[]) => tokens.map(({ text }) => text).join('');

export const hasPlaceholder = (run: Token[]) => run.some(({ kind }) => kind === 'value');

/** Whether a space is inside a sum, as in `2 + {v}`, and not beside one, as in `Motor 1 {v}`. */
function joins(before: Token | undefined, after: Token | undefined): boolean {
  if (!before || !after || isLiteral(before) || isLiteral(after)) return false;
  return !(OPERAND_ENDS.includes(before.kind) && OPERAND_STARTS.includes(after.kind));
}

/** Groups joined arithmetic into runs. Every other token is a run of its own. */
export function splitRuns(template: string): Token[][] {
  const tokens = tokenize(template);
  const runs: Token[][] = [[]];
  let depth = 0;
  tokens.forEach((token, index) => {
    if (token.kind === 'open') depth += 1;
    if (token.kind === 'close') depth -= 1;
    const separates =
      token.kind === 'space'
        ? depth === 0 && !joins(tokens[index - 1], tokens[index + 1])
        : isLiteral(token);
    if (separates) runs.push([token], []);
    else runs.at(-1)?.push(token);
  });
  return runs;
}

function parseRun(run: Token[], before?: Token, after?: Token): string | NumberPart {
  if (!hasPlaceholder(run)) return textOf(run);
  if (run[0]?.kind === 'open') refuseCall(before);
  if (before?.text === '^' || after?.text === '^') {
    throw new ExpressionError('can’t use “^”: only + − * / and brackets work');
  }
  return {
    source: textOf(run),
    formula: parseArithmetic(run),
    computed: run.some(({ kind }) => kind === 'operator'),
  };
}

/** Splits a template into literal text and numbers. An invalid one throws an `ExpressionError`. */
export function parseTemplate(template: string): (string | NumberPart)[] {
  const runs = splitRuns(template.trim() || PLACEHOLDER);
  return runs.map((run, index) => parseRun(run, runs[index - 1]?.[0], runs[index + 1]?.[0]));
}
