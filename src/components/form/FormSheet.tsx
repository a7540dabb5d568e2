import { type PropsWithChildren, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Observable } from '../../core/Observable';
import { PillButton } from '../common/PillButton';
import { Sheet, type SheetProps } from '../common/Sheet';
import { FixButton } from './FixButton';
import { HasProblemsContext, type InvalidField, InvalidFieldsContext } from './invalidFields';
import { useAskToDiscard } from './useAskToDiscard';

/** From this width, the sheet's bar has room to name an invalid field. */
const WIDE = 560;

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
  const [question, askToDiscard] = useAskToDiscard(onClose);
  const { changed, problems } = draft;
  const [invalidFields] = useState(() => new Observable<InvalidField[]>([]));
  const wide = useWindowDimensions().width >= WIDE;
  const fix = problems > 0 && <FixButton fields={invalidFields} problems={problems} inBar={wide} />;

  const save = () => {
    onSave();
    onClose();
  };

  return (
    <Sheet
      {...sheet}
      tall
      onClose={changed ? askToDiscard : onClose}
      actions={
        <>
          {wide && fix}
          {actions}
          <PillButton look="solid" label="Save" disabled={problems > 0} onPress={save} />
        </>
      }
    >
      <InvalidFieldsContext value={invalidFields}>
        <HasProblemsContext value={problems > 0}>{children}</HasProblemsContext>
      </InvalidFieldsContext>
      {!wide && fix}
      {question}
    </Sheet>
  );
}
