import { z } from 'zod';

import { labelError, PLACEHOLDER } from '../expression';
import { plainDecimal, type Range, spanOf } from '../numbers';
import * as field from './fields';
import { LIMITS } from './limits';

const side = LIMITS.canvasSide.max;
const smallestStep = plainDecimal(LIMITS.smallestStep);

const item = <Type extends string, Props extends z.ZodType>(type: Type, props: Props) =>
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

const range = { min: field.number, max: field.number };

const refuse = (context: z.RefinementCtx, path: PropertyKey[], message: string) =>
  context.addIssue({ code: 'custom', path, message });

function checkRange(bounds: Range, context: z.RefinementCtx, low = 'min', high = 'max') {
  if (bounds.min >= bounds.max) refuse(context, [low], `must be less than ${high}`);
  else if (spanOf(bounds) < LIMITS.smallestStep) {
    refuse(context, [low], `must be at least ${smallestStep} below ${high}`);
  }
}

const axes = { sendIdX: field.wireId, sendIdY: field.wireId };

function checkAxes(props: Range & { sendIdX: string; sendIdY: string }, context: z.RefinementCtx) {
  checkRange(props, context);
  if (props.sendIdX === props.sendIdY) refuse(context, ['sendIdY'], 'must differ from the X id');
}

const button = item(
  'button',
  field.group({
    pressMsg: field.message,
    releaseMsg: field.message,
    repeatMs: field.whole(10, 60_000).nullable(),
    fillColor: field.colour,
  }),
);

const slider = item(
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

const joystick = item(
  'joystick',
  field
    .group({ ...axes, ...range, autoCenter: field.flag, color: field.colour })
    .superRefine(checkAxes),
);

const led = item(
  'led',
  field.group({
    listenId: field.wireId,
    onColor: field.colour,
    offColor: field.colour,
    threshold: field.number,
  }),
);

const level = item(
  'level',
  field
    .group({
      listenId: field.wireId,
      ...range,
      barColor: field.colour,
      vertical: field.flag,
      labelExpr: field.labelExpression,
    })
    .superRefine((props, context) => checkRange(props, context)),
);

const plot = item(
  'plot',
  field
    .group({
      listenIds: field.list(field.wireId, 1, LIMITS.plotLines),
      lineColors: field.list(field.colour, 1, LIMITS.plotLines),
      windowSec: field.whole(2, 120),
      yMin: field.number.nullable(),
      yMax: field.number.nullable(),
      labelExpr: field.labelExpression,
    })
    .superRefine(({ listenIds, lineColors, yMin, yMax }, context) => {
      if (lineColors.length !== listenIds.length) {
        refuse(context, ['lineColors'], 'must hold one colour for each id');
      }
      listenIds.forEach((id, index) => {
        if (listenIds.indexOf(id) < index)
          refuse(context, ['listenIds', index], 'is already in this plot');
      });
      if (yMin !== null && yMax !== null)
        checkRange({ min: yMin, max: yMax }, context, 'yMin', 'yMax');
    }),
);

const label = item('label', field.group({ listenId: field.wireId.nullable() })).superRefine(
  ({ label: template, props }, context) => {
    const error = props.listenId !== null && template.includes(PLACEHOLDER) && labelError(template);
    if (error) refuse(context, ['label'], error);
  },
);

const tilt = item(
  'tilt',
  field
    .group({
      ...axes,
      axisX: field.oneOf(['pitch', 'roll']),
      rangeDeg: field.whole(5, 90),
      ...range,
      rateHz: field.whole(5, 50),
    })
    .superRefine(checkAxes),
);

const types = [button, slider, joystick, led, level, plot, label, tilt] as const;

export const itemSchema = z.discriminatedUnion('type', types, {
  error: ({ code }) =>
    code === 'invalid_union'
      ? `must be one of ${types.map(({ shape }) => shape.type.value).join(', ')}`
      : 'must be an object',
});

export type Item = z.output<typeof itemSchema>;
export type ItemType = Item['type'];
export type ItemOf<Type extends ItemType> = Extract<Item, { type: Type }>;
export type PropsOf<Type extends ItemType> = ItemOf<Type>['props'];

export const isVertical = ({ props }: Item) => 'vertical' in props && props.vertical;
