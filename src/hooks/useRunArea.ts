import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '../constants/layout';
import { clamp } from '../core/numbers';
import type { Size } from '../core/panel/geometry';
import { LIMITS } from '../core/panel/limits';
import type { Orientation } from '../core/panel/schema';

const asSide = (length: number) =>
  clamp(Math.floor(length), LIMITS.canvasSide.min, LIMITS.canvasSide.max);

/** Gives the size of Run's canvas on this phone, in either orientation. */
export function useRunArea(): (orientation: Orientation) => Size {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (orientation) => {
    const turned = width > height !== (orientation === 'landscape');
    const [w, h] = turned ? [height, width] : [width - left - right, height];
    return { w: asSide(w), h: asSide(h - top - bottom - HEADER_HEIGHT) };
  };
}
