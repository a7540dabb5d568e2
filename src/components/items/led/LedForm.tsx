import { ColourField, ListenIdField, NumberField, Section } from '../../form';
import type { ItemFormProps } from '../definition';

export function LedForm({ props }: ItemFormProps<'led'>) {
  return (
    <>
      <Section icon="download-outline" title="Reading">
        <ListenIdField label="Listen id" field={props.at('listenId')} />
        <NumberField label="Threshold" hint="On at this or more" field={props.at('threshold')} />
      </Section>
      <Section icon="palette-outline" title="Look">
        <ColourField label="On colour" field={props.at('onColor')} />
        <ColourField label="Off colour" field={props.at('offColor')} />
      </Section>
    </>
  );
}
