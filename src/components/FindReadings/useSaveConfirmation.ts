import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { usePanelActions } from '../../context/PanelsContext';
import { useToast } from '../../context/ToastContext';
import type { Confirmation } from '../../core/findReadings/confirmReadings';
import { LIMITS } from '../../core/panel/limits';
import type { Panel } from '../../core/panel/schema';

const readingsText = (count: number) => `${count} ${count === 1 ? 'reading' : 'readings'}`;

function messageOf({ panel, counts: { fed, plotted, noRoom } }: Confirmation): string {
  if (noRoom === 0) return `Added ${readingsText(fed + plotted)}`;
  const remedy =
    panel.items.length < LIMITS.items
      ? 'Make room'
      : `An interface holds at most ${LIMITS.items} items. Delete one`;
  return `There is no room to plot ${readingsText(noRoom)}. ${remedy} in the Editor, then use Find readings again.`;
}

/** Gives the function that saves what Find readings confirmed, and offers to undo it. */
export function useSaveConfirmation(panel: Panel) {
  const { save } = usePanelActions();
  const toast = useToast();
  const latest = useRef(panel);
  const hideToast = useRef<() => void>(undefined);
  useEffect(() => {
    latest.current = panel;
  }, [panel]);
  // Once Run is left, the items may be edited, and this Undo would discard those edits.
  useFocusEffect(useCallback(() => () => hideToast.current?.(), []));

  return useCallback(
    (confirmation: Confirmation) => {
      const before = latest.current;
      const saveFrom = ({ items, linePatterns, lineEnd }: Panel) =>
        save({
          ...latest.current,
          items,
          linePatterns,
          lineEnd,
          updatedAt: new Date().toISOString(),
        });
      saveFrom(confirmation.panel);
      hideToast.current = toast(messageOf(confirmation), {
        label: 'Undo',
        run: () => saveFrom(before),
      });
    },
    [save, toast],
  );
}
