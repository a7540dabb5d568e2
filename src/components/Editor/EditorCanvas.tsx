import { memo, use, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';

import { colours } from '../../constants/colours';
import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import type { Item } from '../../core/panel/itemSchema';
import { LIMITS } from '../../core/panel/limits';
import { backToFront } from '../../core/panel/stacking';
import { useFramesSinceMount } from '../../hooks/useFramesSinceMount';
import { CanvasItem } from '../Canvas/CanvasItem';
import { Drag, type DragContext } from './Drag';
import { Grid } from './Grid';
import { CornerGrip, Selection } from './Selection';

/** With more items than this, their cards are shown first, and can be dragged at once. */
const DRAWN_AT_ONCE = 24;
const DRAWN_PER_STAGE = 50;

interface PlacedProps {
  item: Item;
  dragged: boolean;
  blank: boolean;
}

const PlacedItem = memo(function PlacedItem({ item, dragged, blank }: PlacedProps) {
  return (
    <CanvasItem item={item} mode="edit" ghost={dragged} blank={blank}>
      {!blank && <CornerGrip />}
    </CanvasItem>
  );
});

/** The Editor's canvas. One gesture serves every item, however many there are. */
export function EditorCanvas({ editor, onOpen }: Omit<DragContext, 'scale'>) {
  const { panel, selectedId } = editor;
  const context = { editor, onOpen, scale: use(CanvasScaleContext) };
  const [drag] = useState(() => new Drag());
  const draggedId = useSyncExternalStore(drag.preview.subscribe, () => drag.preview.get()?.id);
  const [stages] = useState(
    panel.items.length > DRAWN_AT_ONCE ? LIMITS.items / DRAWN_PER_STAGE : 0,
  );
  const stage = useFramesSinceMount(stages);
  const drawn = stage < stages ? stage * DRAWN_PER_STAGE : Infinity;
  const selected = panel.items.find(({ id }) => id === selectedId);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => drag.begin(context, { x, y }))
    .onUpdate(({ x, y }) => drag.move(context, { x, y }))
    .onFinalize(({ state }) => drag.end(context, state === State.CANCELLED));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <Grid w={panel.canvasWidth} h={panel.canvasHeight} />
        {backToFront(panel.items).map((item, index) => (
          <PlacedItem
            key={item.id}
            item={item}
            dragged={item.id === draggedId}
            blank={index >= drawn}
          />
        ))}
        {selected && <Selection item={selected} drag={drag} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, backgroundColor: colours.page } });
