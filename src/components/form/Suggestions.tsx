import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Icon, type IconName } from '../common/Icon';

export interface Suggestion {
  text: string;
  /** Its name for a screen reader, where the text alone isn't clear. */
  label?: string;
  icon?: IconName;
  /** The field already holds this suggestion. */
  selected?: boolean;
  onPress: () => void;
}

interface Props {
  /** The group's name for a screen reader. */
  label: string;
  suggestions: readonly Suggestion[];
  /** Shows the text in a monospace font. */
  mono?: boolean;
}

/** A wrapping row of chips, each of which fills in a field with one tap. */
export function Suggestions({ label, suggestions, mono }: Props) {
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion.text} {...suggestion} mono={mono} />
      ))}
    </View>
  );
}

function Chip({
  text,
  label = text,
  icon,
  selected,
  mono,
  onPress,
}: Suggestion & Pick<Props, 'mono'>) {
  const color = selected ? colours.onDark : colours.header;
  return (
    <Pressable role="button" aria-label={label} onPress={() => onPress()} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.chip, selected && styles.selected, pressed && styles.pressed]}>
          {icon && <Icon name={icon} size={18} color={color} />}
          <Text style={[styles.text, mono && typography.mono, { color }]}>{text}</Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingBottom: space.xs },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', paddingVertical: 6 },
  chip: {
    minWidth: TOUCH_TARGET,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 18,
    backgroundColor: colours.actionTint,
  },
  selected: { backgroundColor: colours.action },
  pressed: { opacity: 0.6 },
  text: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
});
