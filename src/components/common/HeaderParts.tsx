import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { Tap, type TapProps } from './Tap';

/** The header has one height, so its text follows the system's text size only this far. */
export const HEADER_TEXT_SCALE = 1.2;

export function HeaderTitle({ text, small }: { text: string; small?: boolean }) {
  return (
    <Text
      role="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={HEADER_TEXT_SCALE}
      style={[styles.title, small && styles.smallTitle]}
    >
      {text}
    </Text>
  );
}

/** The screen's main action, at the end of the header. */
export function HeaderButton({ outlined, ...tap }: TapProps & { outlined?: boolean }) {
  return (
    <Tap {...tap} style={styles.target}>
      <View style={[styles.pill, outlined && styles.outlinedPill]}>
        <Text
          maxFontSizeMultiplier={HEADER_TEXT_SCALE}
          style={[styles.word, outlined && styles.outlinedWord]}
        >
          {tap.label}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    maxWidth: '100%',
    fontSize: 20,
    fontWeight: '500',
    color: colours.onDark,
  },
  smallTitle: { fontSize: 16 },
  target: { height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, paddingHorizontal: 6 },
  pill: {
    height: 36,
    justifyContent: 'center',
    paddingHorizontal: space.md + 2,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colours.onDark,
    backgroundColor: colours.onDark,
  },
  outlinedPill: { borderColor: colours.onDarkOutline, backgroundColor: 'transparent' },
  word: { fontSize: 14, fontWeight: '600', color: colours.header },
  outlinedWord: { color: colours.onDark },
});
