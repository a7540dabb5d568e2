import { memo, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { logColours } from '../../constants/colours';
import { card, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

/** A longer sketch is laid out in full only on request. */
const FIRST_LINES = 200;
/** Comments, strings, and the names of functions where they are defined. */
const COLOURED = /(\/\/.*|"(?:[^"\\\n]|\\.)*"|^(?:void|bool|float) \w+(?=\())/m;

function styleOf(token: string) {
  if (token.startsWith('//')) return styles.comment;
  return token.startsWith('"') ? styles.string : styles.definition;
}

interface Props {
  fileName: string;
  source: string;
}

export const SourceCard = memo(function SourceCard({ fileName, source }: Props) {
  const [whole, setWhole] = useState(false);
  const lines = source.trimEnd().split('\n');
  const shown = whole ? lines : lines.slice(0, FIRST_LINES);
  // Splitting on a captured pattern puts each match at an odd index.
  const parts = shown.join('\n').split(COLOURED);

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name="code-braces" size={22} />
        <Text role="heading" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {fileName}
        </Text>
        <Text style={typography.caption}>{lines.length} lines</Text>
      </View>
      <ScrollView horizontal tabIndex={0} style={styles.card}>
        <Text testID="sketch-source" style={styles.source}>
          {parts.map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} style={styleOf(part)}>
                {part}
              </Text>
            ),
          )}
        </Text>
      </ScrollView>
      {shown.length < lines.length && (
        <Button
          kind="second"
          label={`Show all ${lines.length} lines`}
          onPress={() => setWhole(true)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { ...typography.heading, flex: 1 },
  card: { ...card, backgroundColor: logColours.background },
  source: {
    ...typography.mono,
    padding: space.md,
    fontSize: 12,
    lineHeight: 18,
    color: logColours.received,
  },
  comment: { color: logColours.time },
  string: { color: logColours.remark },
  definition: { color: logColours.sent },
});
