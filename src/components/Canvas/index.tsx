import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import { scaleToFit, type Size } from '../../core/panel/geometry';
import { useSize } from '../../hooks/useSize';

interface Props {
  /** The reference size that the children are laid out in. */
  size: Size;
  maxScale?: number;
}

/** Scales its children in proportion to fill the space that it is given, and centres them. */
export function Canvas({ size, maxScale = Infinity, children }: PropsWithChildren<Props>) {
  const [area, onLayout] = useSize();
  const scale = area && Math.min(maxScale, scaleToFit(size, area));
  return (
    <View style={styles.area} onLayout={onLayout}>
      {scale !== null && (
        <View
          testID="canvas"
          style={[styles.canvas, { width: size.w * scale, height: size.h * scale }]}
        >
          <CanvasScaleContext value={scale}>{children}</CanvasScaleContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute' },
});
