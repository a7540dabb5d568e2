import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useSession } from '../context/SessionContext';

/** How long a finger may go on dragging after the system took it from a control. */
const BACK_GESTURE_MS = 5000;

/**
 * Handles Android's Back while Run is in front. Android takes a drag from the screen's edge for Back,
 * and cancels the touch as it does. Such a Back began on a control, so it only lets go.
 */
export function useSystemBack(onBack: () => void): void {
  const { controls } = useSession();
  const cancelledAt = useRef(-Infinity);
  useEffect(
    () => controls.cancelled.subscribe(() => (cancelledAt.current = performance.now())),
    [controls],
  );
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (performance.now() - cancelledAt.current > BACK_GESTURE_MS) onBack();
        cancelledAt.current = -Infinity;
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
