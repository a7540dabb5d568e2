import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import type { Observable } from '../../core/Observable';
import { coverageLabels, coverageOf } from '../../core/plot/coverage';
import type { PlotModel } from '../../core/plot/model';
import { timesOf, type TimeView } from '../../core/plot/timeView';
import type { TimeRange } from '../../core/readings/Readings';
import type { Coverage } from '../../hooks/plot/useCoverage';
import { useObservable } from '../../hooks/useObservable';
import { Tap } from '../common/Tap';
import { FigureList } from './FigureList';

const EXPORT_VIEW = 'Export this view';
/** The bar doesn't scroll, so larger text would crowd out the lines' cards. */
const TEXT_SCALE = 1.15;

interface Props {
  model: PlotModel;
  view: TimeView;
  coverage: Observable<Coverage>;
  onExport: (times: TimeRange) => void;
}

/** Says what the whole CSV holds, and offers the view alone when that is only a part of it. */
export function ExportBar({ model, view, coverage, onExport }: Props) {
  const { recorded, samples } = useObservable(coverage);
  const times = () => timesOf(view, model.readings);
  const shown = coverageOf(model, times());
  const isPart = shown.from <= shown.to && (shown.from > recorded.from || shown.to < recorded.to);
  return (
    <View style={[styles.bar, !isPart && styles.centred]}>
      <FigureList figures={coverageLabels(recorded, samples)} maxFontSizeMultiplier={TEXT_SCALE} />
      {isPart && (
        <Tap label={EXPORT_VIEW} onPress={() => onExport(times())} style={styles.button}>
          <Text maxFontSizeMultiplier={TEXT_SCALE} style={styles.action}>
            {EXPORT_VIEW}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  centred: { justifyContent: 'center' },
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '60%',
    paddingHorizontal: space.sm,
    borderRadius: TOUCH_TARGET / 2,
  },
  action: { fontSize: 14, fontWeight: '600', color: colours.action },
});
