import { useMemo, useState } from 'react';
import type { z } from 'zod';

import { Observable } from '../core/Observable';
import { withChanges } from '../core/withChanges';

/** One value within a form's draft. */
export interface Field<Value> {
  value: Value;
  /** Why the schema refuses it, as the end of a sentence that starts with the field's name. */
  error: string | undefined;
  set: (value: Value) => void;
  /** Shows a valid value in the preview until the next `set`, without rendering the form. */
  preview?: (value: Value) => void;
  at: <Key extends keyof NonNullable<Value>>(key: Key) => Field<NonNullable<Value>[Key]>;
}

/**
 * Adjusts the fields that depend on the one just changed. `entered` holds each field as the user
 * last set it, so that an adjustment can be taken back when it is no longer needed.
 */
export type Adjust<Value> = (after: Value, before: Value, entered: Value) => Value;

type Update<Value> = (change: (value: Value) => Value, previewOnly: boolean) => void;

function fieldOf<Value>(
  value: Value,
  update: Update<Value>,
  issues: z.core.$ZodIssue[],
  depth = 0,
): Field<Value> {
  return {
    value,
    error: issues.find(({ path }) => path.length === depth)?.message,
    set: (next) => update(() => next, false),
    preview: (next) => update(() => next, true),
    at: (key) =>
      fieldOf(
        value![key],
        (change, previewOnly) =>
          update(
            (whole) =>
              Object.assign(Array.isArray(whole) ? [] : {}, whole, { [key]: change(whole![key]) }),
            previewOnly,
          ),
        issues.filter(({ path }) => path[depth] === key),
        depth + 1,
      ),
  };
}

/** A form's values, checked against the same schema as files and stored records on every change. */
export function useDraft<Value>(
  schema: z.ZodType<Value>,
  initial: Value,
  adjust: Adjust<Value> = (after) => after,
) {
  const [start] = useState(initial);
  const [state, setState] = useState({ draft: start, entered: start, lastValid: start });
  const [previewed] = useState(() => new Observable<Value | null>(null));
  const { draft, lastValid } = state;
  const result = useMemo(() => schema.safeParse(draft), [schema, draft]);

  const update: Update<Value> = (change, previewOnly) => {
    const applyTo = (last: typeof state) => {
      const changed = change(last.draft);
      const entered = withChanges(last.entered, last.draft, changed);
      const next = adjust(changed, last.draft, entered);
      return { draft: next, entered, lastValid: withChanges(last.lastValid, last.draft, next) };
    };
    previewed.set(previewOnly ? applyTo(state).lastValid : null);
    if (previewOnly) return;
    setState((last) => {
      const next = applyTo(last);
      const valid = schema.safeParse(next.draft).data ?? schema.safeParse(next.lastValid).data;
      return { ...next, lastValid: valid ?? last.lastValid };
    });
  };

  return {
    root: fieldOf(draft, update, result.error?.issues ?? []),
    /** What Save stores while `problems` is 0. Otherwise it holds every change that is valid. */
    lastValid,
    /** What a preview shows in place of `lastValid`, while a field is being previewed. */
    previewed,
    problems: new Set(result.error?.issues.map(({ path }) => path.join())).size,
    // A half-typed number is NaN, which JSON can't tell from null.
    changed:
      draft !== start && (!result.success || JSON.stringify(draft) !== JSON.stringify(start)),
  };
}
