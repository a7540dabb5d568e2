import { ListenIdField, OptionSwitch, Section } from '../../form';
import type { ItemFormProps } from '../definition';

export function LabelForm({ props }: ItemFormProps<'label'>) {
  const listenId = props.at('listenId');
  return (
    <Section icon="download-outline" title="Reading">
      <OptionSwitch
        label="Show a reading"
        hint="It follows the text, or takes the place of {v}, as in {v}/10 °C."
        field={listenId}
        whenOn="value"
      />
      {listenId.value !== null && <ListenIdField label="Listen id" field={listenId} />}
    </Section>
  );
}
