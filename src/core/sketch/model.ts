import type { Panel } from '../panel/schema';
import type { Board } from './boards';
import { type Contents, contentsOf } from './contents';
import { uniqueNames } from './cpp';
import { type Handler, handlersOf } from './handlers';
import { type SwitchState, switchStatesOf } from './switchStates';
import { parseValueLine } from './valueLine';
import { type Variable, variablesOf } from './variables';

/** The variables and functions that a panel's sketch has. */
export interface SketchModel extends Contents {
  board: Board;
  variables: Map<string, Variable>;
  handlers: Handler[];
  switchStates: SwitchState[];
}

/** The names in the fixed part of a sketch that a label could also lead to. */
const RESERVED = ['value', 'message', 'gotValue', 'reportMessage', 'gotWholeMessage'];

export function modelOf(panel: Panel, board: Board): SketchModel {
  const contents = contentsOf(panel);
  const unique = uniqueNames(RESERVED);
  const variables = variablesOf(contents, unique);
  return {
    ...contents,
    board,
    variables,
    handlers: handlersOf(contents, variables, unique),
    switchStates: switchStatesOf(contents.buttons, variables, unique),
  };
}

/** The variable that a button's line sets, with the value. */
export function assignmentIn({ variables }: SketchModel, line: string) {
  const parsed = parseValueLine(line);
  const variable = parsed && variables.get(parsed.id);
  return variable ? { variable, value: parsed.value } : null;
}
