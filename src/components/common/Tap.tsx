import { type PropsWithChildren, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colours } from '../../constants/colours';
import { useGuardedPress } from '../../hooks/doubleTap';

/** By default a tap expires after 500 ms, but a slow press on Disconnect must still count. */
const LONGEST_PRESS_MS = 60_000;

export interface TapProps {
  /** The name that a screen reader gives it. */
  label: string;
  /** What a screen reader says after the name. */
  value?: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * A button that answers while other fingers are on controls. Neither React Native's Pressable nor
 * gesture-handler's does that everywhere.
 */
export function Tap({
  label,
  value,
  onPress,
  disabled,
  style,
  children,
}: PropsWithChildren<TapProps>) {
  const [pressed, setPressed] = useState(false);
  const press = useGuardedPress(label, onPress);
  const gesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDuration(LONGEST_PRESS_MS)
    .onBegin(() => setPressed(true))
    .onEnd((_event, completed) => completed && press())
    .onFinalize(() => setPressed(false));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={disabled}
        accessibilityValue={{ text: value }}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => !disabled && onPress()}
        style={[styles.tap, style, pressed && styles.pressed, disabled && styles.disabled]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tap: { alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
  pressed: { backgroundColor: colours.pressed },
  disabled: { opacity: 0.4 },
});
