import type { PropsWithChildren } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '../../constants/layout';
import { useDoubleTapGuard } from '../../context/DoubleTapContext';
import { useObservable } from '../../hooks/useObservable';

/** A second tap that lands this near to the first counts as being in the same place. */
const SLOP = TOUCH_TARGET / 2;

interface Props {
  /** Below this distance from the window's top, only the place of a tap on an overlay is blocked. */
  maxY?: number;
  /** This is the window of a sheet or dialog. */
  overlay?: boolean;
}

/** Fills a window, tells the guard of each touch, and covers the place that the guard blocks. */
export function DoubleTapBlocker({ maxY = Infinity, overlay, children }: PropsWithChildren<Props>) {
  const guard = useDoubleTapGuard();
  const blocked = useObservable(guard.blocked);
  const cover = blocked && {
    left: blocked.x - SLOP,
    top: blocked.y - SLOP,
    width: 2 * SLOP,
    height: Math.min(blocked.y + SLOP, blocked.onOverlay ? Infinity : maxY) - (blocked.y - SLOP),
  };

  const noteTouch = ({ nativeEvent }: GestureResponderEvent) => {
    guard.onTouchStart({ x: nativeEvent.pageX, y: nativeEvent.pageY }, overlay);
    return false;
  };

  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      {cover && cover.height > 0 && (
        // On Android, gesture-handler reaches through a clear view unless it has a gesture.
        <GestureDetector gesture={Gesture.Manual()}>
          <View collapsable={false} style={[styles.cover, cover]} />
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 }, cover: { position: 'absolute' } });
