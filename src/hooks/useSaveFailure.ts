import { usePanelActions } from '../context/PanelsContext';
import { exportPanel } from '../core/panel/file';
import { useObservable } from './useObservable';
import { useShare } from './useShare';

export interface SaveFailureMessage {
  /** A few words that fit on one line. */
  title: string;
  /** The cause, and what closing the app would do. */
  text: string;
  /** Retry is always the last one. */
  actions: { label: string; run: () => void }[];
}

/** What to tell the user while a change could not be stored, or else null. */
export function useSaveFailure(): SaveFailureMessage | null {
  const { failure, flush } = usePanelActions();
  const share = useShare();
  const current = useObservable(failure);
  if (current === null) return null;

  const { cause, unsavedPanels } = current;
  const retry = { label: 'Retry', run: () => void flush() };
  if (unsavedPanels.length === 0) {
    const text = `${cause} The interface will be back the next time you open the app.`;
    return { title: 'Not deleted.', text, actions: [retry] };
  }

  const exportAll = async () => {
    for (const panel of unsavedPanels) await share(exportPanel(panel));
  };
  return {
    title: 'Changes not saved.',
    text: `${cause} Closing the app loses the changes. Export keeps them in a file.`,
    actions: [{ label: 'Export', run: () => void exportAll() }, retry],
  };
}
