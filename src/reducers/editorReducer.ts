import type { Item } from '../core/panel/itemSchema';
import type { Layout } from '../core/panel/layout';
import type { LinkSettings, Panel } from '../core/panel/schema';
import { withOnTop } from '../core/panel/stacking';
import { withChanges } from '../core/withChanges';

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
  | { type: 'layout/changed'; layout: Layout };

export type EditorAction =
  | Edit
  | { type: 'history/undone' }
  | { type: 'history/redone' }
  /** Another screen, such as Run, has changed the interface. */
  | { type: 'panel/savedElsewhere'; panel: Panel };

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
    case 'layout/changed':
      return edit.layout;
  }
}

const equal = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const withStep = ({ past, panel }: EditorState, edited: Panel): EditorState => ({
  past: [...past, panel].slice(-UNDO_STEPS),
  panel: edited,
  future: [],
});

/**
 * A change to the items becomes an undo step. Any other change, such as the last device or the
 * heartbeat that a shared sketch needs, can't be seen on the canvas, so Undo must leave it in place.
 */
function adopt(state: EditorState, saved: Panel): EditorState {
  const { past, panel, future } = state;
  if (!equal(saved.items, panel.items)) return withStep(state, saved);
  const update = (step: Panel) => ({ ...withChanges(step, panel, saved), items: step.items });
  return { past: past.map(update), panel: saved, future: future.map(update) };
}

export function editorReducer(state: EditorState, action: EditorAction): EditorState {
  const { past, panel, future } = state;
  switch (action.type) {
    case 'history/undone': {
      const previous = past.at(-1);
      return previous
        ? { past: past.slice(0, -1), panel: previous, future: [panel, ...future] }
        : state;
    }
    case 'history/redone': {
      const [next, ...later] = future;
      return next ? { past: [...past, panel], panel: next, future: later } : state;
    }
    case 'panel/savedElsewhere':
      return adopt(state, action.panel);
    default: {
      const edited = { ...panel, ...changesOf(panel, action) };
      return equal(edited, panel) ? state : withStep(state, edited);
    }
  }
}
