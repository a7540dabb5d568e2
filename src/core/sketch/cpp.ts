// Puts a user's text into C++ so that it stays text.

import { toBytes } from '../protocol/utf8';

const INVISIBLE = /[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/gu;
const MAX_NAME_LENGTH = 24;
const MAX_QUOTE_LENGTH = 40;
const MAX_LINE_LENGTH = 100;

/** A direction pad is often labelled with arrows alone. */
const ARROWS = { Up: /[▲△↑⬆]/g, Down: /[▼▽↓⬇]/g, Left: /[◀◄◁←⬅]/g, Right: /[▶►▷→➡]/g };

/** A string literal that holds exactly the UTF-8 bytes of `text`. */
export function stringLiteral(text: string): string {
  const octal = (character: string) =>
    [...toBytes(character)]
      .map((byte) => `\\${byte.charCodeAt(0).toString(8).padStart(3, '0')}`)
      .join('');
  const escaped = text
    .replace(/["\\]/g, '\\$&')
    .replace(INVISIBLE, octal)
    // Two question marks can start a trigraph.
    .replace(/\?(?=\?)/g, '?\\');
  return `"${escaped}"`;
}

/** A short, quoted form of `text` that can't end or extend the `//` comment that it is in. */
export function quoteInComment(text: string): string {
  const characters = [...text.replace(INVISIBLE, ' ').replace(/\s+/g, ' ').trim()];
  const cut = characters.length > MAX_QUOTE_LENGTH ? '...' : '';
  const shown = characters.slice(0, MAX_QUOTE_LENGTH).join('') + cut;
  // The Arduino builder looks for /* and */ without knowing that it is in a comment already.
  return `"${shown.replace(/\/(?=\*)|\*(?=\/)/g, '$& ')}"`;
}

/** The ASCII words of `text`, with accents taken off. */
export const asciiWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .match(/[A-Za-z0-9]+/g) ?? [];

/** `text` as part of a C++ name, such as `LeftMotor`. It is empty if `text` has no ASCII words. */
export function pascalCase(text: string): string {
  const arrows = Object.entries(ARROWS).flatMap(([word, arrow]) => (text.match(arrow) ? word : []));
  const words = asciiWords(text);
  return (words.length > 0 ? words : arrows)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join('')
    .slice(0, MAX_NAME_LENGTH);
}

/** Returns a function that gives out each name once, by numbering those that are taken. */
export function uniqueNames(reserved: string[]) {
  const taken = new Set(reserved);
  return (wanted: string) => {
    let name = wanted;
    const separator = /\d$/.test(wanted) ? '_' : '';
    for (let serial = 2; taken.has(name); serial += 1) name = wanted + separator + serial;
    taken.add(name);
    return name;
  };
}

/** Lines of code, nested in any way. `false` stands for no line. */
export type Code = string | false | Code[];

export const linesOf = (code: Code): string[] =>
  code === false ? [] : typeof code === 'string' ? code.split('\n') : code.flatMap(linesOf);

export const withComment = (code: string, comment: string) => `${code}  // ${comment}`;

/** The app's own sentences as `//` lines. */
export const wrapComment = (text: string): Code =>
  (text.match(/\S.{0,95}(?= |$)/g) ?? []).map((line) => `// ${line}`);

/** `head { body }` over several lines. */
export const block = (head: string, body: Code, comment?: string): Code => [
  comment ? withComment(`${head} {`, comment) : `${head} {`,
  linesOf(body).map((line) => `  ${line}`),
  '}',
];

/** An `if` and its statements, on one line if they fit. */
export function conditional(head: string, statements: string[]): Code {
  const line = [head, ...(statements.length === 1 ? statements : ['{', ...statements, '}'])].join(
    ' ',
  );
  return line.length <= MAX_LINE_LENGTH - 2 ? line : block(head, statements);
}

/** Joins the parts that aren't empty, with a blank line between them. */
export const paragraphs = (...parts: Code[]) =>
  parts
    .map((part) => linesOf(part).join('\n'))
    .filter(Boolean)
    .join('\n\n');
