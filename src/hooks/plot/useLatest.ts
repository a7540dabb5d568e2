import { useMemo } from 'react';

import type { Observable } from '../../core/Observable';
import type { Subject } from '../../core/plot/subject';
import type { Reading } from '../../core/readings/Readings';
import { NUMBER_BEATS, useFeed } from '../useFeed';

export type Latest = Observable<Map<string, Reading>>;

/** Each line's latest reading, by id, at a pace that can be read. */
export function useLatest({ readings, lines, liveIds }: Subject): Latest {
  const plan = useMemo(
    () => ({
      ids: liveIds,
      beats: NUMBER_BEATS,
      read: () => new Map(lines.map(({ id }) => [id, readings.latest(id)])),
    }),
    [readings, lines, liveIds],
  );
  return useFeed(plan);
}
