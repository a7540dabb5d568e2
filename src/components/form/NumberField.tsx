import { useState } from 'react';
import { Platform } from 'react-native';

import { plainDecimal } from '../../core/numbers';
import { parseTypedNumber } from '../../core/typedNumber';
import { Input } from './Input';
import { type Binding, Row, type RowProps } from './Row';

/** The keypads that have a minus sign and a decimal mark. */
export const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type Props = RowProps & { unit?: string } & (
    | { field: Binding<number>; whenEmpty?: undefined }
    | {
        field: Binding<number | null>;
        /** Lets the field be left empty, for null, and says what that means. */
        whenEmpty: string;
      }
  );

const asText = (value: number | null) =>
  value === null || Number.isNaN(value) ? '' : plainDecimal(value);

export function NumberField(props: Props) {
  const { field, label, hint, footer, unit, whenEmpty } = props;
  const [typed, setTyped] = useState('');
  const isNone = (text: string) => whenEmpty !== undefined && text.trim() === '';
  // What was typed stays as it is, such as `1.`, until something else changes the value.
  const typedValue = isNone(typed) ? null : parseTypedNumber(typed).value;
  const text = Object.is(typedValue, field.value) ? typed : asText(field.value);
  const error =
    field.value === null ? field.error : (parseTypedNumber(text).problem ?? field.error);

  const change = (next: string) => {
    setTyped(next);
    if (props.whenEmpty !== undefined && isNone(next)) props.field.set(null);
    else field.set(parseTypedNumber(next).value);
  };

  return (
    <Row label={label} hint={hint} footer={footer} error={error}>
      <Input
        label={label}
        invalid={error !== undefined}
        unit={unit}
        keyboardType={NUMBER_KEYBOARD}
        placeholder={whenEmpty}
        value={text}
        onChangeText={change}
      />
    </Row>
  );
}
