import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useRef } from 'react';

import { useDoubleTapGuard } from '../../context/DoubleTapContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { FileExport } from '../../core/FileExport';
import { safeFileName } from '../../core/fileName';
import { countSamples } from '../../core/plot/coverage';
import { csvParts } from '../../core/plot/csv';
import type { PlotModel } from '../../core/plot/model';
import type { TimeRange } from '../../core/readings/Readings';
import { useExportFailure } from '../useShare';

/** An export of fewer samples ends before its progress could be read. */
const LONG_EXPORT_SAMPLES = 20_000;

/** Gives the function that shares a plot's samples as CSV. Leaving the screen cancels it. */
export function useCsvExport(
  model: PlotModel,
  title: string,
  showProgress: (job: FileExport) => void,
) {
  const { files } = useServices();
  const store = useSession().readings;
  const showFailure = useExportFailure();
  const guard = useDoubleTapGuard();
  const current = useRef<FileExport>(null);
  useEffect(() => () => current.current?.cancel(), []);

  return (times: TimeRange) => {
    guard.onContentChange();
    const readings = model.readings.live ? store.snapshot(model.liveIds) : model.readings;
    const name = safeFileName(title, ` ${lightFormat(new Date(), 'yyyy-MM-dd HHmmss')}.csv`);
    current.current?.cancel();
    const job = (current.current = new FileExport());
    if (countSamples(model, times) >= LONG_EXPORT_SAMPLES) showProgress(job);
    job
      .run(files.draft({ name, mimeType: 'text/csv' }), csvParts({ ...model, readings }, times))
      .catch(showFailure);
  };
}
