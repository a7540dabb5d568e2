import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import type { Size } from '../../core/panel/geometry';
import type { Item } from '../../core/panel/itemSchema';
import { useObservable } from '../../hooks/useObservable';
import { CanvasItem } from '../Canvas/CanvasItem';
import { Icon } from '../common/Icon';
import { Box } from '../items/parts/Box';
import { useCardCorners } from '../items/parts/ItemCard';
import type { Drag } from './Drag';
import { Guides } from './Guides';
import { HANDLE } from './hitTest';
import { Shifted } from './Shifted';

const GRIP_SIZE = 12;

const Outline = memo(function Outline({ w, h }: Size) {
  return (
    <Box rect={{ x: 0, y: 0, w, h }} style={[styles.outline, useCardCorners()]}>
      <View testID="resize-handle" style={styles.handle}>
        <Icon name="arrow-top-left-bottom-right" size={14} color={colours.onDark} />
      </View>
    </Box>
  );
});

const DraggedItem = memo(function DraggedItem({ item, w, h }: Size & { item: Item }) {
  return <CanvasItem item={{ ...item, x: 0, y: 0, w, h }} mode="edit" />;
});

/** The selected item's outline. During a drag it draws the item too, over all the others. */
export function Selection({ item, drag }: { item: Item; drag: Drag }) {
  const preview = useObservable(drag.preview);
  const { x, y, w, h } = preview?.rect ?? item;
  return (
    <View style={styles.layer}>
      {preview && <Guides {...preview.guides} />}
      <Shifted x={x} y={y}>
        {preview && <DraggedItem item={item} w={w} h={h} />}
        <Outline w={w} h={h} />
      </Shifted>
    </View>
  );
}

/** Marks the corner by which any item, selected or not, is resized. */
export function CornerGrip() {
  const side = GRIP_SIZE * Math.min(1, use(CanvasScaleContext));
  const inset = side / 4;
  const place = { right: inset, bottom: inset, width: side, height: side };
  return <View testID="corner-grip" style={[styles.grip, place]} />;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  outline: { borderWidth: 2, borderColor: colours.action },
  handle: {
    position: 'absolute',
    right: -HANDLE.overhang,
    bottom: -HANDLE.overhang,
    width: HANDLE.size,
    height: HANDLE.size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE.size / 2,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.action,
  },
  grip: {
    position: 'absolute',
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderBottomRightRadius: 8,
    borderColor: colours.faint,
  },
});
