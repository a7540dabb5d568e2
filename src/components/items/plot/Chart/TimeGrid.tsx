import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridColours } from '../../../../constants/plot';
import { textWidth } from '../../../../core/panel/fitText';
import { timeTicks } from '../../../../core/plot/timeAxis';
import type { TimeView } from '../../../../core/plot/timeView';
import type { Readings } from '../../../../core/readings/Readings';
import { AxisText } from './AxisText';

interface Props {
  view: TimeView;
  readings: Readings;
  width: number;
  /** How far below the plot's top the labels start. */
  labelsTop: number;
  textSize: number;
}

/** The vertical lines of the grid, each with its time under the plot. */
export const TimeGrid = memo(function TimeGrid(props: Props) {
  const { view, readings, width, labelsTop, textSize } = props;
  return timeTicks(view, readings, width, textSize).map(({ place, label }, index) => {
    const left = place * (width - 1);
    const half = textWidth(label, textSize) / 2;
    const inward = Math.max(0, half - left - textSize / 2) - Math.max(0, left + half - width);
    return (
      <View key={index} style={[styles.gridLine, { left }]}>
        <AxisText text={label} size={textSize} x={inward} y={labelsTop + textSize} align="center" />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  gridLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: gridColours.line,
  },
});
