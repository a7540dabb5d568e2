import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { useSession } from '../../../context/SessionContext';
import { plotModelOf } from '../../../core/plot/model';
import { previewReadings } from '../../../core/plot/previewReadings';
import { NO_READINGS } from '../../../core/readings/Readings';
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

function StillPlot({ item, mode }: ItemViewProps<'plot'>) {
  const { props } = item;
  const model = useMemo(
    () => plotModelOf(props, mode === 'preview' ? previewReadings(props) : NO_READINGS),
    [props, mode],
  );
  return <PlotCard item={item} model={model} actions={null} />;
}

export function PlotView(props: ItemViewProps<'plot'>) {
  return props.mode === 'run' ? <LivePlot {...props} /> : <StillPlot {...props} />;
}
