import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { ROW_HEIGHT, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { InputRefContext, useInvalidField } from './invalidFields';

export interface RowProps {
  label: string;
  hint?: string;
  /** Puts the control under the label, at full width. */
  stacked?: boolean;
  /** Stands under the control and its error, at full width. `Suggestions` go here. */
  footer?: ReactNode;
}

/** What a control needs of a draft's field. It may read a null, but writes only `Value`. */
export interface Binding<Value> {
  value: Value | null;
  error?: string;
  set: (value: Value) => void;
  preview?: (value: Value) => void;
}

export function FieldError({ error }: { error: string | undefined }) {
  if (error === undefined) return null;
  return (
    <Text role="alert" style={styles.error}>
      {error.charAt(0).toUpperCase() + error.slice(1)}
    </Text>
  );
}

export function Row({
  label,
  hint,
  stacked,
  footer,
  error,
  children,
}: PropsWithChildren<RowProps & { error?: string }>) {
  const { rowRef, inputRef } = useInvalidField(label, error !== undefined);
  return (
    <View ref={rowRef}>
      <View style={stacked ? styles.stacked : styles.inline}>
        <View style={!stacked && styles.words}>
          <Text style={typography.body}>{label}</Text>
          {hint !== undefined && <Text style={typography.caption}>{hint}</Text>}
        </View>
        <InputRefContext value={inputRef}>{children}</InputRefContext>
      </View>
      <FieldError error={error} />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  stacked: { gap: space.sm, paddingVertical: space.md },
  words: { flex: 1, paddingVertical: space.xs, paddingRight: space.xs },
  error: { ...typography.hint, paddingBottom: space.sm, color: colours.danger },
});
