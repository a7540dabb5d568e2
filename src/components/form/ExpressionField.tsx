import { StyleSheet, Text } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { compileLabel, meaningsOf, PLACEHOLDER } from '../../core/expression';
import { plainDecimal } from '../../core/numbers';
import type { Binding } from './Row';
import { Suggestions } from './Suggestions';
import { TextField } from './TextField';

const HELP = '{v} is the value. Add arithmetic and a unit, as in {v}/10 °C.';

/** Offers both meanings of a template such as `Tank 2 - {v}`, while the form refuses it. */
export function TemplateMeanings({ field }: { field: Binding<string> }) {
  const meanings = field.error === undefined ? [] : meaningsOf(field.value ?? '');
  const suggestions = meanings.map((text) => ({ text, onPress: () => field.set(text) }));
  return <Suggestions label="Meanings" suggestions={suggestions} />;
}

interface Props {
  /** A field with its own label comes after another readout, so it doesn't repeat the help. */
  label?: string;
  field: Binding<string>;
  /** The value that the live example is worked out for. */
  sample: number;
}

export function ExpressionField({ label, field, sample }: Props) {
  const footer =
    field.error === undefined && Number.isFinite(sample) ? (
      <Text style={styles.example}>
        {plainDecimal(sample)} shows as{' '}
        <Text style={styles.result}>{compileLabel(field.value ?? '')(sample)}</Text>
      </Text>
    ) : (
      <TemplateMeanings field={field} />
    );
  return (
    <TextField
      label={label ?? 'Readout'}
      hint={label ? undefined : HELP}
      stacked
      placeholder={PLACEHOLDER}
      field={field}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  example: { ...typography.hint, paddingBottom: space.sm },
  result: { fontWeight: '700', color: colours.text },
});
