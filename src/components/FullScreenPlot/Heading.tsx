import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../constants/layout';
import { useConnected } from '../../hooks/useConnection';
import { HeaderTitle } from '../common/HeaderParts';
import { StatusChip } from '../common/StatusChip';

const STACKED_BELOW = 520;

const CHIPS = {
  paused: { tint: 'waiting', icon: 'pause', text: 'Paused' },
  live: { tint: 'good', icon: 'pulse', text: 'Live' },
  offline: { tint: 'idle', icon: 'bluetooth-off', text: 'Not connected' },
} as const;

export function Heading({ title, paused }: { title: string; paused: boolean }) {
  const small = useWindowDimensions().width < STACKED_BELOW;
  const link = useConnected() ? CHIPS.live : CHIPS.offline;
  return (
    <View style={small ? styles.stack : styles.row}>
      <HeaderTitle text={title} small={small} />
      <StatusChip {...(paused ? CHIPS.paused : link)} small={small} testID="scope-state" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
