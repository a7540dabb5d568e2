import { Editor } from '../components/Editor';
import { usePanel } from '../context/PanelsContext';
import type { ScreenProps } from '../navigation/routes';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const panel = usePanel(route.params.panelId);
  return <Editor panel={panel} onDone={() => navigation.isFocused() && navigation.goBack()} />;
}
