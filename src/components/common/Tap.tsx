import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { colours } from '../../constants/colours';

export interface TapProps {
  /** The name that a screen reader gives it. */
  label: string;
  /** What a screen reader says after the name. */
  value?: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button on gesture-handler, so that it answers while other fingers are on controls. */
export function Tap({
  label,
  value,
  onPress,
  disabled,
  style,
  children,
}: TapProps & { children: ReactNode }) {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: value }}
      accessibilityState={{ disabled }}
      aria-disabled={disabled}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tap,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tap: { alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colours.pressed },
  disabled: { opacity: 0.4 },
});
