import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { Item } from '../../core/panel/itemSchema';
import type { Panel } from '../../core/panel/schema';
import { wirePreviewOf } from '../../core/panel/wireExamples';
import { Code } from '../common/Code';

const MAX_LINES = 6;

interface Props {
  item: Item;
  panel: Panel;
}

/** An example of what an item sends or listens for. */
export function WirePreview({ item, panel }: Props) {
  return (
    <View testID="wire-example" style={[styles.wire, styles.groups]}>
      {wirePreviewOf(item, panel).map(({ verb, lines }) => (
        <View key={verb} style={styles.wire}>
          <Text style={styles.verb}>{verb}</Text>
          {lines.slice(0, MAX_LINES).map((line, index) => (
            <Code key={index} text={line} />
          ))}
          {lines.length > MAX_LINES && (
            <Text style={styles.verb}>and {lines.length - MAX_LINES} more</Text>
          )}
        </View>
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
    maxWidth: '100%',
  },
  groups: { columnGap: space.lg },
  verb: { ...typography.hint, color: colours.text },
});
