import { lightFormat } from 'date-fns/lightFormat';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { logColours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { TrafficLine } from '../../core/protocol/Traffic';
import { logTextOf, remarkOn } from '../../core/protocol/trafficText';

export const LOG_LINE_HEIGHT = 20;

interface Props {
  line: TrafficLine;
  /** Adds the time, the direction, and why the line changed no item. */
  detailed: boolean;
  /** Leaves the hour out of the time, to save room. */
  narrow: boolean;
  /** From the monotonic clock to the time of day. */
  clockOffset: number;
}

export const LogLine = memo(function LogLine({ line, detailed, narrow, clockOffset }: Props) {
  const sent = line.kind === 'sent';
  const remark = detailed ? remarkOn(line) : null;
  const tone = [styles.text, sent && styles.sent];
  return (
    <View accessible testID="log-line" style={styles.row}>
      {detailed && (
        <Text style={[styles.text, styles.time]}>
          {lightFormat(line.at + clockOffset, narrow ? 'mm:ss.S' : 'HH:mm:ss.S')}
        </Text>
      )}
      {detailed && <Text style={tone}>{sent ? 'out' : 'in\xa0'}</Text>}
      {!detailed && sent && <Text style={tone}>›</Text>}
      <View style={styles.body}>
        <Text style={tone}>
          <Text>{logTextOf(line)}</Text>
          {line.kind === 'unfinished' && (
            <Text aria-hidden style={styles.time}>
              ▌
            </Text>
          )}
        </Text>
        {remark !== null && <Text style={[styles.text, styles.remark]}>{remark}</Text>}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  body: { flex: 1 },
  text: {
    ...typography.mono,
    fontSize: 12,
    lineHeight: LOG_LINE_HEIGHT,
    color: logColours.received,
  },
  time: { color: logColours.time },
  sent: { color: logColours.sent },
  remark: { color: logColours.remark },
});
