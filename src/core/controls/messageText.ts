import { bytesToHex } from '../format/hexBytes';
import type { WireLine } from '../protocol/commands';
import { toBytes, toText } from '../protocol/utf8';
import { canResend, startValuesOf, staysPut } from './Control';
import type { PanelProtocol } from './PanelProtocol';

const isText = ({ bytes, format }: WireLine) => !format?.binary && toBytes(toText(bytes)) === bytes;

/** The lines of a button's message that write `lines`. Only a hex button can write raw bytes. */
export function messageLinesFor(lines: WireLine[], hex: boolean): string[] {
  const texts = hex
    ? lines.map(({ bytes, ending }) => bytesToHex(bytes + ending))
    : lines.filter(isText).map(({ bytes }) => toText(bytes).replace(/[\r\n]+$/, ''));
  return [...new Set(texts)].filter(Boolean);
}

/** The lines that put back to its start each control that a Stop button would leave alone. */
export const startLinesOf = (protocol: PanelProtocol): WireLine[] =>
  [...protocol.controls.values()]
    .filter((control) => staysPut(control) && canResend(control))
    .flatMap((control) =>
      control.kind === 'values'
        ? protocol.linesFor(control, startValuesOf(control))
        : control.release,
    );
