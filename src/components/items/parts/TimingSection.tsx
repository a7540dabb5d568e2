import type { Field } from '../../../hooks/useDraft';
import { NumberField, OptionSwitch, Section, SwitchField } from '../../form';

interface Props {
  sendOnRelease: Field<boolean>;
  repeatMs: Field<number | null>;
  /** The control springs back, so it has to send while it moves. */
  returns: boolean;
}

/** When a slider or joystick sends. */
export function TimingSection({ sendOnRelease, repeatMs, returns }: Props) {
  const whileMoving = returns || !sendOnRelease.value;
  return (
    <Section icon="timer-outline" title="When it sends">
      {returns ? null : (
        <SwitchField
          label="Only when let go"
          hint="For a sketch that uses readString."
          field={sendOnRelease}
        />
      )}
      {whileMoving ? (
        <OptionSwitch
          label="Repeat while held"
          hint="For a sketch that stops when it hears nothing."
          field={repeatMs}
          whenOn={100}
        />
      ) : null}
      {whileMoving && repeatMs.value !== null ? (
        <NumberField label="Repeat every" unit="ms" field={repeatMs} />
      ) : null}
    </Section>
  );
}
