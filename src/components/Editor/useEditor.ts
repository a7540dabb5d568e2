import { useState } from 'react';

import { useEditHistory } from '../../context/EditHistoryContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { canvasOf } from '../../core/panel/geometry';
import { isVertical, type Item } from '../../core/panel/itemSchema';
import { type Layout, turned } from '../../core/panel/layout';
import { LIMITS } from '../../core/panel/limits';
import { coversAny, movedClear, placeCopy } from '../../core/panel/placement';
import type { LinkSettings, Panel } from '../../core/panel/schema';
import { useRunArea } from '../../hooks/useRunArea';
import { newItemFrom } from '../items/registry';
import type { ItemTemplate } from '../items/templates';

const NO_SPACE = 'There was no free space, so this item lies on top of others.';

/** The interface being edited, and every edit. Each one is an undo step, and is saved at once. */
export function useEditor(opened: Panel) {
  const { state, getState, dispatch } = useEditHistory(opened);
  const { past, panel, future } = state;
  /** An open sheet keeps the callbacks that it opened with, so they read the interface from here. */
  const getPanel = () => getState().panel;
  const [selectedId, select] = useState<string | null>(null);
  const { newId } = useServices();
  const runArea = useRunArea();
  const toast = useToast();
  const canvas = canvasOf(panel);
  const otherOrientation = panel.orientation === 'portrait' ? 'landscape' : 'portrait';
  const previous = past.at(-1);
  const beforeTurn = previous?.orientation === otherOrientation ? previous : null;

  /** Whether another item may be added. If not, it tells the user why. */
  const checkRoom = () => {
    const full = getPanel().items.length >= LIMITS.items;
    if (full) toast(`An interface holds at most ${LIMITS.items} items. Delete one to add another.`);
    return !full;
  };
  const bringToFront = (item: Item) => {
    select(item.id);
    dispatch({ type: 'item/putOnTop', item });
  };
  const stored = (item: Item) => getPanel().items.find(({ id }) => id === item.id) ?? item;
  const change = (item: Item) => dispatch({ type: 'item/changed', item });
  const setLayout = ({ orientation, canvasWidth, canvasHeight, items }: Layout) =>
    dispatch({ type: 'layout/changed', layout: { orientation, canvasWidth, canvasHeight, items } });

  /** An item that changed direction may need a new place, and must not end up under another. */
  const saveProperties = (edited: Item) => {
    const others = getPanel().items.filter(({ id }) => id !== edited.id);
    if (isVertical(edited) === isVertical(stored(edited))) return change(edited);
    const placed = movedClear(edited, others, canvas);
    if (placed.w < edited.w || placed.h < edited.h) {
      toast(`The item was made smaller to fit the canvas: ${placed.w} × ${placed.h}.`);
    } else if (coversAny(placed, others)) toast(NO_SPACE);
    bringToFront(placed);
  };

  return {
    panel,
    selectedId,
    otherOrientation,
    justTurned: beforeTurn !== null,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    getPanel,
    select,
    checkRoom,
    bringToFront,
    change,
    setLayout,
    saveProperties,
    add: (template: ItemTemplate) => {
      if (!checkRoom()) return;
      const item = newItemFrom(template, newId(), panel);
      if (coversAny(item, panel.items)) toast(NO_SPACE);
      bringToFront(item);
    },
    /** Saves `edited`, then adds a copy of it. Returns the copy, if there is room for one. */
    duplicate: (edited: Item) => {
      saveProperties(edited);
      if (!checkRoom()) return null;
      const copy = placeCopy({ ...stored(edited), id: newId() }, getPanel().items, canvas);
      bringToFront(copy);
      return stored(copy);
    },
    remove: ({ id }: Item) => dispatch({ type: 'item/removed', id }),
    configure: (settings: LinkSettings) => dispatch({ type: 'settings/changed', settings }),
    undo: () => dispatch({ type: 'history/undone' }),
    redo: () => dispatch({ type: 'history/redone' }),
    turn: () => setLayout(beforeTurn ?? turned(panel, otherOrientation, runArea)),
  };
}

export type EditorModel = ReturnType<typeof useEditor>;
