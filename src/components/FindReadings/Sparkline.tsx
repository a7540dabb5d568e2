import { extent } from 'd3-array';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

const WIDTH = 96;
const HEIGHT = 40;
const MARGIN = 3;

/** A failed reading leaves a gap. A value with no neighbours is a dot. */
function pathOf(values: number[]): string {
  const [min = 0, max = 0] = extent(values);
  const step = (WIDTH - 2 * MARGIN) / Math.max(1, values.length - 1);
  return values
    .map((value, index) => {
      if (!Number.isFinite(value)) return '';
      const height = max > min ? (value - min) / (max - min) : 0.5;
      const x = WIDTH - MARGIN - (values.length - 1 - index) * step;
      const y = HEIGHT - MARGIN - height * (HEIGHT - 2 * MARGIN);
      const point = `${x.toFixed(1)} ${y.toFixed(1)}`;
      return Number.isFinite(values[index - 1]) ? `L${point}` : `M${point}h0.1`;
    })
    .join('');
}

export function Sparkline({ values, colour }: { values: number[]; colour: string }) {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={pathOf(values)}
          fill="none"
          stroke={colour}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
