import { StyleSheet, View } from 'react-native';

import { colours } from '../../constants/colours';
import { TOUCH_TARGET } from '../../constants/layout';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { messageOf } from '../../core/errors';
import type { ItemOf } from '../../core/panel/itemSchema';
import { useObservable } from '../../hooks/useObservable';
import { useTiltAvailable } from '../../hooks/useTiltAvailable';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';

export function TiltToggle({ items }: { items: ItemOf<'tilt'>[] }) {
  const { tilt } = useSession();
  const on = useObservable(tilt.on);
  const available = useTiltAvailable();
  const toast = useToast();

  const toggle = () => {
    if (!available) toast('This phone has no tilt sensor');
    else if (on) tilt.switchOff();
    else
      tilt
        .switchOn(items)
        .catch((error: unknown) => toast(`Tilt didn’t start: ${messageOf(error)}`));
  };

  return (
    <Tap label={`Turn tilt ${on ? 'off' : 'on'}`} onPress={toggle} style={styles.target}>
      <View style={[styles.disc, on && styles.lit]}>
        <Icon
          name={available ? 'axis-arrow' : 'axis-arrow-lock'}
          color={on ? colours.header : colours.onDark}
        />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  disc: { padding: 7, borderRadius: 19 },
  lit: { backgroundColor: colours.onDark },
});
