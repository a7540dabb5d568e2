import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { useCurrentToast } from '../../context/ToastContext';
import { Tap } from './Tap';

/**
 * The toast can lie over a Stop button, so it is small and only its action takes touches. Paper's
 * Snackbar would take all of them.
 */
export function Toast() {
  const toast = useCurrentToast();
  const { bottom } = useSafeAreaInsets();
  if (toast === null) return null;
  const { message, action, hide } = toast;
  return (
    <View style={[styles.toast, { bottom: bottom + space.lg }]}>
      <View style={[styles.message, action && styles.besideAction]}>
        <Text style={[styles.text, !action && styles.centred]}>{message}</Text>
      </View>
      {action && (
        <Tap
          label={action.label}
          style={styles.action}
          onPress={() => {
            hide();
            action.run();
          }}
        >
          <Text style={styles.actionText}>{action.label}</Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'box-none',
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '88%',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colours.text,
  },
  message: { pointerEvents: 'none', flexShrink: 1, paddingHorizontal: 20, paddingVertical: 10 },
  besideAction: { paddingRight: 0 },
  text: { ...typography.hint, color: colours.onDark },
  centred: { textAlign: 'center' },
  action: { minHeight: TOUCH_TARGET, paddingHorizontal: 20, borderRadius: TOUCH_TARGET / 2 },
  actionText: { ...typography.hint, fontWeight: '700', color: colours.actionTint },
});
