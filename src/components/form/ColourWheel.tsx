import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Picker, { BrightnessSlider, type ColorPickerRef, Panel3 } from 'reanimated-color-picker';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';

const WHEEL_SIZE = 180;
const HUE_STEP = 15;
const HUES = Array.from({ length: 360 / HUE_STEP }, (_, index) => index * HUE_STEP);

const rim = (degrees: number) =>
  `${Math.sin((degrees * Math.PI) / 180) * 50} ${-Math.cos((degrees * Math.PI) / 180) * 50}`;

export function WheelIcon({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {HUES.map((hue) => (
        <Path
          key={hue}
          d={`M0 0L${rim(hue)}A50 50 0 0 1 ${rim(hue + HUE_STEP + 3)}Z`}
          fill={`hsl(${hue}, 90%, 55%)`}
        />
      ))}
    </Svg>
  );
}

interface Props {
  /** Null while the hex field holds something that is not a colour yet. */
  colour: string | null;
  onChange: (colour: string) => void;
}

export function ColourWheel({ colour, onChange }: Props) {
  const [initial] = useState(colour ?? colours.action);
  const picker = useRef<ColorPickerRef>(null);
  const dragging = useRef(false);
  // Feeding the wheel its own colour back in mid-drag would pull the thumb from under the finger.
  useEffect(() => {
    if (colour !== null && !dragging.current) picker.current?.setColor(colour);
  }, [colour]);

  const pick = (hex: string, done: boolean) => {
    dragging.current = !done;
    onChange(hex.slice(0, 7).toUpperCase());
  };

  return (
    <Picker
      ref={picker}
      value={initial}
      thumbSize={32}
      sliderThickness={32}
      boundedThumb
      onChangeJS={({ hex }) => pick(hex, false)}
      onCompleteJS={({ hex }) => pick(hex, true)}
      style={styles.picker}
    >
      <View testID="colour-wheel">
        <Panel3 style={styles.wheel} />
      </View>
      <BrightnessSlider vertical reverse adaptSpectrum style={styles.brightness} />
    </Picker>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: space.md,
  },
  wheel: { width: WHEEL_SIZE, height: WHEEL_SIZE },
  brightness: { height: WHEEL_SIZE, borderRadius: 16 },
});
