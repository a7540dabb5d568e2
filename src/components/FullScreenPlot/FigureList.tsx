import { StyleSheet, Text, View } from 'react-native';

import { typography } from '../../constants/typography';

const DOT_WIDTH = 10;

interface Props {
  figures: string[];
  maxFontSizeMultiplier?: number;
}

/** Figures with dots between them. It wraps only between figures, and hides the dot where it does. */
export function FigureList({ figures, maxFontSizeMultiplier }: Props) {
  return (
    <View style={styles.window}>
      <View style={styles.list}>
        {figures.map((figure, index) => (
          <View key={index} style={styles.entry}>
            <Text
              aria-hidden
              allowFontScaling={false}
              numberOfLines={1}
              ellipsizeMode="clip"
              style={styles.dot}
            >
              {index > 0 && ' · '}
            </Text>
            <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.figure}>
              {figure}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flexShrink: 1, overflow: 'hidden' },
  list: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -DOT_WIDTH },
  entry: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  dot: { ...typography.caption, width: DOT_WIDTH, flexShrink: 0, textAlign: 'center' },
  figure: { ...typography.caption, ...typography.figures, flexShrink: 1 },
});
