import { Input } from './Input';
import { type Binding, Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'stacked'> {
  field: Binding<string>;
  placeholder?: string;
  minLines?: number;
}

/** Exact text of one or more lines, at full width and in a monospace font. Enter adds a line. */
export function LinesField({ field, placeholder, minLines, ...row }: Props) {
  return (
    <Row {...row} stacked error={field.error}>
      <Input
        label={row.label}
        invalid={field.error !== undefined}
        wide
        mono
        multiline
        minLines={minLines}
        placeholder={placeholder}
        value={field.value ?? ''}
        onChangeText={field.set}
      />
    </Row>
  );
}
