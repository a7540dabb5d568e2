import { use, useMemo } from 'react';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { layOutCard } from '../../../core/plot/cardLayout';
import type { PlotModel } from '../../../core/plot/model';
import { newestView } from '../../../core/plot/timeView';
import type { PlotActions } from '../../../hooks/plot/usePlot';
import { useReadouts } from '../../../hooks/plot/useReadouts';
import { useSelector } from '../../../hooks/useFeed';
import { ItemCard } from '../parts/ItemCard';
import { StaleBadge } from '../parts/StaleBadge';
import { CardButton } from './CardButton';
import { CardHeading } from './CardHeading';
import { CardTap } from './CardTap';
import { Chart } from './Chart';
import { Legend } from './Legend';
import { PausedTag } from './PausedTag';

interface Props {
  item: ItemOf<'plot'>;
  model: PlotModel;
  /** Without them, nothing on the card takes a touch. */
  actions: (PlotActions & { expand: () => void }) | null;
}

export function PlotCard({ item, model, actions }: Props) {
  const scale = use(CanvasScaleContext);
  const layout = useMemo(() => layOutCard(item), [item]);
  const view = useMemo(() => newestView(model.windowMs), [model.windowMs]);
  const readouts = useReadouts(item.props, model);
  const stale = useSelector(readouts, (all) =>
    all.some((readout, index) => readout.stale && !model.lines[index]?.hidden),
  );
  const { chart, buttons } = layout;
  const paused = actions !== null && !model.readings.live;
  const expand = { label: 'Full screen', onPress: actions && actions.expand };
  return (
    <ItemCard>
      <CardHeading item={item} layout={layout.heading} readouts={readouts} />
      <Chart
        model={model}
        view={view}
        x={chart.x * scale}
        y={chart.y * scale}
        w={chart.w * scale}
        h={chart.h * scale}
        scale={scale}
        labelled={layout.labelled}
        timeLabelGap={layout.timed ? 0 : null}
      />
      {paused && <PausedTag chart={chart} />}
      {buttons.pause && (
        <CardButton
          rect={buttons.pause}
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Resume' : 'Pause'}
          marked={paused}
          onPress={actions && actions.togglePause}
        />
      )}
      {buttons.expand ? (
        <CardButton {...expand} rect={buttons.expand} icon="arrow-expand" />
      ) : (
        <CardTap {...expand} rect={{ x: 0, y: 0, w: item.w, h: item.h }} />
      )}
      <Legend
        model={model}
        cells={layout.legend}
        readouts={readouts}
        onToggle={actions && actions.toggleLine}
      />
      {stale && <StaleBadge card={item} />}
    </ItemCard>
  );
}
