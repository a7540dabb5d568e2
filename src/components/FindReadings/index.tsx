import { Text } from 'react-native';

import { LINE_COLOURS } from '../../constants/plot';
import { typography } from '../../constants/typography';
import { usePanel } from '../../context/PanelsContext';
import { useServices } from '../../context/ServicesContext';
import {
  type Confirmation,
  confirmReadings,
  patternsAfter,
} from '../../core/findReadings/confirmReadings';
import type { ItemOf } from '../../core/panel/itemSchema';
import { MAX_PATTERNS } from '../../core/panel/receiveSettings';
import { lineEndText } from '../../core/protocol/trafficText';
import type { OverlayProps } from '../../hooks/useOverlay';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { useAskToDiscard } from '../form/useAskToDiscard';
import { newItem } from '../items/registry';
import { ReadingList } from './ReadingList';
import { type ReadingChoice, useFindings } from './useFindings';

interface Props extends OverlayProps {
  panelId: string;
  onConfirm: (confirmation: Confirmation) => void;
}

function problemWith(readings: ReadingChoice[], patternCount: number): string | null {
  const invalid = readings.find(({ error }) => error !== undefined);
  if (invalid) return `Fix the id of ${invalid.name || 'a reading'}.`;
  if (patternCount <= MAX_PATTERNS) return null;
  return `This needs ${patternCount} line patterns, and an interface holds at most ${MAX_PATTERNS}. Untick some readings, or remove patterns in Connection settings.`;
}

/** Lists the numbers that the device prints and no item shows. Confirm makes readings of them. */
export function FindReadingsSheet({ panelId, onConfirm, ...overlay }: Props) {
  const panel = usePanel(panelId);
  const { newId } = useServices();
  const { findings, readings, chosen, typed, choose } = useFindings();
  const [question, askToDiscard] = useAskToDiscard(overlay.onClose);
  const problem = problemWith(readings, patternsAfter(panel, findings, chosen).length);
  const blocked = chosen.length === 0 || problem !== null;

  const confirm = () => {
    const newPlot = () => newItem('plot', newId(), panel) as ItemOf<'plot'>;
    onConfirm(confirmReadings(panel, findings, chosen, { newPlot, colours: LINE_COLOURS }));
    overlay.onClose();
  };

  const header = (
    <>
      <Text style={typography.hint}>
        {readings.some(({ recurs }) => recurs)
          ? 'Check each value, and tick the readings that you want to see.'
          : 'A number is ticked when it arrives again. You can also tick it now.'}
      </Text>
      {findings.lineEnd !== null && (
        <Notice
          tint="idle"
          icon="information-outline"
          text={`This sketch doesn’t end its lines, so the app will end a line at each “${lineEndText(findings.lineEnd)}”.`}
        />
      )}
    </>
  );

  return (
    <Sheet
      {...overlay}
      title="Find readings"
      tall
      onClose={typed ? askToDiscard : overlay.onClose}
      actions={<PillButton look="solid" label="Confirm" disabled={blocked} onPress={confirm} />}
    >
      {readings.length > 0 ? (
        <ReadingList
          readings={readings}
          waitingIds={findings.waitingIds}
          header={header}
          onChange={choose}
        />
      ) : (
        <EmptyState
          icon="text-search"
          title="No new numbers yet"
          hint="Numbers that the device prints appear here, unless an item already shows them."
        />
      )}
      {problem !== null && <Notice strip tint="error" icon="alert-circle-outline" text={problem} />}
      {question}
    </Sheet>
  );
}
