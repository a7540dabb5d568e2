import { type Control, startValuesOf } from '../controls/Control';
import { type PanelProtocol, protocolWith } from '../controls/PanelProtocol';
import { bytesToHex } from '../format/hexBytes';
import type { WireLine } from '../protocol/commands';
import { joinLines } from '../protocol/framing';
import { toText } from '../protocol/utf8';
import { ioOf } from './itemIo';
import type { Item } from './itemSchema';
import type { Panel } from './schema';

/** Such as "Sends" and `sp 128`. */
export interface WireExample {
  verb: string;
  lines: string[];
}

const exampleLine = ({ id, example }: { id: string; example: string }) => `${id} ${example}`;

const orNothing = (verb: string, lines: string[]): WireExample => ({
  verb: lines.length > 0 ? verb : `${verb} nothing`,
  lines,
});

/** A short summary, with a format or a message as it was typed. */
export function wireExampleOf(item: Item): WireExample {
  const { sends, listensFor } = ioOf(item);
  if (!sends) return orNothing('Listens for', listensFor.map(exampleLine));
  if (sends.kind === 'messages') {
    return orNothing('Sends', `${sends.press}\n${sends.release}`.split(/\r?\n/).filter(Boolean));
  }
  return orNothing('Sends', sends.format === null ? sends.fields.map(exampleLine) : [sends.format]);
}

function writesOf(control: Control, protocol: PanelProtocol): [string, WireLine[]][] {
  if (control.kind === 'messages') {
    const [onPress, onRelease] =
      control.mode === 'switch' ? ['On', 'Off'] : ['Sends', 'When let go'];
    return [
      [onPress, control.press],
      [onRelease, control.release],
    ];
  }
  const examples = control.fields.map(({ example }) => example);
  return [
    ['Sends', protocol.linesFor(control, examples)],
    ['When let go', control.returns ? protocol.linesFor(control, startValuesOf(control)) : []],
  ];
}

const withVisibleBreaks = (text: string) =>
  text.replace(/[\n\r\t]/g, (character) => JSON.stringify(character).slice(1, -1));

/** What a control really writes in `panel`. A format or a hex message is also given byte by byte. */
export function wirePreviewOf(item: Item, panel: Panel): WireExample[] {
  const protocol = ioOf(item).sends && protocolWith(item, panel);
  const control = protocol?.controls.get(item.id);
  if (!protocol || !control) return [wireExampleOf(item)];
  const format = control.kind === 'values' ? control.format : null;
  const raw = control.kind === 'messages' ? control.hex : format?.binary;
  const show = ({ bytes, ending }: WireLine) =>
    raw ? bytesToHex(bytes + ending) : withVisibleBreaks(toText(format ? bytes + ending : bytes));
  const writes = writesOf(control, protocol).filter(([, lines]) => lines.length > 0);
  const [first] = writes;
  if (!first) return [orNothing('Sends', [])];
  const examples = writes.map(([verb, lines]) => ({
    verb,
    lines: lines.map(show).filter(Boolean),
  }));
  if (format && !raw)
    examples.splice(1, 0, { verb: 'Bytes', lines: [bytesToHex(joinLines(first[1]))] });
  return examples;
}
