import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import type { Point } from '../core/panel/geometry';

/** How long a screen reader's action holds a control that springs back. */
export const ACTION_HOLD_MS = 400;

interface Handlers {
  begin: () => void;
  /** Also called with no finger down, so it must do nothing the second time. */
  end: () => void;
  /** A worklet. It gets where the finger came down, and how far it has gone since, if at all. */
  track?: (origin: Point, travel: Point | null) => void;
}

/** One finger on a control. However the touch ends, and even if the control goes away, `end` runs. */
export function useFinger({ begin, end, track }: Handlers) {
  const { controls } = useSession();
  const { display } = useServices();
  /** Where the finger came down, or null while there is none. */
  const origin = useSharedValue<Point | null>(null);
  /** A Pan counts its translation from its first move. This is how far that move went. */
  const firstMove = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => {
    const unsubscribe = controls.lifted.subscribe(() => {
      origin.set(null);
      end();
    });
    return () => {
      unsubscribe();
      end();
    };
  }, [controls, origin, end]);

  const gesture = useMemo(() => {
    const press = () => {
      begin();
      display.tick();
    };
    // A Tap expires and onEnd can be skipped. A Pan's onBegin and onFinalize always come as a pair.
    return Gesture.Pan()
      .minDistance(0)
      .shouldCancelWhenOutside(false)
      .onBegin(({ x, y }) => {
        origin.set({ x, y });
        scheduleOnRN(press);
        track?.({ x, y }, null);
      })
      .onStart(({ x, y, translationX, translationY }) => {
        const from = origin.get();
        if (from) firstMove.set({ x: x - from.x - translationX, y: y - from.y - translationY });
      })
      .onUpdate(({ translationX, translationY }) => {
        const from = origin.get();
        const { x, y } = firstMove.get();
        if (from) track?.(from, { x: x + translationX, y: y + translationY });
      })
      .onFinalize(() => {
        origin.set(null);
        scheduleOnRN(end);
      });
  }, [begin, end, track, origin, firstMove, display]);

  return { gesture, origin };
}
