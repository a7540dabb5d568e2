import { use } from 'react';
import { PixelRatio, StyleSheet, Text } from 'react-native';

import { colours } from '../../../constants/colours';
import { typography } from '../../../constants/typography';
import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { fitText, LINE_HEIGHT } from '../../../core/panel/fitText';
import type { Rect } from '../../../core/panel/geometry';
import { Box } from './Box';

export interface TextSlot {
  rect: Rect;
  size: number;
  align: 'left' | 'center' | 'right';
}

interface Props extends TextSlot {
  text: string;
  color?: string;
  /** Shows it grey and light, as for a stale reading or a side note. */
  dimmed?: boolean;
}

/** Text in the middle of `rect`'s height, at its size or as near as fits. */
export function ItemText({ rect, size, align, text, color = colours.text, dimmed }: Props) {
  const scale = use(CanvasScaleContext);
  if (text === '' || rect.w <= 0) return null;
  const fit = fitText(text, size, rect);
  // Android would round the size up to whole pixels, and the text might then not fit.
  const fontSize = Math.max(1, Math.floor(fit.size * scale * PixelRatio.get())) / PixelRatio.get();
  const look = { color, fontSize, lineHeight: fontSize * LINE_HEIGHT, textAlign: align };
  return (
    <Box rect={rect} style={styles.box}>
      <Text
        allowFontScaling={false}
        numberOfLines={fit.maxLines}
        style={[styles.text, look, dimmed && styles.dimmed]}
      >
        {text}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', pointerEvents: 'none' },
  text: { ...typography.figures, fontWeight: '600', userSelect: 'none' },
  dimmed: { color: colours.muted, fontWeight: '400' },
});
