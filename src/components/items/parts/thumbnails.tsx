import { Circle, Rect } from 'react-native-svg';

import type { Size } from '../../../core/panel/geometry';
import { centred } from './layout';

interface Props {
  item: Size;
  color: string;
  /** Its thickness, as a share of the item's. */
  share: number;
}

export function ThumbnailDisc({
  item: { w, h },
  color,
  share,
  faint,
}: Props & { faint?: boolean }) {
  return (
    <Circle
      cx={w / 2}
      cy={h / 2}
      r={(Math.min(w, h) * share) / 2}
      fill={color}
      fillOpacity={faint ? 0.18 : 1}
    />
  );
}

export function ThumbnailBar({ item, color, share, vertical }: Props & { vertical?: boolean }) {
  const [across, down] = vertical ? [share, 0.72] : [0.72, share];
  const { x, y, w, h } = centred({ ...item, x: 0, y: 0 }, { w: item.w * across, h: item.h * down });
  return <Rect x={x} y={y} width={w} height={h} rx={Math.min(w, h) / 2} fill={color} />;
}
