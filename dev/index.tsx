import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import App from '../App';
import { standIns } from './standIns';

Object.assign(globalThis, { standIns });

function turnWithWindow() {
  const { width, height } = Dimensions.get('window');
  standIns.display.turn(width > height ? 90 : 0);
}

turnWithWindow();
Dimensions.addEventListener('change', turnWithWindow);

registerRootComponent(() => <App services={standIns} />);
