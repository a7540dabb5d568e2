import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { card, RADIUS, space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { type Line, rawLabel, type Subject, toggleName } from '../../core/plot/subject';
import type { TimeView } from '../../core/plot/timeView';
import { useMeasurements } from '../../hooks/plot/useMeasurements';
import { useConnected } from '../../hooks/useConnection';
import { Tap } from '../common/Tap';
import { Swatch, useInk } from '../items/plot/Swatch';

interface Props {
  line: Line;
  subject: Subject;
  view: TimeView;
  cursorAge: number | null;
  onToggle: (id: string) => void;
}

/** A line's value, at the cursor or else the latest, over its statistics in the view. */
function Figures({ line, subject, view, cursorAge }: Omit<Props, 'onToggle'>) {
  const { value, failed, statistics } = useMeasurements(subject, line.id, view, cursorAge);
  const stale = (!useConnected() || failed) && cursorAge === null;
  const ink = useInk(line.colour);
  const dimmed = stale || line.hidden || value === null;
  return (
    <>
      <View style={styles.row}>
        <Swatch line={line} size={14} />
        <Text numberOfLines={1} style={[styles.name, line.hidden && styles.dimmed]}>
          {line.id}
        </Text>
        <Text style={[styles.value, dimmed ? styles.dimmed : { color: ink }]}>
          {rawLabel(value)}
        </Text>
      </View>
      <Text style={styles.statistics}>{statistics}</Text>
    </>
  );
}

const Toggle = memo(function Toggle({ line, onToggle }: Pick<Props, 'line' | 'onToggle'>) {
  return (
    <Tap label={toggleName(line)} onPress={() => onToggle(line.id)} style={styles.toggle}>
      {null}
    </Tap>
  );
});

export function LineCard({ onToggle, ...figures }: Props) {
  return (
    <View testID={`line-${figures.line.id}`} style={styles.card}>
      <Figures {...figures} />
      <Toggle line={figures.line} onToggle={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...card,
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'space-evenly',
    paddingHorizontal: space.md,
    paddingVertical: 5,
  },
  toggle: { ...StyleSheet.absoluteFill, borderRadius: RADIUS },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1, minWidth: 32, fontSize: 14, fontWeight: '600', color: colours.text },
  value: { ...typography.title, ...typography.figures, flexShrink: 1 },
  statistics: { ...typography.caption, ...typography.figures },
  dimmed: { color: colours.muted, fontWeight: '400' },
});
