import { type PropsWithChildren, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { requiredContext } from './required';

const readingTime = (message: string) => 1500 + 50 * message.length;

const [ToastContext, useToast] = requiredContext<(message: string) => void>('Toast');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState({ serial: 0, message: '', visible: false });
  const show = useCallback(
    (message: string) => setToast(({ serial }) => ({ serial: serial + 1, message, visible: true })),
    [],
  );
  return (
    <ToastContext value={show}>
      {children}
      <View style={styles.layer}>
        <Snackbar
          key={toast.serial}
          visible={toast.visible}
          duration={readingTime(toast.message)}
          onDismiss={() => setToast((shown) => ({ ...shown, visible: false }))}
          wrapperStyle={styles.toast}
        >
          {toast.message}
        </Snackbar>
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // A toast may lie over a Stop button, so touches pass through it.
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none', alignItems: 'center' },
  toast: { maxWidth: 420 },
});
