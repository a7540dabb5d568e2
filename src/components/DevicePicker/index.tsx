import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { PairedDevice } from '../../core/device/SerialLink';
import { messageOf } from '../../core/errors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Loading } from '../common/Loading';
import { DeviceList } from './DeviceList';
import { usePairedDevices } from './usePairedDevices';

interface Props {
  lastAddress: string | null;
  onPick: (device: PairedDevice) => void;
}

export function DevicePicker({ lastAddress, onPick }: Props) {
  const { bluetooth } = useServices();
  const { search, refresh } = usePairedDevices();
  const toast = useToast();
  const follow = (step: Promise<void>) =>
    void step.then(refresh, (error: unknown) => toast(messageOf(error)));
  const pair = {
    label: 'Pair in system settings',
    icon: 'open-in-new',
    onPress: () => follow(bluetooth.openPairingSettings()),
  } as const;

  switch (search.status) {
    case 'loading':
      return <Loading label="Looking for paired devices" />;
    case 'unsupported':
      return (
        <EmptyState
          icon="cellphone-off"
          title="Not supported on this device"
          hint="iPhones and iPads can’t connect to classic Bluetooth serial modules. You can still build interfaces here, and export them to an Android phone."
        />
      );
    case 'no-adapter':
      return (
        <EmptyState
          icon="bluetooth-off"
          title="This device has no Bluetooth"
          hint="You can still build interfaces here, and export them to a phone that has it."
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="shield-lock-outline"
          title="Bluetooth permission needed"
          hint="Tillerpad needs the Nearby devices permission to reach your module. It doesn’t scan, or use your location. Allow it under Permissions in the app’s settings."
        >
          <Button
            label="Open settings"
            icon="cog-outline"
            onPress={() => follow(bluetooth.openAppSettings())}
          />
        </EmptyState>
      );
    case 'off':
      return (
        <EmptyState
          icon="bluetooth-off"
          title="Bluetooth is off"
          hint="Turn it on to see your paired modules."
        >
          <Button
            label="Turn on Bluetooth"
            icon="bluetooth"
            onPress={() => follow(bluetooth.requestEnable())}
          />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn’t list your devices"
          hint={search.cause}
        >
          <Button label="Try again" onPress={refresh} />
        </EmptyState>
      );
    case 'ready':
      return search.devices.length > 0 ? (
        <DeviceList devices={search.devices} lastAddress={lastAddress} onPick={onPick}>
          <Button {...pair} kind="second" />
        </DeviceList>
      ) : (
        <EmptyState
          icon="bluetooth-settings"
          title="No paired devices"
          hint="Power your module and pair it in the phone’s Bluetooth settings. Its PIN is usually 1234 or 0000."
        >
          <Button {...pair} />
        </EmptyState>
      );
  }
}
