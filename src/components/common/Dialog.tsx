import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { OverlayProps } from '../../hooks/useOverlay';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface Props extends OverlayProps {
  title: string;
  message?: string;
  dismissLabel?: string;
  keepOpen?: boolean;
  onShown?: () => void;
  /** Pressing it also closes the dialog. */
  action?: { label: string; run: () => void; destructive?: boolean; disabled?: boolean };
}

/** Its content scrolls if the window is too small, and its buttons always stay in view. */
export function Dialog({
  message,
  dismissLabel = 'Cancel',
  action,
  children,
  ...overlay
}: PropsWithChildren<Props>) {
  const { top, bottom } = useSafeAreaInsets();
  const insets = { marginTop: top + space.sm, marginBottom: bottom + space.sm };
  return (
    <Overlay {...overlay} from="centre">
      <View style={[styles.dialog, insets]}>
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <Text role="heading" style={typography.title}>
            {overlay.title}
          </Text>
          {message !== undefined && <Text style={styles.message}>{message}</Text>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button kind="quiet" label={dismissLabel} onPress={overlay.onClose} />
          {action && (
            <Button
              kind={action.destructive ? 'danger' : 'main'}
              label={action.label}
              disabled={action.disabled}
              onPress={() => {
                overlay.onClose();
                action.run();
              }}
            />
          )}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '92%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: 20,
    backgroundColor: colours.card,
  },
  scroll: { flexGrow: 0 },
  content: { gap: space.md, padding: 20, paddingBottom: space.sm },
  message: { ...typography.body, lineHeight: 22, color: colours.muted },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
