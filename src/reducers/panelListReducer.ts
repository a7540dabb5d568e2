import type { Panel } from '../core/panel/schema';
import type { StoredRecord } from '../core/storage/PanelStore';

export interface PanelListState {
  loading: boolean;
  /** Why the list could not be read, as a sentence for the user. */
  loadError: string | null;
  records: StoredRecord[];
}

export type PanelListAction =
  | { type: 'list/loadStarted' }
  | { type: 'list/loaded'; records: StoredRecord[] }
  | { type: 'list/loadFailed'; error: string }
  | { type: 'list/saved'; panel: Panel }
  | { type: 'list/removed'; id: string };

export const INITIAL_PANEL_LIST: PanelListState = { loading: true, loadError: null, records: [] };

export const isLoaded = ({ loading, loadError }: PanelListState) => !loading && loadError === null;

/** Once the list is loaded, a read that ends late is ignored, because it could undo newer edits. */
export function panelListReducer(state: PanelListState, action: PanelListAction): PanelListState {
  const without = (id: string) => state.records.filter((record) => record.id !== id);
  switch (action.type) {
    case 'list/loadStarted':
      return isLoaded(state) ? state : INITIAL_PANEL_LIST;
    case 'list/loaded':
      return isLoaded(state) ? state : { loading: false, loadError: null, records: action.records };
    case 'list/loadFailed':
      return isLoaded(state) ? state : { ...state, loading: false, loadError: action.error };
    case 'list/saved':
      return { ...state, records: [action.panel, ...without(action.panel.id)] };
    case 'list/removed':
      return { ...state, records: without(action.id) };
  }
}
