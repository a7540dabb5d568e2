import { useEffect, useMemo, useRef, useState } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Menu, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '../../constants/colours';
import { RADIUS, space, TOUCH_TARGET } from '../../constants/layout';
import type { Point } from '../../core/panel/geometry';
import { useGuardedContent } from '../../hooks/doubleTap';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface MenuEntry {
  title: string;
  icon: IconName;
  run: () => void;
  destructive?: boolean;
}

interface Props {
  label: string;
  color?: string;
  entries: MenuEntry[];
}

export function MoreMenu({ label, color, entries }: Props) {
  const button = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const [corner, setCorner] = useState<Point>({ x: 0, y: 0 });
  const show = () => {
    button.current?.measureInWindow((x, y, width) => setCorner({ x: x + width, y }));
    setOpen(true);
  };
  return (
    <View ref={button} collapsable={false}>
      <IconButton icon="dots-vertical" label={label} color={color} onPress={show} />
      {open && <OpenMenu corner={corner} entries={entries} onClose={() => setOpen(false)} />}
    </View>
  );
}

interface OpenMenuProps {
  /** The button's top right corner in the window. */
  corner: Point;
  entries: MenuEntry[];
  onClose: () => void;
}

/** It is mounted only while open. A Menu that mounts closed animates, and would undo an early tap. */
function OpenMenu({ corner, entries, onClose }: OpenMenuProps) {
  useGuardedContent();
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // Menu closes on Back but lets the press through, which would also leave the app.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // Menu keeps itself inside the window, but it doesn't know about the navigation bar.
  const freeHeight = useWindowDimensions().height - useSafeAreaInsets().bottom - space.md;
  const top = Math.min(corner.y, freeHeight - (entries.length * TOUCH_TARGET + 2 * space.sm));
  const anchor = useMemo(() => ({ x: corner.x, y: top }), [corner.x, top]);

  return (
    <>
      <Portal>
        <View style={styles.scrim} />
      </Portal>
      <Menu
        visible
        anchor={anchor}
        statusBarHeight={0}
        onDismiss={onClose}
        contentStyle={styles.menu}
      >
        <View role="menu">
          {entries.map(({ title, icon, run, destructive }) => (
            <Menu.Item
              key={title}
              title={title}
              containerStyle={styles.entry}
              titleStyle={destructive && styles.destructive}
              leadingIcon={() => (
                <Icon name={icon} color={destructive ? colours.danger : colours.muted} />
              )}
              onPress={() => {
                onClose();
                run();
              }}
            />
          ))}
        </View>
      </Menu>
    </>
  );
}

const styles = StyleSheet.create({
  // Android's gesture-handler reaches through a backdrop with no colour, such as Menu's own.
  scrim: { flex: 1, backgroundColor: colours.scrim },
  menu: { borderRadius: RADIUS, paddingVertical: space.sm },
  entry: { alignItems: 'center' },
  destructive: { color: colours.danger },
});
