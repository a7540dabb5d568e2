import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { BluetoothStatus } from '../../core/device/Bluetooth';
import type { PairedDevice } from '../../core/device/SerialLink';
import type { Services } from '../../core/device/Services';
import { messageOf } from '../../core/errors';

type Obstacle = Exclude<BluetoothStatus, 'ready'>;

type Search =
  | { status: 'loading' | Obstacle }
  | { status: 'ready'; devices: PairedDevice[] }
  | { status: 'failed'; cause: string };

async function look({ bluetooth, link }: Services, mayAsk: boolean): Promise<Search> {
  try {
    if (mayAsk && (await bluetooth.status()) === 'denied') await bluetooth.requestPermission();
    const status = await bluetooth.status();
    return status === 'ready' ? { status, devices: await link.listPaired() } : { status };
  } catch (error) {
    return { status: 'failed', cause: messageOf(error) };
  }
}

/** Gives the paired devices, or why they can't be listed. It checks again when the user returns. */
export function usePairedDevices() {
  const services = useServices();
  const [search, setSearch] = useState<Search>({ status: 'loading' });
  const [round, setRound] = useState(0);

  useEffect(() => {
    let current = true;
    // The permission dialog puts the app in the background, so asking on return would never end.
    void look(services, round === 0).then((found) => current && setSearch(found));
    const unsubscribe = services.lifecycle.onFrontChange(
      (inFront) => inFront && setRound(round + 1),
    );
    return () => {
      current = false;
      unsubscribe();
    };
  }, [services, round]);

  return { search, refresh: () => setRound((last) => last + 1) };
}
