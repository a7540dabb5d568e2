import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { card, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { LOG_LINES } from '../../core/protocol/Traffic';
import { useConnection } from '../../hooks/useConnection';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import type { TrafficSnapshot } from './useTrafficSnapshot';

const HINTS = {
  'baud-rate': {
    lead: 'Check the baud rate.',
    text: 'The bytes that arrive aren’t text. Serial.begin in the sketch must match the module, which is often 9600.',
  },
  'line-ending': {
    lead: 'Check the line ending.',
    text: 'Text arrives, but no line ends. Finish each reading with Serial.println.',
  },
};

interface Props {
  snapshot: TrafficSnapshot;
  paused: boolean;
  onPause: (paused: boolean) => void;
}

export function TrafficSummary({ snapshot, paused, onPause }: Props) {
  const { device, lastError } = useConnection();
  const { bytesIn, bytesOut, ignored, hint, unheardIds } = snapshot;
  const counts = { 'Bytes in': bytesIn, 'Bytes out': bytesOut, 'Ignored lines': ignored };
  return (
    <View style={styles.summary}>
      <View style={styles.cards}>
        <View accessible style={styles.card}>
          <Icon name="bluetooth" color={colours.action} />
          <View style={styles.fill}>
            <Text numberOfLines={1} style={typography.heading}>
              {device?.name ?? 'No device'}
            </Text>
            <Text style={typography.caption}>{device?.address ?? 'Tap Connect to choose one'}</Text>
          </View>
        </View>
        <View style={styles.card}>
          {Object.entries(counts).map(([name, count]) => (
            <View key={name} accessible testID={name} style={styles.count}>
              <Text style={typography.caption}>{name}</Text>
              <Text style={[typography.heading, typography.figures]}>{count.toLocaleString()}</Text>
            </View>
          ))}
        </View>
      </View>
      {lastError !== null && (
        <Notice tint="error" icon="alert-circle-outline" lead="Last error:" text={lastError} />
      )}
      {hint !== null && <Notice tint="waiting" icon="lightbulb-on-outline" {...HINTS[hint]} />}
      {unheardIds.length > 0 && (
        <Notice
          tint="waiting"
          icon="lightbulb-on-outline"
          lead={`No item listens for ${unheardIds.join(', ')}.`}
          text="An item’s listen id must match exactly, capitals included."
        />
      )}
      <View style={styles.logHeading}>
        <Text style={[typography.hint, styles.fill]}>The last {LOG_LINES} lines, newest first</Text>
        <Button
          kind="quiet"
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Resume' : 'Pause'}
          onPress={() => onPause(!paused)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    backgroundColor: colours.page,
  },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: {
    ...card,
    flexGrow: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  count: { flexGrow: 1, alignItems: 'center' },
  fill: { flex: 1 },
  logHeading: { flexDirection: 'row', alignItems: 'center', marginTop: -space.xs },
});
