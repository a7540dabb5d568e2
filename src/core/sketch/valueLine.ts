import { WIRE_ID_PATTERN } from '../panel/fields';

const VALUE_LINE = new RegExp(String.raw`^(${WIRE_ID_PATTERN}) +(-?\d{1,13}(?:\.\d{1,12})?) *$`);

/** The id and the number of a line such as `sp 0`. */
export function parseValueLine(line: string) {
  const [, id, value] = VALUE_LINE.exec(line) ?? [];
  return id === undefined ? null : { id, value: Number(value) };
}

/** What a line is about. Lines with the same topic replace each other, as `sp 0` does `sp 9`. */
export function topicOf(line: string): string {
  const id = parseValueLine(line)?.id;
  return id === undefined ? line : `${id}\n`;
}
