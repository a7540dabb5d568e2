import { itemSchema } from './itemSchema';
import type { Panel } from './schema';

/** What the properties form accepts for an item of `panel`. */
export const formSchemaOf = (_panel: Panel) => itemSchema;
