import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import type { Item } from '../../core/panel/itemSchema';
import { useObservable } from '../../hooks/useObservable';
import { Icon } from '../common/Icon';
import { Box } from '../items/parts/Box';
import { useCardCorners } from '../items/parts/ItemCard';
import type { Drag } from './Drag';
import { Lines } from './Grid';

const HANDLE_SIZE = 26;

/** The selected item's outline and handle, and the guides while it is dragged. */
export function Selection({ item, drag }: { item: Item; drag: Drag }) {
  const draft = useObservable(drag.draft);
  const corners = useCardCorners();
  return (
    <View style={styles.layer}>
      {draft && <Lines {...draft.guides} color={colours.guide} testID="guide" />}
      <Box rect={draft?.rect ?? item} style={[styles.outline, corners]}>
        <View testID="resize-handle" style={styles.handle}>
          <Icon name="arrow-top-left-bottom-right" size={14} color={colours.onDark} />
        </View>
      </Box>
    </View>
  );
}

/** Marks the corner by which any item, selected or not, is resized. */
export function CornerGrip() {
  return <View testID="corner-grip" style={styles.grip} />;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, zIndex: 2, pointerEvents: 'none' },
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
