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
  /** The dialog closes as it runs. */
  action?: { label: string; run: () => void; destructive?: boolean; disabled?: boolean };
}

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
      <ScrollView
        style={[styles.dialog, insets]}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Text role="heading" style={typography.title}>
          {overlay.title}
        </Text>
        {message !== undefined && <Text style={styles.message}>{message}</Text>}
        {children}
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
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '92%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: 20,
    backgroundColor: colours.card,
  },
  content: { gap: space.md, padding: 20, paddingBottom: space.lg },
  message: { ...typography.body, lineHeight: 22, color: colours.muted },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.xs,
  },
});
