import { Circle, Polyline } from 'react-native-svg';

import { tints } from '../../../constants/colours';
import type { Size } from '../../../core/panel/geometry';
import { Drawing } from './Drawing';

/** What a screen reader says after a stale value. */
export const STALE_WORDS = ', stale';

const SIZE = 16;
const OVERHANG = 3;

/** A small clock on the corner of a card whose reading is stale. */
export function StaleBadge({ card }: { card: Size }) {
  const { backgroundColor, color } = tints.waiting;
  return (
    <Drawing rect={{ x: card.w - SIZE + OVERHANG, y: -OVERHANG, w: SIZE, h: SIZE }}>
      <Circle
        testID="stale"
        cx={8}
        cy={8}
        r={7}
        fill={backgroundColor}
        stroke={color}
        strokeWidth={1.3}
      />
      <Polyline
        points="8,4.3 8,8.3 10.7,9.8"
        fill="none"
        stroke={color}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Drawing>
  );
}
