import { useMemo } from 'react';

import { coverageOf } from '../../core/plot/csv';
import type { Subject } from '../../core/plot/subject';
import { useFeed } from '../useFeed';

const TWICE_A_SECOND = 15;

/** What a CSV of `subject` would hold. */
export function useCoverage({ readings, lines, liveIds }: Subject) {
  const plan = useMemo(() => {
    const ids = lines.map(({ id }) => id);
    return { ids: liveIds, beats: TWICE_A_SECOND, read: () => coverageOf(readings, ids) };
  }, [readings, lines, liveIds]);
  return useFeed(plan);
}
