import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { space } from '../../constants/layout';
import type { Observable } from '../../core/Observable';
import type { PlotModel } from '../../core/plot/model';
import type { TimeRange } from '../../core/readings/Readings';
import type { Coverage } from '../../hooks/plot/useCoverage';
import { useCursor } from '../../hooks/plot/useCursor';
import { useTimeView } from '../../hooks/plot/useTimeView';
import { ChartPane } from './ChartPane';
import { ExportBar } from './ExportBar';
import { LineCard } from './LineCard';

const TALLEST_LINE_CARD = 112;

interface Props {
  model: PlotModel;
  coverage: Observable<Coverage>;
  onToggleLine: (id: string) => void;
  onExport: (times: TimeRange) => void;
}

/** The chart, with a card for each line beside it or, on an upright screen, under it. */
export function Body({ model, coverage, onToggleLine, onExport }: Props) {
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const navigation = useTimeView(model);
  const { view } = navigation;
  const [cursor, setCursorTime] = useCursor(model, view);
  return (
    <View style={[styles.body, wide && styles.row]}>
      <View style={[styles.chart, wide ? styles.chartBeside : styles.chartAbove]}>
        <ChartPane
          model={model}
          coverage={coverage}
          navigation={navigation}
          cursor={cursor}
          setCursorTime={setCursorTime}
        />
      </View>
      <View style={wide ? styles.beside : styles.under}>
        <ScrollView
          style={wide && { maxHeight: model.lines.length * TALLEST_LINE_CARD }}
          contentContainerStyle={[styles.lines, wide && styles.linesBeside]}
        >
          {model.lines.map((line) => (
            <LineCard
              key={line.id}
              line={line}
              model={model}
              view={view}
              cursor={cursor}
              onToggle={onToggleLine}
            />
          ))}
        </ScrollView>
        <ExportBar model={model} view={view} coverage={coverage} onExport={onExport} />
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
  beside: { width: '32%', minWidth: 264, maxWidth: 340 },
  under: { maxHeight: '46%' },
  lines: { gap: 6, padding: space.sm, paddingBottom: space.xs },
  linesBeside: { flexGrow: 1 },
});
