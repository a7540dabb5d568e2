import { useMemo } from 'react';

import type { Observable } from '../../core/Observable';
import { type Picture, Plotter } from '../../core/plot/Plotter';
import type { Subject } from '../../core/plot/subject';
import type { TimeView } from '../../core/plot/timeView';
import type { Surface } from '../../core/plot/ValueAxis';
import { endOf } from '../../core/readings/Readings';
import { type FeedPlan, useFeed } from '../useFeed';

/** Pictures of `subject`, up to 30 times a second. Both it and `surface` have to be memoised. */
export function usePictures(
  subject: Subject,
  surface: Surface,
  view: TimeView,
): Observable<Picture> {
  const { spanMs, ageMs } = view;
  const plotter = useMemo(() => new Plotter(surface, subject.bounds), [surface, subject]);
  const plan = useMemo((): FeedPlan<Picture> => {
    const { readings, drawn, live, liveIds } = subject;
    return {
      ids: liveIds,
      beats: 1,
      read: () => {
        const pasts = drawn.map(({ id }) => readings.past(id));
        return plotter.draw(pasts, spanMs, endOf(readings) - ageMs, performance.now());
      },
      drifts: ({ empty, settling }) => settling || (live && !empty),
    };
  }, [plotter, subject, spanMs, ageMs]);
  return useFeed(plan);
}
