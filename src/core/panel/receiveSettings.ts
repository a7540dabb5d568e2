import * as field from './fields';

/** The connection settings that say how incoming lines are read. */
export const receiveSettings = {
  linePatterns: field.list(field.text(256), 0, 50).default([]),
  lineEnd: field.text(8).min(1, 'must not be empty').nullable().default(null),
};
