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
  ['operator', /[-+−*/]/],
  ['open', /\(/],
  ['close', /\)/],
  ['space', /[^\S\r\n]+/],
  ['word', /[\p{L}_][\p{L}\d_]*/u],
  ['text', /[\s\S]/],
];

const TOKEN = new RegExp(PATTERNS.map(([, { source }]) => `(${source})`).join('|'), 'gu');

export const isLiteral = ({ kind }: Token) => kind === 'word' || kind === 'text';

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
      const [partner, ...inside] = tokens.slice(opened.pop() ?? tokens.length);
      if (!partner) throw new ExpressionError('needs a “(” to go with the bracket “)”');
      if (inside.some(isLiteral)) partner.kind = token.kind = 'text';
    }
    tokens.push(token);
  }
  if (opened.length > 0) throw new ExpressionError('needs a “)” to go with the bracket “(”');
  return tokens;
}
