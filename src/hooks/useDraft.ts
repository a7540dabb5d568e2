import { useMemo, useState } from 'react';
import type { z } from 'zod';

/** One value within a form's draft. */
export interface Field<Value> {
  value: Value;
  /** Why the schema refuses it, as the end of a sentence that starts with the field's name. */
  error: string | undefined;
  set: (value: Value) => void;
  at: <Key extends keyof NonNullable<Value>>(key: Key) => Field<NonNullable<Value>[Key]>;
}

type Update<Value> = (change: (value: Value) => Value) => void;

function fieldOf<Value>(
  value: Value,
  update: Update<Value>,
  issues: z.core.$ZodIssue[],
  depth = 0,
): Field<Value> {
  return {
    value,
    error: issues.find(({ path }) => path.length === depth)?.message,
    set: (next) => update(() => next),
    at: (key) =>
      fieldOf(
        value![key],
        (change) =>
          update((whole) =>
            Object.assign(Array.isArray(whole) ? [] : {}, whole, { [key]: change(whole![key]) }),
          ),
        issues.filter(({ path }) => path[depth] === key),
        depth + 1,
      ),
  };
}

/** A form's values, checked against the same schema as files and stored records on every change. */
export function useDraft<Value>(schema: z.ZodType<Value>, initial: Value) {
  const [start] = useState(initial);
  const [{ draft, lastValid }, setState] = useState({ draft: start, lastValid: start });
  const result = useMemo(() => schema.safeParse(draft), [schema, draft]);
  const update: Update<Value> = (change) =>
    setState((state) => {
      const next = change(state.draft);
      return { draft: next, lastValid: schema.safeParse(next).data ?? state.lastValid };
    });
  return {
    root: fieldOf(draft, update, result.error?.issues ?? []),
    /** What Save stores while `problems` is 0, and what a preview shows at any time. */
    lastValid,
    problems: new Set(result.error?.issues.map(({ path }) => path.join())).size,
    // A half-typed number is NaN, which JSON can't tell from null.
    changed:
      draft !== start && (!result.success || JSON.stringify(draft) !== JSON.stringify(start)),
  };
}
