import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { Panel } from '../../core/panel/schema';
import type { OverlayProps } from '../../hooks/useOverlay';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { itemCount } from './describe';
import { Thumbnail } from './Thumbnail';

/** A window needs this height for the large thumbnail. */
const TALL_WINDOW = 480;

interface Props extends OverlayProps {
  panel: Panel;
  /** What importing leaves out or changes. */
  warnings: string[];
  onConfirm: (panel: Panel) => void;
}

export function ImportPreview({ panel, warnings, onConfirm, ...overlay }: Props) {
  const compact = useWindowDimensions().height < TALL_WINDOW || warnings.length > 0;
  return (
    <Dialog
      {...overlay}
      title="Add this interface?"
      action={{ label: 'Confirm', run: () => onConfirm(panel) }}
    >
      <View style={[styles.summary, compact && styles.compact]}>
        <Thumbnail panel={panel} large={!compact} />
        <View style={styles.words}>
          <Text style={typography.name}>{panel.name}</Text>
          <Text style={typography.hint}>
            {itemCount(panel)} · {panel.orientation}
          </Text>
        </View>
      </View>
      {warnings.map((warning) => (
        <Notice key={warning} tint="waiting" icon="alert-outline" text={warning} />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  compact: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 },
});
