import { useNavigationState } from '@react-navigation/native';
import { useCallback } from 'react';

import { Run } from '../components/Run';
import { TrafficProvider } from '../components/Traffic/TrafficProvider';
import { usePanel } from '../context/PanelsContext';
import { useSession } from '../context/SessionContext';
import { useOpenPanel } from '../hooks/useOpenPanel';
import type { ScreenProps } from '../navigation/routes';

export function RunScreen({ navigation, route }: ScreenProps<'Run'>) {
  const panel = usePanel(route.params.panelId);
  const session = useSession();
  const editing = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Editor'));
  useOpenPanel(panel);

  // Run loses focus only once the next screen has rendered, and a stop must not wait for that.
  const leaveFor = (screen: 'Editor' | 'DevicePicker') => () =>
    session.leaveRun(() => navigation.navigate(screen, route.params));
  const back = useCallback(
    () => session.leaveRun(() => navigation.popTo('List')),
    [session, navigation],
  );

  return (
    <TrafficProvider panel={panel}>
      <Run
        panel={panel}
        editing={editing}
        onBack={back}
        onEdit={leaveFor('Editor')}
        onPickDevice={leaveFor('DevicePicker')}
      />
    </TrafficProvider>
  );
}
