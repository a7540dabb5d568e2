import { useMemo, useState } from 'react';

import { canvasOf, scaleToFit } from '../../core/panel/geometry';
import { rearranged } from '../../core/panel/layout';
import { countTinyItems, enlargeTinyItems } from '../../core/panel/tinyItems';
import { useRunArea } from '../../hooks/useRunArea';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import type { EditorModel } from './useEditor';

interface OfferProps {
  text: string;
  action: string;
  onAccept: () => void;
}

function Offer({ text, action, onAccept }: OfferProps) {
  const [declined, setDeclined] = useState(false);
  if (declined) return null;
  return (
    <Notice strip tint="waiting" icon="arrow-collapse-all" text={text}>
      <PillButton look="quiet" label="No thanks" onPress={() => setDeclined(true)} />
      <PillButton look="solid" label={action} onPress={onAccept} />
    </Notice>
  );
}

/** Says when items are too small to use well, and offers the edit that makes them larger. */
export function LayoutOffer({ editor }: { editor: EditorModel }) {
  const { panel, justTurned, setLayout } = editor;
  const { w, h } = useRunArea()(panel.orientation);
  const packed = useMemo(
    () => (justTurned ? rearranged(panel, { w, h }) : null),
    [justTurned, panel, w, h],
  );
  if (packed) {
    const percent = Math.round(100 * scaleToFit(canvasOf(panel), { w, h }));
    return (
      <Offer
        key={panel.orientation}
        text={`To keep their arrangement, the items are shown at ${percent}% of their size.`}
        action="Rearrange"
        onAccept={() => setLayout(packed)}
      />
    );
  }
  const tiny = countTinyItems(panel);
  if (tiny === 0) return null;
  return (
    <Offer
      text={`${tiny} ${tiny === 1 ? 'item is' : 'items are'} too small to use.`}
      action="Enlarge"
      onAccept={() => setLayout(enlargeTinyItems(panel))}
    />
  );
}
