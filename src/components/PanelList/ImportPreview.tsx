import { Text, View } from 'react-native';

import { typography } from '../../constants/typography';
import type { Panel } from '../../core/panel/schema';
import type { OverlayProps } from '../../hooks/useOverlay';
import { Dialog } from '../common/Dialog';
import { itemCount } from './describe';
import { Thumbnail } from './Thumbnail';

interface Props extends OverlayProps {
  panel: Panel;
  onConfirm: (panel: Panel) => void;
}

export function ImportPreview({ panel, onConfirm, ...overlay }: Props) {
  return (
    <Dialog
      {...overlay}
      title="Add this interface?"
      action={{ label: 'Confirm', run: () => onConfirm(panel) }}
    >
      <Thumbnail panel={panel} large />
      <View>
        <Text style={typography.name}>{panel.name}</Text>
        <Text style={typography.hint}>
          {itemCount(panel)} · {panel.orientation}
        </Text>
      </View>
    </Dialog>
  );
}
