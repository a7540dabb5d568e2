import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { ageLabel } from '../../core/plot/ticks';
import { ageAt, placeOf, SHORTEST_SPAN_MS } from '../../core/plot/timeView';
import type { TimeTravel } from '../../hooks/plot/useTimeView';
import { useSize } from '../../hooks/useSize';
import { IconButton } from '../common/IconButton';
import { adjustable } from './adjustable';

const NARROWEST_THUMB = 16;

/** Where the view lies in all that is held, and one-finger ways to do what a pinch does. */
export function TimeBar(props: TimeTravel & { cursorAge: number | null }) {
  const { view, reachMs, moveTo, cursorAge } = props;
  const [size, onLayout] = useSize();
  const width = size?.w ?? NARROWEST_THUMB;
  const pivot = cursorAge ?? ageAt(view, view.ageMs === 0 ? 1 : 0.5);
  const zoom = (by: number) => moveTo(pivot, placeOf(view, pivot), view.spanMs * by);
  const scrub = ({ x }: { x: number }) => moveTo(reachMs * (1 - x / width), 0.5, view.spanMs);
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(scrub).onUpdate(scrub);

  const thumb = Math.max(NARROWEST_THUMB, (width * view.spanMs) / reachMs);
  const place = 1 - (view.ageMs && view.ageMs / (reachMs - view.spanMs));
  const shown = `${ageLabel(ageAt(view, 0))} to ${ageLabel(view.ageMs)}`;
  const step = (way: number) => moveTo(ageAt(view, 0.5 + way / 2), 0.5, view.spanMs);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        color={colours.action}
        disabled={view.spanMs >= reachMs}
        onPress={() => zoom(2)}
      />
      <GestureDetector gesture={gesture}>
        <View
          {...adjustable('Time shown', place, shown, step)}
          style={styles.target}
          onLayout={onLayout}
        >
          <View style={styles.track}>
            <View style={[styles.thumb, { width: thumb, left: (width - thumb) * place }]} />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        color={colours.action}
        disabled={view.spanMs <= SHORTEST_SPAN_MS}
        onPress={() => zoom(0.5)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row' },
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { borderRadius: space.xs, backgroundColor: colours.actionTint },
  thumb: { height: space.sm, borderRadius: space.xs, backgroundColor: colours.action },
});
