import greenhouse from '../../../examples/greenhouse/greenhouse.rrui.json';
import oneLetterCar from '../../../examples/one_letter_car/one_letter_car.rrui.json';
import rover from '../../../examples/rover/rover.rrui.json';
import { type Panel, panelSchema } from '../../core/panel/schema';
import type { OverlayProps } from '../../hooks/useOverlay';
import { ListRow } from '../common/ListRow';
import { SheetMenu } from '../common/SheetMenu';
import { Thumbnail } from './Thumbnail';

const EXAMPLES = [
  { file: rover, summary: 'A joystick, lights and a horn, with live wheel speeds' },
  { file: greenhouse, summary: 'A sensor rig with plots, levels and a pump' },
  { file: oneLetterCar, summary: 'For car sketches that read F, B, L, R and S' },
];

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
