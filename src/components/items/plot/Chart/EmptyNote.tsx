import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../../../constants/colours';
import { fitText, LINE_HEIGHT } from '../../../../core/panel/fitText';
import type { Size } from '../../../../core/panel/geometry';
import { AXIS_TEXT } from '../../../../core/plot/cardLayout';
import type { Subject } from '../../../../core/plot/subject';

const WANTED_SIZE = 13;

function whyEmpty({ drawn, live }: Subject): string {
  if (drawn.length === 0) return 'Every line is hidden';
  return live ? `Waiting for ${drawn.map(({ id }) => id).join(', ')}` : 'No readings here';
}

/** Says why a plot of `w` by `h` shows no line. */
export function EmptyNote({
  subject,
  w,
  h,
  textSize,
}: Size & { subject: Subject; textSize: number }) {
  const text = whyEmpty(subject);
  const scale = textSize / AXIS_TEXT;
  const fit = fitText(text, WANTED_SIZE, { w: w / scale - WANTED_SIZE, h: h / scale });
  const fontSize = fit.size * scale;
  const look = { fontSize, lineHeight: fontSize * LINE_HEIGHT, paddingHorizontal: fontSize / 2 };
  return (
    <View style={styles.middle}>
      <Text allowFontScaling={false} numberOfLines={fit.maxLines} style={[styles.text, look]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  text: {
    textAlign: 'center',
    color: colours.muted,
    backgroundColor: colours.card,
    userSelect: 'none',
  },
});
