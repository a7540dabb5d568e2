import { freeIdsFor, withIds } from '../../core/panel/ids';
import type { Item } from '../../core/panel/itemSchema';
import { coversAny } from '../../core/panel/placement';
import type { Panel } from '../../core/panel/schema';
import type { Field } from '../../hooks/useDraft';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';

/** A longer list of ids doesn't fit on the button. */
const LONGEST_OFFER = 18;

const listed = (ids: Iterable<string>) => [...ids].join(', ');

/** Tells the user that the form now shows a copy, and offers it ids of its own. */
export function CopyNotice({ item, panel }: { item: Field<Item>; panel: Panel }) {
  const copy = item.value;
  const others = panel.items.filter(({ id }) => id !== copy.id);
  const freeIds = freeIdsFor(copy, others);
  const shares = freeIds.size > 0;
  const offered = listed(freeIds.values());
  const sentences = [
    shares &&
      `It still uses the same ${freeIds.size > 1 ? 'ids' : 'id'}: ${listed(freeIds.keys())}.`,
    coversAny(copy, others) && 'There was no free space, so it lies on top of the original.',
  ];
  return (
    <Notice
      tint={shares ? 'waiting' : 'good'}
      icon="content-copy"
      lead="This is the copy."
      text={sentences.filter(Boolean).join(' ')}
    >
      {shares && (
        <PillButton
          look="solid"
          label={offered.length > LONGEST_OFFER ? 'Use new ids' : `Use ${offered}`}
          onPress={() => item.set(withIds(copy, freeIds))}
        />
      )}
    </Notice>
  );
}
