import { type PropsWithChildren, use } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { Rect } from '../../../core/panel/geometry';
import { Box } from './Box';

export const DIMMED_OPACITY = 0.45;

interface Props {
  rect: Rect;
  dimmed?: boolean;
}

/** An Svg at `rect`, whose shapes are in reference dp from its own corner. */
export function Drawing({ rect, dimmed, children }: PropsWithChildren<Props>) {
  const scale = use(CanvasScaleContext);
  return (
    <Box rect={rect} style={[styles.drawing, dimmed && styles.dimmed]}>
      <Svg width={rect.w * scale} height={rect.h * scale} viewBox={`0 0 ${rect.w} ${rect.h}`}>
        {children}
      </Svg>
    </Box>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  dimmed: { opacity: DIMMED_OPACITY },
});
