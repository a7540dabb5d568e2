import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { usePanelActions } from '../../context/PanelsContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { canvasOf } from '../../core/panel/geometry';
import type { Item, ItemType } from '../../core/panel/itemSchema';
import { LIMITS } from '../../core/panel/limits';
import { findPlace, refit } from '../../core/panel/placement';
import type { LinkSettings, Panel } from '../../core/panel/schema';
import { useRunArea } from '../../hooks/useRunArea';
import { editorReducer, startEditing } from '../../reducers/editorReducer';
import { minSizeOf, newItem } from '../items/registry';

/** The interface being edited, and every edit. Each one is an undo step, and is saved at once. */
export function useEditor(opened: Panel) {
  const [{ past, panel, future }, dispatch] = useReducer(editorReducer, opened, startEditing);
  const [selectedId, select] = useState<string | null>(null);
  const { save } = usePanelActions();
  const { newId } = useServices();
  const runArea = useRunArea();
  const toast = useToast();
  const canvas = canvasOf(panel);

  const touched = past.length + future.length > 0;
  // The link can come up while the Editor is open, so the last device is no part of its history.
  const store = useEffectEvent((edited: Panel) =>
    save({
      ...edited,
      lastDeviceAddress: opened.lastDeviceAddress,
      updatedAt: new Date().toISOString(),
    }),
  );
  useEffect(() => {
    if (touched) store(panel);
  }, [panel, touched]);

  /** Says so if there is none. */
  const checkRoom = () => {
    const full = panel.items.length >= LIMITS.items;
    if (full) toast(`An interface holds at most ${LIMITS.items} items. Delete one to add another.`);
    return !full;
  };
  const bringToFront = (item: Item) => {
    dispatch({ type: 'item/putOnTop', item });
    select(item.id);
  };
  const place = (item: Item) => {
    if (checkRoom())
      bringToFront({ ...item, ...findPlace(item, minSizeOf(item), panel.items, canvas) });
  };
  const otherOrientation = panel.orientation === 'portrait' ? 'landscape' : 'portrait';

  return {
    panel,
    selectedId,
    otherOrientation,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    select,
    checkRoom,
    bringToFront,
    add: (type: ItemType) => place(newItem(type, newId(), panel)),
    duplicate: (item: Item) => place({ ...item, id: newId() }),
    change: (item: Item) => dispatch({ type: 'item/changed', item }),
    remove: ({ id }: Item) => dispatch({ type: 'item/removed', id }),
    configure: (settings: LinkSettings) => dispatch({ type: 'settings/changed', settings }),
    undo: () => dispatch({ type: 'history/undone' }),
    redo: () => dispatch({ type: 'history/redone' }),
    turn: () => {
      const turned = runArea(otherOrientation);
      const items = refit(panel.items, canvas, turned, minSizeOf);
      dispatch({ type: 'canvas/turned', orientation: otherOrientation, canvas: turned, items });
    },
  };
}

export type EditorModel = ReturnType<typeof useEditor>;
