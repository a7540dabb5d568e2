import { useState } from 'react';

import { usePanelActions } from '../../../context/PanelsContext';
import { useSession } from '../../../context/SessionContext';
import { staysPut } from '../../../core/controls/Control';
import { nextValue, typedValue } from '../../../core/controls/sliderValues';
import type { ItemOf } from '../../../core/panel/itemSchema';
import type { Panel } from '../../../core/panel/schema';
import { useConnected } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControl';

interface Entry {
  /** What the user has typed and not sent yet. */
  typed?: string;
  problem?: string;
  /** What the last action did, and the slider's value for as long as that is worth saying. */
  done?: { note: string; value: string };
}

/** The exact-value strip's field and actions. */
export function useExactValue(panel: Panel, slider: ItemOf<'slider'>) {
  const { id, props } = slider;
  const { controls } = useSession();
  const { save } = usePanelActions();
  const connected = useConnected();
  const current = useControlState(id, ({ values }) => values[0] ?? '');
  const [{ typed, problem, done }, setEntry] = useState<Entry>({});
  const text = typed ?? current;

  /** Runs `action` with the field's value, or shows why the field has none. */
  const withValue = (action: (value: string, rounded: boolean) => string | false) => () => {
    const result = typedValue(props, text);
    if (result.value === undefined) return setEntry({ typed: text, problem: result.problem });
    const note = action(result.value, result.rounded);
    setEntry(note ? { done: { note, value: result.value } } : {});
  };

  return {
    text,
    problem,
    note: done?.value === current ? done.note : undefined,
    typing: typed !== undefined,
    atStart: typed === undefined && Number(current) === props.value,
    type: (next: string) => setEntry({ typed: next }),
    step(direction: 1 | -1) {
      // Two quick taps can come before a render, so the value is read afresh.
      const [from] = controls.states.of(id).get().values;
      controls.set(id, [nextValue(props, Number(from), direction)]);
      setEntry({});
    },
    send: withValue((value, rounded) => {
      controls.set(id, [value]);
      return rounded && `${text} was rounded to the nearest step.`;
    }),
    makeStartValue: withValue((value) => {
      if (typed !== undefined) controls.set(id, [value]);
      const edited = { ...slider, props: { ...props, value: Number(value) } };
      const items = panel.items.map((item) => (item.id === id ? edited : item));
      save({ ...panel, items, updatedAt: new Date().toISOString() });
      return `${value} is now the start value.`;
    }),
    sendAll: withValue((value) => {
      const others = [...controls.protocol.controls.values()].filter(
        (control) => staysPut(control) && control.itemId !== id,
      );
      controls.set(id, [value]);
      controls.sendShownValues(others.map(({ itemId }) => itemId));
      return connected && 'All values were sent.';
    }),
  };
}
