import { useMemo } from 'react';

import { useSession } from '../../context/SessionContext';
import type { ItemOf } from '../../core/panel/itemSchema';
import { type PlotModel, plotModelOf } from '../../core/plot/model';
import { useObservable } from '../useObservable';

export interface PlotActions {
  togglePause: () => void;
  toggleLine: (id: string) => void;
  /** Forgets the lines' samples, and goes back to showing them live. */
  clear: () => void;
}

/** A plot as its user has set it: live or paused, and with some lines hidden. */
export function usePlot({ id: itemId, props }: ItemOf<'plot'>): [PlotModel, PlotActions] {
  const { readings } = useSession();
  const state = readings.plotState(itemId);
  const { snapshot, hiddenIds } = useObservable(state);
  return useMemo(() => {
    const toggled = (id: string) =>
      hiddenIds.includes(id) ? hiddenIds.filter((other) => other !== id) : [...hiddenIds, id];
    const actions: PlotActions = {
      togglePause: () =>
        state.set({ hiddenIds, snapshot: snapshot ? null : readings.snapshot(props.listenIds) }),
      toggleLine: (id) => state.set({ snapshot, hiddenIds: toggled(id) }),
      clear: () => {
        readings.clear(props.listenIds);
        state.set({ hiddenIds, snapshot: null });
      },
    };
    return [plotModelOf(props, snapshot ?? readings, hiddenIds), actions];
  }, [state, props, readings, snapshot, hiddenIds]);
}
