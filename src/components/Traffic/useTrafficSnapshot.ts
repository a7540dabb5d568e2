import { useCallback } from 'react';

import { useSession } from '../../context/SessionContext';
import type { Session } from '../../core/connection/Session';
import { usePolled } from '../../hooks/usePolled';

const REFRESH_MS = 250;

function snapshotOf({ traffic, receiver }: Session) {
  const now = performance.now();
  const unfinished = receiver.unfinishedLine(now) ?? [];
  return {
    bytesIn: traffic.bytesIn,
    bytesOut: traffic.bytesOut,
    ignored: traffic.ignored,
    unusedIds: [...traffic.unusedIds],
    hint: receiver.hint(now),
    lines: {
      all: traffic.lines('all').concat(unfinished),
      text: traffic.lines('text').concat(unfinished),
    },
  };
}

export type TrafficSnapshot = ReturnType<typeof snapshotOf>;

/** The session's traffic, read a few times a second. */
export function useTrafficSnapshot(): TrafficSnapshot {
  const session = useSession();
  return usePolled(
    useCallback(() => snapshotOf(session), [session]),
    REFRESH_MS,
  );
}
