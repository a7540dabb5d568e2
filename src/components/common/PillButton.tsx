import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { HEADER_TEXT_SCALE } from './HeaderParts';
import { Tap, type TapProps } from './Tap';

const LOOKS = {
  light: { fill: colours.onDark, edge: colours.onDark, ink: colours.header },
  outlined: { fill: 'transparent', edge: colours.onDarkOutline, ink: colours.onDark },
  solid: { fill: colours.action, edge: colours.action, ink: colours.onDark },
  quiet: { fill: 'transparent', edge: colours.action, ink: colours.action },
};

interface Props extends TapProps {
  /** `light` and `outlined` are for the header, and the others are for a pale bar. */
  look?: keyof typeof LOOKS;
}

/** The main action at the end of a bar. */
export function PillButton({ look = 'light', ...tap }: Props) {
  const { fill, edge, ink } = LOOKS[look];
  return (
    <Tap {...tap} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: fill, borderColor: edge }]}>
        <Text maxFontSizeMultiplier={HEADER_TEXT_SCALE} style={[styles.word, { color: ink }]}>
          {tap.label}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, paddingHorizontal: 6 },
  pill: {
    height: 36,
    justifyContent: 'center',
    paddingHorizontal: space.md + 2,
    borderRadius: 18,
    borderWidth: 1,
  },
  word: { fontSize: 14, fontWeight: '600' },
});
