import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colours, swatches } from '../../constants/colours';
import { TOUCH_TARGET } from '../../constants/layout';
import { useSize } from '../../hooks/useSize';
import { inkOn } from '../common/contrast';
import { Icon } from '../common/Icon';
import { ColourWheel, WheelIcon } from './ColourWheel';
import type { Binding } from './Row';
import { TextField } from './TextField';

const SWATCH_SIZE = 34;
const COLUMNS = 7;

const asColour = (typed: string) => typed.trim().toUpperCase().replace(/^#?/, '#');

export function Swatch({ colour, children }: PropsWithChildren<{ colour: string | null }>) {
  return (
    <View style={[styles.swatch, { backgroundColor: colour ?? colours.field }]}>{children}</View>
  );
}

/** The app's one colour picker: swatches, a wheel and a hex field. */
export function ColourPicker({ field }: { field: Binding<string> }) {
  const [wheelOpen, setWheelOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const [size, onLayout] = useSize();
  const columns = Math.min(COLUMNS, Math.floor((size?.w ?? Infinity) / TOUCH_TARGET));
  const cell = [styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` as const }];
  const hex: Binding<string> = {
    value: asColour(typed) === field.value ? typed : field.value,
    error: field.error,
    set: (text) => {
      setTyped(text);
      field.set(asColour(text));
    },
  };

  return (
    <View>
      <View style={styles.grid} onLayout={onLayout}>
        {Object.entries(swatches).map(([name, colour]) => (
          <TouchableRipple
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === field.value}
            borderless
            onPress={() => field.set(colour)}
            style={cell}
          >
            <Swatch colour={colour}>
              {colour === field.value && <Icon name="check" size={20} color={inkOn(colour)} />}
            </Swatch>
          </TouchableRipple>
        ))}
        <TouchableRipple
          role="button"
          aria-label="Colour wheel"
          aria-expanded={wheelOpen}
          borderless
          onPress={() => setWheelOpen(!wheelOpen)}
          style={cell}
        >
          <WheelIcon size={SWATCH_SIZE} />
        </TouchableRipple>
      </View>
      {wheelOpen && (
        <ColourWheel colour={field.error === undefined ? field.value : null} onChange={field.set} />
      )}
      <TextField label="Hex" field={hex} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colours.pressed,
  },
});
