import { memo, use, useState, useSyncExternalStore } from 'react';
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

const PlacedItem = memo(function PlacedItem({ item, carried }: { item: Item; carried: boolean }) {
  return (
    <CanvasItem item={item} mode="edit" ghost={carried}>
      <CornerGrip />
    </CanvasItem>
  );
});

/** The Editor's canvas. One gesture serves every item, however many there are. */
export function Workbench({ editor, onOpen }: Omit<Scene, 'scale'>) {
  const { panel, selectedId } = editor;
  const scene = { editor, onOpen, scale: use(CanvasScaleContext) };
  const [drag] = useState(() => new Drag());
  const carriedId = useSyncExternalStore(drag.draft.subscribe, () => drag.draft.get()?.id);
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
          <PlacedItem key={item.id} item={item} carried={item.id === carriedId} />
        ))}
        {selected && <Selection item={selected} drag={drag} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ bench: { flex: 1, backgroundColor: colours.page } });
