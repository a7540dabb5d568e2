import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import { scaleToFit, type Size } from '../../core/panel/geometry';
import { useSize } from '../../hooks/useSize';

interface Props {
  /** The reference size that the children are laid out in. */
  size: Size;
  maxScale?: number;
  /** The space that it expects to get. With it, the children needn't wait to be measured. */
  expectedArea?: Size;
}

/** Scales its children in proportion to fill the space that it is given, and centres them. */
export function Canvas({
  size,
  maxScale = Infinity,
  expectedArea,
  children,
}: PropsWithChildren<Props>) {
  const [measured, onLayout] = useSize();
  const area = measured ?? expectedArea ?? null;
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
