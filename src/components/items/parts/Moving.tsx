import type { ComponentProps } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  isSharedValue,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { Point } from '../../../core/panel/geometry';

/** A position that a finger or a sensor moves on Run. Elsewhere it is a plain point. */
export type Position = Point | SharedValue<Point>;

interface Props<At extends Position> extends ComponentProps<typeof View> {
  position: At;
  /** A worklet that gives the view's transform at a position. */
  transformAt: (position: Point) => Exclude<ViewStyle['transform'], string | undefined>;
  /** The view swells while this holds a finger. */
  finger?: Pick<SharedValue<Point | null>, 'get'>;
}

function Following({ position, transformAt, finger, style, ...view }: Props<SharedValue<Point>>) {
  const moved = useAnimatedStyle(() => ({
    transform: [...transformAt(position.get()), { scale: finger?.get() ? 1.12 : 1 }],
  }));
  return <Animated.View {...view} style={[style, moved]} />;
}

/** A view that follows a position without rendering. At a plain point it costs no animation. */
export function Moving({ position, transformAt, finger, style, ...view }: Props<Position>) {
  return isSharedValue<Point>(position) ? (
    <Following {...{ ...view, position, transformAt, finger, style }} />
  ) : (
    <View {...view} style={[style, { transform: transformAt(position) }]} />
  );
}
