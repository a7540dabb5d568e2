import { labelError, PLACEHOLDER } from '../../expression';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { checkRange, item, range, refuse } from './base';

export const led = item(
  'led',
  field.group({
    listenId: field.wireId,
    onColor: field.colour,
    offColor: field.colour,
    threshold: field.number,
  }),
);

export const level = item(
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

export const plot = item(
  'plot',
  field
    .group({
      listenIds: field.list(field.wireId, 1, LIMITS.plotLines),
      lineColors: field.list(field.colour, 1, LIMITS.plotLines),
      windowSec: field.whole(2, 120),
      yMin: field.number.nullable(),
      yMax: field.number.nullable(),
      labelExpr: field.labelExpression,
      otherLabelExprs: field.list(field.labelExpression, 0, LIMITS.plotLines - 1).default([]),
      lineNames: field.list(field.text(LIMITS.nameLength), 0, LIMITS.plotLines).default([]),
      lineAxes: field.list(field.oneOf(['left', 'right']), 0, LIMITS.plotLines).default([]),
      rightMin: field.number.nullable().default(null),
      rightMax: field.number.nullable().default(null),
    })
    .superRefine(({ listenIds, lineColors, yMin, yMax, rightMin, rightMax }, context) => {
      if (lineColors.length !== listenIds.length) {
        refuse(context, ['lineColors'], 'must hold one colour for each id');
      }
      listenIds.forEach((id, index) => {
        if (listenIds.indexOf(id) < index)
          refuse(context, ['listenIds', index], 'is already in this plot');
      });
      if (yMin !== null && yMax !== null) checkRange({ min: yMin, max: yMax }, context, 'yMin');
      if (rightMin !== null && rightMax !== null)
        checkRange({ min: rightMin, max: rightMax }, context, 'rightMin');
    }),
);

export const label = item('label', field.group({ listenId: field.wireId.nullable() })).superRefine(
  ({ label: template, props }, context) => {
    const error = props.listenId !== null && template.includes(PLACEHOLDER) && labelError(template);
    if (error) refuse(context, ['label'], error);
  },
);
