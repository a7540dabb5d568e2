import { type PropsWithChildren, useLayoutEffect, useState } from 'react';

import { Observable } from '../core/Observable';
import type { Panel } from '../core/panel/schema';
import { useObservable } from '../hooks/useObservable';
import {
  type EditorAction,
  editorReducer,
  type EditorState,
  startEditing,
} from '../reducers/editorReducer';
import { usePanelActions } from './PanelsContext';
import { requiredContext } from './required';

/** The undo history of the interface that is open. It is null while none is. */
const [HistoryContext, useHistory] = requiredContext<Observable<EditorState | null>>('EditHistory');

export function EditHistoryProvider({ children }: PropsWithChildren) {
  const [history] = useState(() => new Observable<EditorState | null>(null));
  return <HistoryContext value={history}>{children}</HistoryContext>;
}

/** Makes an undo step of each edit that is saved outside the Editor, until the interface is closed. */
export function useRecordEdits(panel: Panel): void {
  const history = useHistory();
  // A passive effect could run after a later edit, and would then record an outdated interface.
  useLayoutEffect(() => {
    const state = history.get();
    if (state?.panel.id !== panel.id) history.set(startEditing(panel));
    else if (state.panel !== panel)
      history.set(editorReducer(state, { type: 'panel/savedElsewhere', panel }));
  }, [history, panel]);
  useLayoutEffect(() => () => history.set(null), [history]);
}

/** The history of `panel`, with a `dispatch` that saves each edit. */
export function useEditHistory(panel: Panel) {
  const history = useHistory();
  const { save } = usePanelActions();
  const getState = () => history.get() ?? startEditing(panel);

  const dispatch = (action: EditorAction) => {
    const before = getState();
    const after = editorReducer(before, action);
    if (after === before) return;
    const edited = { ...after.panel, updatedAt: new Date().toISOString() };
    history.set({ ...after, panel: edited });
    save(edited);
  };
  return { state: useObservable(history) ?? getState(), getState, dispatch };
}
