import { StyleSheet, Text } from 'react-native';

import { colours } from '../../constants/colours';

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

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    maxWidth: '100%',
    fontSize: 20,
    fontWeight: '500',
    color: colours.onDark,
  },
  smallTitle: { fontSize: 16 },
});
