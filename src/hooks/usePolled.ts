import { useEffect, useMemo, useReducer } from 'react';

/**
 * What `read` gives, read again every `intervalMs`. It is for data that changes too often to notify
 * anyone. `read` must keep its identity between renders.
 */
export function usePolled<Value>(read: () => Value, intervalMs: number): Value {
  const [poll, nextPoll] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(nextPoll, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return useMemo(() => ({ poll, value: read() }), [read, poll]).value;
}
