type Fields = Record<string, unknown>;

const sameShape = (a: unknown, b: unknown) =>
  typeof a === 'object' &&
  typeof b === 'object' &&
  a !== null &&
  b !== null &&
  (!Array.isArray(a) || (Array.isArray(b) && a.length === b.length));

/** Applies to `target` what changed from `before` to `after`, and leaves the rest of it alone. */
export function withChanges<Value>(target: Value, before: Value, after: Value): Value {
  if (Object.is(before, after)) return target;
  if (!sameShape(before, after)) return after;
  if (!sameShape(target, after)) {
    return JSON.stringify(before) === JSON.stringify(after) ? target : after;
  }
  const changed = Object.entries(after as Fields).map(([key, value]) => ({
    [key]: withChanges((target as Fields)[key], (before as Fields)[key], value),
  }));
  return Object.assign(Array.isArray(after) ? [] : {}, ...changed) as Value;
}
