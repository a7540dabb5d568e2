import { useWindowDimensions } from 'react-native';

import { TOUCH_TARGET } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useConnection } from '../../hooks/useConnection';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';

/** Below this width, the button's word would squeeze the state chip, so it shows an icon. */
const ROOM_FOR_WORD = 340;

const CONNECT = { label: 'Connect', icon: 'bluetooth-connect' } as const;
const DISCONNECT = { label: 'Disconnect', icon: 'bluetooth-off' } as const;
const CANCEL = { label: 'Cancel', icon: 'close' } as const;

interface Props {
  /** The tilt toggle shares the header. */
  crowded: boolean;
  onPickDevice: () => void;
}

export function ConnectButton({ crowded, onPickDevice }: Props) {
  const { bluetooth } = useServices();
  const { connection } = useSession();
  const { phase, retry } = useConnection();
  const narrow = useWindowDimensions().width < ROOM_FOR_WORD + (crowded ? TOUCH_TARGET : 0);
  const idle = (phase === 'disconnected' || phase === 'error') && retry === null;
  const stop = phase === 'connected' ? DISCONNECT : CANCEL;
  const { label, icon } = idle ? CONNECT : stop;
  const tap = {
    label,
    disabled: !bluetooth.supported,
    onPress: idle ? onPickDevice : () => connection.disconnect(),
  };
  return narrow ? (
    <IconButton {...tap} icon={icon} />
  ) : (
    <PillButton {...tap} look={idle ? 'light' : 'outlined'} />
  );
}
