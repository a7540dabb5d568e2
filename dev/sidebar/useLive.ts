import { useSyncExternalStore } from 'react';

import { Emitter } from '../../src/core/Emitter';

const POLL_MS = 20;

/** Emitted when the sidebar has changed a stand-in, so that its field doesn't wait for a poll. */
export const edits = new Emitter();

function subscribe(check: () => void) {
  const timer = setInterval(check, POLL_MS);
  const unsubscribe = edits.subscribe(check);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Follows plain data from the stand-ins, which the app and the console change without notice. */
export function useLive<Data>(read: () => Data): Data {
  return JSON.parse(useSyncExternalStore(subscribe, () => JSON.stringify(read()))) as Data;
}
