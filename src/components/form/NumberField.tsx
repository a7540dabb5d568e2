import { useState } from 'react';
import { Platform } from 'react-native';

import { plainDecimal } from '../../core/numbers';
import { parseTypedNumber } from '../../core/typedNumber';
import { Input } from './Input';
import { type Binding, Row, type RowProps } from './Row';

/** The keypads that have a minus sign and a decimal mark. */
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type Props = RowProps & { unit?: string } & (
    | { field: Binding<number>; whenEmpty?: undefined }
    | {
        field: Binding<number | null>;
        /** Lets the field be left empty, for null, and says what that means. */
        whenEmpty: string;
      }
  );

export function NumberField(props: Props) {
  const { field, label, hint, footer, unit, whenEmpty } = props;
  const [text, setText] = useState(field.value === null ? '' : plainDecimal(field.value));
  const error =
    field.value === null ? field.error : (parseTypedNumber(text).problem ?? field.error);

  const change = (typed: string) => {
    setText(typed);
    if (props.whenEmpty !== undefined && typed.trim() === '') props.field.set(null);
    else field.set(parseTypedNumber(typed).value);
  };

  return (
    <Row label={label} hint={hint} footer={footer} error={error}>
      <Input
        label={label}
        invalid={error !== undefined}
        unit={unit}
        keyboardType={KEYBOARD}
        placeholder={whenEmpty}
        value={text}
        onChangeText={change}
      />
    </Row>
  );
}
