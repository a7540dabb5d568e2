import { useCallback, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { logColours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { useSession } from '../../context/SessionContext';
import { tryPattern } from '../../core/findReadings/tryPattern';
import { MAX_PATTERNS } from '../../core/panel/receiveSettings';
import {
  escapeControls,
  lineEndFromText,
  lineEndText,
  readingText,
} from '../../core/protocol/trafficText';
import type { Field } from '../../hooks/useDraft';
import { usePolled } from '../../hooks/usePolled';
import { ActionRow, LinesField, RemoveButton, Section, TextField } from '../form';

const REFRESH_MS = 1000;

/** A recent line, and what the pattern reads from it. */
function PatternPreview({ source }: { source: string }) {
  const { receiver } = useSession();
  const read = useCallback(() => tryPattern(source, receiver.recent), [source, receiver]);
  const { line, readings } = usePolled(read, REFRESH_MS);
  const result = readings.map(({ id, value }) => `${id} = ${readingText(value)}`).join(', ');
  return (
    <View accessible testID="pattern-preview" style={styles.preview}>
      {line !== null && <Text style={styles.line}>{escapeControls(line)}</Text>}
      {result !== '' ? (
        <Text style={[styles.line, styles.result]}>{result}</Text>
      ) : (
        <Text style={[styles.line, styles.remark]}>
          {line === null ? 'No line has arrived yet' : 'No recent line matches'}
        </Text>
      )}
    </View>
  );
}

function LineEndField({ field }: { field: Field<string | null> }) {
  // What is typed is kept, so that a half-typed escape such as \x0 isn't rewritten.
  const [text, setText] = useState(lineEndText(field.value ?? ''));
  const set = (typed: string) => {
    setText(typed);
    field.set(lineEndFromText(typed) || null);
  };
  return (
    <TextField
      label="Line end"
      hint="For a sketch that prints no newline, such as ;"
      placeholder="None"
      field={{ value: text, error: field.error, set }}
    />
  );
}

interface Props {
  patterns: Field<string[]>;
  lineEnd: Field<string | null>;
}

/** The part of Connection settings that says how incoming lines are read. */
export function PatternSettings({ patterns, lineEnd }: Props) {
  const remove = (index: number) => patterns.set(patterns.value.filter((_, at) => at !== index));
  return (
    <Section icon="download-outline" title="Line patterns">
      <Text style={styles.help}>
        {
          'A pattern reads lines such as “Temp:\xa021.5\xa0C”. Write an id in braces where a number is, and {*} for any text.'
        }
      </Text>
      {patterns.value.map((source, index) => (
        <LinesField
          key={index}
          label={`Pattern ${index + 1}`}
          placeholder="Temp: {temp} C"
          field={patterns.at(index)}
          footer={
            <View style={styles.footer}>
              <PatternPreview source={source} />
              <RemoveButton
                icon="trash-can-outline"
                label={`Remove pattern ${index + 1}`}
                onPress={() => remove(index)}
              />
            </View>
          }
        />
      ))}
      {patterns.value.length < MAX_PATTERNS && (
        <ActionRow
          icon="plus"
          label="Add pattern"
          onPress={() => patterns.set([...patterns.value, ''])}
        />
      )}
      <LineEndField field={lineEnd} />
    </Section>
  );
}

const styles = StyleSheet.create({
  help: { ...typography.hint, paddingVertical: space.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingBottom: space.md },
  preview: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 8,
    backgroundColor: logColours.background,
  },
  line: { ...typography.mono, fontSize: 12, lineHeight: 18, color: logColours.received },
  result: { color: logColours.sent },
  remark: { color: logColours.remark },
});
