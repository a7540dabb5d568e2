import { useMemo } from 'react';

import type { Cursor } from '../../core/plot/cursor';
import type { Line, PlotModel } from '../../core/plot/model';
import { compileReadout } from '../../core/plot/readouts';
import { statisticsOf, type Statistics } from '../../core/plot/statistics';
import { momentLabel } from '../../core/plot/timeAxis';
import { isScrolling, timesOf, type TimeView } from '../../core/plot/timeView';
import { NUMBER_INTERVAL_MS, useFeed } from '../useFeed';
import { useObservable } from '../useObservable';

/** A line's statistics over the view. */
export function useStatistics({ readings }: PlotModel, line: Line, view: TimeView) {
  const plan = useMemo(
    () => ({
      ids: readings.live ? [line.id] : [],
      intervalMs: NUMBER_INTERVAL_MS,
      read: () => statisticsOf(readings.history(line.id), timesOf(view, readings), line.conversion),
      needsRefresh: (shown: Statistics | null) => shown !== null && isScrolling(view, readings),
    }),
    [readings, line, view],
  );
  return useObservable(useFeed(plan));
}

/**
 * A line's sample at the cursor, or else its latest reading. `time` is given for a sample that isn't
 * at the cursor's own time.
 */
export function useLineValue(model: PlotModel, line: Line, view: TimeView, cursor: Cursor | null) {
  const { readings } = model;
  const { id, labelExpr } = line;
  const word = useMemo(() => compileReadout(labelExpr), [labelExpr]);
  const plan = useMemo(() => {
    const label = (time: number) => momentLabel(time, view, readings);
    const read = () => {
      if (!cursor) return { readout: word(readings.latest(id)), time: null };
      const sample = cursor.samples.get(id);
      const elsewhere =
        sample && sample.time !== cursor.time && label(sample.time) !== label(cursor.time);
      return {
        readout: word({ value: sample?.value ?? null, stale: false }),
        time: elsewhere ? label(sample.time) : null,
      };
    };
    return {
      ids: readings.live && !cursor ? [id] : [],
      intervalMs: NUMBER_INTERVAL_MS,
      read,
      needsRefresh: () => cursor !== null && isScrolling(view, readings),
    };
  }, [readings, id, word, view, cursor]);
  return useObservable(useFeed(plan));
}
