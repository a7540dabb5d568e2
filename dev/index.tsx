import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';

import App from '../App';
import { mountSidebar } from './sidebar/mountSidebar';
import { startPhoneScreen } from './sidebar/phoneScreen';
import { suppressGhostClicks } from './ghostClicks';
import { launches } from './launches';
import { standIns } from './standIns';

function AppOnStandIns() {
  const launch = useSyncExternalStore(launches.subscribe, launches.get);
  return <App key={launch} services={standIns} />;
}

Object.assign(globalThis, { standIns });
suppressGhostClicks();
startPhoneScreen(standIns.display);
registerRootComponent(AppOnStandIns);
mountSidebar();
