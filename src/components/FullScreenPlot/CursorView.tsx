import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { clamp } from '../../core/numbers';
import type { Observable } from '../../core/Observable';
import { textWidth } from '../../core/panel/fitText';
import type { Size } from '../../core/panel/geometry';
import { screenYOf } from '../../core/plot/AxisPlotter';
import type { Cursor } from '../../core/plot/cursor';
import type { PlotModel } from '../../core/plot/model';
import type { Frame } from '../../core/plot/Plotter';
import { momentLabel } from '../../core/plot/timeAxis';
import { placeOf, type TimeView } from '../../core/plot/timeView';
import { useObservable } from '../../hooks/useObservable';

/** The room that the cursor's time takes above the lines. */
export const FLAG_ROOM = 32;
const FLAG_WIDTH = 84;
const FLAG_TEXT = 12;
const RING = 12;

interface Props extends Size {
  model: PlotModel;
  frames: Observable<Frame>;
  view: TimeView;
  cursor: Cursor;
}

const Hairline = memo(function Hairline({ height }: { height: number }) {
  return (
    <Svg width={2} height={height}>
      <Line x1={1} x2={1} y1={0} y2={height} stroke={colours.text} strokeDasharray="3 3" />
    </Svg>
  );
});

/** The cursor's line and time, and a ring on the sample that is read from each line. */
export function CursorView({ model, frames, view, cursor, w, h }: Props) {
  const { times, layers } = useObservable(frames);
  const x = placeOf(times, cursor.time) * w;
  if (x < -1) return null;
  const time = momentLabel(cursor.time, view, model.readings);
  const half = textWidth(time, FLAG_TEXT) / 2;
  const rings = model.axes.flatMap((axis, layer) =>
    axis.lines.map(({ id, colour }) => {
      const sample = cursor.samples.get(id);
      if (!sample) return null;
      const translateX = placeOf(times, sample.time) * w;
      const translateY = screenYOf(sample.value, axis, layers[layer]!.range, h);
      if (translateX < -1 || translateX > w + 1 || translateY < 0 || translateY > h) return null;
      const look = { borderColor: colour, transform: [{ translateX }, { translateY }] };
      return <View key={id} style={[styles.ring, look]} />;
    }),
  );
  return (
    <View style={styles.layer}>
      <View style={[styles.hairline, { transform: [{ translateX: Math.min(x, w) }] }]}>
        <Hairline height={Math.round(h) + space.xs} />
      </View>
      <View style={[styles.flag, { transform: [{ translateX: clamp(x, half, w - half) }] }]}>
        <Text testID="cursor-time" allowFontScaling={false} style={styles.time}>
          {time}
        </Text>
      </View>
      {rings}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hairline: { position: 'absolute', left: -1, top: -space.xs },
  flag: {
    position: 'absolute',
    left: -FLAG_WIDTH,
    top: space.sm - FLAG_ROOM,
    width: FLAG_WIDTH * 2,
    alignItems: 'center',
  },
  time: {
    ...typography.figures,
    paddingHorizontal: 10,
    borderRadius: 10,
    overflow: 'hidden',
    fontSize: FLAG_TEXT,
    lineHeight: 20,
    color: colours.onDark,
    backgroundColor: colours.text,
    userSelect: 'none',
  },
  ring: {
    position: 'absolute',
    left: -RING / 2,
    top: -RING / 2,
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2.5,
    backgroundColor: colours.card,
  },
});
