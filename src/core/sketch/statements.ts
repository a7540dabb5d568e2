// The C++ statements that a line from the phone, or silence, leads to.

import { plainDecimal } from '../numbers';
import type { Item } from '../panel/itemSchema';
import { type Button, linesSentBy } from './contents';
import { type Code, conditional, linesOf } from './cpp';
import type { Handler, ValueHandler } from './handlers';
import { assignmentIn, type SketchModel } from './model';
import { fitsReport } from './switchStates';
import { topicOf } from './valueLine';
import type { Variable } from './variables';

export const callWithValues = ({ name, variables }: ValueHandler) =>
  `${name}(${variables.map((variable) => variable.name).join(', ')});`;

const callsUsing = ({ handlers }: SketchModel, changed: Variable[]) =>
  handlers.flatMap((handler) =>
    handler.kind === 'values' && handler.variables.some((variable) => changed.includes(variable))
      ? callWithValues(handler)
      : [],
  );

export const setVariable = (model: SketchModel, variable: Variable, value: string) => [
  `${variable.name} = ${value};`,
  ...callsUsing(model, [variable]),
];

const offCalls = (handlers: Handler[], line: string) =>
  handlers.flatMap((it) => (it.kind === 'state' && it.off === line ? `${it.name}(false);` : []));

const onCalls = (handlers: Handler[], line: string) =>
  handlers.flatMap((it) => (it.kind === 'state' && it.on === line ? `${it.name}(true);` : []));

const eventCalls = (handlers: Handler[], line: string) =>
  handlers.flatMap((it) => (it.kind === 'event' && it.line === line ? `${it.name}();` : []));

const rememberLine = ({ switchStates, board }: SketchModel, line: string) => {
  const topic = topicOf(line);
  return switchStates
    .filter(({ topics }) => topics.includes(topic) && fitsReport(line))
    .map(({ name }) => `${name} = ${board.text.literal(line)};`);
};

/** Releases come before presses, because one button's release can be another's press. */
export function statementsFor(model: SketchModel, line: string): string[] {
  const assignment = assignmentIn(model, line);
  return [
    ...(assignment ? setVariable(model, assignment.variable, plainDecimal(assignment.value)) : []),
    ...offCalls(model.handlers, line),
    ...onCalls(model.handlers, line),
    ...eventCalls(model.handlers, line),
    ...rememberLine(model, line),
  ];
}

/**
 * What silence does about one line of a held button's release message. The sketch doesn't know
 * whether the button was held, so it does only what can't start anything.
 */
function releaseStatements(model: SketchModel, button: Button, line: string): Code[] {
  const { handlers } = model;
  const assignment = assignmentIn(model, line);
  if (!assignment) {
    const hasOwnRelease = handlers.some((it) => it.kind === 'state' && it.button === button);
    return [
      ...offCalls(handlers, line),
      ...(hasOwnRelease ? [] : eventCalls(handlers, line)),
      ...(onCalls(handlers, line).length > 0 ? [] : rememberLine(model, line)),
    ];
  }

  const { variable, value } = assignment;
  const own = offCalls(
    handlers.filter((it) => it.kind === 'state' && it.button === button),
    line,
  );
  const start = Number(variable.start);
  const others = offCalls(handlers, line).filter((call) => !own.includes(call));
  const set = [...setVariable(model, variable, plainDecimal(value)), ...others];
  const pressed = button.press
    .map((sent) => assignmentIn(model, sent))
    .filter((sent) => sent?.variable === variable)
    .at(-1)?.value;
  if (variable.returns || (variable.staysPut && pressed === start)) return own;
  if (pressed === undefined) return value === start ? [...own, set] : own;
  const literal = plainDecimal(pressed) + (Number.isInteger(pressed) ? '' : 'f');
  return [...own, conditional(`if (${variable.name} == ${literal})`, set)];
}

const stopLines = ({ buttons }: SketchModel) =>
  buttons.flatMap(({ mode, press }) => (mode === 'stop' ? press : []));

/** Lets go of each control that returns, and then obeys each Stop button's message. */
export function restStatements(model: SketchModel): string[] {
  const returning = [...model.variables.values()].filter(({ returns }) => returns);
  const releases = model.buttons
    .filter(({ mode, press }) => mode === 'hold' && press.length > 0)
    .flatMap((button) =>
      button.release
        .filter((line) => !button.press.includes(line))
        .flatMap((line) => releaseStatements(model, button, line)),
    );
  const statements = [
    ...returning.map(({ name, start }) => `${name} = ${start};`),
    ...callsUsing(model, returning),
    ...releases,
    ...stopLines(model).map((line) => statementsFor(model, line)),
  ];
  return [...new Set(statements.map((code) => linesOf(code).join('\n')).filter(Boolean))];
}

/** The controls that stay put and that no Stop button sets. Silence leaves them as they are. */
export function controlsNotStopped(model: SketchModel): Item[] {
  const stops = stopLines(model);
  const stoppedIds = stops.map((line) => assignmentIn(model, line)?.variable.id);
  const isStopped = (line: string) => stops.some((stop) => topicOf(stop) === topicOf(line));
  return [
    ...model.valueControls.filter(
      ({ returns, fields }) => !returns && !fields.every(({ id }) => stoppedIds.includes(id)),
    ),
    ...model.buttons.filter((it) => it.mode === 'switch' && !linesSentBy(it).some(isStopped)),
  ].map(({ item }) => item);
}
