import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { useCurrentToast } from '../../context/ToastContext';
import { statusFitsHeader } from '../../hooks/useRunArea';
import { Tap } from './Tap';

/** This clears Run's status line and the Editor's tools, where they aren't in the header. */
const ABOVE_BOTTOM_BARS = 68;

/**
 * The toast can lie over a Stop button, so it is small and only its action takes touches. Paper's
 * Snackbar would take all of them.
 */
export function Toast() {
  const toast = useCurrentToast();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const lift = statusFitsHeader({ w: width, h: height }) ? space.lg : ABOVE_BOTTOM_BARS;
  if (toast === null) return null;
  const { message, action, hide } = toast;
  return (
    <View style={[styles.toast, { bottom: bottom + lift }]}>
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
