import { use } from 'react';
import { StyleSheet } from 'react-native';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { LEGEND_TEXT, type LegendCell } from '../../../core/plot/legendLayout';
import { type Line, rawLabel, toggleName } from '../../../core/plot/subject';
import type { Latest } from '../../../hooks/plot/useLatest';
import { Box } from '../parts/Box';
import { ItemText } from '../parts/ItemText';
import { CardTap } from './CardTap';
import { Readout } from './Readout';
import { Swatch } from './Swatch';

interface Props {
  line: Line;
  cell: LegendCell;
  latest: Latest;
  offline: boolean;
  onPress: (() => void) | null;
}

export function LegendEntry({ line, cell, latest, offline, onPress }: Props) {
  const scale = use(CanvasScaleContext);
  return (
    <>
      <Box rect={cell.swatch} style={styles.swatch}>
        <Swatch line={line} size={cell.swatch.w * scale} />
      </Box>
      <ItemText rect={cell.name} size={LEGEND_TEXT} align="left" text={line.id} dimmed />
      {cell.value && (
        <Readout
          rect={cell.value}
          size={LEGEND_TEXT}
          line={line}
          latest={latest}
          label={rawLabel}
          offline={offline || line.hidden}
        />
      )}
      <CardTap rect={cell.target} label={toggleName(line)} onPress={onPress} />
    </>
  );
}

const styles = StyleSheet.create({ swatch: { justifyContent: 'center' } });
