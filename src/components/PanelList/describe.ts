import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { Panel } from '../../core/panel/schema';
import { countTinyItems } from '../../core/panel/tinyItems';
import type { StoredRecord } from '../../core/storage/PanelStore';

export const nameOf = ({ name }: StoredRecord) => name?.trim() || 'Unnamed interface';

export const itemCount = ({ items }: Panel) =>
  `${items.length} ${items.length === 1 ? 'item' : 'items'}`;

export function tinyItemWarnings(panel: Panel): string[] {
  const count = countTinyItems(panel);
  const subject = count === 1 ? '1 item is' : `${count} items are`;
  return count > 0 ? [`${subject} too small to use, and will be made larger.`] : [];
}

export function lastEdited({ updatedAt }: Panel): string {
  if (isToday(updatedAt)) return 'Edited today';
  if (isYesterday(updatedAt)) return 'Edited yesterday';
  return `Edited ${format(updatedAt, isThisYear(updatedAt) ? 'd MMM' : 'd MMM yyyy')}`;
}
