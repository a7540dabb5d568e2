import { type ComponentProps, type PropsWithChildren, use } from 'react';
import { StyleSheet } from 'react-native';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { Point, Rect } from '../../../core/panel/geometry';
import { usePlacement } from './Box';
import { Moving } from './Moving';

interface Props extends Pick<ComponentProps<typeof Moving>, 'position' | 'finger'> {
  /** Where it is when `position` is zero. */
  rect: Rect;
  /** `position` goes right and up, in units of this distance. */
  travel: number;
}

/** A moving part. Its children are drawn once, and then only transformed. */
export function Thumb({ rect, travel, ...moving }: PropsWithChildren<Props>) {
  const distance = travel * use(CanvasScaleContext);
  const transformAt = ({ x, y }: Point) => {
    'worklet';
    return [{ translateX: x * distance }, { translateY: -y * distance }];
  };
  return (
    <Moving
      {...moving}
      testID="thumb"
      transformAt={transformAt}
      style={[usePlacement(rect), styles.thumb]}
    />
  );
}

const styles = StyleSheet.create({ thumb: { pointerEvents: 'none' } });
