import { range } from 'd3-array';
import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import type { Size } from '../../core/panel/geometry';
import { GRID } from '../../core/panel/grid';

/** On a canvas scaled far down, lines are left out so that they stay this far apart, in dp. */
const CLOSEST = 6;

/** The lines are views, since a canvas-wide Svg is one huge bitmap on Android. */
export const Grid = memo(function Grid({ w, h }: Size) {
  const scale = use(CanvasScaleContext);
  const step = GRID * Math.ceil(CLOSEST / (GRID * scale));
  return (
    <View style={styles.layer}>
      {range(step, w, step).map((x) => (
        <View key={`x${x}`} style={[styles.down, { left: x * scale }]} />
      ))}
      {range(step, h, step).map((y) => (
        <View key={`y${y}`} style={[styles.across, { top: y * scale }]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  down: { position: 'absolute', width: 1, height: '100%', backgroundColor: colours.grid },
  across: { position: 'absolute', width: '100%', height: 1, backgroundColor: colours.grid },
});
