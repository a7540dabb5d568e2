import { group } from 'd3-array';

import { decimalsOf, plainDecimal, spanOf } from '../numbers';
import { axisDecimals } from '../protocol/values';
import { toBytes } from '../protocol/utf8';
import type { Reading } from './contents';
import { quoteInComment, withComment } from './cpp';
import type { SketchModel } from './model';

/** One line that the sketch prints in each round. */
export interface Report {
  printer: 'report' | 'reportWhole' | 'reportMessage';
  statement: string;
  /** The id, or the message. */
  text: string;
}

const SHORTEST_ROUND_MS = 100;
/** Reports take about this share of the module's speed at most. */
const LINE_SHARE = 0.6;
/** A space, a usual number and CRLF. */
const NUMBER_BYTES = 10;

/** `value` as the second operand of a sum: ` + 5`, ` - 5` or nothing. */
export const plus = (value: number) =>
  value === 0 ? '' : ` ${value < 0 ? '-' : '+'} ${plainDecimal(Math.abs(value))}`;

/** An analogue pin, scaled to what the item can show. */
function scaledPin({ range, threshold }: Reading, pin: string, analogMax: number) {
  const read = `analogRead(${pin})`;
  if (threshold !== undefined) {
    // A float can print a little less than it was given, so a long threshold gets a margin.
    const margin = Math.max(1, Math.ceil(Math.abs(threshold) / 1000));
    const on = Math.ceil(threshold) + (margin > 1 ? margin : 0);
    return {
      value: `${read} > ${(analogMax - 1) / 2} ? ${on} : ${Math.ceil(threshold) - margin}`,
      decimals: Math.max(2, decimalsOf(threshold)),
      note: `, on from ${plainDecimal(threshold)}`,
    };
  }
  if (!range) return { value: read, decimals: 2, note: '' };
  return {
    value: `${read} / ${analogMax}.0 * ${plainDecimal(spanOf(range))}${plus(range.min)}`,
    decimals: Math.max(1, axisDecimals(range)),
    note: `, ${plainDecimal(range.min)} to ${plainDecimal(range.max)}`,
  };
}

/** The readings, then the controls that stay put. An indicator on a control's id shows its value. */
export function reportsOf({ readings, variables, switchStates, board }: SketchModel): Report[] {
  const { literal } = board.text;
  const listeners = group(readings, ({ id }) => id);

  const sensors = [...listeners]
    .filter(([id]) => !variables.has(id))
    .flatMap(([, items]) => items.find(({ range }) => range) ?? items.slice(0, 1))
    .map((reading, index): Report => {
      const pin = board.pins.analog[index % board.pins.analog.length] ?? '';
      const { value, decimals, note } = scaledPin(reading, pin, board.analogMax);
      const call = `report(${literal(reading.id)}, ${value}, ${Math.min(decimals, 9)});`;
      const title = quoteInComment(reading.item.label.trim() || reading.id);
      return { printer: 'report', statement: withComment(call, title + note), text: reading.id };
    });

  const values = [...variables.values()]
    // A rounded report would move the control away from where it was put.
    .filter(({ id, staysPut, exact }) => (staysPut ? exact : listeners.has(id)))
    .map(({ id, name, type, decimals }): Report => {
      const printer = type === 'long' ? 'reportWhole' : 'report';
      const call = `${printer}(${literal(id)}, ${name}${type === 'long' ? '' : `, ${decimals}`});`;
      return { printer, statement: call, text: id };
    });

  const switches = switchStates.map(({ name, start }): Report => ({
    printer: 'reportMessage',
    statement: `reportMessage(${name});`,
    text: start,
  }));
  return [...sensors, ...values, ...switches];
}

/** The time from one round of reports to the next, in steps of 50 ms. */
export function reportIntervalMs(reports: Report[], baudRate: number): number {
  const bytes = reports.reduce((sum, { text }) => sum + toBytes(text).length + NUMBER_BYTES, 0);
  const bytesPerMs = (baudRate / 10_000) * LINE_SHARE;
  return Math.max(SHORTEST_ROUND_MS, Math.ceil(bytes / bytesPerMs / 50) * 50);
}
