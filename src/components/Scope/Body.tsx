import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { Observable } from '../../core/Observable';
import type { PropsOf } from '../../core/panel/itemSchema';
import type { Coverage } from '../../core/plot/csv';
import { coverageLabel } from '../../core/plot/figures';
import { ageAt } from '../../core/plot/timeView';
import { usePart } from '../../hooks/useFeed';
import type { Inspection } from '../../hooks/plot/useInspection';
import { useTimeView } from '../../hooks/plot/useTimeView';
import { ChartPane } from './ChartPane';
import { LineCard } from './LineCard';

const TALLEST_LINE = 112;

interface Props {
  props: PropsOf<'plot'>;
  subject: Inspection;
  coverage: Observable<Coverage>;
}

function CoverageNote({ coverage }: Pick<Props, 'coverage'>) {
  return <Text style={styles.note}>{usePart(coverage, coverageLabel)}</Text>;
}

/** The chart, with a card for each line beside it or, on an upright screen, under it. */
export function Body({ props, subject, coverage }: Props) {
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const travel = useTimeView(subject.readings, props);
  const { view } = travel;
  const [placed, setCursor] = useState<number | null>(null);
  const inView = placed !== null && placed >= view.ageMs && placed <= ageAt(view, 0);
  const cursorAge = inView ? placed : null;
  return (
    <View style={[styles.body, wide && styles.row]}>
      <View style={[styles.chart, wide ? styles.chartBeside : styles.chartAbove]}>
        <ChartPane subject={subject} travel={travel} cursorAge={cursorAge} setCursor={setCursor} />
      </View>
      <View style={wide ? styles.beside : styles.under}>
        <ScrollView
          style={wide && { maxHeight: subject.lines.length * TALLEST_LINE }}
          contentContainerStyle={[styles.lines, wide && styles.linesBeside]}
        >
          {subject.lines.map((line) => (
            <LineCard
              key={line.id}
              line={line}
              subject={subject}
              view={view}
              cursorAge={cursorAge}
              onToggle={subject.toggleLine}
            />
          ))}
        </ScrollView>
        <CoverageNote coverage={coverage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  chart: { flex: 1, padding: space.sm },
  chartAbove: { paddingBottom: 0 },
  chartBeside: { paddingRight: 0 },
  beside: { width: '30%', minWidth: 220, maxWidth: 320 },
  under: { maxHeight: '52%' },
  lines: { gap: 6, padding: space.sm, paddingBottom: space.xs },
  linesBeside: { flexGrow: 1 },
  note: {
    ...typography.caption,
    ...typography.figures,
    paddingHorizontal: space.sm,
    paddingTop: 2,
    paddingBottom: space.sm,
    textAlign: 'center',
  },
});
