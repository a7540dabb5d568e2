import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { FileExport } from '../../core/FileExport';
import { useSelector } from '../../hooks/useFeed';
import type { OverlayProps } from '../../hooks/useOverlay';
import { Dialog } from '../common/Dialog';

function Progress({ job }: { job: FileExport }) {
  const percent = useSelector(job.state, ({ progress }) => Math.floor(progress * 100));
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label="Export progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text style={styles.note}>{percent}% of the file is written.</Text>
    </>
  );
}

/** Shows an export's progress until it ends. Closing the dialog cancels the export. */
export function ExportDialog({ job, ...overlay }: OverlayProps & { job: FileExport }) {
  const { visible, onClose } = overlay;
  const ended = useSelector(job.state, (state) => state.ended);
  useEffect(() => {
    if (ended && visible) onClose();
  }, [ended, visible, onClose]);
  return (
    <Dialog {...overlay} title="Exporting CSV" onClose={() => job.cancel()}>
      <Progress job={job} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: space.sm, borderRadius: space.xs, backgroundColor: colours.actionTint },
  fill: { height: space.sm, borderRadius: space.xs, backgroundColor: colours.action },
  note: { ...typography.hint, ...typography.figures },
});
