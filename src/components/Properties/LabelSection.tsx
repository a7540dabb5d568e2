import { useWindowDimensions } from 'react-native';

import type { Item } from '../../core/panel/itemSchema';
import type { Field } from '../../hooks/useDraft';
import { Group, Suggestions, TextField } from '../form';
import { TemplateMeanings } from '../form/ExpressionField';
import { definitionOf } from '../items/registry';

/** Without this mark, a phone draws the left and right arrows as emoji. */
const AS_TEXT = '\uFE0E';

const ARROWS = { Up: '▲', Down: '▼', Left: `◀${AS_TEXT}`, Right: `▶${AS_TEXT}` };
const ANY_ARROW = new RegExp(`[▲▼◀▶]${AS_TEXT}?`);

/** The arrow replaces another arrow or the default label. The user's own words stay, under it. */
function withArrow(label: string, arrow: string): string {
  if (ANY_ARROW.test(label)) return label.replace(ANY_ARROW, arrow);
  return ['', definitionOf('button').title].includes(label.trim()) ? arrow : `${arrow}\n${label}`;
}

export function LabelSection({ item }: { item: Field<Item> }) {
  const label = item.at('label');
  const largeText = useWindowDimensions().fontScale > 1.5;
  const offersArrows = item.value.type === 'button';
  const arrows = Object.entries(ARROWS).map(([direction, arrow]) => ({
    text: arrow,
    label: `${direction} arrow`,
    selected: label.value.includes(arrow.charAt(0)),
    onPress: () => label.set(withArrow(label.value, arrow)),
  }));
  return (
    <Group>
      <TextField
        label="Label"
        prose
        stacked={largeText}
        field={label}
        footer={
          offersArrows ? (
            <Suggestions label="Arrows" suggestions={arrows} />
          ) : (
            <TemplateMeanings field={label} />
          )
        }
      />
    </Group>
  );
}
