import { Circle } from 'react-native-svg';

import { colours } from '../../../constants/colours';
import { NO_VALUE } from '../../../core/numbers';
import { fitText } from '../../../core/panel/fitText';
import { useReading } from '../../../hooks/useReading';
import type { ItemViewProps } from '../definition';
import { Drawing } from '../parts/Drawing';
import { ItemCard } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';
import { innerRect, squareIn } from '../parts/layout';
import { STALE_WORDS, StaleBadge } from '../parts/StaleBadge';

const STALE_DASHES = 12;

export function LedView({ item, mode }: ItemViewProps<'led'>) {
  const { listenId, threshold, onColor, offColor } = item.props;
  const { value, stale } = useReading(listenId, {
    mode,
    intervalMs: 0,
    example: threshold,
    coarsen: (reading) => (reading >= threshold ? threshold : -Infinity),
  });
  const on = value !== null && value >= threshold;
  const state = (on ? 'on' : 'off') + (stale ? STALE_WORDS : '');

  const inner = innerRect(item);
  const text = fitText(item.label, item.textSize, { w: inner.w, h: inner.h * 0.5 });
  const lamp = squareIn({ ...inner, h: Math.max(1, inner.h - text.height) });
  const middle = lamp.w / 2;
  const caption = { ...inner, y: inner.y + inner.h - text.height, h: text.height };
  return (
    <ItemCard
      accessible
      role="img"
      aria-label={`${item.label || listenId}: ${value === null ? 'no reading' : state}`}
    >
      <Drawing rect={lamp} dimmed={stale || value === null}>
        {on && !stale && (
          <Circle cx={middle} cy={middle} r={middle} fill={onColor} fillOpacity={0.22} />
        )}
        <Circle
          testID="lamp"
          cx={middle}
          cy={middle}
          r={middle * 0.72}
          fill={on ? onColor : offColor}
          stroke={colours.shade}
          strokeOpacity={0.14}
        />
        {stale && (
          <Circle
            cx={middle}
            cy={middle}
            r={middle * 0.88}
            fill="none"
            stroke={colours.text}
            strokeWidth={1.5}
            strokeDasharray={[(Math.PI * middle * 0.88) / STALE_DASHES]}
          />
        )}
        {on && (
          <Circle
            cx={middle * 0.76}
            cy={middle * 0.72}
            r={middle * 0.14}
            fill={colours.card}
            fillOpacity={0.55}
          />
        )}
      </Drawing>
      {value === null && (
        <ItemText rect={lamp} size={middle * 0.7} align="center" text={NO_VALUE} />
      )}
      <ItemText
        rect={caption}
        size={text.size}
        align="center"
        text={item.label}
        color={item.labelColor}
      />
      {stale && <StaleBadge card={item} />}
    </ItemCard>
  );
}
