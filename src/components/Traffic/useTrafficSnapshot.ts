import { useEffect, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import type { Session } from '../../core/connection/Session';

const REFRESH_MS = 250;

const snapshotOf = ({ traffic, receiver }: Session) => ({
  bytesIn: traffic.bytesIn,
  bytesOut: traffic.bytesOut,
  ignored: traffic.ignored,
  unheardIds: [...traffic.unheardIds],
  hint: receiver.hint(performance.now()),
  newestFirst: traffic.lines().reverse(),
});

export type TrafficSnapshot = ReturnType<typeof snapshotOf>;

/** The session's traffic, read a few times a second unless `paused`. */
export function useTrafficSnapshot(paused: boolean): TrafficSnapshot {
  const session = useSession();
  const [snapshot, setSnapshot] = useState(() => snapshotOf(session));
  useEffect(() => {
    if (paused) return undefined;
    const timer = setInterval(() => setSnapshot(snapshotOf(session)), REFRESH_MS);
    return () => clearInterval(timer);
  }, [session, paused]);
  return snapshot;
}
