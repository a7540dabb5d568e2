import { use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TOUCH_TARGET } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { TrafficContext } from '../../context/TrafficContext';
import { useConnection } from '../../hooks/useConnection';
import { useUnshownNumbers } from '../../hooks/useUnshownNumbers';
import { HeaderTitle } from '../common/HeaderParts';
import { StatusChip } from '../common/StatusChip';
import { Tap } from '../common/Tap';

/** From this width the name and the chip fit side by side. */
const WIDE = 600;

const CHIPS = {
  disconnected: { tint: 'idle', icon: 'bluetooth-off', text: 'Disconnected' },
  connecting: { tint: 'waiting', icon: 'bluetooth-settings', text: 'Connecting' },
  connected: { tint: 'good', icon: 'bluetooth-connect', text: 'Connected' },
  error: { tint: 'error', icon: 'alert-circle-outline', text: 'Error' },
} as const;

interface Props {
  name: string;
  onPickDevice: () => void;
}

/** The interface's name and the state chip, which opens the traffic sheet. */
export function RunTitle({ name, onPickDevice }: Props) {
  const { bluetooth } = useServices();
  const traffic = use(TrafficContext);
  const { phase, device } = useConnection();
  const marked = useUnshownNumbers() === 'recurring';
  const wide = useWindowDimensions().width >= WIDE;
  const chip = CHIPS[phase];
  const text =
    wide && device && phase === 'connected' ? `${chip.text} · ${device.name}` : chip.text;

  return (
    <>
      {wide && <HeaderTitle text={name} />}
      <Tap
        label="Link status"
        value={marked ? `${text}. Numbers arrive that no item shows.` : text}
        onPress={bluetooth.supported && traffic ? traffic.showTraffic : onPickDevice}
        style={[styles.target, wide && styles.besideName]}
      >
        {!wide && <HeaderTitle text={name} small />}
        <StatusChip
          {...chip}
          text={text}
          small={!wide}
          opens
          marked={marked}
          testID="connection-state"
        />
      </Tap>
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-start',
    gap: 2,
    borderRadius: 12,
  },
  // A long name is shortened before the chip is.
  besideName: { flexShrink: 0, maxWidth: '65%' },
});
