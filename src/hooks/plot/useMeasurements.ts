import { useCallback, useMemo } from 'react';

import { statisticsLabel } from '../../core/plot/figures';
import { statisticsOf } from '../../core/plot/measure';
import type { Subject } from '../../core/plot/subject';
import { ageAt, sampleAtCursor, type TimeView } from '../../core/plot/timeView';
import { endOf, type Reading } from '../../core/readings/Readings';
import { useObservable } from '../useObservable';
import { NUMBER_BEATS, useFeed } from '../useFeed';

/** What `read` gives, kept fresh for as long as samples of `id` are passing through the view. */
function useFigure<Value>(
  { readings, live }: Subject,
  id: string,
  view: TimeView,
  read: () => Value,
) {
  const plan = useMemo(() => {
    const drifts = () => {
      const points = readings.past(id)?.points();
      return live && !!points && points.indexAt(endOf(readings) - view.spanMs) < points.length;
    };
    return { ids: live ? [id] : [], beats: NUMBER_BEATS, read, drifts };
  }, [readings, live, id, view, read]);
  return useObservable(useFeed(plan));
}

/** A line's reading, at the cursor if there is one, and its statistics over the view. */
export function useMeasurements(
  subject: Subject,
  id: string,
  view: TimeView,
  cursorAge: number | null,
) {
  const { readings } = subject;
  const readValue = useCallback((): Reading => {
    if (cursorAge === null) return readings.latest(id);
    const sample = sampleAtCursor(readings.past(id), endOf(readings), view, cursorAge);
    return { value: sample && sample.value, failed: false };
  }, [readings, id, view, cursorAge]);
  const readStatistics = useCallback(() => {
    const past = readings.past(id);
    const end = endOf(readings);
    return statisticsLabel(
      past ? statisticsOf(past, end - ageAt(view, 0), end - view.ageMs) : null,
    );
  }, [readings, id, view]);
  return {
    ...useFigure(subject, id, view, readValue),
    statistics: useFigure(subject, id, view, readStatistics),
  };
}
