import { memo, use, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';

import { colours } from '../../constants/colours';
import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import type { Item } from '../../core/panel/itemSchema';
import { backToFront } from '../../core/panel/stacking';
import { CanvasItem } from '../Canvas/CanvasItem';
import { Drag, type Scene } from './Drag';
import { Grid } from './Grid';
import { CornerGrip, Selection } from './Selection';

/** During a drag, only the item under the finger renders, and its contents only on a resize. */
const MovableItem = memo(function MovableItem({ item, drag }: { item: Item; drag: Drag }) {
  const rect = useSyncExternalStore(drag.draft.subscribe, () => {
    const draft = drag.draft.get();
    return draft?.id === item.id ? draft.rect : item;
  });
  const { w, h } = rect;
  const sized = useMemo(() => ({ ...item, w, h }), [item, w, h]);
  return (
    <CanvasItem item={sized} mode="edit" rect={rect} raised={rect !== item}>
      <CornerGrip />
    </CanvasItem>
  );
});

/** The Editor's canvas. One gesture serves every item, however many there are. */
export function Workbench({ editor, onOpen }: Omit<Scene, 'scale'>) {
  const { panel, selectedId } = editor;
  const scene = { editor, onOpen, scale: use(CanvasScaleContext) };
  const [drag] = useState(() => new Drag());
  const selected = panel.items.find(({ id }) => id === selectedId);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => drag.begin(scene, { x, y }))
    .onUpdate(({ x, y }) => drag.move(scene, { x, y }))
    .onFinalize(({ state }) => drag.end(scene, state === State.CANCELLED));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.bench}>
        <Grid w={panel.canvasWidth} h={panel.canvasHeight} />
        {backToFront(panel.items).map((item) => (
          <MovableItem key={item.id} item={item} drag={drag} />
        ))}
        {selected && <Selection item={selected} drag={drag} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ bench: { flex: 1, backgroundColor: colours.page } });
