import { useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import { useObservable } from './useObservable';

export const useConnection = () => useObservable(useSession().connection.state);

/** Renders again only when the link comes up or goes down. */
export function useConnected(): boolean {
  const { state } = useSession().connection;
  return useSyncExternalStore(state.subscribe, () => state.get().phase === 'connected');
}
