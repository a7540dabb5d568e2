import { type JSONPath, printParseErrorCode, visit } from 'jsonc-parser';

// On a phone, `JSON.parse` doesn't say where a mistake is, and it never reports a repeated key.

/** An interface is five levels deep. jsonc-parser is recursive, so much deeper text is not read. */
const MAX_DEPTH = 32;

const NOT_JSON = 'It is not JSON. An interface file starts with {';

interface SyntaxMistake {
  code: ReturnType<typeof printParseErrorCode> | 'TooDeep';
  offset: number;
  length: number;
}

class StopReading extends Error {}

/** Reads the text up to its first mistake. */
function inspect(text: string) {
  let mistake: SyntaxMistake | undefined;
  const repeatedKeys: JSONPath[] = [];
  /** The keys seen so far in each object or list that is still open. */
  const levels: Set<string>[] = [];
  const stop = (code: SyntaxMistake['code'], offset: number, length: number) => {
    mistake = { code, offset, length };
    throw new StopReading();
  };
  const open = (offset: number) => {
    if (levels.push(new Set()) > MAX_DEPTH) stop('TooDeep', offset, 1);
  };
  const close = () => void levels.pop();
  try {
    visit(
      text,
      {
        onObjectBegin: open,
        onArrayBegin: open,
        onObjectEnd: close,
        onArrayEnd: close,
        onObjectProperty: (key, _offset, _length, _line, _column, parentPath) => {
          const keys = levels.at(-1)!;
          if (keys.has(key)) repeatedKeys.push([...parentPath(), key]);
          keys.add(key);
        },
        onError: (code, offset, length) => stop(printParseErrorCode(code), offset, length),
      },
      { disallowComments: true },
    );
  } catch (error) {
    if (!(error instanceof StopReading)) throw error;
  }
  return { mistake, repeatedKeys };
}

const lineAt = (text: string, offset: number) => text.slice(0, offset).split(/\r\n?|\n/).length;

const shorten = (token: string) => (token.length > 24 ? `${token.slice(0, 24)}…` : token);

/** Explains a piece of text that means nothing in JSON. */
function describeSymbol(token: string): string {
  if (token.startsWith("'")) return `use double quotes (") in place of single quotes (')`;
  if (/[\s\u200B-\u200F]/.test(token)) return 'there is a special space. Use ordinary spaces';
  if (/^(true|false|null)$/i.test(token)) return `write ${token} as ${token.toLowerCase()}`;
  if (/^([+.-]|NaN$|Infinity$)/.test(token))
    return 'write a number in a form such as 12, -3 or 0.5';
  return `${shorten(token)} is not expected here. Text needs double quotes around it`;
}

function describeCause({ code }: SyntaxMistake, token: string): string {
  const [curlyQuote] = /^[“”„‘’«»]|[“”](?=,?$)/.exec(token) ?? [];
  if (curlyQuote) return `use straight quotes (") in place of curly quotes (${curlyQuote})`;
  switch (code) {
    case 'InvalidSymbol':
      return describeSymbol(token);
    case 'InvalidNumberFormat':
    case 'UnexpectedEndOfNumber':
      return `${shorten(token)} is not a complete number`;
    case 'CommaExpected':
      return `a comma is missing before ${shorten(token)}`;
    case 'ColonExpected':
      return `a colon is missing before ${shorten(token)}`;
    case 'ValueExpected':
      return `a value is missing before “${token}”`;
    case 'PropertyNameExpected':
      return `a field name in double quotes is missing before ${shorten(token)}`;
    case 'UnexpectedEndOfString':
      return 'a closing quote is missing. Write a line break inside text as \\n';
    case 'InvalidEscapeCharacter':
    case 'InvalidUnicode':
      return 'write a backslash inside text as \\\\';
    case 'InvalidCharacter':
      return 'there is a tab or a control character inside text. Write a tab as \\t';
    case 'InvalidCommentToken':
      return 'JSON does not allow comments';
    case 'EndOfFileExpected':
      return 'there is more text after the } that ends the interface';
    case 'TooDeep':
      return 'too many brackets are open';
    default:
      return `${shorten(token)} is not expected here`;
  }
}

/** Gives the line and the cause of the first mistake, for text that `JSON.parse` has refused. */
export function describeSyntaxError(text: string): string {
  const { mistake } = inspect(text);
  if (!mistake) return NOT_JSON;
  const { code, offset, length } = mistake;
  const before = text.slice(0, offset).trimEnd();
  const token = text.slice(offset, offset + length);
  const [line, lineBefore] = [lineAt(text, offset), lineAt(text, before.length)];
  const closes = token === '}' || token === ']';

  if (before === '' && code !== 'InvalidCommentToken') return NOT_JSON;
  if (token === '' || (offset + length === text.length && !closes && !before.endsWith('}'))) {
    return `Line ${token === '' ? lineBefore : line}: the text is cut short. Its end is missing`;
  }
  if (closes && before.endsWith(',')) return `Line ${lineBefore}: remove the comma before ${token}`;
  if (code === 'CommaExpected' && closes) {
    return `Line ${line}: a ${token === '}' ? ']' : '}'} is missing before ${token}`;
  }
  if (code === 'CommaExpected' && lineBefore < line) {
    return `Line ${lineBefore}: a comma is missing between this line and line ${line}`;
  }
  if (code === 'PropertyNameExpected' && /\d,$/.test(before.slice(-2)) && /^\d/.test(token)) {
    return `Line ${line}: write a decimal number with a point, such as 0.5`;
  }
  return `Line ${line}: ${describeCause(mistake, token)}`;
}

/** The path of each key that an object has more than once. `JSON.parse` keeps the last value. */
export const findRepeatedKeys = (text: string) => inspect(text).repeatedKeys;
