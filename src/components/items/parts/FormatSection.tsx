import { writesRawBytes } from '../../../core/format/parseFormat';
import type { Field } from '../../../hooks/useDraft';
import { Section, Suggestions, SwitchField, TextField } from '../../form';

interface Props {
  format: Field<string | null>;
  terminate: Field<boolean>;
  /** What the control sends with no format. */
  placeholder: string;
  /** A sentence that names the control's own placeholders. */
  hint: string;
  examples: string[];
}

export const axesFormatHelp = ({ sendIdX, sendIdY }: { sendIdX: string; sendIdY: string }) => ({
  placeholder: String.raw`${sendIdX} {x}\n${sendIdY} {y}`,
  hint: '{x} and {y} are this control’s values.',
  examples: ['{x},{y}', 'X{x}Y{y};', String.raw`\xFF{x:byte}{y:byte}`],
});

/** The message format of a slider, joystick or tilt control. */
export function FormatSection({ format, terminate, placeholder, hint, examples }: Props) {
  const set = (text: string) => {
    // A sketch that reads raw bytes would take the terminator for a value.
    if (writesRawBytes(text) !== writesRawBytes(format.value)) terminate.set(!writesRawBytes(text));
    format.set(text === '' ? null : text);
  };
  const suggestions = examples.map((text) => ({
    text,
    selected: text === format.value,
    onPress: () => set(text),
  }));
  return (
    <Section icon="code-braces" title="For a sketch that you already have">
      <TextField
        label="Message format"
        hint={`${hint} Another control’s id in braces is that control’s value.`}
        stacked
        mono
        placeholder={placeholder}
        field={{ ...format, set }}
        footer={<Suggestions label="Example formats" mono suggestions={suggestions} />}
      />
      {format.value === null ? null : (
        <SwitchField
          label="Add the terminator"
          hint="Ends each message with the line ending from Connection settings."
          field={terminate}
        />
      )}
    </Section>
  );
}
