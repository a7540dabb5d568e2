import { useSession } from '../context/SessionContext';
import { useConnected } from './useConnection';
import { useObservable } from './useObservable';

/** Whether the connected device has sent numbers that no item shows, and whether they recur. */
export function useUnshownNumbers() {
  const state = useObservable(useSession().receiver.unshownNumbers.state);
  return useConnected() ? state : 'none';
}
