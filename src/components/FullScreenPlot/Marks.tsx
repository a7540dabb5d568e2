import { memo, useMemo } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { ownLayer, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { Observable } from '../../core/Observable';
import type { Size } from '../../core/panel/geometry';
import { placeMarks } from '../../core/plot/marks';
import type { Frame } from '../../core/plot/Plotter';
import type { Mark } from '../../core/readings/Readings';
import { useObservable } from '../../hooks/useObservable';

/** The height of the marks' labels, between the plot and its time labels. */
export const MARK_LANE = 20;
const TEXT_SIZE = 11;
const LABEL_HEIGHT = 16;
/** While the plot scrolls, the marks are thinned again each time that it has moved this many dp. */
const REPLACE_EVERY = 4;

interface MarkProps {
  x: number;
  plotHeight: number;
  text?: string;
  width?: number;
  inset?: number;
}

const MarkView = memo(function MarkView({ x, plotHeight, text, width, inset = 0 }: MarkProps) {
  if (text === undefined) return <View style={[styles.tick, { left: x, top: plotHeight - 3 }]} />;
  const top = plotHeight + MARK_LANE - LABEL_HEIGHT;
  return (
    <>
      <View style={[styles.line, { left: x, height: top }]} />
      <Text
        testID="plot-mark"
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.label,
          inset === 0 ? styles.toRight : styles.toLeft,
          { left: x - inset, top, width },
        ]}
      >
        {text}
      </Text>
    </>
  );
});

interface Props extends Size {
  marks: readonly Mark[];
  frames: Observable<Frame>;
  spanMs: number;
}

/** What the user sent, on the time axis. A mark with no room for its text is a short tick. */
export function Marks({ marks, frames, spanMs, w, h }: Props) {
  const { to } = useObservable(frames).times;
  const msPerDp = spanMs / w;
  // Places count from the first frame of this view, so scrolling moves only the View around them.
  const firstEnd = useMemo(() => frames.get().times.to, [frames]);
  const scrolled = (to - firstEnd) / msPerDp;
  const end = firstEnd + Math.ceil(scrolled / REPLACE_EVERY) * REPLACE_EVERY * msPerDp;
  const views = useMemo(
    () =>
      placeMarks(marks, { from: end - spanMs, to: end }, w, TEXT_SIZE).map(({ time, label }) => (
        <MarkView key={time} x={w - 1 + (time - firstEnd) / msPerDp} plotHeight={h} {...label} />
      )),
    [marks, end, firstEnd, spanMs, msPerDp, w, h],
  );
  const transform = [{ translateX: -PixelRatio.roundToNearestPixel(scrolled) }];
  return (
    <View style={styles.window}>
      <View style={[styles.layer, { transform }]}>{views}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    ...StyleSheet.absoluteFill,
    bottom: -MARK_LANE,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  layer: { ...StyleSheet.absoluteFill, ...ownLayer },
  tick: { position: 'absolute', width: 1.5, height: 6, backgroundColor: colours.muted },
  line: { position: 'absolute', width: 1, backgroundColor: colours.faint },
  label: {
    ...typography.figures,
    position: 'absolute',
    borderRadius: space.xs,
    overflow: 'hidden',
    fontSize: TEXT_SIZE,
    lineHeight: LABEL_HEIGHT,
    fontWeight: '500',
    textAlign: 'center',
    color: colours.header,
    backgroundColor: colours.actionTint,
    userSelect: 'none',
  },
  toRight: { borderTopLeftRadius: 0 },
  toLeft: { borderTopRightRadius: 0 },
});
