import { type PropsWithChildren, useLayoutEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapBlocker } from '../components/common/DoubleTapBlocker';
import { Toast } from '../components/common/Toast';
import { HEADER_HEIGHT } from '../constants/layout';
import { DoubleTapContext } from '../context/DoubleTapContext';
import { DoubleTapGuard } from '../core/DoubleTapGuard';

interface Props {
  topScreen: string | undefined;
}

/** Holds what lies over every screen: menus, the toast and the guard against double taps. */
export function StackLayout({ topScreen, children }: PropsWithChildren<Props>) {
  const [guard] = useState(() => new DoubleTapGuard());
  useLayoutEffect(() => guard.onContentChange(), [guard, topScreen]);
  const { top } = useSafeAreaInsets();
  // Any touch on a control can be a stop, so a tap on a screen guards only Run's header.
  const maxY = topScreen === 'Run' ? top + HEADER_HEIGHT : undefined;
  return (
    <DoubleTapContext value={guard}>
      <DoubleTapBlocker maxY={maxY}>
        <Portal.Host>
          {children}
          <Toast />
        </Portal.Host>
      </DoubleTapBlocker>
    </DoubleTapContext>
  );
}
