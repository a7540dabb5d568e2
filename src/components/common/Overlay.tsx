import { type PropsWithChildren, useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReactNativeModal } from 'react-native-modal';

import { colours } from '../../constants/colours';
import { useGuardedContent } from '../../hooks/doubleTap';
import type { OverlayProps } from '../../hooks/useOverlay';
import { DoubleTapBlocker } from './DoubleTapBlocker';

const OPEN_MS = 200;
const CLOSE_MS = 140;

interface Props extends OverlayProps {
  title: string;
  from: 'bottom' | 'centre';
  /** A stray tap on the backdrop doesn't close it. */
  keepOpen?: boolean;
  onShown?: () => void;
}

/** What sheets and dialogs share: the backdrop, the motion, and staying above the keyboard. */
export function Overlay({
  title,
  from,
  keepOpen,
  onShown,
  visible,
  onClose,
  onHidden,
  children,
}: PropsWithChildren<Props>) {
  const { width, height } = useWindowDimensions();
  const [arrived, setArrived] = useState(false);
  useGuardedContent(visible);
  const dismiss = () => visible && onClose();
  // A second tap can close it before its first render, and then the library reports no hiding.
  const [neverShown] = useState(!visible);
  useEffect(() => {
    if (neverShown) onHidden();
  }, [neverShown, onHidden]);

  return (
    <ReactNativeModal
      aria-label={title}
      isVisible={visible}
      onBackButtonPress={dismiss}
      onModalShow={() => {
        setArrived(true);
        onShown?.();
      }}
      onModalHide={onHidden}
      animationIn={from === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={from === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={OPEN_MS}
      animationOutTiming={CLOSE_MS}
      backdropTransitionInTiming={OPEN_MS}
      backdropTransitionOutTiming={CLOSE_MS}
      backdropOpacity={0.5}
      // The library's own backdrop reads `element.ref`, which React 19 reports as an error.
      customBackdrop={<View style={styles.backdrop} />}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <GestureHandlerRootView style={styles.fill}>
        <DoubleTapBlocker overlay>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={keepOpen || !arrived ? undefined : dismiss}
          />
          <KeyboardAvoidingView
            behavior="padding"
            // React Native would flatten this view on arrival, and a focused field would lose the keyboard.
            collapsable={false}
            style={[styles.fill, styles[from], !(visible && arrived) && styles.moving]}
          >
            {children}
          </KeyboardAvoidingView>
        </DoubleTapBlocker>
      </GestureHandlerRootView>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colours.shade },
  fill: { flex: 1 },
  moving: { pointerEvents: 'none' },
  bottom: { pointerEvents: 'box-none', justifyContent: 'flex-end' },
  centre: { pointerEvents: 'box-none', justifyContent: 'center' },
});
