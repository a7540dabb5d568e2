import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Menu, Portal } from 'react-native-paper';

import { colours } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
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
  const [open, setOpen] = useState(false);
  useEffect(() => {
    if (!open || Platform.OS !== 'android') return undefined;
    // Menu closes on Back but lets the press through, which would also leave the app.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [open]);

  const button = (
    <IconButton icon="dots-vertical" label={label} color={color} onPress={() => setOpen(true)} />
  );
  // A Menu that mounts closed runs its closing animation, which would undo an early tap.
  if (!open) return button;
  return (
    <>
      <Portal>
        <View style={styles.scrim} />
      </Portal>
      <Menu
        visible
        statusBarHeight={0}
        onDismiss={() => setOpen(false)}
        contentStyle={styles.menu}
        anchor={button}
      >
        <View role="menu">
          {entries.map(({ title, icon, run, destructive }) => (
            <Menu.Item
              key={title}
              title={title}
              titleStyle={destructive && styles.destructive}
              leadingIcon={() => (
                <Icon name={icon} color={destructive ? colours.danger : colours.muted} />
              )}
              onPress={() => {
                setOpen(false);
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
  menu: { borderRadius: RADIUS },
  destructive: { color: colours.danger },
});
