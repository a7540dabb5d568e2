import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridColours } from '../../../../constants/plot';
import { textWidth } from '../../../../core/panel/fitText';
import type { Size } from '../../../../core/panel/geometry';
import { ageLabel, ageTicks } from '../../../../core/plot/ticks';
import { placeOf, type TimeView } from '../../../../core/plot/timeView';
import { AxisText } from './AxisText';

interface Props extends Size {
  view: TimeView;
  textSize: number;
  live: boolean;
}

/** The upright lines of the grid, each with its time under the plot. */
export const TimeGrid = memo(function TimeGrid({ view, w, h, textSize, live }: Props) {
  return ageTicks(view.ageMs, view.ageMs + view.spanMs, w, textSize).map((age) => {
    const left = placeOf(view, age) * (w - 1);
    const text = age === 0 && live ? 'now' : ageLabel(age);
    const half = textWidth(text, textSize) / 2;
    const inward = Math.max(0, half - left - textSize / 2) - Math.max(0, left + half - w);
    return (
      <View key={age} style={[styles.rule, { left }]}>
        <AxisText text={text} size={textSize} x={inward} y={h + textSize} align="center" />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: gridColours.line },
});
