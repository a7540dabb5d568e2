import { Sketch } from '../components/Sketch';
import { usePanel } from '../context/PanelsContext';
import type { ScreenProps } from '../navigation/routes';

export function SketchScreen({ navigation, route }: ScreenProps<'Sketch'>) {
  const panel = usePanel(route.params.panelId);
  return <Sketch panel={panel} onBack={() => navigation.isFocused() && navigation.goBack()} />;
}
