import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';

/** The header has one height, so its text follows the system's text size only this far. */
export const HEADER_TEXT_SCALE = 1.2;

export function HeaderTitle({ text, small }: { text: string; small?: boolean }) {
  // A long name is cut off before the "(2)" that tells it from the original.
  const [name, copyNumber] = text.split(/(?= \(\d+\)$)/);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_TEXT_SCALE };
  const look = [styles.title, small && styles.smallTitle];
  return (
    <View accessible role="heading" style={styles.row}>
      <Text {...line} style={[look, styles.name]}>
        {name}
      </Text>
      {copyNumber !== undefined && (
        <Text {...line} style={look}>
          {copyNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row' },
  name: { flexShrink: 1 },
  title: { flexShrink: 0, fontSize: 20, fontWeight: '500', color: colours.onDark },
  smallTitle: { fontSize: 16 },
});
