import { useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import { NO_READING, type Reading } from '../core/readings/Readings';
import { useFeed, useSelector } from './useFeed';

interface Options {
  mode: 'run' | 'edit' | 'preview';
  /** The least time between renders. */
  intervalMs: number;
  /** What a preview shows in place of the reading. */
  example: number;
  /** Makes readings that look alike equal, so that they cause no render. */
  coarsen?: (value: number) => number;
}

/** The latest reading of `id`. An item in the Editor has none. */
export function useReading(id: string, options: Options): Reading {
  const { mode, intervalMs, example, coarsen = Number } = options;
  const { readings } = useSession();
  const plan = useMemo(
    () =>
      mode === 'run'
        ? { ids: [id], intervalMs, read: () => readings.latest(id) }
        : { ids: [], intervalMs, read: () => NO_READING },
    [readings, id, intervalMs, mode],
  );
  const feed = useFeed(plan);
  const value = useSelector(feed, (reading) =>
    reading.value === null ? null : coarsen(reading.value),
  );
  const stale = useSelector(feed, (reading) => reading.stale);
  return { value: mode === 'preview' ? example : value, stale };
}
