import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '../../context/SessionContext';
import { Emitter } from '../../core/Emitter';
import type { ItemOf } from '../../core/panel/itemSchema';
import { type Subject, subjectOf } from '../../core/plot/subject';
import type { Readings } from '../../core/readings/Readings';

interface Choices {
  snapshot: Readings | null;
  hidden: readonly string[];
}

const UNTOUCHED: Choices = { snapshot: null, hidden: [] };

// By item id, and outside the tree, because a card and its full-screen view are on different screens.
const choices = new Map<string, Choices>();
const changes = new Emitter();

const choicesOf = (itemId: string) => choices.get(itemId) ?? UNTOUCHED;

function choose(itemId: string, change: Partial<Choices>): void {
  choices.set(itemId, { ...choicesOf(itemId), ...change });
  changes.emit();
}

export function endInspection(itemId: string): void {
  if (choices.delete(itemId)) changes.emit();
}

export interface Inspection extends Subject {
  paused: boolean;
  togglePause: () => void;
  toggleLine: (id: string) => void;
  /** Forgets the lines' past, and goes back to showing them live. */
  clear: () => void;
}

/** A plot as its user has set it for now: live or paused, and with which lines hidden. */
export function useInspection({ id: itemId, props }: ItemOf<'plot'>): Inspection {
  const { readings } = useSession();
  const { snapshot, hidden } = useSyncExternalStore(changes.subscribe, () => choicesOf(itemId));
  return useMemo(
    () => ({
      ...subjectOf(props, snapshot ?? readings, hidden),
      paused: snapshot !== null,
      togglePause: () =>
        choose(itemId, {
          snapshot: snapshot ? null : readings.snapshot(props.listenIds, performance.now()),
        }),
      toggleLine: (id) =>
        choose(itemId, {
          hidden: hidden.includes(id) ? hidden.filter((other) => other !== id) : [...hidden, id],
        }),
      clear: () => {
        readings.clear(props.listenIds);
        choose(itemId, { snapshot: null });
      },
    }),
    [itemId, props, readings, snapshot, hidden],
  );
}
