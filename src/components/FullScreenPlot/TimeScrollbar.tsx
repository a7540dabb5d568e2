import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { clamp } from '../../core/numbers';
import type { Observable } from '../../core/Observable';
import { momentLabel } from '../../core/plot/timeAxis';
import { durationLabel } from '../../core/plot/timeLabels';
import { timeAt, timesOf } from '../../core/plot/timeView';
import type { Readings } from '../../core/readings/Readings';
import type { Coverage } from '../../hooks/plot/useCoverage';
import type { TimeNavigation } from '../../hooks/plot/useTimeView';
import { useObservable } from '../../hooks/useObservable';
import { useSize } from '../../hooks/useSize';
import { adjustable } from './adjustable';

const NARROWEST_THUMB = 16;

export interface TimeScrollbarProps extends TimeNavigation {
  readings: Readings;
  coverage: Observable<Coverage>;
}

/** Shows where the view lies in the recording and how long it is. Dragging moves the view. */
export function TimeScrollbar({ view, moveTo, readings, coverage }: TimeScrollbarProps) {
  const { limits } = useObservable(coverage);
  const [size, onLayout] = useSize();
  const width = size?.w ?? NARROWEST_THUMB;
  const scrub = ({ x }: { x: number }) => {
    const middle = timeAt(limits, x / width);
    moveTo(middle + view.spanMs / 2 >= limits.to ? Infinity : middle, 0.5, view.spanMs);
  };
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(scrub).onUpdate(scrub);

  const times = timesOf(view, readings);
  const wholeMs = limits.to - limits.from;
  const thumb = clamp((width * view.spanMs) / wholeMs, NARROWEST_THUMB, width);
  const travelMs = Math.max(1, wholeMs - view.spanMs);
  const place = view.to === null ? 1 : clamp((times.from - limits.from) / travelMs, 0, 1);
  const shown = [times.from, times.to].map((time) => momentLabel(time, view, readings));
  const step = (way: number) => moveTo(timeAt(times, 0.5 + way / 2), 0.5, view.spanMs);
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustable('Time shown', place, shown.join(' to '), step)}
        style={styles.target}
        onLayout={onLayout}
      >
        <View style={styles.track}>
          <View style={[styles.thumb, { width: thumb, left: (width - thumb) * place }]} />
        </View>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.span}>
          {durationLabel(view.spanMs)}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { borderRadius: space.xs, backgroundColor: colours.actionTint },
  thumb: { height: space.sm, borderRadius: space.xs, backgroundColor: colours.action },
  span: {
    ...typography.caption,
    ...typography.figures,
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    userSelect: 'none',
  },
});
