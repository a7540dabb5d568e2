import { usePanelActions } from '../../context/PanelsContext';
import { useObservable } from '../../hooks/useObservable';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

/** Stays on every screen for as long as a change exists only in memory. */
export function SaveFailure() {
  const { failure, flush } = usePanelActions();
  const cause = useObservable(failure);
  if (cause === null) return null;
  return (
    <Notice
      strip
      tint="error"
      icon="content-save-alert-outline"
      lead="Changes not saved."
      text={cause}
    >
      <PillButton look="solid" label="Retry" onPress={() => void flush()} />
    </Notice>
  );
}
