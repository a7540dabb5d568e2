import type { OverlayProps } from '../../hooks/useOverlay';
import { ListRow } from '../common/ListRow';
import { SheetMenu } from '../common/SheetMenu';
import { ITEM_TEMPLATES } from '../items/registry';
import type { ItemTemplate } from '../items/templates';

interface Props extends OverlayProps {
  onAdd: (template: ItemTemplate) => void;
}

export function AddSheet({ onAdd, ...overlay }: Props) {
  return (
    <SheetMenu {...overlay} title="Add an item">
      {ITEM_TEMPLATES.map((template) => {
        const { icon, title, summary } = template;
        const add = () => {
          overlay.onClose();
          onAdd(template);
        };
        return <ListRow key={title} lead={icon} title={title} detail={summary} onPress={add} />;
      })}
    </SheetMenu>
  );
}
