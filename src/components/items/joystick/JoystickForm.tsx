import { ColourField, MoreOptions, NumberField, Section, SwitchField, TextField } from '../../form';
import type { ItemFormProps } from '../definition';
import { axesFormatHelp, FormatSection } from '../parts/FormatSection';
import { TimingSection } from '../parts/TimingSection';

export function JoystickForm({ props }: ItemFormProps<'joystick'>) {
  return (
    <>
      <Section icon="upload-outline" title="Values">
        <TextField label="X id" field={props.at('sendIdX')} />
        <TextField label="Y id" field={props.at('sendIdY')} />
        <NumberField label="Min" hint="Left and down" field={props.at('min')} />
        <NumberField label="Max" hint="Right and up" field={props.at('max')} />
        <SwitchField
          label="Auto-centre"
          hint="Springs back and sends the midpoint when let go."
          field={props.at('autoCenter')}
        />
      </Section>
      <Section icon="palette-outline" title="Look">
        <ColourField label="Joystick colour" field={props.at('color')} />
      </Section>
    </>
  );
}

export function JoystickMoreForm({ props }: ItemFormProps<'joystick'>) {
  const { autoCenter, format, sendOnRelease, repeatMs } = props.value;
  return (
    <MoreOptions inUse={format !== null || sendOnRelease || repeatMs !== null}>
      <FormatSection
        format={props.at('format')}
        terminate={props.at('terminate')}
        {...axesFormatHelp(props.value)}
      />
      <TimingSection
        sendOnRelease={props.at('sendOnRelease')}
        repeatMs={props.at('repeatMs')}
        returns={autoCenter}
      />
    </MoreOptions>
  );
}
