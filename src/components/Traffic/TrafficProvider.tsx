import { type PropsWithChildren, useMemo } from 'react';

import { useSession } from '../../context/SessionContext';
import { type TrafficActions, TrafficContext } from '../../context/TrafficContext';
import type { Panel } from '../../core/panel/schema';
import { useOverlay } from '../../hooks/useOverlay';
import { FindReadingsSheet } from '../FindReadings';
import { useSaveConfirmation } from '../FindReadings/useSaveConfirmation';
import { TrafficSheet } from '.';

/** Lets any part of Run open Traffic or Find readings. Both cover the controls, so both let go first. */
export function TrafficProvider({ panel, children }: PropsWithChildren<{ panel: Panel }>) {
  const session = useSession();
  const saveConfirmation = useSaveConfirmation(panel);
  const [sheet, openSheet] = useOverlay();
  const actions = useMemo((): TrafficActions => {
    const open: typeof openSheet = (render) => session.leaveRun(() => openSheet(render));
    return {
      showTraffic: () => open((overlay) => <TrafficSheet {...overlay} />),
      findReadings: () =>
        open((overlay) => (
          <FindReadingsSheet {...overlay} panelId={panel.id} onConfirm={saveConfirmation} />
        )),
    };
  }, [session, openSheet, panel.id, saveConfirmation]);
  return (
    <TrafficContext value={actions}>
      {children}
      {sheet}
    </TrafficContext>
  );
}
