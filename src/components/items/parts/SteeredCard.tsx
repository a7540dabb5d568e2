import type { PropsWithChildren } from 'react';

import { clamp } from '../../../core/numbers';
import type { Observable } from '../../../core/Observable';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { useObservable } from '../../../hooks/useObservable';
import type { ItemMode } from '../definition';
import { ItemCard } from './ItemCard';
import { ItemText, type TextSlot } from './ItemText';

interface Props {
  item: ItemOf<'slider' | 'joystick'>;
  mode: ItemMode;
  layout: { label: TextSlot; readout: TextSlot };
  shown: Observable<string[]>;
  describe: (values: string[]) => string;
  /** For screen readers, by the action's name. */
  actions: Record<string, { label: string; run: () => void }>;
}

/** A slider's or joystick's card. Only this renders as the values change, not its children. */
export function SteeredCard({
  item,
  mode,
  layout,
  shown,
  describe,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const values = useObservable(shown);
  const text = describe(values);
  const { min, max } = item.props;
  // Phones take only 32-bit whole numbers here, so the range is given in per cent.
  const percent = Math.round(((Number(values.at(-1)) - min) / (max - min)) * 100);
  return (
    <ItemCard
      accessible={mode === 'run'}
      accessibilityRole="adjustable"
      aria-label={item.label || item.type}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clamp(percent, 0, 100)}
      aria-valuetext={text}
      accessibilityActions={Object.entries(actions).map(([name, { label }]) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        mode === 'run' && actions[nativeEvent.actionName]?.run()
      }
    >
      <ItemText {...layout.label} text={item.label} color={item.labelColor} />
      <ItemText {...layout.readout} text={text} dimmed={item.type === 'joystick'} />
      {children}
    </ItemCard>
  );
}
