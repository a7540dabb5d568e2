import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours, tints } from '../../constants/colours';
import { card, RADIUS, space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { Cursor } from '../../core/plot/cursor';
import { type Line, type PlotModel, toggleName } from '../../core/plot/model';
import { statisticsLabels } from '../../core/plot/statistics';
import type { TimeView } from '../../core/plot/timeView';
import { useLineValue, useStatistics } from '../../hooks/plot/useLineFigures';
import { Tap } from '../common/Tap';
import { Swatch, useInk } from '../items/plot/Swatch';
import { FigureList } from './FigureList';

interface Props {
  line: Line;
  model: PlotModel;
  view: TimeView;
  cursor: Cursor | null;
  onToggle: (id: string) => void;
}

function ValueRow({ line, model, view, cursor }: Omit<Props, 'onToggle'>) {
  const { readout, time } = useLineValue(model, line, view, cursor);
  const ink = useInk(line.colour);
  const dimmed = readout.stale || line.hidden || readout.value === null;
  const note = time ? `at ${time}` : readout.stale && 'Stale';
  return (
    <View style={styles.row}>
      <Swatch line={line} size={14} pointed={model.twoSided} />
      <Text
        numberOfLines={1}
        ellipsizeMode="middle"
        style={[styles.name, line.hidden && styles.dimmed]}
      >
        {line.name}
      </Text>
      {note && <Text style={[styles.note, time ? tints.idle : tints.waiting]}>{note}</Text>}
      <Text style={[styles.value, dimmed ? styles.dimmed : { color: ink }]}>
        {readout.withUnit.text}
      </Text>
    </View>
  );
}

const StatisticsRow = memo(function StatisticsRow(props: Pick<Props, 'line' | 'model' | 'view'>) {
  const { line, model, view } = props;
  const labels = statisticsLabels(useStatistics(model, line, view), line.conversion);
  return <FigureList figures={labels} />;
});

const Toggle = memo(function Toggle({ line, onToggle }: Pick<Props, 'line' | 'onToggle'>) {
  return (
    <Tap label={toggleName(line)} onPress={() => onToggle(line.id)} style={styles.toggle}>
      {null}
    </Tap>
  );
});

/** A line's value, at the cursor or else the latest, over its statistics in the view. */
export function LineCard({ line, model, view, cursor, onToggle }: Props) {
  return (
    <View testID={`line-${line.id}`} style={styles.card}>
      <ValueRow line={line} model={model} view={view} cursor={cursor} />
      <StatisticsRow line={line} model={model} view={view} />
      <Toggle line={line} onToggle={onToggle} />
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
  value: { ...typography.title, ...typography.figures, flexShrink: 1, textAlign: 'right' },
  note: {
    ...typography.caption,
    ...typography.figures,
    flexShrink: 0,
    paddingHorizontal: 6,
    borderRadius: space.sm,
    overflow: 'hidden',
  },
  dimmed: { color: colours.muted, fontWeight: '400' },
});
