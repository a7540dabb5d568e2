import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

import { clamp } from '../../core/numbers';
import { Fingers, type FingerTarget } from '../../core/plot/Fingers';
import { ageLabel } from '../../core/plot/ticks';
import { ageAt, placeOf } from '../../core/plot/timeView';
import { adjustable } from './adjustable';

const STEP = 0.02;

/** Takes the touches on the lines: one finger is the cursor, and two pinch and pan. */
export function TouchLayer(target: FingerTarget) {
  const [fingers] = useState(() => new Fingers(target));
  useLayoutEffect(() => fingers.aimAt(target));
  const gesture = useMemo(() => {
    const move = ({ changedTouches }: GestureTouchEvent) => fingers.move(changedTouches);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(move)
      .onTouchesMove(move)
      .onTouchesUp(({ changedTouches }) => fingers.lift(changedTouches))
      .onFinalize(() => fingers.liftAll());
  }, [fingers]);

  const { view, cursorAge, setCursor } = target;
  const place = cursorAge === null ? 1 : placeOf(view, cursorAge);
  const step = (way: number) => setCursor(ageAt(view, clamp(place + way * STEP, 0, 1)));
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustable('Cursor', place, ageLabel(ageAt(view, place)), step)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
