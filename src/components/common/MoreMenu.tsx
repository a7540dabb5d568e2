import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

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
  const button = (
    <IconButton icon="dots-vertical" label={label} color={color} onPress={() => setOpen(true)} />
  );
  // A Menu that mounts closed runs its closing animation, which would undo an early tap.
  if (!open) return button;
  return (
    <Menu visible onDismiss={() => setOpen(false)} contentStyle={styles.menu} anchor={button}>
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
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADIUS },
  destructive: { color: colours.danger },
});
