import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colours } from '../../constants/colours';
import { Icon } from '../common/Icon';
import { ColourPicker, Swatch } from './ColourPicker';
import { type Binding, Row } from './Row';

interface Props {
  label: string;
  field: Binding<string>;
}

/** A row that shows a colour, and unfolds into the picker. */
export function ColourField({ label, field }: Props) {
  const [unfolded, setUnfolded] = useState(false);
  // The error belongs to the hex field, so that stays in sight until it is put right.
  const open = unfolded || field.error !== undefined;
  return (
    <View>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-expanded={open}
        onPress={() => setUnfolded(!open)}
        style={styles.row}
      >
        <Row label={label}>
          <Swatch colour={field.error === undefined ? field.value : null} />
          <Icon name={open ? 'chevron-up' : 'chevron-down'} color={colours.muted} />
        </Row>
      </TouchableRipple>
      {open && <ColourPicker field={field} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { borderRadius: 8 } });
