import { useMemo, useState } from 'react';

import type { PropsOf } from '../../core/panel/itemSchema';
import { reachOf, type TimeView, viewAround, wholeWindow } from '../../core/plot/timeView';
import type { Readings } from '../../core/readings/Readings';

export interface TimeTravel {
  view: TimeView;
  reachMs: number;
  /** Shows about `spanMs`, with `age` at `place` across the plot. */
  moveTo: (age: number, place: number, spanMs: number) => void;
}

/** The part of `readings` on show. Pausing or resuming brings back the plot's own window. */
export function useTimeView(readings: Readings, props: PropsOf<'plot'>): TimeTravel {
  const home = useMemo(
    () => ({
      view: wholeWindow(props.windowSec),
      reachMs: reachOf(readings, props.listenIds, props.windowSec),
    }),
    [readings, props],
  );
  const [moved, setMoved] = useState({ from: home, view: home.view });
  return {
    view: moved.from === home ? moved.view : home.view,
    reachMs: home.reachMs,
    moveTo: (age, place, spanMs) =>
      setMoved({ from: home, view: viewAround(age, place, spanMs, home.reachMs) }),
  };
}
