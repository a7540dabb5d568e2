import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { Line } from '../../../core/plot/model';
import { readableOnCard } from '../../common/contrast';

const ARROWS = { left: '9,0.8 9,9.2 0.8,5', right: '1,0.8 1,9.2 9.2,5' };

/** A line's colour, darkened if text in it couldn't be read on a card. */
export const useInk = (colour: string) => useMemo(() => readableOnCard(colour), [colour]);

interface Props {
  line: Line;
  size: number;
  /** Makes it an arrow that points to the line's axis. */
  pointed: boolean;
}

/** It is hollow while its line is hidden. Its rim keeps a pale one in sight. */
export const Swatch = memo(function Swatch({ line, size, pointed }: Props) {
  const ink = useInk(line.colour);
  const rim = line.hidden ? 0.15 : 0.06;
  const fill = line.hidden ? 'transparent' : line.colour;
  const box = { width: size, height: size };
  if (!pointed) {
    const look = { borderRadius: size * 0.3, borderWidth: size * rim, borderColor: ink };
    return <View style={[box, look, { backgroundColor: fill }]} />;
  }
  return (
    <View style={box}>
      <Svg width="100%" height="100%" viewBox="0 0 10 10">
        <Polygon
          points={ARROWS[line.axis]}
          fill={fill}
          stroke={ink}
          strokeWidth={rim * 10}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
