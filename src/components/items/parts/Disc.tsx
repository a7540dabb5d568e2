import { use } from 'react';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { Rect } from '../../../core/panel/geometry';
import { Box } from './Box';
import { squareIn } from './layout';

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export const faded = (colour: string, opacity: number) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

interface Props {
  /** The square that it is centred in, or only the side of that square. */
  within: Rect | number;
  /** Its diameter, as a share of the square's side. */
  share?: number;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** A circle. A plain view costs a phone far less than an Svg does. */
export function Disc({ within, share, fill, stroke, strokeWidth = stroke ? 1 : 0 }: Props) {
  const scale = use(CanvasScaleContext);
  const square = typeof within === 'number' ? { x: 0, y: 0, w: within, h: within } : within;
  const rect = squareIn(square, share);
  const style = {
    borderRadius: rect.w * scale,
    borderWidth: strokeWidth * scale,
    borderColor: stroke,
    backgroundColor: fill,
  };
  return <Box rect={rect} style={style} />;
}
