import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colours } from '../../constants/colours';
import { colour as colourSchema } from '../../core/panel/fields';
import { Icon } from '../common/Icon';
import { ColourPicker, Swatch } from './ColourPicker';
import { useInvalidField } from './invalidFields';
import { type Binding, FieldError, Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'stacked'> {
  field: Binding<string>;
}

/** A row that shows a colour, and unfolds into the picker. */
export function ColourField({ label, hint, footer, field }: Props) {
  const [unfolded, setUnfolded] = useState(false);
  const { rowRef, inputRef } = useInvalidField(label, field.error !== undefined);
  const colour = colourSchema.safeParse(field.value).data ?? null;
  // A half-typed code can only be put right in the picker, so that stays open.
  const open = unfolded || colour === null;
  return (
    <View ref={rowRef}>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-expanded={open}
        onPress={() => setUnfolded(!open)}
        style={styles.row}
      >
        <Row label={label} hint={hint}>
          <Swatch colour={colour} />
          <Icon name={open ? 'chevron-up' : 'chevron-down'} color={colours.muted} />
        </Row>
      </TouchableRipple>
      {open && (
        <ColourPicker field={field} colour={colour} hexRef={colour === null ? inputRef : null} />
      )}
      <FieldError error={field.error} />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ row: { borderRadius: 8 } });
