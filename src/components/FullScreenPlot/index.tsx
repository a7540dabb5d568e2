import { useState } from 'react';

import type { ItemOf } from '../../core/panel/itemSchema';
import { ALL_TIME } from '../../core/plot/coverage';
import { useCoverage } from '../../hooks/plot/useCoverage';
import { useCsvExport } from '../../hooks/plot/useCsvExport';
import { usePlot } from '../../hooks/plot/usePlot';
import { useSelector } from '../../hooks/useFeed';
import { useOverlay } from '../../hooks/useOverlay';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { Page } from '../common/Page';
import { Body } from './Body';
import { ExportDialog } from './ExportDialog';
import { Heading } from './Heading';

interface Props {
  item: ItemOf<'plot'>;
  onBack: () => void;
}

/** A plot on the whole screen, to be measured, cleared and exported. */
export function FullScreenPlot({ item, onBack }: Props) {
  const [model, actions] = usePlot(item);
  const paused = !model.readings.live;
  const coverage = useCoverage(model);
  const empty = useSelector(coverage, ({ samples }) => samples === 0);
  const [overlay, open] = useOverlay();
  const names = model.lines.map(({ name }) => name).join(', ');
  const title = item.label.replace(/\s+/g, ' ').trim() || names;

  const exportCsv = useCsvExport(model, title, (job) =>
    open((dialog) => <ExportDialog {...dialog} job={job} />),
  );
  const [clears, setClears] = useState(0);
  const clear = () => {
    actions.clear();
    setClears((count) => count + 1);
  };
  const confirmClear = () =>
    open((dialog) => (
      <Dialog
        {...dialog}
        title="Clear this plot?"
        message={`This deletes the recorded samples of ${names}. Other plots lose them too, unless they are paused.`}
        action={{ label: 'Clear', run: clear, destructive: true }}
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
            onPress={actions.togglePause}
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
            onPress={() => exportCsv(ALL_TIME)}
          />
        </>
      }
    >
      {/* Clearing also resets the zoom and the cursor. */}
      <Body
        key={`body-${clears}`}
        model={model}
        coverage={coverage}
        onToggleLine={actions.toggleLine}
        onExport={exportCsv}
      />
      {overlay}
    </Page>
  );
}
