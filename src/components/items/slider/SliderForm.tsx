import {
  ColourField,
  ExpressionField,
  MoreOptions,
  NumberField,
  Section,
  SwitchField,
  TextField,
} from '../../form';
import type { ItemFormProps } from '../definition';
import { FormatSection } from '../parts/FormatSection';
import { TimingSection } from '../parts/TimingSection';

const FORMATS = ['A{v}', '<Kp, {v}>', 'B{v:3}', '{v:hex}', '{v:byte}', '{v:word}'];

export function SliderForm({ props }: ItemFormProps<'slider'>) {
  return (
    <>
      <Section icon="upload-outline" title="Values">
        <TextField label="Send id" field={props.at('sendId')} />
        <NumberField label="Min" field={props.at('min')} />
        <NumberField label="Max" field={props.at('max')} />
        <NumberField label="Step" field={props.at('step')} />
        <NumberField label="Start value" field={props.at('value')} />
        <SwitchField
          label="Auto-return"
          hint="Springs back and sends the start value when let go."
          field={props.at('autoReturn')}
        />
      </Section>
      <Section icon="palette-outline" title="Look">
        <ExpressionField field={props.at('labelExpr')} sample={props.value.max} />
        <SwitchField label="Vertical" field={props.at('vertical')} />
        <ColourField label="Track colour" field={props.at('trackColor')} />
      </Section>
    </>
  );
}

export function SliderMoreForm({ props }: ItemFormProps<'slider'>) {
  const { sendId, max, autoReturn, format, sendOnRelease, repeatMs } = props.value;
  return (
    <MoreOptions inUse={format !== null || sendOnRelease || repeatMs !== null}>
      <Section icon="eye-outline" title="What it shows">
        <ColourField label="Thumb colour" field={props.at('thumbColor')} />
        {autoReturn ? null : (
          <SwitchField
            label="Follow the device"
            hint={`Moves when the device prints a line such as ${sendId} ${max}.`}
            field={props.at('followDevice')}
          />
        )}
      </Section>
      <FormatSection
        format={props.at('format')}
        terminate={props.at('terminate')}
        placeholder={`${sendId} {v}`}
        hint="{v} is this slider’s value."
        examples={FORMATS}
      />
      <TimingSection
        sendOnRelease={props.at('sendOnRelease')}
        repeatMs={props.at('repeatMs')}
        returns={autoReturn}
      />
    </MoreOptions>
  );
}
