import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';

import { colours, tints } from '../../../constants/colours';
import { compileLabel } from '../../../core/expression';
import { clamp, type Range, normalize } from '../../../core/numbers';
import { textWidth } from '../../../core/panel/fitText';
import { ioOf } from '../../../core/panel/itemIo';
import { compileReadout } from '../../../core/plot/readouts';
import { useReading } from '../../../hooks/useReading';
import { trackUnder } from '../../common/contrast';
import type { ItemViewProps } from '../definition';
import { Box } from '../parts/Box';
import { Drawing } from '../parts/Drawing';
import { ItemCard } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';
import { barIn, layOutCaption, widest } from '../parts/layout';
import { STALE_WORDS, StaleBadge } from '../parts/StaleBadge';

const ABOVE = { mark: '▲ ', words: ', above range' };
const BELOW = { mark: '▼ ', words: ', below range' };

function overflowOf({ min, max }: Range, value: number | null) {
  if (value !== null && value > max) return ABOVE;
  return value !== null && value < min ? BELOW : null;
}

export function LevelView({ item, mode }: ItemViewProps<'level'>) {
  const { props } = item;
  const { min, max, vertical, labelExpr } = props;
  const example = useMemo(() => Number(ioOf(item).listensFor[0]?.example), [item]);
  const { value, stale } = useReading(props.listenId, { mode, intervalMs: 66, example });
  const { word, usualText } = useMemo(
    () => ({
      word: compileReadout(labelExpr),
      usualText: widest([min, max, example].map(compileLabel(labelExpr))),
    }),
    [labelExpr, min, max, example],
  );
  const { text, width } = word({
    value: value === null ? null : clamp(value, min, max),
    stale,
  }).full;
  const overflow = overflowOf(props, value);
  const neededEms = width + textWidth(overflow?.mark ?? '', 1);
  const { label, readout, body } = useMemo(
    () => layOutCaption(item, ABOVE.mark + usualText, item.textSize * 1.15, neededEms),
    [item, usualText, neededEms],
  );

  const track = useMemo(() => trackUnder(props.barColor), [props.barColor]);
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
      aria-label={`${item.label || props.listenId}: ${text}${overflow?.words ?? ''}${stale ? STALE_WORDS : ''}`}
    >
      <ItemText {...label} text={item.label} color={item.labelColor} />
      <ItemText
        {...readout}
        text={(overflow?.mark ?? '') + text}
        color={overflow ? tints.error.color : colours.text}
        dimmed={stale || value === null}
      />
      <Box rect={bar} style={[styles.track, track]}>
        <Drawing rect={{ x: 0, y: 0, w, h }} dimmed={stale}>
          <Rect testID="bar" {...fill} fill={props.barColor} />
        </Drawing>
      </Box>
      {stale && <StaleBadge card={item} />}
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: 8 },
});
