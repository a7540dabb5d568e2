import type { Size } from '../core/panel/geometry';
import type { Item } from '../core/panel/itemSchema';
import type { LinkSettings, Orientation, Panel } from '../core/panel/schema';
import { withOnTop } from '../core/panel/stacking';

const UNDO_STEPS = 20;

export interface EditorState {
  past: Panel[];
  panel: Panel;
  future: Panel[];
}

type Edit =
  | { type: 'item/putOnTop'; item: Item }
  | { type: 'item/changed'; item: Item }
  | { type: 'item/removed'; id: string }
  | { type: 'settings/changed'; settings: LinkSettings }
  | { type: 'canvas/turned'; orientation: Orientation; canvas: Size; items: Item[] };

export type EditorAction = Edit | { type: 'history/undone' } | { type: 'history/redone' };

export const startEditing = (panel: Panel): EditorState => ({ past: [], panel, future: [] });

function changesOf({ items }: Panel, edit: Edit): Partial<Panel> {
  switch (edit.type) {
    case 'item/putOnTop':
      return { items: withOnTop(items, edit.item) };
    case 'item/changed':
      return { items: items.map((item) => (item.id === edit.item.id ? edit.item : item)) };
    case 'item/removed':
      return { items: items.filter(({ id }) => id !== edit.id) };
    case 'settings/changed':
      return edit.settings;
    case 'canvas/turned':
      return {
        orientation: edit.orientation,
        canvasWidth: edit.canvas.w,
        canvasHeight: edit.canvas.h,
        items: edit.items,
      };
  }
}

export function editorReducer(state: EditorState, action: EditorAction): EditorState {
  const { past, panel, future } = state;
  if (action.type === 'history/undone') {
    const previous = past.at(-1);
    return previous
      ? { past: past.slice(0, -1), panel: previous, future: [panel, ...future] }
      : state;
  }
  if (action.type === 'history/redone') {
    const [next, ...later] = future;
    return next ? { past: [...past, panel], panel: next, future: later } : state;
  }
  const edited = { ...panel, ...changesOf(panel, action) };
  if (JSON.stringify(edited) === JSON.stringify(panel)) return state;
  return { past: [...past, panel].slice(-UNDO_STEPS), panel: edited, future: [] };
}
