import { useSyncExternalStore } from 'react';

import type { Observable } from '../core/Observable';

export const useObservable = <Value>({ subscribe, get }: Observable<Value>) =>
  useSyncExternalStore(subscribe, get);
