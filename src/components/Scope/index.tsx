import { lightFormat } from 'date-fns/lightFormat';

import { safeFileName } from '../../core/fileName';
import type { ItemOf } from '../../core/panel/itemSchema';
import { csvOf } from '../../core/plot/csv';
import { useCoverage } from '../../hooks/plot/useCoverage';
import { usePart } from '../../hooks/useFeed';
import { useInspection } from '../../hooks/plot/useInspection';
import { useOverlay } from '../../hooks/useOverlay';
import { useShare } from '../../hooks/useShare';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { Page } from '../common/Page';
import { Body } from './Body';
import { Heading } from './Heading';

/** A plot on the whole screen, to be measured, cleared and exported. */
export function Scope({ item, onBack }: { item: ItemOf<'plot'>; onBack: () => void }) {
  const { listenIds } = item.props;
  const inspection = useInspection(item);
  const { paused } = inspection;
  const coverage = useCoverage(inspection);
  const empty = usePart(coverage, ({ samples }) => samples === 0);
  const [overlay, open] = useOverlay();
  const share = useShare();
  const title = item.label.replace(/\s+/g, ' ').trim() || listenIds.join(', ');

  const exportCsv = () =>
    share({
      name: safeFileName(title, ` ${lightFormat(new Date(), 'yyyy-MM-dd HHmmss')}.csv`),
      mimeType: 'text/csv',
      text: csvOf(inspection.readings, listenIds),
    });
  const confirmClear = () =>
    open((dialog) => (
      <Dialog
        {...dialog}
        title="Clear this plot?"
        message={`The samples of ${listenIds.join(', ')} are forgotten, on every plot that shows them.`}
        action={{ label: 'Clear', run: inspection.clear, destructive: true }}
      />
    ));

  return (
    <Page
      title={<Heading title={title} paused={paused} />}
      onBack={onBack}
      actions={
        <>
          <IconButton
            icon={paused ? 'play' : 'pause'}
            label={paused ? 'Resume' : 'Pause'}
            onPress={inspection.togglePause}
          />
          <IconButton
            icon="delete-sweep-outline"
            label="Clear"
            disabled={empty}
            onPress={confirmClear}
          />
          <IconButton
            icon="tray-arrow-up"
            label="Export CSV"
            disabled={empty}
            onPress={exportCsv}
          />
        </>
      }
    >
      <Body props={item.props} subject={inspection} coverage={coverage} />
      {overlay}
    </Page>
  );
}
