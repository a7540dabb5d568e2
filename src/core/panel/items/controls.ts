import type { z } from 'zod';

import { type Range, spanOf } from '../../numbers';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { checkRange, item, range, refuse, smallestStep } from './base';

const axes = { sendIdX: field.wireId, sendIdY: field.wireId };

function checkAxes(props: Range & { sendIdX: string; sendIdY: string }, context: z.RefinementCtx) {
  checkRange(props, context);
  if (props.sendIdX === props.sendIdY) refuse(context, ['sendIdY'], 'must differ from the X id');
}

const repeatMs = field.whole(10, 60_000).nullable();
const followDevice = field.flag.default(false);

const formatting = {
  format: field.message.nullable().default(null),
  terminate: field.flag.default(true),
};

const timing = { sendOnRelease: field.flag.default(false), repeatMs: repeatMs.default(null) };

export const button = item(
  'button',
  field.group({
    pressMsg: field.message,
    releaseMsg: field.message,
    repeatMs,
    fillColor: field.colour,
    mode: field.oneOf(['hold', 'switch', 'stop']).default('hold'),
    hex: field.flag.default(false),
    followDevice,
  }),
);

export const slider = item(
  'slider',
  field
    .group({
      sendId: field.wireId,
      ...range,
      step: field.number,
      value: field.number,
      vertical: field.flag,
      trackColor: field.colour,
      thumbColor: field.colour,
      autoReturn: field.flag,
      labelExpr: field.labelExpression,
      ...formatting,
      ...timing,
      followDevice,
    })
    .superRefine((props, context) => {
      const { min, max, step, value } = props;
      checkRange(props, context);
      if (step <= 0) refuse(context, ['step'], 'must be more than 0');
      else if (step < LIMITS.smallestStep)
        refuse(context, ['step'], `must be at least ${smallestStep}`);
      if (min >= max) return;
      if (step > spanOf(props)) refuse(context, ['step'], 'must be at most max − min');
      if (value < min || value > max) refuse(context, ['value'], 'must lie between min and max');
    }),
);

export const joystick = item(
  'joystick',
  field
    .group({
      ...axes,
      ...range,
      autoCenter: field.flag,
      color: field.colour,
      ...formatting,
      ...timing,
    })
    .superRefine(checkAxes),
);

export const tilt = item(
  'tilt',
  field
    .group({
      ...axes,
      axisX: field.oneOf(['pitch', 'roll']),
      rangeDeg: field.whole(5, 90),
      ...range,
      rateHz: field.whole(5, 50),
      ...formatting,
    })
    .superRefine(checkAxes),
);
