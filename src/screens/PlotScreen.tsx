import { FullScreenPlot } from '../components/FullScreenPlot';
import { usePanel } from '../context/PanelsContext';
import type { ScreenProps } from '../navigation/routes';

export function PlotScreen({ navigation, route }: ScreenProps<'Plot'>) {
  const item = usePanel(route.params.panelId).items.find(({ id }) => id === route.params.itemId);
  if (item?.type !== 'plot') throw new Error('This plot no longer exists.');
  return <FullScreenPlot item={item} onBack={() => navigation.goBack()} />;
}
