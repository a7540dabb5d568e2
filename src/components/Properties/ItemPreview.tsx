import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colours } from '../../constants/colours';
import { RADIUS, space } from '../../constants/layout';
import { clamp } from '../../core/numbers';
import type { Observable } from '../../core/Observable';
import type { Item } from '../../core/panel/itemSchema';
import type { Panel } from '../../core/panel/schema';
import { useObservable } from '../../hooks/useObservable';
import { Canvas } from '../Canvas';
import { CanvasItem } from '../Canvas/CanvasItem';
import { WirePreview } from '../items/WirePreview';

interface Props {
  item: Item;
  /** Takes the place of `item` while a finger is on the colour wheel. */
  previewed: Observable<Item | null>;
  panel: Panel;
  /** Takes all the height there is. */
  fill: boolean;
}

function LiveItem({ item, previewed }: Pick<Props, 'item' | 'previewed'>) {
  const shown = useObservable(previewed) ?? item;
  const { w, h } = item;
  const atOrigin = useMemo(() => ({ ...shown, x: 0, y: 0, w, h }), [shown, w, h]);
  return <CanvasItem item={atOrigin} mode="preview" />;
}

/** The item as it will look, over an example of what it sends or listens for. */
export function ItemPreview({ item, previewed, panel, fill }: Props) {
  const margins = 2 * (space.lg + space.md);
  const area = { w: useWindowDimensions().width - margins, h: clamp(item.h, 64, 168) };
  return (
    <View style={[styles.frame, fill && styles.fill]}>
      <View aria-hidden style={fill ? styles.fill : { height: area.h }}>
        <Canvas size={item} maxScale={1} expectedArea={fill ? undefined : area}>
          <LiveItem item={item} previewed={previewed} />
        </Canvas>
      </View>
      <WirePreview item={item} panel={panel} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm, padding: space.md, borderRadius: RADIUS, backgroundColor: colours.desk },
  fill: { flex: 1 },
});
