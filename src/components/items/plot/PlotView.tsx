import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useSession } from '../../../context/SessionContext';
import { countSamples } from '../../../core/plot/coverage';
import { plotModelOf } from '../../../core/plot/model';
import {
  previewReadings,
  type PreviewShape,
  previewShapeOf,
} from '../../../core/plot/previewReadings';
import { newestView, timesOf } from '../../../core/plot/timeView';
import { NO_READING, NO_READINGS } from '../../../core/readings/Readings';
import { usePlot } from '../../../hooks/plot/usePlot';
import type { ScreenProps } from '../../../navigation/routes';
import type { ItemViewProps } from '../definition';
import { PlotCard } from './PlotCard';

function LivePlot({ item }: ItemViewProps<'plot'>) {
  const navigation = useNavigation<ScreenProps<'Run'>['navigation']>();
  const { panelId } = useRoute<ScreenProps<'Run'>['route']>().params;
  const session = useSession();
  const [model, actions] = usePlot(item);
  const expand = () =>
    session.leaveRun(() => navigation.navigate('Plot', { panelId, itemId: item.id }));
  return <PlotCard item={item} model={model} actions={{ ...actions, expand }} />;
}

/** A form's preview draws made-up curves. It keeps them while only a colour or a name changes. */
function PreviewPlot({ item }: ItemViewProps<'plot'>) {
  const { props } = item;
  const shape = JSON.stringify(previewShapeOf(props));
  const readings = useMemo(() => previewReadings(JSON.parse(shape) as PreviewShape), [shape]);
  const model = useMemo(() => plotModelOf(props, readings), [props, readings]);
  return <PlotCard item={item} model={model} actions={null} />;
}

/** The Editor draws the recording, but no live numbers. */
function StillPlot({ item }: ItemViewProps<'plot'>) {
  const { props } = item;
  const { readings } = useSession();
  const [recorded] = useState(() => ({ ...readings.snapshot([]), latest: () => NO_READING }));
  const model = useMemo(() => {
    const still = plotModelOf(props, recorded);
    const isEmpty = countSamples(still, timesOf(newestView(still.windowMs), recorded)) === 0;
    return isEmpty ? { ...still, readings: NO_READINGS } : still;
  }, [props, recorded]);
  return <PlotCard item={item} model={model} actions={null} />;
}

export function PlotView(props: ItemViewProps<'plot'>) {
  if (props.mode === 'preview') return <PreviewPlot {...props} />;
  return props.mode === 'run' ? <LivePlot {...props} /> : <StillPlot {...props} />;
}
