import type { PropsWithChildren } from 'react';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { Rect } from '../../../core/panel/geometry';
import type { ItemMode } from '../definition';
import { Box } from './Box';

interface Props {
  rect: Rect;
  mode: ItemMode;
  gesture: PanGesture;
}

/** The part of a control that takes a finger, on Run and nowhere else. */
export function TouchArea({ rect, mode, gesture, children }: PropsWithChildren<Props>) {
  const area = (
    <Box rect={rect} collapsable={false} testID="touch-area">
      {children}
    </Box>
  );
  return mode === 'run' ? <GestureDetector gesture={gesture}>{area}</GestureDetector> : area;
}
