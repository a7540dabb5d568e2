import { range } from 'd3-array';
import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import type { Size } from '../../core/panel/geometry';
import { GRID } from '../../core/panel/grid';

/** On a canvas scaled far down, lines are left out so that they stay this far apart, in dp. */
const CLOSEST = 6;

/** Each view draws two lines with its borders. A canvas-wide Svg would be one huge bitmap on Android. */
export const Grid = memo(function Grid({ w, h }: Size) {
  const scale = use(CanvasScaleContext);
  const step = GRID * Math.ceil(CLOSEST / (GRID * scale));
  const apart = step * scale + 1;
  return (
    <View style={styles.layer}>
      {range(step, w, 2 * step).map((x) => (
        <View key={`x${x}`} style={[styles.down, { left: x * scale, width: apart }]} />
      ))}
      {range(step, h, 2 * step).map((y) => (
        <View key={`y${y}`} style={[styles.across, { top: y * scale, height: apart }]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  down: {
    position: 'absolute',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.grid,
  },
  across: {
    position: 'absolute',
    width: '100%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.grid,
  },
});
