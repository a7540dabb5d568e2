import { colours } from '../../constants/colours';
import type { Item } from '../../core/panel/itemSchema';
import type { Field } from '../../hooks/useDraft';
import { ColourField, NumberField, Section, Suggestions } from '../form';
import { backgroundOf, hasFaintText, plainTextOn } from './textContrast';

export function TextSection({ item }: { item: Field<Item> }) {
  const colour = item.at('labelColor');
  const faint = hasFaintText(item.value);
  const readable = plainTextOn(backgroundOf(item.value));
  const suggestion = {
    text: readable === colours.onDark ? 'Use white text' : 'Use dark text',
    onPress: () => colour.set(readable),
  };
  return (
    <Section icon="format-text" title="Text">
      <NumberField label="Text size" hint="8 to 48" field={item.at('textSize')} />
      <ColourField
        label="Text colour"
        hint={faint && colour.error === undefined ? 'This colour is hard to read here.' : undefined}
        field={colour}
        footer={faint && <Suggestions label="Readable colours" suggestions={[suggestion]} />}
      />
    </Section>
  );
}
