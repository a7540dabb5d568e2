import { Page } from '../components/common/Page';
import { DevicePicker } from '../components/DevicePicker';
import { usePanel } from '../context/PanelsContext';
import { useSession } from '../context/SessionContext';
import type { ScreenProps } from '../navigation/routes';

export function DevicePickerScreen({ navigation, route }: ScreenProps<'DevicePicker'>) {
  const panel = usePanel(route.params.panelId);
  const { connection } = useSession();
  const backToRun = () => navigation.popTo('Run', route.params);
  return (
    <Page title="Choose a device" onBack={backToRun}>
      <DevicePicker
        lastAddress={panel.lastDeviceAddress}
        onPick={(device) => {
          connection.connect(device);
          backToRun();
        }}
      />
    </Page>
  );
}
