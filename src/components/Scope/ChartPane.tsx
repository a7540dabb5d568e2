import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { card, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { clamp } from '../../core/numbers';
import type { Size } from '../../core/panel/geometry';
import type { FingerTarget } from '../../core/plot/Fingers';
import type { Subject } from '../../core/plot/subject';
import type { TimeTravel } from '../../hooks/plot/useTimeView';
import { useSize } from '../../hooks/useSize';
import { IconButton } from '../common/IconButton';
import { Chart } from '../items/plot/Chart';
import { Cursor, FLAG_ROOM } from './Cursor';
import { TimeBar } from './TimeBar';
import { TouchLayer } from './TouchLayer';

const TIME_AXIS = 22;

/** Text and lines are a little larger than on a card, and more so on a tablet. */
const scaleFor = ({ w, h }: Size) => clamp(Math.min(w, h) / 440, 1.1, 1.3);

interface Props extends Pick<FingerTarget, 'cursorAge' | 'setCursor'> {
  subject: Subject;
  travel: TimeTravel;
}

/** The large chart, with its cursor and what moves it through time. */
export function ChartPane({ subject, travel, cursorAge, setCursor }: Props) {
  const [size, onLayout] = useSize();
  const { view, moveTo } = travel;
  return (
    <View style={styles.card}>
      <View style={styles.chart} onLayout={onLayout}>
        {size && (
          <Chart
            subject={subject}
            view={view}
            x={space.sm}
            y={FLAG_ROOM}
            w={size.w - space.sm - space.lg}
            h={Math.max(1, size.h - FLAG_ROOM - TIME_AXIS)}
            scale={scaleFor(size)}
            labelled
            timed
            overlay={(pictures, area) => (
              <>
                {cursorAge !== null && (
                  <Cursor
                    {...area}
                    subject={subject}
                    pictures={pictures}
                    view={view}
                    age={cursorAge}
                  />
                )}
                <TouchLayer
                  width={area.w}
                  view={view}
                  cursorAge={cursorAge}
                  setCursor={setCursor}
                  moveTo={subject.live ? undefined : moveTo}
                />
              </>
            )}
          />
        )}
      </View>
      <View style={styles.foot}>
        {subject.live ? (
          <Text style={styles.hint}>Drag to measure. Pause to zoom.</Text>
        ) : (
          <TimeBar {...travel} cursorAge={cursorAge} />
        )}
        <IconButton
          icon="crosshairs-off"
          label="Remove cursor"
          color={colours.action}
          disabled={cursorAge === null}
          onPress={() => setCursor(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...card, flex: 1 },
  chart: { flex: 1 },
  foot: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  hint: { ...typography.caption, flex: 1, paddingLeft: space.md },
});
