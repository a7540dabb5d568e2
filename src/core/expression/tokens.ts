export const PLACEHOLDER = '{v}';

export interface Token {
  kind: 'value' | 'number' | 'operator' | 'open' | 'close' | 'space' | 'word' | 'text';
  text: string;
}

/** Its message completes a sentence that starts with the field's name. */
export class ExpressionError extends Error {}

const PATTERNS: [Token['kind'], RegExp][] = [
  ['value', /\{[^{}]*\}?|\}/],
  ['number', /(?:\d+(?:[.,]\d+)*|\.\d+)(?:[eE][+-]?\d+)?/],
  // With no operand after it, × is a unit, as in a zoom of {v}×.
  ['operator', /[-+−*/÷]|×(?= *[-\d.({])/],
  ['open', /\(/],
  ['close', /\)/],
  ['space', /[^\S\r\n]+/],
  ['word', /[\p{L}_][\p{L}\d_]*/u],
  ['text', /[\s\S]/],
];

const TOKEN = new RegExp(PATTERNS.map(([, { source }]) => `(${source})`).join('|'), 'gu');

export const isLiteral = ({ kind }: Token) => kind === 'word' || kind === 'text';

/** Refuses a word that stands right before the bracket of some arithmetic. */
export function refuseCall(before: Token | undefined): void {
  if (before?.kind !== 'word') return;
  throw new ExpressionError(`can’t call “${before.text}”: only + − * / and brackets work`);
}

/** As in `pow({v}, 2)`, whose comma would otherwise make it text. */
const areArguments = (tokens: Token[]) =>
  tokens.some(({ kind }) => kind === 'value') &&
  tokens.filter(isLiteral).every(({ text }) => text === ',');

/** Splits a template into tokens. A pair of brackets around any text is itself text. */
export function tokenize(template: string): Token[] {
  const tokens: Token[] = [];
  const opened: number[] = [];
  for (const [text, ...groups] of template.matchAll(TOKEN)) {
    const token: Token = { kind: PATTERNS[groups.indexOf(text)]?.[0] ?? 'text', text };
    if (token.kind === 'value' && text !== PLACEHOLDER) {
      throw new ExpressionError(`can’t use “${text}”: the only placeholder is ${PLACEHOLDER}`);
    }
    if (token.kind === 'open') opened.push(tokens.length);
    if (token.kind === 'close') {
      const start = opened.pop() ?? tokens.length;
      const [partner, ...inside] = tokens.slice(start);
      if (!partner) throw new ExpressionError('needs a “(” to go with the bracket “)”');
      if (areArguments(inside)) refuseCall(tokens[start - 1]);
      if (inside.some(isLiteral)) partner.kind = token.kind = 'text';
    }
    tokens.push(token);
  }
  if (opened.length > 0) throw new ExpressionError('needs a “)” to go with the bracket “(”');
  return tokens;
}
