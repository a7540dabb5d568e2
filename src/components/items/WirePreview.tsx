import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { typography } from '../../constants/typography';
import type { Item } from '../../core/panel/itemSchema';
import type { Panel } from '../../core/panel/schema';
import { wireExampleOf } from '../../core/panel/wireExamples';
import { Code } from '../common/Code';

interface Props {
  item: Item;
  panel: Panel;
}

/** An example of what an item sends or listens for. */
export function WirePreview({ item }: Props) {
  const { verb, lines } = wireExampleOf(item);
  return (
    <View testID="wire-example" style={styles.wire}>
      <Text style={styles.verb}>{verb}</Text>
      {lines.map((line, index) => (
        <Code key={index} text={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wire: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  verb: { ...typography.hint, color: colours.text },
});
