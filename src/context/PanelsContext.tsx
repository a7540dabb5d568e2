import { type PropsWithChildren, useEffect, useMemo, useReducer } from 'react';

import { messageOf } from '../core/errors';
import type { Observable } from '../core/Observable';
import type { Panel } from '../core/panel/schema';
import { isPanel, NOT_ANSWERING, PanelStore, type SaveFailure } from '../core/storage/PanelStore';
import {
  INITIAL_PANEL_LIST,
  panelListReducer,
  type PanelListState,
} from '../reducers/panelListReducer';
import { requiredContext } from './required';
import { useServices } from './ServicesContext';

/** A slower read is reported. If it ends after all, the list still appears. */
export const LOAD_TIMEOUT_MS = 4000;

interface PanelActions {
  load: () => void;
  /** Shows the change at once, and stores it. */
  save: (panel: Panel) => void;
  remove: (id: string) => void;
  /** Waits until every change is stored, and tries failed ones again. Gives false if any fails. */
  flush: () => Promise<boolean>;
  failure: Observable<SaveFailure | null>;
}

const [StateContext, usePanelList] = requiredContext<PanelListState>('Panels');
const [ActionsContext, usePanelActions] = requiredContext<PanelActions>('Panels');

export { usePanelActions, usePanelList };

export function usePanel(id: string): Panel {
  const record = usePanelList().records.find((candidate) => candidate.id === id);
  if (!record || !isPanel(record)) throw new Error('This interface no longer exists.');
  return record;
}

export function PanelsProvider({ children }: PropsWithChildren) {
  const { storage } = useServices();
  const [state, dispatch] = useReducer(panelListReducer, INITIAL_PANEL_LIST);
  const actions = useMemo((): PanelActions => {
    const store = new PanelStore(storage);
    return {
      load: () => {
        const fail = (error: string) => dispatch({ type: 'list/loadFailed', error });
        const timer = setTimeout(() => fail(NOT_ANSWERING), LOAD_TIMEOUT_MS);
        dispatch({ type: 'list/loadStarted' });
        store
          .load()
          .finally(() => clearTimeout(timer))
          .then(
            (records) => dispatch({ type: 'list/loaded', records }),
            (error: unknown) => fail(`Storage said: ${messageOf(error)}`),
          );
      },
      save: (panel) => {
        store.save(panel);
        dispatch({ type: 'list/saved', panel });
      },
      remove: (id) => {
        store.remove(id);
        dispatch({ type: 'list/removed', id });
      },
      flush: () => store.flush(),
      failure: store.failure,
    };
  }, [storage]);
  useEffect(() => actions.load(), [actions]);

  return (
    <ActionsContext value={actions}>
      <StateContext value={state}>{children}</StateContext>
    </ActionsContext>
  );
}
