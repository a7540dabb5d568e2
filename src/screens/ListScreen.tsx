import { PanelList } from '../components/PanelList';
import type { ScreenProps } from '../navigation/routes';

export function ListScreen({ navigation }: ScreenProps<'List'>) {
  const open = (panelId: string) => navigation.navigate('Run', { panelId });
  return (
    <PanelList
      // A second row can still be tapped while Run slides in.
      onOpen={(panelId) => navigation.isFocused() && open(panelId)}
      onCreated={(panelId) => {
        open(panelId);
        navigation.navigate('Editor', { panelId });
      }}
      onSketch={(panelId) => navigation.navigate('Sketch', { panelId })}
      onAbout={() => navigation.navigate('About')}
    />
  );
}
