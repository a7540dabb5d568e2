import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { card, space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Icon } from '../common/Icon';
import { Suggestions } from '../form';
import { Input } from '../form/Input';
import { SourceLine } from './SourceLine';
import { Sparkline } from './Sparkline';
import type { Choice, ReadingChoice } from './useFindings';

interface Props {
  reading: ReadingChoice;
  /** The ids that items are waiting for, and that no other reading has taken. */
  waitingIds: string[];
  onChange: (choice: Choice) => void;
}

export function ReadingCard({ reading, waitingIds, onChange }: Props) {
  const { id, unit, ticked, error, values, line, number } = reading;
  const name = reading.name || id || 'Reading';
  const suggestions = waitingIds.map((waiting) => ({
    text: waiting,
    label: `Show ${name} as ${waiting}`,
    selected: waiting === id,
    onPress: () => onChange({ id: waiting, ticked: true }),
  }));
  return (
    <View testID="found-reading" style={styles.card}>
      <Pressable
        role="checkbox"
        aria-label={name}
        aria-checked={ticked}
        accessibilityValue={{ text: `${number.text} ${unit}` }}
        onPress={() => onChange({ ticked: !ticked })}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <Icon
          name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={ticked ? colours.action : colours.muted}
        />
        <View style={styles.words}>
          <Text style={styles.name}>{name}</Text>
          <Text style={styles.readout}>
            <Text testID="found-value">{number.text}</Text>
            {unit !== '' && <Text style={typography.hint}> {unit}</Text>}
          </Text>
        </View>
      </Pressable>
      <View style={styles.row}>
        <Text style={styles.idLabel}>Id</Text>
        <View style={styles.id}>
          <Input
            label={`Id of ${reading.name || 'this reading'}`}
            invalid={error !== undefined}
            wide
            value={id}
            onChangeText={(text) => onChange({ id: text, ticked: true })}
          />
        </View>
        <Sparkline values={values} colour={ticked ? colours.action : colours.faint} />
      </View>
      {error !== undefined && (
        <Text role="alert" style={styles.error}>
          The id {error}.
        </Text>
      )}
      <SourceLine line={line} number={number} />
      {suggestions.length > 0 && (
        <View style={styles.waiting}>
          <Text style={typography.caption}>Show it on an item that is waiting for:</Text>
          <Suggestions label="Waiting ids" suggestions={suggestions} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...card, paddingHorizontal: space.md, paddingBottom: space.md },
  heading: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { opacity: 0.6 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  // A value that needs most of the row goes under the name, so that it is never cut.
  name: { ...typography.heading, flexGrow: 1, flexBasis: '40%' },
  readout: { ...typography.title, ...typography.figures, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  idLabel: { ...typography.hint, minWidth: 24, textAlign: 'center' },
  id: { flex: 1 },
  error: { ...typography.hint, marginBottom: space.sm, color: colours.danger },
  waiting: { marginTop: space.md, marginBottom: -space.sm },
});
