import { useMemo } from 'react';

import type { Observable } from '../../core/Observable';
import type { PlotModel } from '../../core/plot/model';
import { type Frame, Plotter } from '../../core/plot/Plotter';
import type { Surface } from '../../core/plot/surface';
import { isScrolling, timesOf, type TimeView } from '../../core/plot/timeView';
import { TICK_MS } from '../../core/readings/RenderScheduler';
import { type FeedPlan, useFeed } from '../useFeed';

/** Draws frames of `model`, up to 30 times a second. All three arguments have to be memoised. */
export function useFrames(model: PlotModel, surface: Surface, view: TimeView): Observable<Frame> {
  const plotter = useMemo(() => new Plotter(surface, model), [surface, model]);
  const plan = useMemo((): FeedPlan<Frame> => {
    const { readings, liveIds } = model;
    const showsMarks = ({ times }: Frame) =>
      (readings.marks.at(-1)?.time ?? -Infinity) >= times.from;
    return {
      ids: liveIds,
      intervalMs: TICK_MS,
      read: () => plotter.draw(view.spanMs, timesOf(view, readings).to, performance.now()),
      needsRefresh: (frame) =>
        (isScrolling(view, readings) && (!frame.empty || showsMarks(frame))) ||
        frame.layers.some(({ settling }) => settling),
    };
  }, [plotter, model, view]);
  return useFeed(plan);
}
