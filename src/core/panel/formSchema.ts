import { protocolWith } from '../controls/PanelProtocol';
import { ioOf } from './itemIo';
import { checkAmbiguousLabels } from './items/ambiguousLabels';
import { refuse } from './items/base';
import { itemSchema } from './itemSchema';
import type { Panel } from './schema';

/**
 * What the properties form accepts for an item of `panel`. It is stricter than `itemSchema`, which
 * must still open an item whose format was broken by an edit of another control.
 */
export const formSchemaOf = (panel: Panel) =>
  itemSchema.superRefine(checkAmbiguousLabels).superRefine((item, context) => {
    const { sends } = ioOf(item);
    if (context.issues.length > 0 || sends?.kind !== 'values' || sends.format === null) return;
    const problem = protocolWith(item, panel).controls.get(item.id)?.problem;
    if (problem) refuse(context, ['props', 'format'], problem);
  });
