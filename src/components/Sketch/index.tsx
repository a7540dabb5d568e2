import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { column, space } from '../../constants/layout';
import type { Panel } from '../../core/panel/schema';
import { Page } from '../common/Page';
import { PillButton } from '../common/PillButton';
import { BoardSection } from './BoardSection';
import { LeftOutSection } from './LeftOutSection';
import { SafetySection } from './SafetySection';
import { SourceCard } from './SourceCard';
import { useSketch } from './useSketch';

/** From this width the sketch is beside its options, not under them. */
const WIDE = 720;

interface Props {
  panel: Panel;
  onBack: () => void;
}

export function Sketch({ panel, onBack }: Props) {
  const state = useSketch(panel);
  const wide = useWindowDimensions().width >= WIDE;
  const { leftOut } = state.generated;

  const options = (
    <>
      {leftOut.length > 0 && <LeftOutSection leftOut={leftOut} />}
      <BoardSection {...state} />
      <SafetySection {...state} />
    </>
  );
  const source = <SourceCard fileName={state.fileName} source={state.source} />;

  return (
    <Page
      title="Arduino sketch"
      onBack={onBack}
      actions={<PillButton label="Share" onPress={state.share} />}
    >
      {wide ? (
        <View style={styles.panes}>
          <View style={styles.options}>
            <ScrollView contentContainerStyle={styles.content}>{options}</ScrollView>
          </View>
          <View style={styles.source}>
            <ScrollView contentContainerStyle={[styles.content, styles.beside]}>
              {source}
            </ScrollView>
          </View>
        </View>
      ) : (
        <ScrollView contentContainerStyle={[styles.content, column]}>
          {options}
          {source}
        </ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg },
  panes: { flex: 1, flexDirection: 'row' },
  options: { width: 380 },
  source: { flex: 1 },
  beside: { paddingLeft: space.xs },
});
