import { memo, useMemo } from 'react';

import type { Observable } from '../../../core/Observable';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { fitHeading, type HeadingLayout } from '../../../core/plot/cardLayout';
import type { Readout } from '../../../core/plot/readouts';
import { useSelector } from '../../../hooks/useFeed';
import { ItemText } from '../parts/ItemText';
import { useInk } from './Swatch';

const Label = memo(ItemText);

interface Props {
  item: ItemOf<'plot'>;
  layout: HeadingLayout;
  readouts: Observable<Readout[]>;
}

/** The plot's label, and the first line's latest value in that line's colour. */
export function CardHeading({ item, layout, readouts }: Props) {
  const first = useSelector(readouts, (all) => all[0]!);
  const [full, withUnit, number] = [first.full.width, first.withUnit.width, first.number.width];
  const { label, readout, wording } = useMemo(
    () => fitHeading(layout, { full, withUnit, number }),
    [layout, full, withUnit, number],
  );
  return (
    <>
      {label && <Label {...label} align="left" text={item.label} color={item.labelColor} />}
      <ItemText
        {...readout}
        align="left"
        text={first[wording].text}
        color={useInk(item.props.lineColors[0]!)}
        dimmed={first.stale || first.value === null}
      />
    </>
  );
}
