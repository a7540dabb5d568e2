import { type Input, ioOf, type MessageOutput, type ValueField } from '../panel/itemIo';
import type { Item } from '../panel/itemSchema';
import type { Panel } from '../panel/schema';
import { splitMessage } from '../protocol/framing';
import { patternIdsOf } from '../protocol/linePattern';
import { parseValueLine } from './valueLine';

export interface ValueControl {
  item: Item;
  fields: ValueField[];
  returns: boolean;
}

export interface Button extends Pick<MessageOutput, 'mode' | 'followDevice'> {
  item: Item;
  /** The lines of each message. */
  press: string[];
  release: string[];
  /** Those of its lines that no terminator follows. */
  unterminated: string[];
}

export interface Reading extends Input {
  item: Item;
}

export interface LeftOut {
  item: Item;
  reason: string;
}

/** The items of a panel, sorted by what a sketch has to do for them. */
export interface Contents {
  valueControls: ValueControl[];
  buttons: Button[];
  readings: Reading[];
  leftOut: LeftOut[];
}

export const splitLines = (text: string) => text.split(/[\r\n]/).filter(Boolean);
export const unterminatedEnd = (text: string) => text.match(/[^\r\n]+$/) ?? [];
export const linesSentBy = ({ press, release }: Button) => [...press, ...release];

/** Whether `text` can be the beginning of a longer line that `field` sends. */
function beginsValueLine(text: string, { id, min, max, decimals }: ValueField): boolean {
  if (`${id} `.startsWith(text)) return true;
  if (!text.startsWith(`${id} `)) return false;
  const digits = text.slice(id.length + 1);
  if (decimals > 0) return /^-?\d*\.?\d*$/.test(digits);
  const longer = Number(digits) * 10;
  return digits === '-' || (longer > 0 && longer <= max) || (longer < 0 && longer >= min);
}

/** A message with no terminator is taken as soon as it is whole, so it mustn't begin another. */
export function longerMessage(
  text: string,
  { valueControls, buttons }: Contents,
): string | undefined {
  const field = valueControls
    .flatMap(({ fields }) => fields)
    .find((candidate) => beginsValueLine(text, candidate));
  if (field) return `a value for “${field.id}”`;
  const line = buttons.flatMap(linesSentBy).find((sent) => sent !== text && sent.startsWith(text));
  return line && `“${line}”`;
}

function sortItems(panel: Panel): Contents {
  const contents: Contents = { valueControls: [], buttons: [], readings: [], leftOut: [] };
  const patternIds = new Set(panel.linePatterns.flatMap(patternIdsOf));
  const inPattern = ({ id }: Input) => patternIds.has(id);
  for (const item of panel.items) {
    const leaveOut = (reason: string) => contents.leftOut.push({ item, reason });
    const { sends, listensFor } = ioOf(item);

    const patterned = listensFor.filter(inPattern).map(({ id }) => `“${id}”`);
    if (patterned.length > 0)
      leaveOut(`A line pattern reads ${patterned.join(', ')} from a sketch that exists already.`);
    for (const input of listensFor)
      if (!inPattern(input)) contents.readings.push({ ...input, item });

    if (sends?.kind === 'values') {
      if (sends.format === null) contents.valueControls.push({ ...sends, item });
      else leaveOut('A message format is for a sketch that exists already.');
    } else if (sends?.hex || `${sends?.press}${sends?.release}`.includes('\0')) {
      leaveOut('Raw bytes are for a sketch that exists already.');
    } else if (sends) {
      const withEnding = (message: string) =>
        message + (splitMessage(message, sends, panel).at(-1)?.ending ?? '');
      const press = withEnding(sends.press);
      const release = withEnding(sends.release);
      contents.buttons.push({
        ...sends,
        item,
        press: splitLines(press),
        release: splitLines(release),
        unterminated: [press, release].flatMap(unterminatedEnd),
      });
    }
  }
  return contents;
}

function idsSentBy(item: Item): string[] {
  const { sends } = ioOf(item);
  if (!sends) return [];
  if (sends.kind === 'values') return sends.fields.map(({ id }) => id);
  const lines = [sends.press, sends.release].flatMap(splitLines);
  return lines.flatMap((line) => parseValueLine(line)?.id ?? []);
}

export function contentsOf(panel: Panel): Contents {
  const all = sortItems(panel);
  const ambiguous = all.buttons.flatMap(({ item, unterminated }) => {
    const reasons = unterminated.flatMap((text) => {
      const longer = longerMessage(text, all);
      if (!longer) return [];
      return (
        `With no terminator, “${text}” looks like the start of ${longer}. ` +
        'Change the message, or end button messages with the terminator.'
      );
    });
    return reasons.slice(0, 1).map((reason) => ({ item, reason }));
  });
  const leftOut = [...all.leftOut, ...ambiguous];
  // Reporting an analogue pin on such an id would move the control that follows it.
  const unknownIds = new Set(leftOut.flatMap(({ item }) => idsSentBy(item)));
  const unknown = all.readings
    .filter(({ id }) => unknownIds.has(id))
    .map(({ item, id }) => ({ item, reason: `“${id}” belongs to a control that is left out.` }));
  return {
    ...all,
    readings: all.readings.filter(({ id }) => !unknownIds.has(id)),
    buttons: all.buttons.filter(({ item }) => !ambiguous.some((left) => left.item === item)),
    leftOut: [...leftOut, ...unknown],
  };
}
