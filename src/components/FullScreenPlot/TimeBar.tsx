import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import { placeOf, SHORTEST_SPAN_MS, timeAt, timesOf } from '../../core/plot/timeView';
import { useSelector } from '../../hooks/useFeed';
import { IconButton } from '../common/IconButton';
import { TimeScrollbar, type TimeScrollbarProps } from './TimeScrollbar';

/** One-finger ways to do what a pinch does. */
export function TimeBar({
  cursorTime,
  ...props
}: TimeScrollbarProps & { cursorTime: number | null }) {
  const { view, moveTo, readings, coverage } = props;
  // A live recording keeps growing, so a view of nearly all of it counts as the whole.
  const whole = useSelector(
    coverage,
    ({ limits }) => view.spanMs >= (limits.to - limits.from) * (readings.live ? 0.99 : 0.999999),
  );
  const zoom = (by: number) => {
    const times = timesOf(view, readings);
    const pivot = cursorTime ?? (view.to === null ? null : timeAt(times, 0.5));
    if (pivot === null) moveTo(Infinity, 1, view.spanMs * by);
    else moveTo(pivot, placeOf(times, pivot), view.spanMs * by);
  };
  return (
    <View style={styles.bar}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        color={colours.action}
        disabled={whole}
        onPress={() => zoom(2)}
      />
      <TimeScrollbar {...props} />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        color={colours.action}
        disabled={view.spanMs <= SHORTEST_SPAN_MS}
        onPress={() => zoom(0.5)}
      />
      <IconButton
        icon="page-last"
        label="Show the newest"
        color={colours.action}
        disabled={view.to === null}
        onPress={() => moveTo(Infinity, 1, view.spanMs)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, flexDirection: 'row' } });
