import { type PropsWithChildren, use } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { Point, Rect } from '../../../core/panel/geometry';
import { usePlacement } from './Box';

interface Props {
  /** Where it is when `position` is zero. */
  rect: Rect;
  /** Right and up, in units of `travel`. */
  position: SharedValue<Point>;
  travel: number;
  /** It swells while this holds a point. */
  finger?: SharedValue<Point | null>;
}

/** A moving part, drawn once within a radius of 50 around the origin and then only transformed. */
export function Thumb({ rect, position, travel, finger, children }: PropsWithChildren<Props>) {
  const distance = travel * use(CanvasScaleContext);
  const moved = useAnimatedStyle(() => {
    const { x, y } = position.get();
    const scale = finger?.get() ? 1.12 : 1;
    return { transform: [{ translateX: x * distance }, { translateY: -y * distance }, { scale }] };
  });
  return (
    <Animated.View testID="thumb" style={[usePlacement(rect), styles.thumb, moved]}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ thumb: { pointerEvents: 'none' } });
