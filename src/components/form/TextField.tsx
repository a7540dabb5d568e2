import type { PropsWithChildren } from 'react';

import { Input } from './Input';
import { type Binding, Row, type RowProps } from './Row';

interface Props extends RowProps {
  field: Binding<string>;
  placeholder?: string;
  /** Several lines of ordinary words, in place of one exact line. */
  prose?: boolean;
  /** Shows the text in a monospace font. */
  mono?: boolean;
}

/** Its children, such as a button, stand before the input. */
export function TextField({
  field,
  placeholder,
  prose,
  mono,
  children,
  ...row
}: PropsWithChildren<Props>) {
  return (
    <Row {...row} error={field.error}>
      {children}
      <Input
        label={row.label}
        invalid={field.error !== undefined}
        wide={row.stacked}
        prose={prose}
        mono={mono}
        multiline={prose}
        placeholder={placeholder}
        value={field.value ?? ''}
        onChangeText={field.set}
      />
    </Row>
  );
}
