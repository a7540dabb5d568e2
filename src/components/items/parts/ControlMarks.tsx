import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colours, tints } from '../../../constants/colours';
import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { Item } from '../../../core/panel/itemSchema';
import { useControlState } from '../../../hooks/useControl';
import type { ItemMode } from '../definition';
import { Box } from './Box';
import { useCardCorners } from './ItemCard';
import { ItemText } from './ItemText';
import { innerRect } from './layout';

const BADGE = { x: -5, y: -5, w: 18, h: 18 };

/** The question mark that stands for "unconfirmed", on a control and in Run's status line. */
export function UnconfirmedBadge() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 18 18">
      <Circle cx={9} cy={9} r={9} fill={tints.waiting.color} />
      <Path
        d="M6.4 6.8a2.6 2.6 0 1 1 3.9 2.3c-.9.5-1.3.9-1.3 1.6M9 13.6v.01"
        fill="none"
        stroke={colours.onDark}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** Lies under a control's parts while the device may not hold what the control shows. */
export function UnconfirmedMark({ itemId }: { itemId: string }) {
  const corners = useCardCorners();
  const border = { borderWidth: 2 * use(CanvasScaleContext) };
  if (!useControlState(itemId, ({ unconfirmed }) => unconfirmed)) return null;
  return (
    <View testID="unconfirmed" style={styles.cover}>
      <View style={[styles.cover, styles.unconfirmed, corners, border]} />
      <Box rect={BADGE}>
        <UnconfirmedBadge />
      </Box>
    </View>
  );
}

/** Covers a control whose format was broken by an edit of another control. Its form says so itself. */
export function ProblemCover({ item, mode }: { item: Item; mode: ItemMode }) {
  const corners = useCardCorners();
  const problem = useControlState(item.id, (state) => state.problem);
  if (problem === null || mode === 'preview') return null;
  const name = item.label.trim() || 'This control';
  return (
    <View style={[styles.cover, styles.broken, corners]}>
      <ItemText
        rect={innerRect(item)}
        size={14}
        align="center"
        text={`${name} sends nothing. Its format ${problem}.`}
        color={tints.error.color}
      />
    </View>
  );
}

export const UNCONFIRMED_HINT = 'Unconfirmed. The device may hold another value.';

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  unconfirmed: {
    borderStyle: 'dashed',
    borderColor: tints.waiting.color,
    backgroundColor: tints.waiting.backgroundColor,
  },
  broken: { backgroundColor: tints.error.backgroundColor },
});
