import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { SharedFile } from '../core/device/Files';
import { messageOf } from '../core/errors';

/** Opens the share sheet for a file, and says so if that fails. */
export function useShare() {
  const { files } = useServices();
  const toast = useToast();
  return (file: SharedFile) => {
    files.share(file).catch((error: unknown) => toast(`Couldn’t export: ${messageOf(error)}`));
  };
}
