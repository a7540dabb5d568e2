import { useMemo } from 'react';
import { View } from 'react-native';

import type { Line } from '../../../core/plot/subject';
import { readableOnCard } from '../../common/contrast';

/** A line's colour as it may be used for text on a card. */
export const useInk = (colour: string) => useMemo(() => readableOnCard(colour), [colour]);

/** Hollow while its line is hidden. Its rim keeps a pale one in sight. */
export function Swatch({ line, size }: { line: Line; size: number }) {
  const look = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    borderWidth: size * (line.hidden ? 0.15 : 0.06),
    borderColor: useInk(line.colour),
    backgroundColor: line.hidden ? undefined : line.colour,
  };
  return <View style={look} />;
}
