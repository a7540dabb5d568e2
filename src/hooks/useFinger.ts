import { useEffect, useMemo } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import type { Controls } from '../core/controls/Controls';
import type { Point } from '../core/panel/geometry';

/** Where a finger came down on a control. */
export interface Finger extends Point {
  /** Tells this finger from the next, which the UI thread may see before JavaScript does. */
  serial: number;
  /** A Pan counts its translation from its first move. This is how far that move went. */
  firstMove: Point;
}

interface Handlers {
  /** A worklet. It gets where the finger came down, and how far it has gone since, if at all. */
  track?: (origin: Point, travel: Point | null) => void;
  /** No finger is driving the control, and it has these values. */
  settle?: (values: number[]) => void;
  /** The finger has lifted at this point. Returning false abandons the touch, and doesn't complete it. */
  lift?: (point: Point) => boolean;
}

/** The JavaScript side of one control's finger. `Controls` decides whether the finger is driving. */
function reportFinger(
  controls: Controls,
  itemId: string,
  finger: SharedValue<Finger | null>,
  { settle, lift }: Handlers,
) {
  const state = controls.states.of(itemId);
  let reported = 0;
  const showState = () => {
    const { touched, values } = state.get();
    if (touched || (finger.get()?.serial ?? reported) !== reported) return;
    finger.set(null);
    if (values.length > 0) settle?.(values.map(Number));
  };
  return {
    subscribe: () => state.subscribe(showState),
    down: (serial: number) => {
      reported = serial;
      controls.begin(itemId);
      showState();
    },
    downAgain: () => controls.pressAgain(itemId),
    up: (point: Point, cancelled: boolean) => {
      if (cancelled) controls.cancel();
      else if (lift?.(point) === false) controls.letGo(itemId);
      else controls.end(itemId);
    },
  };
}

/** One finger on a control. However the touch ends, and even if the control goes away, it lets go. */
export function useFinger(itemId: string, { track, settle, lift }: Handlers = {}) {
  const { controls } = useSession();
  const { display } = useServices();
  /** Null while no finger is driving the control. */
  const finger = useSharedValue<Finger | null>(null);
  const fingerCount = useSharedValue(0);
  const { subscribe, down, downAgain, up } = useMemo(
    () => reportFinger(controls, itemId, finger, { settle, lift }),
    [controls, itemId, finger, settle, lift],
  );

  useEffect(subscribe, [subscribe]);
  useEffect(() => () => controls.letGo(itemId), [controls, itemId]);

  const gesture = useMemo(() => {
    const press = (serial: number) => {
      down(serial);
      display.tick();
    };
    // A Tap expires and onEnd can be skipped. A Pan's onBegin and onFinalize always come as a pair.
    return Gesture.Pan()
      .minDistance(0)
      .shouldCancelWhenOutside(false)
      .onBegin(({ x, y }) => {
        const serial = fingerCount.get() + 1;
        fingerCount.set(serial);
        finger.set({ x, y, serial, firstMove: { x: 0, y: 0 } });
        scheduleOnRN(press, serial);
        track?.({ x, y }, null);
      })
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) scheduleOnRN(downAgain);
      })
      .onStart(({ x, y, translationX, translationY }) => {
        const from = finger.get();
        if (!from) return;
        const firstMove = { x: x - from.x - translationX, y: y - from.y - translationY };
        finger.set({ ...from, firstMove });
      })
      .onUpdate(({ translationX, translationY }) => {
        const from = finger.get();
        if (!from) return;
        track?.(from, { x: from.firstMove.x + translationX, y: from.firstMove.y + translationY });
      })
      .onFinalize(({ x, y, state }) => {
        finger.set(null);
        scheduleOnRN(up, { x, y }, state === State.CANCELLED);
      });
  }, [down, downAgain, up, track, finger, fingerCount, display]);

  return { gesture, finger };
}
