import { MessageFormat } from '../format/MessageFormat';
import type { MessageOutput, ValueOutput } from '../panel/itemIo';
import type { LinkSettings } from '../panel/schema';
import type { WireLine } from '../protocol/commands';
import { type FramedLine, joinLines, splitMessage, terminatorOf } from '../protocol/framing';
import { wireValue } from '../protocol/values';
import type { ButtonControl, ValueControl } from './Control';
import { type IdRange, plainValuesIn, sentFieldsOf } from './idRanges';

export function bindValueControl(
  itemId: string,
  output: ValueOutput,
  settings: LinkSettings,
  ranges: ReadonlyMap<string, IdRange>,
): ValueControl {
  const sent = sentFieldsOf(output);
  // An axis that is not sent gets a private id, so that moving it changes no other control.
  const fields = output.fields.map((field) =>
    sent.includes(field) ? field : { ...field, id: `${field.id} ${itemId}` },
  );
  const format = output.format === null ? null : MessageFormat.compile(output.format, sent, ranges);
  const problem = format && 'error' in format ? format.error : null;
  return {
    ...output,
    itemId,
    fields,
    ids: fields.map(({ id }) => id),
    signature: JSON.stringify([output, problem]),
    problem,
    format: format instanceof MessageFormat ? format : null,
    ending: output.format === null || output.terminate ? terminatorOf(settings) : '',
  };
}

/** Finds the values in a fixed line: those for which a format writes it, or its `<id> <number>`. */
export function readLine(line: FramedLine, controls: ValueControl[]): WireLine {
  for (const { format } of controls) {
    const sets = format?.read(line.bytes) ?? format?.read(line.bytes + line.ending);
    if (sets) return { ...line, sets, drives: [...sets.keys()], format, stop: null };
  }
  const sets = new Map(plainValuesIn(line.bytes).map(({ id, value }) => [id, wireValue(value)]));
  return { ...line, sets, drives: [...sets.keys()], format: null, stop: null };
}

/** The button's lines are not yet marked as stops, since that takes all the buttons. */
export function bindButton(
  itemId: string,
  output: MessageOutput,
  settings: LinkSettings,
  valueControls: ValueControl[],
): ButtonControl {
  const linesOf = (message: string) =>
    splitMessage(message, output, settings).map((line) => readLine(line, valueControls));
  const [press, release] = [linesOf(output.press), linesOf(output.release)];
  const distinct = joinLines(press) !== joinLines(release);
  const stateId = `switch ${distinct && output.press ? output.press : itemId}`;
  const ids = [stateId, ...[...press, ...release].flatMap(({ drives }) => drives)];
  return {
    ...output,
    itemId,
    ids: output.mode === 'switch' ? [...new Set(ids)] : [],
    signature: JSON.stringify(output),
    problem: null,
    press,
    release,
    distinct,
    releaseStops: distinct && press.length > 0 && release.length > 0,
    stateId,
  };
}
