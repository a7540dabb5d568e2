import { useState } from 'react';

import { usePanelActions } from '../../../context/PanelsContext';
import { useSession } from '../../../context/SessionContext';
import { staysPut } from '../../../core/controls/Control';
import { nextValue, typedValue } from '../../../core/controls/sliderValues';
import type { ItemOf } from '../../../core/panel/itemSchema';
import type { Panel } from '../../../core/panel/schema';
import { useConnected } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControl';

/** What the strip shows beside the slider's value. It is void once that value has changed. */
interface Entry {
  value: string;
  /** What the user has typed and not sent yet. */
  typed?: string;
  problem?: string;
  /** What the last action did. */
  note?: string;
}

/** The exact-value strip's field and actions. */
export function useExactValue(panel: Panel, slider: ItemOf<'slider'>) {
  const { id, props } = slider;
  const { controls } = useSession();
  const { save } = usePanelActions();
  const connected = useConnected();
  const current = useControlState(id, ({ values }) => values[0] ?? '');
  /** The value as it is now, which an action may have changed since this render. */
  const latest = () => controls.states.of(id).get().values[0] ?? '';
  const [entry, setEntry] = useState<Entry>({ value: current });
  if (entry.value !== current) setEntry({ value: current });
  const { typed, problem, note } = entry;
  const text = typed ?? current;

  /** Runs `action` with the field's value, or shows why the field has none. */
  const withValue = (action: (value: string, rounded: boolean) => string | false) => () => {
    const result = typedValue(props, text);
    if (result.value === undefined) return setEntry({ ...entry, problem: result.problem });
    const done = action(result.value, result.rounded);
    setEntry({ value: latest(), note: done || undefined });
  };

  return {
    text,
    problem,
    note,
    typing: typed !== undefined,
    atStart: typed === undefined && Number(current) === props.value,
    type: (next: string) => setEntry({ value: current, typed: next }),
    step(direction: 1 | -1) {
      const from = (typed !== undefined && typedValue(props, typed).value) || latest();
      controls.set(id, [nextValue(props, Number(from), direction)]);
      setEntry({ value: latest() });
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
