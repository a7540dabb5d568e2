import type { z } from 'zod';

import { ambiguityError } from '../../expression';
import type { Item } from '../itemSchema';
import { refuse } from './base';

/** Refuses each template of `item` that has two meanings. Only the form checks this. */
export function checkAmbiguousLabels(item: Item, context: z.RefinementCtx): void {
  const check = (template: string, ...path: PropertyKey[]) => {
    const error = ambiguityError(template);
    if (error) refuse(context, path, error);
  };
  if ('labelExpr' in item.props) check(item.props.labelExpr, 'props', 'labelExpr');
  if (item.type === 'label' && item.props.listenId !== null) check(item.label, 'label');
  if (item.type === 'plot') {
    item.props.otherLabelExprs.forEach((template, index) =>
      check(template, 'props', 'otherLabelExprs', index),
    );
  }
}
