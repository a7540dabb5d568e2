import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { column, space } from '../../constants/layout';
import { useOverlay } from '../../hooks/useOverlay';
import { Dialog } from '../common/Dialog';
import { PillButton } from '../common/PillButton';
import { Sheet, type SheetProps } from '../common/Sheet';

interface Props extends SheetProps {
  draft: { changed: boolean; problems: number };
  onSave: () => void;
}

/** A sheet with Save, which asks before it is dismissed with changes in it. */
export function FormSheet({
  draft,
  onSave,
  onClose,
  actions,
  children,
  ...sheet
}: PropsWithChildren<Props>) {
  const [question, ask] = useOverlay();
  const { changed, problems } = draft;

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

  const save = () => {
    onSave();
    onClose();
  };

  return (
    <Sheet
      {...sheet}
      tall
      warning={problems > 0 ? `Fix ${problems} ${problems === 1 ? 'field' : 'fields'}` : undefined}
      onClose={changed ? askToDiscard : onClose}
      actions={
        <>
          {actions}
          <PillButton look="solid" label="Save" disabled={problems > 0} onPress={save} />
        </>
      }
    >
      {children}
      {question}
    </Sheet>
  );
}

export function FormScroll({ children }: PropsWithChildren) {
  return (
    <ScrollView
      style={styles.scroll}
      contentContainerStyle={styles.sections}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  sections: { ...column, gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
