import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Line as SvgLine } from 'react-native-svg';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { clamp } from '../../core/numbers';
import type { Observable } from '../../core/Observable';
import type { Size } from '../../core/panel/geometry';
import type { Picture } from '../../core/plot/Plotter';
import { depthOf } from '../../core/plot/range';
import type { Subject } from '../../core/plot/subject';
import { ageLabel } from '../../core/plot/ticks';
import { placeOf, sampleAtCursor, type TimeView } from '../../core/plot/timeView';
import { endOf } from '../../core/readings/Readings';
import { useObservable } from '../../hooks/useObservable';

/** The room that the cursor's time takes above the lines. */
export const FLAG_ROOM = 32;
const FLAG_WIDTH = 84;
const RING = 12;

interface Props extends Size {
  subject: Subject;
  pictures: Observable<Picture>;
  view: TimeView;
  age: number;
}

const Hairline = memo(function Hairline({ height }: { height: number }) {
  return (
    <Svg width={2} height={height}>
      <SvgLine x1={1} x2={1} y1={0} y2={height} stroke={colours.text} strokeDasharray="3 3" />
    </Svg>
  );
});

/** A ring on the sample that is read from each line. */
function Rings({ subject, pictures, view, age, w, h }: Props) {
  const { range } = useObservable(pictures);
  const end = endOf(subject.readings);
  return subject.drawn.map(({ id, colour }) => {
    const sample = sampleAtCursor(subject.readings.past(id), end, view, age);
    if (!sample) return null;
    const translateX = placeOf(view, end - sample.time) * w;
    const translateY = depthOf(sample.value, range, h);
    if (translateX < 0 || translateX > w + 1 || translateY < 0 || translateY > h) return null;
    const look = { borderColor: colour, transform: [{ translateX }, { translateY }] };
    return <View key={id} style={[styles.ring, look]} />;
  });
}

export function Cursor(props: Props) {
  const { view, age, w, h } = props;
  const x = placeOf(view, age) * w;
  const decimals = clamp(Math.ceil(-Math.log10(view.spanMs / 1000 / 100)), 1, 4);
  const flagX = Math.min(x, w + space.lg - FLAG_WIDTH / 2);
  return (
    <View style={styles.layer}>
      <View style={[styles.hairline, { transform: [{ translateX: x }] }]}>
        <Hairline height={Math.round(h) + space.xs} />
      </View>
      <View style={[styles.flag, { transform: [{ translateX: flagX }] }]}>
        <Text testID="cursor-time" allowFontScaling={false} style={styles.time}>
          {ageLabel(age, decimals)}
        </Text>
      </View>
      <Rings {...props} />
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
    fontSize: 12,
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
