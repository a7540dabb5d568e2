import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '../../constants/colours';
import { HEADER_HEIGHT, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { OverlayProps } from '../../hooks/useOverlay';
import { HEADER_TEXT_SCALE } from './HeaderParts';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

/** In a window that is no taller than this, a sheet may use the header's space too. */
const SHORT_WINDOW = 640;

export interface SheetProps extends OverlayProps {
  title: string;
  actions?: ReactNode;
  /** As tall as the screen allows, whatever it holds. */
  tall?: boolean;
}

/** A sheet leaves all of the screen's header visible or covers all of it, and never a part. */
export function Sheet({ actions, tall, children, ...overlay }: PropsWithChildren<SheetProps>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const short = height <= SHORT_WINDOW;
  const [reachesHeader, setReachesHeader] = useState(false);
  const checkHeight = ({ nativeEvent }: LayoutChangeEvent) =>
    setReachesHeader(short && nativeEvent.layout.height > height - top - HEADER_HEIGHT);
  const insets = {
    marginTop: top + (short ? 0 : HEADER_HEIGHT),
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Overlay {...overlay} from="bottom">
      <View
        testID="sheet"
        style={[styles.sheet, (tall || reachesHeader) && styles.tall, insets]}
        onLayout={tall ? undefined : checkHeight}
      >
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" color={colours.muted} onPress={overlay.onClose} />
          <Text
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_TEXT_SCALE}
            style={styles.title}
          >
            {overlay.title}
          </Text>
          {actions}
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 920,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colours.page,
  },
  tall: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  title: { ...typography.name, flex: 1 },
});
