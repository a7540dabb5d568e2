import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import { RADIUS, space } from '../../constants/layout';
import { clamp } from '../../core/numbers';
import type { Item } from '../../core/panel/itemSchema';
import type { Panel } from '../../core/panel/schema';
import { Canvas } from '../Canvas';
import { CanvasItem } from '../Canvas/CanvasItem';
import { WirePreview } from '../items/WirePreview';

interface Props {
  item: Item;
  panel: Panel;
  /** Takes all the height there is. */
  fill: boolean;
}

/** The item as it will look, over an example of what it sends or listens for. */
export function ItemPreview({ item, panel, fill }: Props) {
  return (
    <View style={[styles.stage, fill && styles.fill]}>
      <View aria-hidden style={fill ? styles.fill : { height: clamp(item.h, 64, 168) }}>
        <Canvas size={item} maxScale={1}>
          <CanvasItem item={{ ...item, x: 0, y: 0 }} mode="preview" />
        </Canvas>
      </View>
      <WirePreview item={item} panel={panel} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.sm, padding: space.md, borderRadius: RADIUS, backgroundColor: colours.desk },
  fill: { flex: 1 },
});
