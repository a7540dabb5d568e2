import { useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import { useFeed, usePart } from './useFeed';
import { useConnected } from './useConnection';

interface Options {
  /** The least time between renders, in thirtieths of a second. */
  beats: number;
  /** What a preview shows in place of the reading. */
  sample: number | undefined;
  /** Makes readings that look alike equal, so that they cause no render. */
  coarsen?: (value: number) => number;
}

interface ShownReading {
  value: number | null;
  /** The value is old: the link is down, or the sensor has failed since. */
  dimmed: boolean;
}

/** The latest reading of `id`. */
export function useReading(id: string, { beats, sample, coarsen = Number }: Options): ShownReading {
  const { readings } = useSession();
  const plan = useMemo(
    () => ({ ids: [id], beats, read: () => readings.latest(id) }),
    [readings, id, beats],
  );
  const feed = useFeed(plan);
  const value = usePart(feed, (reading) =>
    reading.value === null ? null : coarsen(reading.value),
  );
  const failed = usePart(feed, (reading) => reading.failed);
  const connected = useConnected();
  if (sample !== undefined) return { value: sample, dimmed: false };
  return { value, dimmed: failed || !connected };
}
