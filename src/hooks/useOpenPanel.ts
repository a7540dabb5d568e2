import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect } from 'react';

import { useRecordEdits } from '../context/EditHistoryContext';
import { usePanelActions } from '../context/PanelsContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { unsubscribeAll } from '../core/Emitter';
import type { Panel } from '../core/panel/schema';
import { useConnection } from './useConnection';

const OFFLINE_TOAST_GAP_MS = 5000;

const TILT_INTERRUPTIONS = {
  connected: 'Tilt went off because a new connection began. Turn it on again to drive.',
  rotated: 'Tilt went off because the screen turned.',
};

/** Holds the session and the display for `panel` while Run is in the stack, under other screens too. */
export function useOpenPanel(panel: Panel): void {
  const session = useSession();
  const { display } = useServices();
  const { save } = usePanelActions();
  const { phase, device } = useConnection();
  const toast = useToast();

  useLayoutEffect(() => session.configure(panel), [session, panel]);
  useEffect(() => () => session.close(), [session]);
  useRecordEdits(panel);
  useFocusEffect(
    useCallback(() => {
      session.setRunInFront(true);
      return () => session.setRunInFront(false);
    }, [session]),
  );

  useEffect(() => display.keepAwake(), [display]);
  useEffect(() => display.lockOrientation(panel.orientation), [display, panel.orientation]);
  useEffect(() => () => display.lockOrientation(null), [display]);

  const address = phase === 'connected' ? device?.address : undefined;
  useEffect(() => {
    if (address && address !== panel.lastDeviceAddress)
      save({ ...panel, lastDeviceAddress: address });
  }, [address, panel, save]);

  useEffect(() => {
    let shownAt = -Infinity;
    let hide: (() => void) | undefined;
    return unsubscribeAll([
      session.controls.usedOffline.subscribe(() => {
        if (performance.now() - shownAt < OFFLINE_TOAST_GAP_MS) return;
        shownAt = performance.now();
        hide = toast('Not connected');
      }),
      session.tilt.interrupted.subscribe((reason) => toast(TILT_INTERRUPTIONS[reason])),
      session.connection.state.subscribe((state) => state.phase === 'connected' && hide?.()),
    ]);
  }, [session, toast]);
}
