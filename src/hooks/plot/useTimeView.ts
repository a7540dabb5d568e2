import { useMemo, useState } from 'react';

import type { PlotModel } from '../../core/plot/model';
import { limitsOf, newestView, type TimeView, viewAround } from '../../core/plot/timeView';

export interface TimeNavigation {
  view: TimeView;
  /** Shows about `spanMs`, with `time` at `place` across the plot. */
  moveTo: (time: number, place: number, spanMs: number) => void;
}

/** The times that the full screen shows. Pausing keeps them, and resuming goes back to the window. */
export function useTimeView(model: PlotModel): TimeNavigation {
  const { live } = model.readings;
  const [view, setView] = useState(() => newestView(model.windowMs));
  const [wasLive, setWasLive] = useState(live);
  if (live !== wasLive) {
    setWasLive(live);
    if (live) setView(newestView(model.windowMs));
  }
  return useMemo(
    () => ({
      view,
      moveTo: (time, place, spanMs) => setView(viewAround(time, place, spanMs, limitsOf(model))),
    }),
    [view, model],
  );
}
