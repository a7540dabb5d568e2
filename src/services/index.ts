import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../core/device/Services';
import { bluetooth } from './bluetooth';
import { display } from './display';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { BluetoothLink } from './link/BluetoothLink';
import { tilt } from './tilt';

export function createServices(): Services {
  return {
    link: new BluetoothLink(bluetooth, lifecycle),
    bluetooth,
    storage: AsyncStorage,
    files,
    tilt,
    display,
    lifecycle,
    newId: randomUUID,
  };
}
