import type { ComponentProps, PropsWithChildren } from 'react';

import { normalize } from '../../../core/numbers';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { useControlState } from '../../../hooks/useControl';
import type { ItemMode } from '../definition';
import { ProblemCover, UNCONFIRMED_HINT, UnconfirmedMark } from './ControlMarks';
import { ItemCard } from './ItemCard';
import { ItemText, type TextSlot } from './ItemText';

interface Props {
  item: ItemOf<'slider' | 'joystick' | 'tilt'>;
  layout: { label: TextSlot; readout: TextSlot };
}

/** The card of a slider, joystick or tilt control: its label and readout, and its children. */
export function ValueCard({
  item,
  mode,
  layout,
  readout,
  children,
  ...card
}: Props & ComponentProps<typeof ItemCard> & { mode: ItemMode; readout: string }) {
  return (
    <ItemCard {...card}>
      {mode === 'run' && <UnconfirmedMark itemId={item.id} />}
      {children}
      <ItemText {...layout.label} text={item.label} color={item.labelColor} />
      <ItemText {...layout.readout} text={readout} dimmed={item.type !== 'slider'} />
      {item.props.format !== null && <ProblemCover item={item} mode={mode} />}
    </ItemCard>
  );
}

interface LiveProps extends Props {
  describe: (values: string[]) => string;
  /** For screen readers, by the action's name. */
  actions: Record<string, { label: string; run: () => void }>;
}

/** A `ValueCard` on Run. Only this renders as the values change, not its children. */
export function LiveValueCard({ describe, actions, ...card }: PropsWithChildren<LiveProps>) {
  const { id, label, type, props } = card.item;
  const { values, unconfirmed } = useControlState(id, (state) => state);
  const readout = values.length > 0 ? describe(values) : '';
  // Phones take only 32-bit whole numbers here, so the range is given in per cent.
  const percent = Math.round(normalize(props, Number(values.at(-1) ?? props.min)) * 100);
  return (
    <ValueCard
      {...card}
      mode="run"
      readout={readout}
      accessible
      accessibilityRole="adjustable"
      accessibilityHint={unconfirmed ? UNCONFIRMED_HINT : undefined}
      aria-label={label || type}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={readout}
      accessibilityActions={Object.entries(actions).map(([name, action]) => ({
        name,
        label: action.label,
      }))}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.run()}
    />
  );
}
