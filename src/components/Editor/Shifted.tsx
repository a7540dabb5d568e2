import { type ComponentProps, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import type { Point } from '../../core/panel/geometry';

/** A view that follows a drag. It is a layer of its own, so moving it lays out and paints nothing. */
export function Shifted({ x, y, style, ...view }: ComponentProps<typeof View> & Point) {
  const scale = use(CanvasScaleContext);
  const transform = [{ translateX: x * scale }, { translateY: y * scale }];
  return <View {...view} style={[styles.shifted, style, { transform }]} />;
}

const styles = StyleSheet.create({
  shifted: { position: 'absolute', backfaceVisibility: 'hidden' },
});
