import type { PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { column, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { PairedDevice } from '../../core/device/SerialLink';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';

interface Props {
  devices: PairedDevice[];
  lastAddress: string | null;
  onPick: (device: PairedDevice) => void;
}

/** The paired devices, the last used first. Its children go under them. */
export function DeviceList({ devices, lastAddress, onPick, children }: PropsWithChildren<Props>) {
  const wasLast = ({ address }: PairedDevice) => address === lastAddress;
  const sorted = [...devices].sort(
    (a, b) => Number(wasLast(b)) - Number(wasLast(a)) || a.name.localeCompare(b.name),
  );
  return (
    <CardList
      heading="Paired devices"
      entries={sorted}
      keyOf={({ address }) => address}
      renderEntry={(device) => (
        <ListRow
          lead="bluetooth"
          title={device.name}
          detail={device.address}
          badge={
            wasLast(device) ? (
              <StatusChip small tint="good" icon="history" text="Last used" />
            ) : undefined
          }
          onPress={() => onPick(device)}
        />
      )}
      footer={
        <View style={styles.footer}>
          {children}
          <Text style={styles.note}>
            Only paired classic Bluetooth devices, such as an HC-05, are listed. Low Energy modules
            can’t connect.
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { ...column, alignItems: 'center', gap: space.md, padding: space.lg },
  note: { ...typography.hint, maxWidth: 360, textAlign: 'center' },
});
