import { group } from 'd3-array';

import type { Button, Contents } from './contents';
import { pascalCase } from './cpp';
import { parseValueLine } from './valueLine';
import { oneLineMessages, sharedLines, type Variable } from './variables';

/** A function that the user fills in. */
interface Named {
  name: string;
  /** The labels of the controls that it stands for. */
  labels: string[];
}

/** It is called with all its variables whenever one of them is set. */
export interface ValueHandler extends Named {
  kind: 'values';
  variables: Variable[];
}

/** It is called with true for the line `on`, and with false for the line `off`. */
export interface StateHandler extends Named {
  kind: 'state';
  button: Button;
  on: string;
  off: string;
}

/** It is called for one line. It has no button if several buttons share that line. */
export interface EventHandler extends Named {
  kind: 'event';
  button: Button | null;
  line: string;
}

export type Handler = ValueHandler | StateHandler | EventHandler;

/** Buttons come first. A button that only sends other controls' lines gets no handler. */
export function handlersOf(
  { valueControls, buttons }: Contents,
  variables: Map<string, Variable>,
  unique: (name: string) => string,
): Handler[] {
  const named = (labels: string[], fallback: string): Named => ({
    name: unique(`on${pascalCase(labels[0] ?? '') || pascalCase(fallback) || 'Control'}`),
    labels,
  });
  const controlIds = new Set(valueControls.flatMap(({ fields }) => fields.map(({ id }) => id)));
  const shared = sharedLines(buttons);
  const sharedIds = new Set(shared.flatMap((line) => parseValueLine(line)?.id ?? []));
  const wholeMessages = oneLineMessages(buttons);

  /** The last line that tells `message` from `other`, and from what any other control sends. */
  const ownLine = (message: string[], other: string[]) =>
    message
      .filter((line) => !controlIds.has(parseValueLine(line)?.id ?? '') && !other.includes(line))
      .filter((line) => message.length === 1 || !(wholeMessages.has(line) || shared.includes(line)))
      .at(-1);

  const forButton = (button: Button): Handler[] => {
    const { press, release, item } = button;
    const on = ownLine(press, release);
    const ownOff = ownLine(release, press);
    const off = ownOff ?? release.find((line) => !press.includes(line));
    if (on && off) return [{ kind: 'state', ...named([item.label], on), button, on, off }];
    const line = on ?? ownOff ?? ownLine(press, []);
    return line ? [{ kind: 'event', ...named([item.label], line), button, line }] : [];
  };

  const forValues = (labels: string[], ids: string[]): Handler => ({
    kind: 'values',
    ...named(labels, ids.join(' ')),
    variables: ids.flatMap((id) => variables.get(id) ?? []),
  });
  // A joystick and a tilt control on the same ids send the same lines, and share one handler.
  const byIds = group(valueControls, ({ fields }) => fields.map(({ id }) => id).join(' '));

  return [
    ...buttons.flatMap(forButton),
    ...[...byIds].map(([ids, controls]) =>
      forValues(
        controls.map(({ item }) => item.label),
        ids.split(' '),
      ),
    ),
    ...[...sharedIds].filter((id) => !controlIds.has(id)).map((id) => forValues([], [id])),
    ...shared
      .filter((line) => !parseValueLine(line))
      .map((line): Handler => ({ kind: 'event', ...named([], line), button: null, line })),
  ];
}
