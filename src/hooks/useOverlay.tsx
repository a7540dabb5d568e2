import { Fragment, type ReactNode, useCallback, useState } from 'react';

export interface OverlayProps {
  visible: boolean;
  onClose: () => void;
  /** Its closing animation has ended. */
  onHidden: () => void;
}

type RenderOverlay = (overlay: OverlayProps) => ReactNode;

interface State {
  serial: number;
  visible: boolean;
  shown?: RenderOverlay;
  next?: RenderOverlay;
}

/**
 * Gives the element to render, and a function that opens a sheet or dialog in it. Each one opens with
 * fresh state. It waits until the one before has gone, because iOS can't show two at once.
 */
export function useOverlay() {
  const [{ serial, visible, shown }, setState] = useState<State>({ serial: 0, visible: false });
  const open = useCallback((render: RenderOverlay) => {
    setState((state) =>
      state.shown
        ? { ...state, visible: false, next: render }
        : { ...state, visible: true, shown: render },
    );
  }, []);
  const onClose = () => setState((state) => ({ ...state, visible: false }));
  const onHidden = () =>
    setState((state) =>
      state.visible
        ? state
        : { serial: state.serial + 1, visible: Boolean(state.next), shown: state.next },
    );
  // The outer fragment keeps this key from clashing with that of another overlay beside it.
  const element = (
    <>
      <Fragment key={serial}>{shown?.({ visible, onClose, onHidden })}</Fragment>
    </>
  );
  return [element, open] as const;
}
