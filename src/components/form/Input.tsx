import { type Ref, use, useState } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { clamp } from '../../core/numbers';
import { InputRefContext } from './invalidFields';

const LINE_HEIGHT = 22;
const MOST_LINES = 8;

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  invalid: boolean;
  unit?: string;
  ref?: Ref<TextInput>;
  /** Full width, in place of the end of a row. */
  wide?: boolean;
  /** Words for people. Anything else is exact, and is never capitalised or corrected. */
  prose?: boolean;
  /** Text that goes on the wire, shown in a monospace font. */
  mono?: boolean;
  /** A multi-line input is at least this many lines high. It grows as lines are added. */
  minLines?: number;
}

/** Its text is aligned left, because Android doesn't scroll a form from a right-aligned field. */
export function Input({
  label,
  invalid,
  unit,
  wide,
  prose = false,
  mono,
  minLines = 1,
  ...input
}: Props) {
  const [focused, setFocused] = useState(false);
  const rowInputRef = use(InputRefContext);
  const lines = clamp(input.value?.split('\n').length ?? 1, minLines, MOST_LINES);
  const height = { minHeight: lines * LINE_HEIGHT + 2 * space.md };
  return (
    <View
      style={[
        styles.box,
        !wide && (prose ? styles.roomy : styles.narrow),
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      <TextInput
        ref={rowInputRef}
        aria-label={label}
        autoCapitalize={prose ? 'sentences' : 'none'}
        autoCorrect={prose}
        spellCheck={prose}
        autoComplete="off"
        placeholderTextColor={colours.muted}
        cursorColor={colours.action}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, mono && typography.mono, input.multiline && [styles.lines, height]]}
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
  roomy: { width: '74%', marginVertical: space.sm },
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
  lines: { lineHeight: LINE_HEIGHT, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { ...typography.hint, marginLeft: -space.xs, paddingRight: space.md },
});
