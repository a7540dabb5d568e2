import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Rect } from '../../../core/panel/geometry';
import { Box } from './Box';

export const DIMMED_OPACITY = 0.45;

interface Props {
  rect: Rect;
  dimmed?: boolean;
}

/** An Svg at `rect`, whose shapes are in reference dp from its own corner. */
export function Drawing({ rect, dimmed, children }: PropsWithChildren<Props>) {
  return (
    <Box rect={rect} style={[styles.drawing, dimmed && styles.dimmed]}>
      {/* On a phone, Svg cuts the fraction off a size in dp, and would then shrink its shapes. */}
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${rect.w} ${rect.h}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </Box>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  dimmed: { opacity: DIMMED_OPACITY },
});
