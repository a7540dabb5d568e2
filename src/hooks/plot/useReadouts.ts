import { useMemo } from 'react';

import type { Observable } from '../../core/Observable';
import type { PropsOf } from '../../core/panel/itemSchema';
import { linesOf } from '../../core/panel/plotLines';
import type { PlotModel } from '../../core/plot/model';
import { compileReadout, type Readout } from '../../core/plot/readouts';
import { NUMBER_INTERVAL_MS, useFeed } from '../useFeed';

/** Each line's latest reading in words, at a pace that can be read. */
export function useReadouts(props: PropsOf<'plot'>, model: PlotModel): Observable<Readout[]> {
  const { readings, liveIds } = model;
  // These outlast a pause, so that pausing changes no number's decimals or size.
  const lines = useMemo(
    () => linesOf(props).map(({ id, labelExpr }) => ({ id, word: compileReadout(labelExpr) })),
    [props],
  );
  const plan = useMemo(
    () => ({
      ids: liveIds,
      intervalMs: NUMBER_INTERVAL_MS,
      read: () => lines.map(({ id, word }) => word(readings.latest(id))),
    }),
    [readings, lines, liveIds],
  );
  return useFeed(plan);
}
