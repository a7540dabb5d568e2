import { createContext, type PropsWithChildren, use, useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { requiredContext } from './required';

export interface ToastAction {
  label: string;
  run: () => void;
}

interface Toast {
  message: string;
  action?: ToastAction;
  hide: () => void;
}

/** Shows a message, and gives the function that hides it early. */
type ShowToast = (message: string, action?: ToastAction) => () => void;

const ACTION_TOAST_MS = 8000;
const readingTime = (message: string) => 1500 + 50 * message.length;

const [ShowToastContext, useToast] = requiredContext<ShowToast>('Toast');
const CurrentToastContext = createContext<Toast | null>(null);

export { useToast };
export const useCurrentToast = () => use(CurrentToastContext);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const show = useCallback<ShowToast>((message, action) => {
    const hide = () => setToast((shown) => (shown?.hide === hide ? null : shown));
    setToast({ message, action, hide });
    setTimeout(hide, Math.max(readingTime(message), action ? ACTION_TOAST_MS : 0));
    AccessibilityInfo.announceForAccessibility(message);
    return hide;
  }, []);
  return (
    <ShowToastContext value={show}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
