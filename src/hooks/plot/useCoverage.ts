import { useMemo } from 'react';

import type { Observable } from '../../core/Observable';
import { countSamples, coverageOf } from '../../core/plot/coverage';
import type { PlotModel } from '../../core/plot/model';
import { limitsOf } from '../../core/plot/timeView';
import type { TimeRange } from '../../core/readings/Readings';
import { useFeed } from '../useFeed';

export interface Coverage {
  samples: number;
  /** The times of the first sample and the last. */
  recorded: TimeRange;
  /** The times that the view can move within. */
  limits: TimeRange;
}

/** What the recording holds of a plot's lines. */
export function useCoverage(model: PlotModel): Observable<Coverage> {
  const plan = useMemo(
    () => ({
      ids: model.liveIds,
      intervalMs: 400,
      read: () => ({
        samples: countSamples(model),
        recorded: coverageOf(model),
        limits: limitsOf(model),
      }),
      needsRefresh: ({ samples }: Coverage) => model.readings.live && samples > 0,
    }),
    [model],
  );
  return useFeed(plan);
}
