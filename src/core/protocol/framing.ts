import type { LinkSettings } from '../panel/schema';

export interface Command {
  id: string;
  value: string;
}

const TERMINATORS = { LF: '\n', CR: '\r', CRLF: '\r\n' };

export const terminatorOf = (settings: LinkSettings) => TERMINATORS[settings.terminator];

export const buttonTerminatorOf = (settings: LinkSettings) =>
  settings.terminateButtons ? terminatorOf(settings) : '';

export const commandsOf = (ids: string[], values: string[]): Command[] =>
  ids.map((id, index) => ({ id, value: values[index] ?? '' }));

export const commandLine = ({ id, value }: Command) => `${id} ${value}`;

export const frameCommands = (commands: Command[], settings: LinkSettings) =>
  commands.map((command) => commandLine(command) + terminatorOf(settings)).join('');

/** An empty message sends nothing, not even the terminator. */
export const frameButton = (message: string, settings: LinkSettings) =>
  message && message + buttonTerminatorOf(settings);
