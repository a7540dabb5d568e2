import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';

import { colours, tints } from '../../../constants/colours';
import { compileLabel } from '../../../core/expression';
import { clamp, type Range, normalize, valueAt } from '../../../core/numbers';
import { axisValue } from '../../../core/protocol/values';
import { useReading } from '../../../hooks/useReading';
import { trackUnder } from '../../common/contrast';
import type { ItemViewProps } from '../definition';
import { Box } from '../parts/Box';
import { Drawing } from '../parts/Drawing';
import { ItemCard } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';
import { barIn, layOutCaption, widest } from '../parts/layout';

const ABOVE = { mark: '▲ ', words: ', above range' };
const BELOW = { mark: '▼ ', words: ', below range' };

/** A round reading within the range, for previews. */
export const sampleReading = (range: Range) => axisValue(range, valueAt(range, 0.7));

function overflowOf({ min, max }: Range, value: number | null) {
  if (value !== null && value > max) return ABOVE;
  return value !== null && value < min ? BELOW : null;
}

export function LevelView({ item, mode }: ItemViewProps<'level'>) {
  const { props } = item;
  const { min, max, vertical } = props;
  const { value, dimmed } = useReading(props.listenId, {
    beats: 2,
    sample: mode === 'preview' ? Number(sampleReading(props)) : undefined,
  });
  const show = useMemo(() => compileLabel(props.labelExpr), [props.labelExpr]);
  const { label, readout, body } = useMemo(
    () =>
      layOutCaption(
        item,
        ABOVE.mark + widest([min, max, Number(sampleReading(item.props))].map(show)),
        item.textSize * 1.15,
      ),
    [item, min, max, show],
  );

  const track = useMemo(() => trackUnder(props.barColor), [props.barColor]);
  const text = show(value === null ? null : clamp(value, min, max));
  const overflow = overflowOf(props, value);
  const share = value === null ? 0 : normalize(props, value);
  const across = vertical ? body.w : body.h;
  const bar = barIn(body, vertical, clamp(across * 0.45, Math.min(14, across), 32));
  const { w, h } = bar;
  const fill = vertical
    ? { y: h * (1 - share), width: w, height: h * share }
    : { width: w * share, height: h };
  return (
    <ItemCard
      accessible
      role="img"
      aria-label={`${item.label || props.listenId}: ${text}${overflow?.words ?? ''}`}
    >
      <ItemText {...label} text={item.label} color={item.labelColor} />
      <ItemText
        {...readout}
        text={(overflow?.mark ?? '') + text}
        color={overflow ? tints.error.color : colours.text}
        dimmed={dimmed}
      />
      <Box rect={bar} style={[styles.track, track]}>
        <Drawing rect={{ x: 0, y: 0, w, h }} dimmed={dimmed}>
          <Rect testID="bar" {...fill} fill={props.barColor} />
        </Drawing>
      </Box>
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: 8 },
});
