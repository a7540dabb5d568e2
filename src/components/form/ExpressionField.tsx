import { StyleSheet, Text } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { compileLabel, PLACEHOLDER } from '../../core/expression';
import { plainDecimal } from '../../core/numbers';
import type { Binding } from './Row';
import { TextField } from './TextField';

const HELP = '{v} is the value. Add arithmetic and a unit, as in {v}/10 °C.';

interface Props {
  field: Binding<string>;
  /** The value that the live example is worked out for. */
  sample: number;
}

export function ExpressionField({ field, sample }: Props) {
  const ready = field.error === undefined && Number.isFinite(sample);
  return (
    <>
      <TextField label="Readout" hint={HELP} stacked placeholder={PLACEHOLDER} field={field} />
      {ready && (
        <Text style={styles.example}>
          {plainDecimal(sample)} shows as{' '}
          <Text style={styles.result}>{compileLabel(field.value ?? '')(sample)}</Text>
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  example: { ...typography.hint, paddingBottom: space.sm },
  result: { fontWeight: '700', color: colours.text },
});
