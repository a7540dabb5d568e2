import { ExpressionError, PLACEHOLDER, type Token } from './tokens';

export type Formula = (value: number) => number;

type Operators = Record<string, (left: number, right: number) => number>;

/** Terms that cancel give 0, and not their binary noise to three significant digits. */
const add = (left: number, right: number) =>
  Math.abs(left + right) < Math.abs(left) * 1e-14 ? 0 : left + right;
const subtract = (left: number, right: number) => add(left, -right);
const SUMS: Operators = { '+': add, '-': subtract, '−': subtract };
const multiply = (left: number, right: number) => left * right;
const divide = (left: number, right: number) => (right === 0 ? NaN : left / right);
const PRODUCTS: Operators = { '*': multiply, '×': multiply, '/': divide, '÷': divide };

/** Parses one run of numbers, operators, paired brackets and placeholders. */
export function parseArithmetic(run: Token[]): Formula {
  const tokens = run.filter(({ kind }) => kind !== 'space');
  let position = 0;

  function missingOperand(): never {
    const previous = tokens[position - 1];
    const place = previous ? `after “${previous.text}”` : `before “${tokens[0]?.text}”`;
    throw new ExpressionError(`needs a number or ${PLACEHOLDER} ${place}`);
  }

  function constant(text: string): Formula {
    const number = Number(text);
    if (text.includes(',')) {
      throw new ExpressionError(`can’t use the comma in “${text}”: write decimals with a point`);
    }
    if (!Number.isFinite(number)) throw new ExpressionError(`can’t read “${text}” as a number`);
    return () => number;
  }

  function operand(): Formula {
    const token = tokens[position] ?? missingOperand();
    const isSign = SUMS[token.text] === subtract && run[run.indexOf(token) + 1]?.kind !== 'space';
    if (token.kind === 'close' || (token.kind === 'operator' && !isSign)) missingOperand();
    position += 1;
    if (token.kind === 'value') return (value) => value;
    if (token.kind === 'number') return constant(token.text);
    if (token.kind === 'open') return group();
    const negated = operand();
    return (value) => -negated(value);
  }

  function chain(operators: Operators, next: () => Formula, left = next()): Formula {
    const apply = operators[tokens[position]?.text ?? ''];
    if (!apply) return left;
    position += 1;
    const right = next();
    return chain(operators, next, (value) => apply(left(value), right(value)));
  }

  /** A sum, up to its closing bracket or the end of the run. */
  function group(): Formula {
    const formula = chain(SUMS, () => chain(PRODUCTS, operand));
    const next = tokens[position++];
    if (next && next.kind !== 'close') {
      throw new ExpressionError(`needs one of + − * / before “${next.text}”`);
    }
    return formula;
  }

  return group();
}
