import { useCallback } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useSession } from '../context/SessionContext';
import type { Point } from '../core/panel/geometry';

/** How a thumb glides to where it belongs once the finger is off. */
const GLIDE = { duration: 110 };

/** The position of a slider's or joystick's thumb. `positionOf` gives it for the control's values. */
export function useThumb(itemId: string, positionOf: (values: number[]) => Point) {
  const { values } = useSession().controls.states.of(itemId).get();
  const start = positionOf(values.map(Number));
  const position = useSharedValue(start);
  /** Where the thumb is, or is gliding to. */
  const target = useSharedValue(start);
  const settle = useCallback(
    (to: number[]) => {
      target.set(positionOf(to));
      position.set(withTiming({ ...positionOf(to) }, GLIDE));
    },
    [position, target, positionOf],
  );
  return { position, target, settle };
}
