import type { PropsWithChildren } from 'react';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { Rect } from '../../../core/panel/geometry';
import { Box } from './Box';

interface Props {
  rect: Rect;
  gesture: PanGesture;
}

/** The part of a control that takes a finger. */
export function TouchArea({ rect, gesture, children }: PropsWithChildren<Props>) {
  return (
    <GestureDetector gesture={gesture}>
      <Box rect={rect} collapsable={false} testID="touch-area">
        {children}
      </Box>
    </GestureDetector>
  );
}
