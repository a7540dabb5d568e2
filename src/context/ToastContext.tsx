import { type PropsWithChildren, useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '../constants/colours';
import { space } from '../constants/layout';
import { typography } from '../constants/typography';
import { requiredContext } from './required';

const readingTime = (message: string) => 1500 + 50 * message.length;

/** Shows a message, and gives the function that takes it down early. */
const [ToastContext, useToast] = requiredContext<(message: string) => () => void>('Toast');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const { bottom } = useSafeAreaInsets();
  const show = useCallback((message: string) => {
    const fresh = { message };
    const hide = () => setToast((shown) => (shown === fresh ? null : shown));
    setToast(fresh);
    setTimeout(hide, readingTime(message));
    AccessibilityInfo.announceForAccessibility(message);
    return hide;
  }, []);
  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.toast, { bottom: bottom + space.lg }]}>
          <Text style={styles.text}>{toast.message}</Text>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    // It may lie over a Stop button, so it is small and passes touches on. Paper's Snackbar is neither.
    pointerEvents: 'none',
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: 20,
    backgroundColor: colours.text,
  },
  text: { ...typography.hint, textAlign: 'center', color: colours.onDark },
});
