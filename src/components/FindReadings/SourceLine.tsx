import { StyleSheet, Text } from 'react-native';

import { colours } from '../../constants/colours';
import { typography } from '../../constants/typography';
import type { FoundReading } from '../../core/findReadings/findReadings';
import { escapeControls } from '../../core/protocol/trafficText';

/** A long line loses its start, so that the number ends within this many characters. */
const VISIBLE = 36;

const shown = (text: string) =>
  escapeControls(
    text
      .replaceAll('\n', ' ↵ ')
      .replaceAll('\ufffd', '·')
      .replace(/[\t\0]+/g, '  '),
  );

/** The line that a reading came from, with its number marked. */
export function SourceLine({ line, number }: Pick<FoundReading, 'line' | 'number'>) {
  const before = line.slice(0, number.index);
  const lead = Math.max(2, VISIBLE - number.text.length);
  // Half of an earlier number would look like a whole one.
  const start = before.length > lead ? before.slice(1 - lead).replace(/^[\d.]*/, '…') : before;
  return (
    <Text numberOfLines={2} style={styles.line}>
      {shown(start)}
      <Text style={styles.number}>{number.text}</Text>
      {shown(line.slice(number.index + number.text.length))}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { ...typography.caption, ...typography.mono },
  number: { fontWeight: '700', color: colours.header, backgroundColor: colours.actionTint },
});
