import { memo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { tints } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
import type { Item } from '../../core/panel/itemSchema';
import { CrashGuard } from '../common/CrashGuard';
import { Tap } from '../common/Tap';
import type { ItemMode } from '../items/definition';
import { Box } from '../items/parts/Box';
import { ItemCard } from '../items/parts/ItemCard';
import { ItemText } from '../items/parts/ItemText';
import { innerRect } from '../items/parts/layout';
import { definitionOf } from '../items/registry';

const CRASHED = 'This item stopped working. Tap to restart it.';

interface Props {
  item: Item;
  mode: ItemMode;
}

const GuardedView = memo(function GuardedView({ item, mode }: Props) {
  const { View } = definitionOf(item.type);
  return (
    <CrashGuard
      resetKey={item}
      fallback={(_cause, retry) => (
        <Tap label={CRASHED} onPress={retry} style={styles.crashed}>
          <ItemText
            rect={innerRect(item)}
            size={14}
            align="center"
            text={CRASHED}
            color={tints.error.color}
          />
        </Tap>
      )}
    >
      <View item={item} mode={mode} />
    </CrashGuard>
  );
});

interface PlacedProps extends Props {
  /** Draws it faintly, to mark where a dragged item came from. */
  ghost?: boolean;
  /** Draws only its card, while its contents are still being rendered. */
  blank?: boolean;
}

/** An item in its place on the canvas. */
export function CanvasItem({ item, mode, ghost, blank, children }: PropsWithChildren<PlacedProps>) {
  const name = mode === 'preview' ? 'preview' : `item-${item.type}`;
  return (
    <Box
      rect={item}
      testID={ghost ? 'ghost' : name}
      style={[mode !== 'run' && styles.inert, ghost && styles.ghost]}
    >
      {blank ? (
        <ItemCard style={item.type === 'button' && { backgroundColor: item.props.fillColor }} />
      ) : (
        <GuardedView item={item} mode={mode} />
      )}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'box-only' },
  ghost: { opacity: 0.3 },
  crashed: { flex: 1, borderRadius: RADIUS, backgroundColor: tints.error.backgroundColor },
});
