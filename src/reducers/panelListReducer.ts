import type { Panel } from '../core/panel/schema';
import type { StoredRecord } from '../core/storage/PanelStore';

export interface PanelListState {
  loading: boolean;
  loadError: string | null;
  records: StoredRecord[];
}

export type PanelListAction =
  | { type: 'list/loaded'; records: StoredRecord[] }
  | { type: 'list/loadFailed'; error: string }
  | { type: 'list/saved'; panel: Panel }
  | { type: 'list/removed'; id: string };

export const INITIAL_PANEL_LIST: PanelListState = { loading: true, loadError: null, records: [] };

export function panelListReducer(state: PanelListState, action: PanelListAction): PanelListState {
  const without = (id: string) => state.records.filter((record) => record.id !== id);
  switch (action.type) {
    case 'list/loaded':
      return { loading: false, loadError: null, records: action.records };
    case 'list/loadFailed':
      return { ...state, loading: false, loadError: action.error };
    case 'list/saved':
      return { ...state, records: [action.panel, ...without(action.panel.id)] };
    case 'list/removed':
      return { ...state, records: without(action.id) };
  }
}
