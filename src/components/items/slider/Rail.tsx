import { use } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { normalize } from '../../../core/numbers';
import type { Point, Rect } from '../../../core/panel/geometry';
import type { PropsOf } from '../../../core/panel/itemSchema';
import { trackUnder } from '../../common/contrast';
import { Box } from '../parts/Box';
import { centred } from '../parts/layout';

interface Props {
  props: PropsOf<'slider'>;
  within: Rect;
  /** How far the thumb goes from min to max. */
  travel: number;
  thickness: number;
  position: SharedValue<Point>;
}

/** A slider's track, filled up to the thumb: from zero if that is inside the range, or else from min. */
export function Rail({ props, within, travel, thickness, position }: Props) {
  const { vertical, min, max } = props;
  const scale = use(CanvasScaleContext);
  // Its round ends lie under the thumb when that is at min or max.
  const length = travel + 2 * thickness;
  const from = min < 0 && max > 0 ? thickness + normalize(props, 0) * travel : 0;
  const filled = useAnimatedStyle(() => {
    const to = thickness + position.get()[vertical ? 'y' : 'x'] * travel;
    const shift = ((from + to - length) / 2) * scale;
    // Android can't apply a scale of zero.
    const share = Math.max(1, Math.abs(to - from)) / length;
    return {
      transform: vertical
        ? [{ translateY: -shift }, { scaleY: share }]
        : [{ translateX: shift }, { scaleX: share }],
    };
  });
  return (
    <Box
      rect={centred(within, vertical ? { w: thickness, h: length } : { w: length, h: thickness })}
      style={[styles.rail, trackUnder(props.trackColor)]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: props.trackColor }, filled]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  rail: { overflow: 'hidden', borderRadius: 999 },
  fill: { flex: 1 },
});
