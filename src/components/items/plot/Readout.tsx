import { useState } from 'react';

import type { Label } from '../../../core/expression';
import { fitText } from '../../../core/panel/fitText';
import type { Line } from '../../../core/plot/subject';
import { usePart } from '../../../hooks/useFeed';
import type { Latest } from '../../../hooks/plot/useLatest';
import { ItemText, type TextSlot } from '../parts/ItemText';
import { useInk } from './Swatch';

/** Text that had to shrink stays small until this much more would fit, so that it doesn't pulse. */
const GROWS_AT = 1.5;

interface Props extends Omit<TextSlot, 'align'> {
  line: Line;
  latest: Latest;
  label: Label;
  offline: boolean;
}

/** A line's latest value, in its colour. */
export function Readout({ line, latest, label, offline, rect, size }: Props) {
  const { value, failed } = usePart(latest, (readings) => readings.get(line.id)!);
  const text = label(value);
  const fitted = fitText(text, size, rect).size;
  const [held, hold] = useState({ rect, size: fitted });
  if (held.rect !== rect || fitted < held.size || fitted > held.size * GROWS_AT) {
    hold({ rect, size: fitted });
  }
  return (
    <ItemText
      rect={rect}
      size={held.size}
      align="left"
      text={text}
      color={useInk(line.colour)}
      dimmed={offline || failed || value === null}
    />
  );
}
