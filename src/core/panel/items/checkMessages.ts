import type { z } from 'zod';

import { hexError } from '../../format/hexBytes';
import { formatError } from '../../format/MessageFormat';
import type { ItemIo } from '../itemIo';
import { refuse } from './base';

/** Refuses a format that can't hold the control's own values, and hex that isn't bytes. */
export function checkMessages({ sends }: ItemIo, context: z.RefinementCtx): void {
  const check = (name: string, error: string | null) =>
    error && refuse(context, ['props', name], error);
  if (sends?.kind === 'values' && sends.format !== null) {
    check('format', formatError(sends.format, sends.fields));
  } else if (sends?.kind === 'messages' && sends.hex) {
    check('pressMsg', hexError(sends.press));
    check('releaseMsg', hexError(sends.release));
  }
}
