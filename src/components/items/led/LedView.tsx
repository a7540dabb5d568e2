import { Circle } from 'react-native-svg';

import { colours } from '../../../constants/colours';
import { NO_VALUE } from '../../../core/numbers';
import { fitText } from '../../../core/panel/fitText';
import { useReading } from '../../../hooks/useReading';
import { inkOn } from '../../common/contrast';
import type { ItemViewProps } from '../definition';
import { Drawing } from '../parts/Drawing';
import { ItemCard } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';
import { innerRect, squareIn } from '../parts/layout';

export function LedView({ item, mode }: ItemViewProps<'led'>) {
  const { listenId, threshold, onColor, offColor } = item.props;
  const { value, dimmed } = useReading(listenId, {
    beats: 1,
    sample: mode === 'preview' ? threshold : undefined,
    coarsen: (reading) => (reading >= threshold ? threshold : -Infinity),
  });
  const on = value !== null && value >= threshold;
  const state = on ? 'on' : 'off';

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
      <Drawing rect={lamp} dimmed={dimmed}>
        {on && <Circle cx={middle} cy={middle} r={middle} fill={onColor} fillOpacity={0.22} />}
        <Circle
          testID="lamp"
          cx={middle}
          cy={middle}
          r={middle * 0.72}
          fill={on ? onColor : offColor}
          stroke={colours.shade}
          strokeOpacity={0.14}
        />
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
        <ItemText
          rect={lamp}
          size={middle * 0.7}
          align="center"
          text={NO_VALUE}
          color={dimmed ? colours.text : inkOn(offColor)}
        />
      )}
      <ItemText
        rect={caption}
        size={text.size}
        align="center"
        text={item.label}
        color={item.labelColor}
      />
    </ItemCard>
  );
}
