import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../core/panel/geometry';

/** A view's measured size, and its `onLayout`. The size stands while the view is hidden. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width: w, height: h } = nativeEvent.layout;
    if (w > 0 && h > 0) setSize((last) => (last?.w === w && last.h === h ? last : { w, h }));
  }, []);
  return [size, onLayout] as const;
}
