import { type ComponentProps, use } from 'react';
import { View, type ViewStyle } from 'react-native';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { Rect } from '../../../core/panel/geometry';

/**
 * The style that puts a view at `rect`, given in the interface's reference dp. Items scale by layout
 * and not by a transform, so that they are drawn sharp at any size.
 */
export function usePlacement({ x, y, w, h }: Rect): ViewStyle {
  const scale = use(CanvasScaleContext);
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: w * scale,
    height: h * scale,
  };
}

export function Box({ rect, style, ...view }: ComponentProps<typeof View> & { rect: Rect }) {
  return <View {...view} style={[usePlacement(rect), style]} />;
}
