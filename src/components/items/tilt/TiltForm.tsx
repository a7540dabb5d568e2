import { ChoiceField, MoreOptions, NumberField, Section, TextField } from '../../form';
import type { ItemFormProps } from '../definition';
import { axesFormatHelp, FormatSection } from '../parts/FormatSection';

const AXES = [
  { value: 'roll', label: 'Roll' },
  { value: 'pitch', label: 'Pitch' },
] as const;

export function TiltForm({ props }: ItemFormProps<'tilt'>) {
  const [x, y] = props.value.axisX === 'roll' ? ['right', 'top'] : ['top', 'right'];
  return (
    <>
      <Section icon="upload-outline" title="Values">
        <TextField label="X id" field={props.at('sendIdX')} />
        <TextField label="Y id" field={props.at('sendIdY')} />
        <NumberField label="Min" field={props.at('min')} />
        <NumberField label="Max" field={props.at('max')} />
      </Section>
      <Section icon="axis-arrow" title="Motion">
        <ChoiceField
          label="X follows"
          hint={`X is max with the ${x} edge down, and Y with the ${y} edge down.`}
          options={AXES}
          field={props.at('axisX')}
        />
        <NumberField
          label="Full tilt"
          hint="5 to 90, each way"
          unit="°"
          field={props.at('rangeDeg')}
        />
        <NumberField label="Rate" hint="5 to 50" unit="Hz" field={props.at('rateHz')} />
      </Section>
    </>
  );
}

export function TiltMoreForm({ props }: ItemFormProps<'tilt'>) {
  return (
    <MoreOptions inUse={props.value.format !== null}>
      <FormatSection
        format={props.at('format')}
        terminate={props.at('terminate')}
        {...axesFormatHelp(props.value)}
      />
    </MoreOptions>
  );
}
