import { range } from 'd3-array';
import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import { CanvasScaleContext } from '../../context/CanvasScaleContext';
import type { Size } from '../../core/panel/geometry';
import { GRID } from '../../core/panel/grid';

/** On a canvas scaled far down, lines are left out so that they stay this far apart, in dp. */
const CLOSEST = 6;

interface LinesProps {
  xs: number[];
  ys: number[];
  color: string;
  testID?: string;
}

/** Lines right across the canvas. They are views, since a canvas-wide Svg is one huge bitmap. */
export function Lines({ xs, ys, color, testID }: LinesProps) {
  const scale = use(CanvasScaleContext);
  return (
    <View style={styles.layer}>
      {xs.map((x) => (
        <View
          key={`x${x}`}
          testID={testID}
          style={[styles.down, { left: x * scale, backgroundColor: color }]}
        />
      ))}
      {ys.map((y) => (
        <View
          key={`y${y}`}
          testID={testID}
          style={[styles.across, { top: y * scale, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

export const Grid = memo(function Grid({ w, h }: Size) {
  const step = GRID * Math.ceil(CLOSEST / (GRID * use(CanvasScaleContext)));
  return <Lines xs={range(step, w, step)} ys={range(step, h, step)} color={colours.grid} />;
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  down: { position: 'absolute', width: 1, height: '100%' },
  across: { position: 'absolute', width: '100%', height: 1 },
});
