import { type PropsWithChildren, useRef, useState } from 'react';
import { type TextInput, useWindowDimensions } from 'react-native';

import { nameSchema, type Orientation } from '../../core/panel/schema';
import { useDraft } from '../../hooks/useDraft';
import type { OverlayProps } from '../../hooks/useOverlay';
import { Dialog } from '../common/Dialog';
import { Choice } from '../form/ChoiceField';
import { Input } from '../form/Input';
import { Row } from '../form/Row';

interface Props extends OverlayProps {
  title: string;
  name: string;
  /** These names are refused. */
  takenNames?: string[];
  confirmLabel: string;
  onConfirm: (name: string) => void;
}

export function NameDialog({
  name,
  takenNames = [],
  confirmLabel,
  onConfirm,
  children,
  ...dialog
}: PropsWithChildren<Props>) {
  const schema = nameSchema.refine(
    (typed) => !takenNames.includes(typed),
    'another interface already has this name',
  );
  const { root, lastValid, problems, changed } = useDraft(schema, name);
  const error = changed ? root.error : undefined;
  const action = { label: confirmLabel, disabled: problems > 0, run: () => onConfirm(lastValid) };
  const input = useRef<TextInput>(null);
  // Android shows no keyboard for a field that takes focus before its dialog has it.
  const focus = () => input.current?.focus();
  const submit = () => {
    if (action.disabled || !dialog.visible) return;
    dialog.onClose();
    action.run();
  };
  return (
    <Dialog {...dialog} action={action} keepOpen={changed} onShown={focus}>
      <Row label="Name" stacked error={error}>
        <Input
          label="Name"
          invalid={error !== undefined}
          wide
          prose
          ref={input}
          selectTextOnFocus
          value={root.value}
          onChangeText={root.set}
          onSubmitEditing={submit}
        />
      </Row>
      {children}
    </Dialog>
  );
}

const ORIENTATIONS = [
  { value: 'portrait', label: 'Portrait', icon: 'crop-portrait' },
  { value: 'landscape', label: 'Landscape', icon: 'crop-landscape' },
] as const;

interface NewProps extends OverlayProps {
  onCreate: (name: string, orientation: Orientation) => void;
}

export function NewDialog({ onCreate, ...overlay }: NewProps) {
  const { width, height } = useWindowDimensions();
  const [orientation, setOrientation] = useState<Orientation>(
    width > height ? 'landscape' : 'portrait',
  );
  return (
    <NameDialog
      {...overlay}
      title="New interface"
      name=""
      confirmLabel="Create"
      onConfirm={(name) => onCreate(name, orientation)}
    >
      <Choice
        label="Orientation"
        options={ORIENTATIONS}
        field={{ value: orientation, set: setOrientation }}
      />
    </NameDialog>
  );
}
