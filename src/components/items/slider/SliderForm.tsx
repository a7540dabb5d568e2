import {
  ColourField,
  ExpressionField,
  NumberField,
  Section,
  SwitchField,
  TextField,
} from '../../form';
import type { ItemFormProps } from '../definition';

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
        <ColourField label="Thumb colour" field={props.at('thumbColor')} />
      </Section>
    </>
  );
}
