import { Page } from '../components/common/Page';
import { PlotView } from '../components/items/plot/PlotView';
import { usePanel } from '../context/PanelsContext';
import type { ScreenProps } from '../navigation/routes';

export function PlotScreen({ navigation, route }: ScreenProps<'Plot'>) {
  const item = usePanel(route.params.panelId).items.find(({ id }) => id === route.params.itemId);
  if (item?.type !== 'plot') throw new Error('This plot no longer exists.');
  return (
    <Page title={item.label} onBack={() => navigation.goBack()}>
      <PlotView item={item} mode="run" />
    </Page>
  );
}
