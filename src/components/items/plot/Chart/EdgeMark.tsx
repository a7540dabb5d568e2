import { StyleSheet, Text, View } from 'react-native';

import { tints } from '../../../../constants/colours';
import type { Observable } from '../../../../core/Observable';
import { LINE_HEIGHT } from '../../../../core/panel/fitText';
import type { AxisModel } from '../../../../core/plot/model';
import type { Frame } from '../../../../core/plot/Plotter';
import { useSelector } from '../../../../hooks/useFeed';
import { readableOnCard } from '../../../common/contrast';

const EDGES = {
  top: { lines: 'aboveTop', arrow: '▲', words: 'above range' },
  bottom: { lines: 'belowBottom', arrow: '▼', words: 'below range' },
} as const;
/** A plot that is narrower than this many ems shows the arrows without the words. */
const WIDTH_FOR_WORDS = 20;

interface Props {
  frames: Observable<Frame>;
  layer: number;
  side: AxisModel['side'];
  edge: keyof typeof EDGES;
  width: number;
  textSize: number;
}

/** Shows an arrow, beside its axis, for each line that goes past a fixed bound at `edge`. */
export function EdgeMark({ frames, layer, side, edge, width, textSize }: Props) {
  const { arrow, words } = EDGES[edge];
  const lines = useSelector(frames, ({ layers }) => layers[layer]![EDGES[edge].lines]);
  if (lines.length === 0) return null;
  const fontSize = textSize * 0.9;
  const place = { [edge]: 1, [side]: 3, paddingHorizontal: fontSize * 0.4, borderRadius: fontSize };
  return (
    <View
      accessible
      role="img"
      aria-label={`${lines.map(({ name }) => name).join(', ')}: ${words}`}
      style={[styles.mark, place]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: textSize * LINE_HEIGHT }]}
      >
        {lines.map(({ id, colour }) => (
          <Text key={id} style={{ color: readableOnCard(colour) }}>
            {arrow}
          </Text>
        ))}
        {width >= textSize * WIDTH_FOR_WORDS && ` ${words}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    backgroundColor: tints.idle.backgroundColor,
    pointerEvents: 'none',
  },
  text: { color: tints.idle.color, userSelect: 'none' },
});
