import { type PropsWithChildren, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colours, swatches } from '../../constants/colours';
import { TOUCH_TARGET } from '../../constants/layout';
import { useSize } from '../../hooks/useSize';
import { inkOn } from '../common/contrast';
import { Icon } from '../common/Icon';
import { ColourWheel } from './ColourWheel';
import { Input } from './Input';
import { type Binding, Row } from './Row';
import { WheelIcon } from './WheelIcon';

const SWATCH_SIZE = 34;
const COLUMNS = 7;

/** The `#` is optional, and `#F00` is short for `#FF0000`. */
const asColour = (typed: string) =>
  typed
    .trim()
    .toUpperCase()
    .replace(/^#?/, '#')
    .replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3');

export function Swatch({ colour, children }: PropsWithChildren<{ colour: string | null }>) {
  return (
    <View style={[styles.swatch, { backgroundColor: colour ?? colours.field }]}>{children}</View>
  );
}

interface Props {
  field: Binding<string>;
  /** The field's value, or null while that is a half-typed code. */
  colour: string | null;
  hexRef: Ref<TextInput>;
}

/** The app's one colour picker: swatches, a wheel and a hex field. */
export function ColourPicker({ field, colour: chosen, hexRef }: Props) {
  const [wheelOpen, setWheelOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const [size, onLayout] = useSize();
  const columns = Math.min(COLUMNS, Math.floor((size?.w ?? Infinity) / TOUCH_TARGET));
  const cell = [styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` as const }];
  const type = (text: string) => {
    setTyped(text);
    field.set(asColour(text));
  };

  return (
    <View>
      <View style={styles.grid} onLayout={onLayout}>
        {Object.entries(swatches).map(([name, colour]) => (
          <TouchableRipple
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === chosen}
            borderless
            onPress={() => field.set(colour)}
            style={cell}
          >
            <Swatch colour={colour}>
              {colour === chosen && <Icon name="check" size={20} color={inkOn(colour)} />}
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
        <ColourWheel
          colour={chosen ?? colours.card}
          onPreview={field.preview ?? field.set}
          onPick={field.set}
        />
      )}
      <Row label="Hex">
        <Input
          ref={hexRef}
          label="Hex"
          invalid={chosen === null}
          value={asColour(typed) === field.value ? typed : (field.value ?? '')}
          onChangeText={type}
        />
      </Row>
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
