import { lightFormat } from 'date-fns/lightFormat';
import { StyleSheet, Text, View } from 'react-native';

import { logColours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { TrafficLine } from '../../core/protocol/Traffic';
import { logTextOf, remarkOn } from '../../core/protocol/trafficText';

interface Props {
  line: TrafficLine;
  /** From the monotonic clock to the time of day. */
  clockOffset: number;
}

export function LogLine({ line, clockOffset }: Props) {
  const sent = line.kind === 'sent';
  const remark = remarkOn(line);
  return (
    <View accessible testID="log-line" style={styles.row}>
      <Text style={[styles.text, styles.time]}>
        {lightFormat(line.at + clockOffset, 'HH:mm:ss.S')}
      </Text>
      <Text style={[styles.text, sent && styles.sent]}>{sent ? 'out' : 'in '}</Text>
      <View style={styles.body}>
        <Text style={[styles.text, sent && styles.sent]}>{logTextOf(line.bytes)}</Text>
        {remark !== null && <Text style={[styles.text, styles.remark]}>{remark}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 1 },
  body: { flex: 1 },
  text: { ...typography.mono, fontSize: 12, lineHeight: 18, color: logColours.received },
  time: { color: logColours.time },
  sent: { color: logColours.sent },
  remark: { color: logColours.remark },
});
