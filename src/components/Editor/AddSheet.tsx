import type { ItemType } from '../../core/panel/itemSchema';
import type { OverlayProps } from '../../hooks/useOverlay';
import { ListRow } from '../common/ListRow';
import { SheetMenu } from '../common/SheetMenu';
import { definitionOf, ITEM_TYPES } from '../items/registry';

export function AddSheet({
  onAdd,
  ...overlay
}: OverlayProps & { onAdd: (type: ItemType) => void }) {
  return (
    <SheetMenu {...overlay} title="Add an item">
      {ITEM_TYPES.map((type) => {
        const { icon, title, summary } = definitionOf(type);
        const add = () => {
          overlay.onClose();
          onAdd(type);
        };
        return <ListRow key={type} lead={icon} title={title} detail={summary} onPress={add} />;
      })}
    </SheetMenu>
  );
}
