import { EXAMPLES } from '../../core/examples';
import { type Panel, panelSchema } from '../../core/panel/schema';
import type { OverlayProps } from '../../hooks/useOverlay';
import { ListRow } from '../common/ListRow';
import { SheetMenu } from '../common/SheetMenu';
import { Thumbnail } from './Thumbnail';

export function ExamplesSheet({
  onPick,
  ...overlay
}: OverlayProps & { onPick: (panel: Panel) => void }) {
  return (
    <SheetMenu {...overlay} title="Examples">
      {EXAMPLES.map(({ file, summary }) => {
        const panel = panelSchema.parse(file);
        return (
          <ListRow
            key={panel.id}
            lead={<Thumbnail panel={panel} />}
            title={panel.name}
            detail={summary}
            onPress={() => onPick(panel)}
          />
        );
      })}
    </SheetMenu>
  );
}
