import { type Ref, useState } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  invalid: boolean;
  unit?: string;
  ref?: Ref<TextInput>;
  /** Full width, in place of the end of a row. */
  wide?: boolean;
  /** Words for people. Anything else is exact, and is never capitalised or corrected. */
  prose?: boolean;
}

export function Input({ label, invalid, unit, wide, prose = false, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        !wide && styles.narrow,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      <TextInput
        aria-label={label}
        autoCapitalize={prose ? 'sentences' : 'none'}
        autoCorrect={prose}
        spellCheck={prose}
        autoComplete="off"
        placeholderTextColor={colours.muted}
        cursorColor={colours.action}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, !wide && styles.atEnd, input.multiline && styles.lines]}
        {...input}
      />
      {unit !== undefined && <Text style={styles.unit}>{unit}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.field,
  },
  narrow: { width: '44%' },
  focused: { borderColor: colours.action, backgroundColor: colours.card },
  invalid: { borderColor: colours.danger },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  atEnd: { textAlign: 'right' },
  lines: { minHeight: 76, textAlignVertical: 'top' },
  unit: { ...typography.hint, marginLeft: -space.xs, paddingRight: space.md },
});
