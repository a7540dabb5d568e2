import { compileLabel } from '../../../core/expression';
import { valueAt } from '../../../core/numbers';
import type { Point, Rect } from '../../../core/panel/geometry';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { steppedValue } from '../../../core/protocol/values';
import { TOUCH_TARGET } from '../../../constants/layout';
import { barIn, centred, layOutCaption, widest } from '../parts/layout';

const THUMB_SIZE = 40;
const PLATE_PADDING = { x: 4, y: 2 };

/** The thumb's position at `share` of the range. */
export function along(vertical: boolean, share: number): Point {
  'worklet';
  return vertical ? { x: 0, y: share } : { x: share, y: 0 };
}

export function layOutSlider(item: ItemOf<'slider'>) {
  const { props } = item;
  const { vertical } = props;
  const show = compileLabel(props.labelExpr);
  const samples = [0, 0.137, 0.873, 1].map((share) =>
    show(Number(steppedValue(props, valueAt(props, share)))),
  );
  const caption = layOutCaption(item, widest(samples), item.textSize);
  const { body } = caption;
  const length = vertical ? body.h : body.w;
  const side = Math.min(THUMB_SIZE, vertical ? body.w : body.h + 8, length / 2);
  const lane = barIn(body, vertical, side);
  // Under the label, the readout moves down to leave room for its plate.
  const { rect } = caption.readout;
  const readout = {
    ...rect,
    y: rect.y + (rect.y > caption.label.rect.y ? PLATE_PADDING.y + 1 : 0),
  };
  const margin = Math.max(12, (TOUCH_TARGET - readout.w) / 2);
  const readoutTarget: Rect = {
    x: readout.x - margin,
    y: 0,
    w: readout.w + 2 * margin,
    h: Math.max(body.y, Math.min(TOUCH_TARGET, item.h / 2)),
  };
  return {
    ...caption,
    // On its plate, the readout of a slider that stays put is centred.
    readout: props.autoReturn
      ? caption.readout
      : { ...caption.readout, rect: readout, align: 'center' as const },
    plate: centred(readout, {
      w: readout.w + 2 * PLATE_PADDING.x,
      h: readout.h + 2 * PLATE_PADDING.y,
    }),
    /** Where the thumb is at min. */
    thumb: { x: lane.x, y: lane.y + lane.h - side, w: side, h: side },
    /** How far the thumb goes from min to max. */
    travel: length - side,
    /** A tap in here is a tap on the readout. */
    readoutTarget,
  };
}

export type SliderLayout = ReturnType<typeof layOutSlider>;
