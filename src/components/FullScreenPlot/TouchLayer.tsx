import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

import { clamp } from '../../core/numbers';
import { type GestureTarget, PlotGestures } from '../../core/plot/PlotGestures';
import { placeOf, timeAt } from '../../core/plot/timeView';
import { adjustable } from './adjustable';

const STEP = 0.02;

interface Props extends GestureTarget {
  labelOf: (time: number) => string;
}

/** Takes the touches on the lines: one finger is the cursor, and two pinch and pan. */
export function TouchLayer({ labelOf, ...target }: Props) {
  const [gestures] = useState(() => new PlotGestures(target));
  useLayoutEffect(() => gestures.setTarget(target));
  const gesture = useMemo(() => {
    const move = ({ changedTouches }: GestureTouchEvent) => gestures.move(changedTouches);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(move)
      .onTouchesMove(move)
      .onTouchesUp(({ changedTouches }) => gestures.lift(changedTouches))
      .onFinalize(() => gestures.liftAll());
  }, [gestures]);

  const { times, cursorTime, setCursorTime } = target;
  // A screen reader steps from here and not from the cursor, which would snap back to its sample.
  const [stepped, setStepped] = useState(1);
  const step = (way: number) => {
    const place = clamp(stepped + way * STEP, 0, 1);
    setStepped(place);
    setCursorTime(timeAt(times(), place));
  };
  const time = cursorTime ?? times().to;
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustable('Cursor', clamp(placeOf(times(), time), 0, 1), labelOf(time), step)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
