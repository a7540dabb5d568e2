import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { colours } from '../../constants/colours';
import type { Guides as Lines } from '../../core/panel/grid';
import { Shifted } from './Shifted';

/** Two edges and a centre. The lines stay mounted through a drag, and those not in use are clear. */
const SLOTS = [0, 1, 2];

const Line = memo(function Line({ axis, at }: { axis: 'x' | 'y'; at: number | undefined }) {
  const unused = at === undefined;
  const place = { x: 0, y: 0, [axis]: at ?? 0 };
  return (
    <Shifted
      {...place}
      testID={unused ? undefined : 'guide'}
      style={[styles[axis], unused && styles.unused]}
    />
  );
});

export function Guides({ xs, ys }: Lines) {
  return SLOTS.flatMap((slot) => [
    <Line key={`x${slot}`} axis="x" at={xs[slot]} />,
    <Line key={`y${slot}`} axis="y" at={ys[slot]} />,
  ]);
}

const styles = StyleSheet.create({
  x: { width: 1, height: '100%', backgroundColor: colours.guide },
  y: { width: '100%', height: 1, backgroundColor: colours.guide },
  unused: { opacity: 0 },
});
