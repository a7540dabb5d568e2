import { useOverlay } from '../../hooks/useOverlay';
import { Dialog } from '../common/Dialog';

/** The dialog to render inside a sheet, and the function that asks before it closes that sheet. */
export function useAskToDiscard(onClose: () => void) {
  const [question, ask] = useOverlay();
  const askToDiscard = () => {
    let discarded = false;
    ask((overlay) => (
      <Dialog
        {...overlay}
        title="Discard changes?"
        message="What you changed here hasn’t been saved."
        dismissLabel="Keep editing"
        action={{ label: 'Discard', destructive: true, run: () => (discarded = true) }}
        // iOS can't dismiss a sheet while the dialog over it is still going.
        onHidden={() => {
          overlay.onHidden();
          if (discarded) onClose();
        }}
      />
    ));
  };
  return [question, askToDiscard] as const;
}
