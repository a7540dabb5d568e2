import { StyleSheet } from 'react-native';

import { colours } from '../../constants/colours';
import { TOUCH_TARGET } from '../../constants/layout';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends TapProps {
  icon: IconName;
  /** White, for the header, unless given. */
  color?: string;
}

export function IconButton({ icon, color = colours.onDark, style, ...tap }: Props) {
  return (
    <Tap {...tap} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
});
