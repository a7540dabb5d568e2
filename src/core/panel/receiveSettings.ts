import { patternError } from '../protocol/linePattern';
import * as field from './fields';

export const MAX_PATTERNS = 50;
export const MAX_LINE_END_LENGTH = 8;
const MAX_PATTERN_LENGTH = 1000;

export const linePatternSchema = field.text(MAX_PATTERN_LENGTH).superRefine((source, context) => {
  const error = patternError(source);
  if (error) context.addIssue({ code: 'custom', message: error });
});

/** The connection settings that say how incoming lines are read. */
export const receiveSettings = {
  linePatterns: field.list(linePatternSchema, 0, MAX_PATTERNS).default([]),
  lineEnd: field
    .text(MAX_LINE_END_LENGTH)
    .min(1, 'must not be empty')
    .refine((text) => !/[\r\n]/.test(text), 'must not hold CR or LF, which always end a line')
    .refine((text) => !/^[\d.]+$/.test(text), 'must not be part of a number')
    .nullable()
    .default(null),
};
