import { toBytes } from '../protocol/utf8';
import { MAX_REPORT_BYTES } from './boards';
import { type Button, linesSentBy } from './contents';
import { pascalCase } from './cpp';
import { parseValueLine, topicOf } from './valueLine';
import { type Variable, variableName } from './variables';

/** A C++ variable that holds the last line that set a switch. The sketch reports that line. */
export interface SwitchState {
  name: string;
  start: string;
  topics: string[];
}

export const fitsReport = (line: string) => toBytes(line).length + 2 <= MAX_REPORT_BYTES;

/** Switches such as `mode 1`/`mode 0` and `mode 2`/`mode 0` set each other, and share one state. */
export function switchStatesOf(
  buttons: Button[],
  variables: Map<string, Variable>,
  unique: (name: string) => string,
): SwitchState[] {
  const canReport = (line: string, { followDevice }: Button) => {
    const id = parseValueLine(line)?.id;
    // The app counts a line with no number as ignored, unless a switch follows it.
    return fitsReport(line) && (id === undefined ? followDevice : !variables.has(id));
  };
  let states: SwitchState[] = [];
  for (const button of buttons.filter(({ mode }) => mode === 'switch')) {
    const lines = linesSentBy(button);
    const [on, off] = [button.press[0], button.release[0]];
    if (!on || !off || on === off || lines.length > 2) continue;
    if (!lines.every((line) => canReport(line, button))) continue;

    const topics = lines.map(topicOf);
    const joined = states.filter((state) => state.topics.some((topic) => topics.includes(topic)));
    states = states.filter((state) => !joined.includes(state));
    states.push({
      name: joined[0]?.name ?? unique(variableName(pascalCase(button.item.label), 'Message')),
      start: joined[0]?.start ?? off,
      topics: [...topics, ...joined.flatMap((state) => state.topics)],
    });
  }
  return states;
}
