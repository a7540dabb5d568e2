import { useCallback, useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import { useConnected } from './useConnection';

interface ShownReading {
  value: number | null;
  /** The value is old: the link is down, or the sensor has failed since. */
  dimmed: boolean;
}

/** The latest reading of `id`, at most once a frame. A preview passes the `sample` to show instead. */
export function useReading(id: string, sample?: number): ShownReading {
  const { readings } = useSession();
  const subscribe = useCallback(
    (notify: () => void) => readings.subscribe(id, notify),
    [readings, id],
  );
  const { value, failed } = useSyncExternalStore(subscribe, () => readings.latest(id));
  const connected = useConnected();
  if (sample !== undefined) return { value: sample, dimmed: false };
  return { value, dimmed: failed || !connected };
}
