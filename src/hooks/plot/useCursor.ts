import { useMemo, useState } from 'react';

import { type Cursor, cursorAt } from '../../core/plot/cursor';
import type { PlotModel } from '../../core/plot/model';
import { isScrolling, timesOf, type TimeView } from '../../core/plot/timeView';
import { NUMBER_INTERVAL_MS, useFeed } from '../useFeed';
import { useObservable } from '../useObservable';

/** The cursor, and the function that places it. It stays with its sample, and is null out of view. */
export function useCursor(model: PlotModel, view: TimeView) {
  const [placed, setPlaced] = useState<number | null>(null);
  const plan = useMemo(() => {
    const times = () => timesOf(view, model.readings);
    const cursor = placed === null ? null : cursorAt(model, times(), placed);
    return {
      ids: [],
      intervalMs: NUMBER_INTERVAL_MS,
      read: () =>
        placed !== null && placed >= times().from && placed <= times().to ? cursor : null,
      needsRefresh: (shown: Cursor | null) => shown !== null && isScrolling(view, model.readings),
    };
  }, [model, view, placed]);
  const place = (time: number | null) =>
    setPlaced(time === null ? null : cursorAt(model, timesOf(view, model.readings), time).time);
  return [useObservable(useFeed(plan)), place] as const;
}
