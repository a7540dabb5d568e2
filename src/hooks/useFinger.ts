import { useEffect, useMemo } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import type { Controls } from '../core/controls/Controls';
import type { Point } from '../core/panel/geometry';

/** A finger that wanders less than this, in dp, has only tapped. */
export const TAP_SLOP = 4;

/** Where a finger came down on a control. */
export interface Finger extends Point {
  /** Tells this finger from the next, which the UI thread may see before JavaScript does. */
  serial: number;
  /** A Pan counts its translation from its first move. This is how far that move went. */
  firstMove: Point;
  dragged: boolean;
}

interface Handlers {
  /** A worklet. It gets where the finger came down, and how far it has gone since, if at all. */
  track?: (origin: Point, travel: Point | null) => void;
  /** No finger is driving the control, and it has these values. */
  settle?: (values: number[]) => void;
  /** Whether a finger that lifts at this point completes its touch. Without it, every lift does. */
  liftCounts?: (point: Point) => boolean;
  /** A finger has lifted at the point where it came down. */
  tap?: (point: Point) => void;
}

/** The JavaScript side of one control's finger. `Controls` decides whether the finger is driving. */
function reportFinger(
  controls: Controls,
  itemId: string,
  finger: SharedValue<Finger | null>,
  { settle, liftCounts, tap }: Handlers,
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
    up: (point: Point, how: 'cancelled' | 'tapped' | 'dragged') => {
      if (how === 'cancelled') controls.cancel();
      else if (liftCounts?.(point) === false) controls.letGo(itemId);
      else controls.end(itemId);
      if (how === 'tapped') tap?.(point);
    },
  };
}

/** One finger on a control. However the touch ends, and even if the control goes away, it lets go. */
export function useFinger(itemId: string, { track, settle, liftCounts, tap }: Handlers = {}) {
  const { controls } = useSession();
  const { display } = useServices();
  /** Null while no finger is driving the control. */
  const finger = useSharedValue<Finger | null>(null);
  const fingerCount = useSharedValue(0);
  const { subscribe, down, up } = useMemo(
    () => reportFinger(controls, itemId, finger, { settle, liftCounts, tap }),
    [controls, itemId, finger, settle, liftCounts, tap],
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
        finger.set({ x, y, serial, firstMove: { x: 0, y: 0 }, dragged: false });
        scheduleOnRN(press, serial);
        track?.({ x, y }, null);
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
        const travel = { x: from.firstMove.x + translationX, y: from.firstMove.y + translationY };
        const far = Math.max(Math.abs(travel.x), Math.abs(travel.y)) >= TAP_SLOP;
        if (far && !from.dragged) finger.set({ ...from, dragged: true });
        track?.(from, travel);
      })
      .onFinalize(({ x, y, state }) => {
        const lifted = finger.get()?.dragged === false ? 'tapped' : 'dragged';
        finger.set(null);
        scheduleOnRN(up, { x, y }, state === State.CANCELLED ? 'cancelled' : lifted);
      });
  }, [down, up, track, finger, fingerCount, display]);

  return { gesture, finger };
}
