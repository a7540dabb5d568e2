import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { colours } from '../../constants/colours';
import { TOUCH_TARGET } from '../../constants/layout';
import { useGuardedPress } from '../../hooks/doubleTap';
import type { IconName } from './Icon';

const MODES = {
  main: 'contained',
  danger: 'contained',
  second: 'outlined',
  quiet: 'text',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof MODES;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'main', style, ...rest }: Props) {
  const press = useGuardedPress(label, onPress);
  return (
    <PaperButton
      {...rest}
      mode={MODES[kind]}
      buttonColor={kind === 'danger' ? colours.danger : undefined}
      onPress={press}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 88, borderRadius: TOUCH_TARGET / 2 },
  content: { minHeight: TOUCH_TARGET },
  label: { fontWeight: '600' },
});
