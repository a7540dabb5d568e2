import { useLayoutEffect, useRef } from 'react';

import { useDoubleTapGuard } from '../context/DoubleTapContext';
import type { TouchStart } from '../core/DoubleTapGuard';

/** Tells the guard when the component mounts or unmounts, and when `visible` changes. */
export function useGuardedContent(visible = true): void {
  const guard = useDoubleTapGuard();
  useLayoutEffect(() => {
    guard.onContentChange();
    return () => guard.onContentChange();
  }, [guard, visible]);
}

/**
 * Wraps a button's `onPress`. If a press removes the button or changes its label, the guard blocks
 * its place. A button that stays the same, such as Undo, can be tapped at any speed.
 */
export function useGuardedPress(label: string, onPress: () => void): () => void {
  const guard = useDoubleTapGuard();
  const pressedBy = useRef<TouchStart>(undefined);
  useLayoutEffect(
    () => () => {
      if (guard.lastTouch === pressedBy.current) guard.onContentChange();
      pressedBy.current = undefined;
    },
    [guard, label],
  );
  return () => {
    // On a busy phone, the second tap can reach this button before the first one has been drawn.
    if (guard.blocked.get() === pressedBy.current) return;
    pressedBy.current = guard.lastTouch ?? undefined;
    onPress();
  };
}
