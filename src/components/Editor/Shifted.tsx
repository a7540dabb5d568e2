import { type ComponentProps, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { ownLayer } from '../../constants/layout';
import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import type { Point } from '../../core/panel/geometry';

/** A view that follows a drag. Moving it lays out and paints nothing. */
export function Shifted({ x, y, style, ...view }: ComponentProps<typeof View> & Point) {
  const scale = use(CanvasScaleContext);
  const transform = [{ translateX: x * scale }, { translateY: y * scale }];
  return <View {...view} style={[styles.shifted, style, { transform }]} />;
}

const styles = StyleSheet.create({
  shifted: { position: 'absolute', ...ownLayer },
});
