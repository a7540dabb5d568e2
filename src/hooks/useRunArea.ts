import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, STATUS_HEIGHT } from '../constants/layout';
import { clamp } from '../core/numbers';
import type { Size } from '../core/panel/geometry';
import { LIMITS } from '../core/panel/limits';
import type { Orientation } from '../core/panel/schema';

/** A bottom inset this tall is Android's three buttons, and not a gesture bar. */
const BUTTON_BAR = 40;
const STATUS_BAR = 24;

const asSide = (length: number) =>
  clamp(Math.floor(length), LIMITS.canvasSide.min, LIMITS.canvasSide.max);

/** On a wide window, Run's status line stands in the header and takes no height from the canvas. */
export const statusFitsHeader = (window: Size) => window.w > window.h && window.w >= 760;

/** Gives the size of Run's canvas on this phone, in either orientation. */
export function useRunArea(): (orientation: Orientation) => Size {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (orientation) => {
    const [short, long] = [Math.min(width, height), Math.max(width, height)];
    const inHeader = orientation === 'landscape' && statusFitsHeader({ w: long, h: short });
    const bars = HEADER_HEIGHT + (inHeader ? 0 : STATUS_HEIGHT);
    const area = (w: number, h: number) => ({ w: asSide(w), h: asSide(h - bars) });
    if (orientation === (width > height ? 'landscape' : 'portrait')) {
      return area(width - left - right, height - top - bottom);
    }
    // An estimate: a phone's button bar and cutout stay on its short edges when it is turned.
    if (orientation === 'portrait')
      return area(height, width - top - bottom - Math.max(left, right));
    const buttonBar = bottom >= BUTTON_BAR ? bottom : 0;
    return area(height - buttonBar, width - Math.min(top, STATUS_BAR) - bottom + buttonBar);
  };
}
