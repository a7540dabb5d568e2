import { useMemo } from 'react';

import { canvasOf, scaleToFit } from '../../core/panel/geometry';
import { rearranged } from '../../core/panel/layout';
import { countTinyItems, enlargeTinyItems } from '../../core/panel/tinyItems';
import { useRunArea } from '../../hooks/useRunArea';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import type { EditorModel } from './useEditor';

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
      <Notice
        strip
        tint="waiting"
        icon="arrow-collapse-all"
        text={`The items keep their arrangement, at ${percent}% size. Rearrange moves them and shows them larger.`}
      >
        <PillButton look="solid" label="Rearrange" onPress={() => setLayout(packed)} />
      </Notice>
    );
  }
  const tiny = countTinyItems(panel);
  if (tiny === 0) return null;
  return (
    <Notice
      strip
      tint="waiting"
      icon="arrow-collapse-all"
      text={`${tiny} ${tiny === 1 ? 'item is' : 'items are'} too small to use.`}
    >
      <PillButton look="solid" label="Enlarge" onPress={() => setLayout(enlargeTinyItems(panel))} />
    </Notice>
  );
}
