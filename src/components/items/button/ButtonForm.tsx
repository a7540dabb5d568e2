import { ColourField, NumberField, OptionSwitch, Section, TextField } from '../../form';
import type { ItemFormProps } from '../definition';

export function ButtonForm({ props }: ItemFormProps<'button'>) {
  const repeat = props.at('repeatMs');
  return (
    <>
      <Section icon="upload-outline" title="Messages">
        <TextField label="Press message" placeholder="Nothing" field={props.at('pressMsg')} />
        <TextField label="Release message" placeholder="Nothing" field={props.at('releaseMsg')} />
        <OptionSwitch
          label="Repeat while held"
          hint="Sends the press message again and again."
          field={repeat}
          whenOn={100}
        />
        {repeat.value !== null && <NumberField label="Repeat every" unit="ms" field={repeat} />}
      </Section>
      <Section icon="palette-outline" title="Look">
        <ColourField label="Button colour" field={props.at('fillColor')} />
      </Section>
    </>
  );
}
