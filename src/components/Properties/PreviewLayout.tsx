import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../constants/layout';
import { FormScroll } from '../form';

/** The preview stays in sight beside the form from this width. */
export const SIDE_BY_SIDE_WIDTH = 560;
/** It stays in sight above the form from this height. With less, it scrolls with the form. */
const PINNED_HEIGHT = 520;
/** About what the system bars and the sheet's own bar take from the window's height. */
const BARS_HEIGHT = 130;

interface Props {
  preview: ReactNode;
  beside: boolean;
  /** Comes first in the scrolling part, so that a small screen shows it. */
  notice: ReactNode;
}

/** Lays out an item's preview, and the form's sections that are its children. */
export function PreviewLayout({ preview, beside, notice, children }: PropsWithChildren<Props>) {
  const [tall, setTall] = useState(useWindowDimensions().height - BARS_HEIGHT >= PINNED_HEIGHT);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setTall(nativeEvent.layout.height >= PINNED_HEIGHT);
  const pinned = beside || tall;
  return (
    <View style={[styles.body, beside && styles.columns]} onLayout={onLayout}>
      {pinned && <View style={beside ? styles.side : styles.top}>{preview}</View>}
      <FormScroll>
        {notice}
        {!pinned && preview}
        {children}
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  columns: { flexDirection: 'row' },
  side: { width: '40%', paddingLeft: space.lg, paddingBottom: space.lg },
  top: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
