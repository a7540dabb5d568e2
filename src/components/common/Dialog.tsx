import { type PropsWithChildren, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { OverlayProps } from '../../hooks/useOverlay';
import { useSize } from '../../hooks/useSize';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** Pressing its button also closes the dialog. */
interface Action {
  label: string;
  run: () => void;
  disabled?: boolean;
}

interface Props extends OverlayProps {
  title: string;
  message?: string;
  dismissLabel?: string;
  keepOpen?: boolean;
  onShown?: () => void;
  action?: Action & { destructive?: boolean };
  secondAction?: Action;
}

/** Its content scrolls if the window is too small, and its buttons always stay in view. */
export function Dialog({
  message,
  dismissLabel = 'Cancel',
  action,
  secondAction,
  children,
  ...overlay
}: PropsWithChildren<Props>) {
  const { top, bottom } = useSafeAreaInsets();
  const insets = { marginTop: top + space.sm, marginBottom: bottom + space.sm };
  const [viewport, onViewportLayout] = useSize();
  const [contentHeight, setContentHeight] = useState(0);
  const scrolls = viewport !== null && contentHeight > viewport.h + 1;
  const buttonStyle = secondAction && styles.stretched;
  const buttonFor = ({ label, disabled, run }: Action) => ({
    label,
    disabled,
    style: buttonStyle,
    onPress: () => {
      overlay.onClose();
      run();
    },
  });
  return (
    <Overlay {...overlay} from="centre">
      <View style={[styles.dialog, secondAction && styles.wide, insets]}>
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          tabIndex={scrolls ? 0 : undefined}
          onLayout={onViewportLayout}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          <Text role="heading" style={typography.title}>
            {overlay.title}
          </Text>
          {message !== undefined && <Text style={styles.message}>{message}</Text>}
          {children}
        </ScrollView>
        <View style={[styles.buttons, scrolls && styles.divided]}>
          <Button kind="quiet" label={dismissLabel} style={buttonStyle} onPress={overlay.onClose} />
          {secondAction && <Button kind="second" {...buttonFor(secondAction)} />}
          {action && (
            <Button kind={action.destructive ? 'danger' : 'main'} {...buttonFor(action)} />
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
  wide: { maxWidth: 520 },
  scroll: { flexGrow: 0 },
  content: { gap: space.md, padding: 20, paddingBottom: space.sm },
  message: { ...typography.body, lineHeight: 22, color: colours.muted },
  buttons: {
    flexDirection: 'row',
    // If the buttons don't fit in one row, the main one goes on top.
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderTopWidth: 1,
    borderTopColor: colours.card,
  },
  divided: { borderTopColor: colours.outline },
  stretched: { flexGrow: 1 },
});
