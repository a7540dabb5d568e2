import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colours } from '../../../../constants/colours';
import { typography } from '../../../../constants/typography';
import { LINE_HEIGHT, textWidth } from '../../../../core/panel/fitText';

const ANCHORS = { left: 0, center: 0.5, right: 1 } as const;

interface Props {
  text: string;
  size: number;
  /** Where the side named by `align` goes. */
  x: number;
  /** Where the text's middle goes. */
  y: number;
  align: keyof typeof ANCHORS;
  color?: string;
}

export const AxisText = memo(function AxisText(props: Props) {
  const { text, size, x, y, align, color = colours.muted } = props;
  const width = textWidth(text, size) + size;
  const lineHeight = size * LINE_HEIGHT;
  const place = { left: x - width * ANCHORS[align], top: y - lineHeight / 2, width };
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, place, { fontSize: size, lineHeight, textAlign: align, color }]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { ...typography.figures, position: 'absolute', userSelect: 'none' },
});
