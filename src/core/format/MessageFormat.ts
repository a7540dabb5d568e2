import { clamp, plainDecimal } from '../numbers';
import type { ValueField } from '../panel/itemIo';
import { wireValue } from '../protocol/values';
import { type Encoding, rangeOfValue, unionOf, type ValueRange } from './encodings';
import { type FormatError, parseFormat, type Placeholder, placeholdersIn } from './parseFormat';

interface Slot {
  id: string;
  range: ValueRange;
  encoding: Encoding;
}

/** A control's own value can be named by its placeholder, such as `{v}`, or by its id. */
const ownField = (fields: ValueField[], name: string) =>
  fields.find(({ placeholder }) => placeholder === name) ?? fields.find(({ id }) => id === name);

/** Those of a control's `fields` that its format writes. */
export function fieldsInFormat(format: string, fields: ValueField[]): ValueField[] {
  const named = placeholdersIn(format).map(({ name }) => ownField(fields, name));
  return fields.filter((field) => named.includes(field));
}

function rangeError({ source, encoding }: Placeholder, range: ValueRange): string | null {
  const limit = encoding.limitFor(range);
  const values = `from ${plainDecimal(range.min)} to ${plainDecimal(range.max)}`;
  const decimals = range.decimals > 0 ? ', with decimals' : '';
  return limit && `can’t hold every value ${values}${decimals}. ${source} holds only ${limit}`;
}

/** What is wrong with a format, as far as the control's own values can tell. */
export function formatError(format: string, fields: ValueField[]): string | null {
  const parts = parseFormat(format);
  if ('error' in parts) return parts.error;
  if (fieldsInFormat(format, fields).length === 0) {
    return `must contain ${fields.map(({ placeholder }) => `{${placeholder}}`).join(' or ')}`;
  }
  const errors = placeholdersIn(format).map((placeholder) => {
    const field = ownField(fields, placeholder.name);
    return field && rangeError(placeholder, field);
  });
  return errors.find(Boolean) ?? null;
}

/** A button or a device can give an id any value. One that a slot can't hold is brought into range. */
function fitted(value: string, { range, encoding }: Slot): string {
  const number = Number(value);
  const limit = encoding.limitFor(unionOf(range, rangeOfValue(number)));
  return limit ? wireValue(clamp(number, range.min, range.max), range.decimals) : value;
}

/** A control's message format, bound to the ids of its interface. */
export class MessageFormat {
  /** Every id whose value it writes. */
  readonly ids: string[];

  private constructor(
    /** The format with ids in place of `{v}`, `{x}` and `{y}`, so controls that share a frame share it. */
    readonly key: string,
    private readonly parts: (string | Slot)[],
  ) {
    this.ids = [...new Set(parts.flatMap((part) => (typeof part === 'string' ? [] : part.id)))];
  }

  /** It writes some value as raw bytes, and not as text. */
  get binary(): boolean {
    return this.parts.some((part) => typeof part !== 'string' && part.encoding.binary);
  }

  /** It writes one value and nothing else. */
  get bare(): boolean {
    return this.parts.length === 1;
  }

  /** `others` holds the values that each id of the interface can take. */
  static compile(
    format: string,
    fields: ValueField[],
    others: ReadonlyMap<string, ValueRange>,
  ): MessageFormat | FormatError {
    const parts = parseFormat(format);
    if ('error' in parts) return parts;
    const bound: (string | Slot)[] = [];
    let key = '';
    for (const part of parts) {
      if (typeof part === 'string') {
        bound.push(part);
        key += part;
        continue;
      }
      const own = ownField(fields, part.name);
      const range = own ?? others.get(part.name);
      if (!range) return { error: `has ${part.source}, but no control sends the id ${part.name}` };
      const error = rangeError(part, range);
      if (error) return { error };
      const id = own?.id ?? part.name;
      bound.push({ id, range, encoding: part.encoding });
      key += part.source.replace(part.name, id);
    }
    return new MessageFormat(key, bound);
  }

  /** The bytes for the given values, and the values that those bytes carry. */
  write(valueOf: (id: string) => string): { bytes: string; values: Map<string, string> } {
    const values = new Map<string, string>();
    const pieces = this.parts.map((part) => {
      if (typeof part === 'string') return part;
      const value = fitted(valueOf(part.id), part);
      values.set(part.id, value);
      return part.encoding.write(value);
    });
    return { bytes: pieces.join(''), values };
  }

  /** The values for which the format writes `bytes`, or null if there are none within its ranges. */
  read(bytes: string): Map<string, string> | null {
    const values = new Map<string, string>();
    let rest = bytes;
    for (const part of this.parts) {
      const piece = typeof part === 'string' ? part : part.encoding.pattern.exec(rest)?.[0];
      if (piece === undefined || !rest.startsWith(piece)) return null;
      rest = rest.slice(piece.length);
      if (typeof part === 'string') continue;
      const value = part.encoding.read(piece, part.range);
      if (!(value >= part.range.min && value <= part.range.max)) return null;
      values.set(part.id, wireValue(value));
    }
    return rest === '' ? values : null;
  }
}
