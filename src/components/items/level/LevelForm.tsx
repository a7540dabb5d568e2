import {
  ColourField,
  ExpressionField,
  ListenIdField,
  NumberField,
  Section,
  SwitchField,
} from '../../form';
import type { ItemFormProps } from '../definition';

export function LevelForm({ props }: ItemFormProps<'level'>) {
  return (
    <>
      <Section icon="download-outline" title="Reading">
        <ListenIdField label="Listen id" field={props.at('listenId')} />
        <NumberField label="Min" hint="An empty bar" field={props.at('min')} />
        <NumberField label="Max" hint="A full bar" field={props.at('max')} />
        <ExpressionField field={props.at('labelExpr')} sample={props.value.max} />
      </Section>
      <Section icon="palette-outline" title="Look">
        <SwitchField label="Vertical" field={props.at('vertical')} />
        <ColourField label="Bar colour" field={props.at('barColor')} />
      </Section>
    </>
  );
}
