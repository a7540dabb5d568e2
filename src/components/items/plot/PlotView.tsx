import { compileLabel } from '../../../core/expression';
import { useReading } from '../../../hooks/useReading';
import type { ItemViewProps } from '../definition';
import { ItemCard } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';

export function PlotView({ item, mode }: ItemViewProps<'plot'>) {
  const { listenIds, labelExpr } = item.props;
  const { value, dimmed } = useReading(listenIds[0]!, mode === 'preview' ? 42 : undefined);
  return (
    <ItemCard>
      <ItemText
        rect={{ x: 0, y: 0, w: item.w, h: item.h }}
        size={item.textSize}
        align="center"
        text={`${item.label} ${compileLabel(labelExpr)(value)}`}
        dimmed={dimmed}
      />
    </ItemCard>
  );
}
