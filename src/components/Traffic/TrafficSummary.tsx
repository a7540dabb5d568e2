import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { card, RADIUS, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { useConnection } from '../../hooks/useConnection';
import { useUnshownNumbers } from '../../hooks/useUnshownNumbers';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { FindReadingsOffer } from '../FindReadings/FindReadingsOffer';
import type { TrafficSnapshot } from './useTrafficSnapshot';

const HINTS = {
  'baud-rate': {
    lead: 'Check the baud rate.',
    text: 'The bytes that arrive aren’t text. Serial.begin in the sketch must match the module, which is often 9600.',
  },
  'line-ending': {
    lead: 'Check the line ending.',
    text: 'Numbers arrive, but no line ends. Finish each reading with Serial.println.',
  },
};

function UnshownNumbersOffer({ unusedIds }: Pick<TrafficSnapshot, 'unusedIds'>) {
  if (useUnshownNumbers() === 'none') return null;
  return (
    <View style={styles.offer}>
      <Text style={styles.offerText}>
        {unusedIds.length > 0
          ? `No item listens for ${unusedIds.join(', ')}.`
          : 'Numbers arrive that no item shows.'}
      </Text>
      <FindReadingsOffer />
    </View>
  );
}

export function TrafficSummary({ snapshot }: { snapshot: TrafficSnapshot }) {
  const { device, lastError } = useConnection();
  const { bytesIn, bytesOut, ignored, hint, unusedIds } = snapshot;
  const counts = { 'Bytes in': bytesIn, 'Bytes out': bytesOut, 'Ignored lines': ignored };
  return (
    <View style={styles.summary}>
      <UnshownNumbersOffer unusedIds={unusedIds} />
      {hint !== null && <Notice tint="waiting" icon="lightbulb-on-outline" {...HINTS[hint]} />}
      {lastError !== null && (
        <Notice tint="error" icon="alert-circle-outline" lead="Last error:" text={lastError} />
      )}
      <View style={styles.card}>
        <View accessible style={styles.device}>
          <Icon name="bluetooth" size={20} color={colours.action} />
          <Text numberOfLines={1} style={styles.name}>
            {device?.name ?? 'No device'}
          </Text>
          <Text style={typography.caption}>{device?.address}</Text>
        </View>
        <View style={styles.counts}>
          {Object.entries(counts).map(([name, count]) => (
            <View key={name} accessible testID={name} style={styles.count}>
              <Text style={typography.caption}>{name}</Text>
              <Text style={[typography.heading, typography.figures]}>{count.toLocaleString()}</Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingHorizontal: space.md, paddingTop: 2, paddingBottom: space.md },
  card: { ...card, gap: 6, padding: space.md },
  device: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  name: { ...typography.heading, flexGrow: 1, maxWidth: '88%' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  count: { flexGrow: 1 },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: RADIUS,
    backgroundColor: colours.actionTint,
  },
  offerText: { ...typography.hint, flex: 1, color: colours.header },
});
