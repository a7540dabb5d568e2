import { z } from 'zod';

import { plainDecimal, type Range, spanOf } from '../../numbers';
import * as field from '../fields';
import { LIMITS } from '../limits';

const side = LIMITS.canvasSide.max;
export const smallestStep = plainDecimal(LIMITS.smallestStep);

export const item = <Type extends string, Props extends z.ZodType>(type: Type, props: Props) =>
  z.object({
    id: field.recordId,
    interfaceId: field.recordId,
    type: z.literal(type),
    x: field.whole(-side, side),
    y: field.whole(-side, side),
    w: field.whole(1, side),
    h: field.whole(1, side),
    label: field.text(LIMITS.labelLength),
    labelColor: field.colour,
    textSize: field.whole(8, 48),
    zIndex: field.whole(-LIMITS.zIndex, LIMITS.zIndex),
    props,
  });

export const range = { min: field.number, max: field.number };

export const refuse = (context: z.RefinementCtx, path: PropertyKey[], message: string) =>
  context.addIssue({ code: 'custom', path, message });

export function checkRange(bounds: Range, context: z.RefinementCtx, low = 'min') {
  if (bounds.min >= bounds.max) refuse(context, [low], 'must be less than max');
  else if (spanOf(bounds) < LIMITS.smallestStep) {
    refuse(context, [low], `must be at least ${smallestStep} below max`);
  }
}
