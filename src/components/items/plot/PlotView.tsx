import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useSession } from '../../../context/SessionContext';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { madeUpReadings } from '../../../core/plot/madeUpReadings';
import { subjectOf } from '../../../core/plot/subject';
import { endInspection, useInspection } from '../../../hooks/plot/useInspection';
import { useConnected } from '../../../hooks/useConnection';
import type { ScreenProps } from '../../../navigation/routes';
import type { ItemViewProps } from '../definition';
import { PlotCard } from './PlotCard';

interface Props {
  item: ItemOf<'plot'>;
}

function OnRun({ item }: Props) {
  const navigation = useNavigation<ScreenProps<'Run'>['navigation']>();
  const { panelId } = useRoute<ScreenProps<'Run'>['route']>().params;
  const session = useSession();
  const inspection = useInspection(item);
  const ids = item.props.listenIds.join();
  // A pause holds only the ids that were plotted when it began.
  useEffect(() => () => endInspection(item.id), [item.id, ids]);
  const expand = () =>
    session.leaveRun(() => navigation.navigate('Plot', { panelId, itemId: item.id }));
  const actions = { ...inspection, expand };
  return <PlotCard item={item} subject={inspection} offline={!useConnected()} actions={actions} />;
}

function InEditor({ item }: Props) {
  const inspection = useInspection(item);
  return <PlotCard item={item} subject={inspection} offline={!useConnected()} actions={null} />;
}

function Preview({ item }: Props) {
  const subject = useMemo(() => subjectOf(item.props, madeUpReadings(item.props)), [item.props]);
  return <PlotCard item={item} subject={subject} offline={false} actions={null} />;
}

const VIEWS = { run: OnRun, edit: InEditor, preview: Preview };

export function PlotView({ item, mode }: ItemViewProps<'plot'>) {
  const View = VIEWS[mode];
  return <View item={item} />;
}
