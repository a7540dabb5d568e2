import { group } from 'd3-array';

import { clamp, decimalsOf, plainDecimal, type Range } from '../numbers';
import { type Button, type Contents, linesSentBy } from './contents';
import { pascalCase } from './cpp';
import { parseValueLine, topicOf } from './valueLine';

/** The C++ variable that holds an id's current value. Its range covers all that is sent for it. */
export interface Variable extends Range {
  id: string;
  name: string;
  type: 'float' | 'long';
  /** False if the values have more digits than the type holds. */
  exact: boolean;
  /** How many decimals a float is sure of, over the whole range. */
  decimals: number;
  start: string;
  /** The value at which a motor would stand still. */
  neutral: number;
  /** A control that returns when it is let go sends this id. */
  returns: boolean;
  /** A control that stays where it is put sends this id. */
  staysPut: boolean;
}

const FLOAT_DIGITS = 6;
const LONG_MAX = 2 ** 31 - 1;

export function oneLineMessages(buttons: Button[]): Set<string> {
  const messages = buttons.flatMap(({ press, release }) => [press, release]);
  return new Set(messages.filter((lines) => lines.length === 1).flat());
}

/**
 * The lines of longer messages whose topic several buttons use, as an arm's poses all use `elbow`.
 * Such a line can't say which button sent it, so it is a command of its own.
 */
export function sharedLines(buttons: Button[]): string[] {
  const whole = oneLineMessages(buttons);
  const parts = buttons.flatMap((button) =>
    linesSentBy(button).flatMap((line) => (whole.has(line) ? [] : { button, line })),
  );
  const shared = [...group(parts, ({ line }) => topicOf(line)).values()].filter((uses) =>
    uses.some(({ button }) => button !== uses[0]?.button),
  );
  return [...new Set(shared.flat().map(({ line }) => line))];
}

function numberType(largest: number, decimalsSent: number) {
  const decimals = FLOAT_DIGITS - Math.ceil(Math.log10(largest || 1));
  if (decimalsSent <= decimals) return { type: 'float', exact: true, decimals } as const;
  const exact = decimalsSent === 0 && largest <= LONG_MAX;
  return { type: exact ? 'long' : 'float', exact, decimals: Math.max(decimals, 0) } as const;
}

export function variableName(title: string, suffix: string): string {
  const name = /^[A-Za-z]/.test(title) ? title + suffix : suffix + title;
  return name.replace(/^[A-Z]+(?![a-z])|^[A-Z]/, (capitals) => capitals.toLowerCase());
}

/** A variable for each id that a control steers, that buttons share, or that is both sent and shown. */
export function variablesOf(
  { valueControls, buttons, readings }: Contents,
  unique: (name: string) => string,
): Map<string, Variable> {
  const fields = valueControls.flatMap(({ item, fields: own, returns }) =>
    own.map((field) => {
      const label = pascalCase(item.label);
      const axis = own.length > 1 ? field.placeholder.toUpperCase() : '';
      return { ...field, returns, title: label && label + axis };
    }),
  );
  const fieldsById = group(fields, ({ id }) => id);
  const valuesIn = (lines: string[]) => lines.flatMap((line) => parseValueLine(line) ?? []);
  const buttonValues = group(valuesIn(buttons.flatMap(linesSentBy)), ({ id }) => id);
  const released = valuesIn(buttons.flatMap(({ release }) => release));
  const shown = readings.filter(({ id }) => buttonValues.has(id));
  const ids = new Set([...fields, ...valuesIn(sharedLines(buttons)), ...shown].map(({ id }) => id));

  const variableFor = (id: string): Variable => {
    const senders = fieldsById.get(id) ?? [];
    const values = (buttonValues.get(id) ?? []).map(({ value }) => value);
    const bounds = [...senders.flatMap(({ min, max }) => [min, max]), ...values];
    const decimals = [...senders.map((field) => field.decimals), ...values.map(decimalsOf)];
    const returning = senders.find(({ returns }) => returns);
    const sender = returning ?? senders[0];
    const start = sender?.start ?? plainDecimal(released.find((it) => it.id === id)?.value ?? 0);
    const startsNeutral = sender && (sender.returns || sender.placeholder !== 'v');
    const [min, max] = [Math.min(...bounds), Math.max(...bounds)];
    return {
      id,
      name: unique(variableName(senders[0]?.title || pascalCase(id), 'Value')),
      min,
      max,
      ...numberType(Math.max(...bounds.map(Math.abs)), Math.max(...decimals)),
      start,
      neutral: startsNeutral ? Number(start) : clamp(0, min, max),
      returns: returning !== undefined,
      staysPut: senders.some(({ returns }) => !returns),
    };
  };
  return new Map([...ids].map((id) => [id, variableFor(id)]));
}
