import { useSyncExternalStore } from 'react';
import { AppRegistry } from 'react-native';

import { Sidebar } from './Sidebar';
import { framed } from './phoneScreen';

function SidebarIfFramed() {
  return useSyncExternalStore(framed.subscribe, framed.get) && <Sidebar />;
}

/** The body is the phone's screen, so the sidebar gets a root of its own beside it. */
export function mountSidebar(): void {
  const rootTag = document.documentElement.appendChild(document.createElement('div'));
  AppRegistry.registerComponent('sidebar', () => SidebarIfFramed);
  AppRegistry.runApplication('sidebar', { rootTag });

  // An open sheet pulls back any focus that it sees leave, which would lock the sidebar's fields.
  window.addEventListener(
    'focus',
    (event) => {
      if (event.composedPath().includes(rootTag)) event.stopPropagation();
    },
    { capture: true },
  );
}
