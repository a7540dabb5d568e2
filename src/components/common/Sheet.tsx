import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { OverlayProps } from '../../hooks/useOverlay';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

export interface SheetProps extends OverlayProps {
  title: string;
  /** A few red words under the title. */
  warning?: string;
  actions?: ReactNode;
  /** As tall as the screen allows, whatever it holds. */
  tall?: boolean;
}

export function Sheet({
  warning,
  actions,
  tall,
  children,
  ...overlay
}: PropsWithChildren<SheetProps>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const insets = {
    marginTop: top + (height > 640 ? space.xl : space.sm),
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Overlay {...overlay} from="bottom">
      <View style={[styles.sheet, tall && styles.tall, insets]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" color={colours.muted} onPress={overlay.onClose} />
          <View style={styles.titles}>
            <Text role="heading" numberOfLines={warning ? 1 : 2} style={typography.name}>
              {overlay.title}
            </Text>
            {warning !== undefined && (
              <Text numberOfLines={1} style={styles.warning}>
                {warning}
              </Text>
            )}
          </View>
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
  titles: { flex: 1 },
  warning: { ...typography.caption, color: colours.danger },
});
