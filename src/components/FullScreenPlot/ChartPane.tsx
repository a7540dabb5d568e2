import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { card, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { clamp } from '../../core/numbers';
import type { Observable } from '../../core/Observable';
import type { Size } from '../../core/panel/geometry';
import type { Cursor } from '../../core/plot/cursor';
import type { PlotModel } from '../../core/plot/model';
import type { Frame } from '../../core/plot/Plotter';
import { momentLabel } from '../../core/plot/timeAxis';
import { isScrolling, timesOf } from '../../core/plot/timeView';
import type { Coverage } from '../../hooks/plot/useCoverage';
import type { TimeNavigation } from '../../hooks/plot/useTimeView';
import { useSize } from '../../hooks/useSize';
import { IconButton } from '../common/IconButton';
import { Chart } from '../items/plot/Chart';
import { CursorView, FLAG_ROOM } from './CursorView';
import { MARK_LANE, Marks } from './Marks';
import { TimeBar } from './TimeBar';
import { TouchLayer } from './TouchLayer';

const TIME_AXIS = 22;

/** Text and lines are a little larger than on a card, and more so on a tablet. */
const scaleFor = ({ w, h }: Size) => clamp(Math.min(w, h) / 440, 1.1, 1.3);

interface Props {
  model: PlotModel;
  coverage: Observable<Coverage>;
  navigation: TimeNavigation;
  cursor: Cursor | null;
  setCursorTime: (time: number | null) => void;
}

/** The large chart, with its cursor, its marks and the controls that move it through time. */
export function ChartPane({ model, coverage, navigation, cursor, setCursorTime }: Props) {
  const [size, onLayout] = useSize();
  const { readings } = model;
  const { view, moveTo } = navigation;
  const cursorTime = cursor && cursor.time;
  const markLane = readings.marks.length > 0 ? MARK_LANE : 0;
  const rightMargin = model.axes.some(({ side }) => side === 'right') ? space.sm : space.lg;
  const overlay = (frames: Observable<Frame>, area: Size) => (
    <>
      {markLane > 0 && (
        <Marks {...area} marks={readings.marks} frames={frames} spanMs={view.spanMs} />
      )}
      {cursor && <CursorView {...area} model={model} frames={frames} view={view} cursor={cursor} />}
      <TouchLayer
        width={area.w}
        scrolling={isScrolling(view, readings)}
        times={() => timesOf(view, readings)}
        labelOf={(time) => momentLabel(time, view, readings)}
        cursorTime={cursorTime}
        setCursorTime={setCursorTime}
        moveTo={moveTo}
      />
    </>
  );
  return (
    <View style={styles.card}>
      <View style={styles.chart} onLayout={onLayout}>
        {!cursor && (
          <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.hint}>
            Drag to measure. Pinch to zoom.
          </Text>
        )}
        {size && (
          <Chart
            model={model}
            view={view}
            x={space.sm}
            y={FLAG_ROOM}
            w={size.w - space.sm - rightMargin}
            h={Math.max(1, size.h - FLAG_ROOM - markLane - TIME_AXIS)}
            scale={scaleFor(size)}
            labelled
            timeLabelGap={markLane}
            overlay={overlay}
          />
        )}
      </View>
      <View style={styles.foot}>
        <TimeBar {...navigation} readings={readings} coverage={coverage} cursorTime={cursorTime} />
        <IconButton
          icon="crosshairs-off"
          label="Remove cursor"
          color={colours.action}
          disabled={!cursor}
          onPress={() => setCursorTime(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...card, flex: 1 },
  chart: { flex: 1 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
  },
  hint: { ...typography.caption, paddingTop: space.sm, textAlign: 'center' },
});
