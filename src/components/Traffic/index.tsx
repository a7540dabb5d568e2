import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { logColours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { OverlayProps } from '../../hooks/useOverlay';
import { Sheet } from '../common/Sheet';
import { LogLine } from './LogLine';
import { TrafficSummary } from './TrafficSummary';
import { useTrafficSnapshot } from './useTrafficSnapshot';

/** Answers "why is nothing happening?". */
export function TrafficSheet(overlay: OverlayProps) {
  const [paused, setPaused] = useState(false);
  const [clockOffset] = useState(() => Date.now() - performance.now());
  const snapshot = useTrafficSnapshot(paused);
  return (
    <Sheet {...overlay} title="Traffic" tall>
      <View style={styles.log}>
        <FlashList
          data={snapshot.newestFirst}
          renderItem={({ item }) => <LogLine line={item} clockOffset={clockOffset} />}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <TrafficSummary snapshot={snapshot} paused={paused} onPause={setPaused} />
          }
          ListEmptyComponent={
            <Text style={styles.empty}>
              No lines yet. Once connected, touch a control or wait for a reading.
            </Text>
          }
          contentContainerStyle={styles.lines}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  log: { flex: 1, backgroundColor: logColours.background },
  lines: { paddingBottom: space.lg },
  empty: { ...typography.hint, padding: space.lg, color: logColours.time },
});
