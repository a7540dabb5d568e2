import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { RADIUS, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { clamp } from '../../core/numbers';
import type { Item } from '../../core/panel/itemSchema';
import { Canvas } from '../Canvas';
import { CanvasItem } from '../Canvas/CanvasItem';
import { Code } from '../common/Code';
import { wireExampleOf } from '../items/registry';

interface Props {
  item: Item;
  /** Takes all the height there is. */
  fill: boolean;
}

/** The item as it will look, over an example of what it sends or listens for. */
export function ItemPreview({ item, fill }: Props) {
  const { verb, lines } = wireExampleOf(item);
  return (
    <View style={[styles.stage, fill && styles.fill]}>
      <View aria-hidden style={fill ? styles.fill : { height: clamp(item.h, 64, 168) }}>
        <Canvas size={item} maxScale={1}>
          <CanvasItem item={{ ...item, x: 0, y: 0 }} mode="preview" />
        </Canvas>
      </View>
      <View testID="wire-example" style={styles.wire}>
        <Text style={styles.verb}>{verb}</Text>
        {lines.map((line, index) => (
          <Code key={index} text={line} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.sm, padding: space.md, borderRadius: RADIUS, backgroundColor: colours.desk },
  fill: { flex: 1 },
  wire: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  verb: { ...typography.hint, color: colours.text },
});
