import { StyleSheet } from 'react-native';

import { tints } from '../../../constants/colours';
import type { Rect } from '../../../core/panel/geometry';
import { Box } from '../parts/Box';
import { useCardCorners } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';

const TAG = { x: 0, y: 0, w: 52, h: 16 };

/** Sits on the top edge of `chart`, so that held numbers aren't taken for live ones. */
export function PausedTag({ chart }: { chart: Rect }) {
  const rect = { ...TAG, x: chart.x + (chart.w - TAG.w) / 2, y: chart.y - 3 };
  return (
    <Box rect={rect} style={[styles.tag, useCardCorners()]}>
      <ItemText rect={TAG} size={10} align="center" text="Paused" color={tints.waiting.color} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tag: { backgroundColor: tints.waiting.backgroundColor, pointerEvents: 'none' },
});
