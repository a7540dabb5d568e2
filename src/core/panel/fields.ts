import { z } from 'zod';

import { labelError } from '../expression';
import { LIMITS } from './limits';

// Each message completes a sentence that starts with the field's name, in a form or in a file.

const expected = (what: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined ? 'is missing' : `must be ${what}`,
});

export const text = (maxLength: number) =>
  z.string(expected('text')).max(maxLength, {
    error: `must be at most ${maxLength} characters`,
    abort: true,
  });

export const whole = (min: number, max: number) =>
  z
    .int(expected(`a whole number from ${min} to ${max}`))
    .min(min)
    .max(max);

export const oneOf = <const Options extends readonly [string, ...string[]]>(options: Options) =>
  z.enum(options, expected(`one of ${options.join(', ')}`));

export const group = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape, expected('an object'));

/** Counts the entries before it looks at any, so that a huge list is refused at once. */
export const list = <Entry extends z.ZodType>(entry: Entry, min: number, max: number) =>
  z
    .array(z.any(), expected(`a list of ${min} to ${max} entries`))
    .min(min)
    .max(max)
    .pipe(z.array(entry));

export const number = z
  .number(expected('a number'))
  .refine((value) => Math.abs(value) <= LIMITS.largestNumber, 'must be within ±1,000,000,000,000');

export const flag = z.boolean(expected('true or false'));

export const colour = z
  .string(expected('a colour such as #D9480F'))
  .regex(/^#[0-9a-f]{6}$/i)
  .toUpperCase();

export const WIRE_ID_LENGTH = 16;

/** The word that starts a line on the wire. */
export const WIRE_ID_PATTERN = `[A-Za-z0-9_]{1,${WIRE_ID_LENGTH}}`;

export const wireId = z
  .string(expected(`1 to ${WIRE_ID_LENGTH} letters, digits or _, with no spaces`))
  .regex(new RegExp(`^${WIRE_ID_PATTERN}$`));

export const recordId = text(LIMITS.recordIdLength).min(1, 'must not be empty');

export const timestamp = text(40).pipe(
  z.iso.datetime({ offset: true, ...expected('a time such as 2027-01-07T09:00:00Z') }),
);

export const message = text(LIMITS.messageLength);

export const labelExpression = text(LIMITS.expressionLength).superRefine((template, context) => {
  const error = labelError(template);
  if (error) context.addIssue({ code: 'custom', message: error });
});
