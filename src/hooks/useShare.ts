import { useCallback } from 'react';

import { useDoubleTapGuard } from '../context/DoubleTapContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { SharedFile } from '../core/device/Files';
import { messageOf } from '../core/errors';

/** Tells the user why an export failed. */
export function useExportFailure() {
  const toast = useToast();
  return useCallback(
    (error: unknown) => void toast(`Couldn’t export: ${messageOf(error)}`),
    [toast],
  );
}

/** Opens the share sheet for a file, and says so if that fails. The promise never rejects. */
export function useShare() {
  const { files } = useServices();
  const showFailure = useExportFailure();
  const guard = useDoubleTapGuard();
  return (file: SharedFile) => {
    guard.onContentChange();
    return files.share(file).catch(showFailure);
  };
}
