import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { Size } from '../../core/panel/geometry';
import { Icon } from '../common/Icon';

/** A screen that ignores the orientation lock leaves a margin beside the canvas. This goes in it. */
export function TurnHint({ canvas }: { canvas: Size }) {
  const { width, height } = useWindowDimensions();
  const mismatch = canvas.w / canvas.h / (width / height);
  if (mismatch > 0.4 && mismatch < 2.5) return null;
  return (
    <View style={[styles.hint, mismatch > 1 ? styles.below : styles.beside]}>
      <Icon name="screen-rotation" size={32} color={colours.faint} />
      <Text style={styles.text}>Turn the screen for a larger view</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  below: { top: '72%' },
  beside: { left: '70%' },
  text: { ...typography.hint, textAlign: 'center' },
});
