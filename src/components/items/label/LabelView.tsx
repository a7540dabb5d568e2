import { useMemo } from 'react';

import { compileLiveLabel, PLACEHOLDER } from '../../../core/expression';
import { fitText } from '../../../core/panel/fitText';
import { ioOf } from '../../../core/panel/itemIo';
import { NUMBER_INTERVAL_MS } from '../../../hooks/useFeed';
import { useReading } from '../../../hooks/useReading';
import type { ItemViewProps } from '../definition';
import { CentredLabel } from '../parts/CentredLabel';
import { ItemCard } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';
import { centred, innerRect } from '../parts/layout';
import { STALE_WORDS, StaleBadge } from '../parts/StaleBadge';

/** The size of the lines above a reading, as a share of the label's text size. */
const CAPTION_SHARE = 0.65;
const SMALLEST_CAPTION = 12;

/** The lines of a bound label that come before its reading, and the rest for a given value. */
function compileBound(label: string) {
  const text = label.trim();
  const isTemplate = text.includes(PLACEHOLDER);
  const show = compileLiveLabel(isTemplate ? text : PLACEHOLDER);
  const lead = isTemplate ? '' : label.trimStart().replace(/\S$/, '$& ');
  const cut = (isTemplate ? text.slice(0, text.indexOf(PLACEHOLDER)) : lead).lastIndexOf('\n') + 1;
  return {
    caption: (lead || text).slice(0, cut).trim(),
    reading: (value: number | null) => (lead + show(value)).slice(cut),
  };
}

function BoundLabel({ item, mode, listenId }: ItemViewProps<'label'> & { listenId: string }) {
  const { value, stale } = useReading(listenId, {
    mode,
    intervalMs: NUMBER_INTERVAL_MS,
    example: Number(ioOf(item).listensFor[0]?.example),
  });
  const { caption, reading } = useMemo(() => compileBound(item.label), [item.label]);
  const text = reading(value);
  const inner = innerRect(item);
  const captionSize = Math.max(
    item.textSize * CAPTION_SHARE,
    Math.min(item.textSize, SMALLEST_CAPTION),
  );
  const top = fitText(caption, captionSize, { w: inner.w, h: inner.h / 2 });
  const main = fitText(text, item.textSize, { w: inner.w, h: inner.h - top.height });
  const block = centred(inner, { w: inner.w, h: top.height + main.height });
  return (
    <ItemCard
      accessible
      role="group"
      aria-label={`${caption} ${text}${stale ? STALE_WORDS : ''}`.trim()}
    >
      <ItemText
        rect={{ ...block, h: top.height }}
        size={top.size}
        align="center"
        text={caption}
        color={item.labelColor}
      />
      <ItemText
        rect={{ ...block, y: block.y + top.height, h: main.height }}
        size={main.size}
        align="center"
        text={text}
        color={item.labelColor}
        dimmed={stale || value === null}
      />
      {stale && <StaleBadge card={item} />}
    </ItemCard>
  );
}

export function LabelView({ item, mode }: ItemViewProps<'label'>) {
  const { listenId } = item.props;
  if (listenId !== null) return <BoundLabel item={item} mode={mode} listenId={listenId} />;
  return (
    <ItemCard accessible>
      <CentredLabel item={item} />
    </ItemCard>
  );
}
