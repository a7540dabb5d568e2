import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ownLayer } from '../../../../constants/layout';
import { gridColours } from '../../../../constants/plot';
import type { Observable } from '../../../../core/Observable';
import type { Picture } from '../../../../core/plot/Plotter';
import type { Tick } from '../../../../core/plot/ValueAxis';
import { usePart } from '../../../../hooks/useFeed';
import { AxisText } from './AxisText';

const Rule = memo(function Rule({
  tick,
  textSize,
  still,
}: {
  tick: Tick;
  textSize: number;
  still: boolean;
}) {
  const { value, label, y } = tick;
  return (
    <View
      style={[
        styles.rule,
        !still && styles.moving,
        value === 0 && styles.zero,
        { transform: [{ translateY: y }] },
      ]}
    >
      <AxisText text={label} size={textSize} x={-textSize / 2} y={0} align="right" />
    </View>
  );
});

interface Props {
  pictures: Observable<Picture>;
  textSize: number;
}

/** The level lines of the grid, each with its number to the left of the plot. */
export function ValueGrid({ pictures, textSize }: Props) {
  const ticks = usePart(pictures, ({ axis }) => axis.ticks);
  const still = usePart(pictures, ({ empty }) => empty);
  return ticks.map((tick) => (
    <Rule key={tick.value} tick={tick} textSize={textSize} still={still} />
  ));
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: gridColours.line },
  moving: ownLayer,
  zero: { backgroundColor: gridColours.zero },
});
