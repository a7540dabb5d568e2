import type { Item } from '../../core/panel/itemSchema';
import { definitionOf } from '../items/registry';

const nameOf = ({ label, type }: Item) =>
  label.replace(/\s+/g, ' ').trim() || definitionOf(type).title;

export const itemNames = (items: Item[]) => [...new Set(items.map(nameOf))].join(', ');
