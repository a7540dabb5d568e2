import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import type { Size } from '../../core/panel/geometry';
import type { Item } from '../../core/panel/itemSchema';
import { useObservable } from '../../hooks/useObservable';
import { CanvasItem } from '../Canvas/CanvasItem';
import { Icon } from '../common/Icon';
import { Box } from '../items/parts/Box';
import { useCardCorners } from '../items/parts/ItemCard';
import type { Drag } from './Drag';
import { Guides } from './Guides';
import { Shifted } from './Shifted';

const HANDLE_SIZE = 26;

const Outline = memo(function Outline({ w, h }: Size) {
  return (
    <Box rect={{ x: 0, y: 0, w, h }} style={[styles.outline, useCardCorners()]}>
      <View testID="resize-handle" style={styles.handle}>
        <Icon name="arrow-top-left-bottom-right" size={14} color={colours.onDark} />
      </View>
    </Box>
  );
});

const Carried = memo(function Carried({ item, w, h }: Size & { item: Item }) {
  return <CanvasItem item={{ ...item, x: 0, y: 0, w, h }} mode="edit" />;
});

/** The selected item's outline. During a drag it carries the item too, over all the others. */
export function Selection({ item, drag }: { item: Item; drag: Drag }) {
  const draft = useObservable(drag.draft);
  const { x, y, w, h } = draft?.rect ?? item;
  return (
    <View style={styles.layer}>
      {draft && <Guides {...draft.guides} />}
      <Shifted x={x} y={y}>
        {draft && <Carried item={item} w={w} h={h} />}
        <Outline w={w} h={h} />
      </Shifted>
    </View>
  );
}

/** Marks the corner by which any item, selected or not, is resized. */
export function CornerGrip() {
  return <View testID="corner-grip" style={styles.grip} />;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  outline: { borderWidth: 2, borderColor: colours.action },
  handle: {
    position: 'absolute',
    right: -9,
    bottom: -9,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.action,
  },
  grip: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    width: 11,
    height: 11,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderBottomRightRadius: 8,
    borderColor: colours.faint,
  },
});
