import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../../../constants/colours';
import { TOUCH_TARGET } from '../../../../constants/layout';
import { fitText, LINE_HEIGHT } from '../../../../core/panel/fitText';
import type { Size } from '../../../../core/panel/geometry';
import { AXIS_TEXT } from '../../../../core/plot/cardLayout';
import type { PlotModel } from '../../../../core/plot/model';
import { isScrolling, type TimeView } from '../../../../core/plot/timeView';
import { NO_READINGS } from '../../../../core/readings/Readings';
import { FindReadingsOffer } from '../../../FindReadings/FindReadingsOffer';

const WANTED_SIZE = 13;
const OFFER_WIDTH = 150;

interface Props extends Size {
  model: PlotModel;
  view: TimeView;
  textSize: number;
}

function whyEmpty({ visibleLines, readings }: PlotModel, view: TimeView): string {
  if (visibleLines.length === 0) return 'Every line is hidden';
  const ids = visibleLines.map(({ id }) => id).join(', ');
  if (readings === NO_READINGS) return `Plots ${ids}`;
  return isScrolling(view, readings) ? `Waiting for ${ids}` : 'No readings here';
}

/** Says why a plot of `w` by `h` shows no line. */
export function EmptyNote({ model, view, w, h, textSize }: Props) {
  const { readings, lines } = model;
  const text = whyEmpty(model, view);
  const scale = textSize / AXIS_TEXT;
  const fit = fitText(text, WANTED_SIZE, { w: w / scale - WANTED_SIZE, h: h / scale });
  const fontSize = fit.size * scale;
  const look = { fontSize, lineHeight: fontSize * LINE_HEIGHT, paddingHorizontal: fontSize / 2 };
  const neverHeard = readings.live && lines.every(({ id }) => readings.latest(id).value === null);
  const offerFits = w >= OFFER_WIDTH && h >= fit.height * scale + TOUCH_TARGET;
  return (
    <View style={styles.middle}>
      <Text allowFontScaling={false} numberOfLines={fit.maxLines} style={[styles.text, look]}>
        {text}
      </Text>
      {neverHeard && offerFits && <FindReadingsOffer />}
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
