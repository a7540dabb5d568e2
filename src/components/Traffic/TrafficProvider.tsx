import { type PropsWithChildren, useMemo } from 'react';

import { useSession } from '../../context/SessionContext';
import { type TrafficActions, TrafficContext } from '../../context/TrafficContext';
import type { Panel } from '../../core/panel/schema';
import { useOverlay } from '../../hooks/useOverlay';
import { TrafficSheet } from '.';

/** Lets any part of Run open Traffic or Find readings. */
export function TrafficProvider({ children }: PropsWithChildren<{ panel: Panel }>) {
  const session = useSession();
  const [sheet, openSheet] = useOverlay();
  const actions = useMemo((): TrafficActions => {
    const showTraffic = () => {
      session.controls.letGo();
      openSheet((overlay) => <TrafficSheet {...overlay} />);
    };
    return { showTraffic, findReadings: showTraffic };
  }, [session, openSheet]);
  return (
    <TrafficContext value={actions}>
      {children}
      {sheet}
    </TrafficContext>
  );
}
