import { groups } from 'd3-array';

import { findRepeatedKeys } from './jsonSyntax';
import type { Panel } from './schema';

type Path = (string | number)[];

const MAX_WARNINGS = 20;
const MAX_NAME_LENGTH = 60;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const simplify = (key: string) =>
  key.toLowerCase().replace('colour', 'color').replace(/[\W_]/g, '');

/** The schema drops what it doesn't know, so these are the keys of `data` that `kept` lacks. */
function findUnknownKeys(data: unknown, kept: unknown, path: Path): [Path, string][] {
  if (!isObject(data) || !isObject(kept)) return [];
  const knownKeys = new Map(Object.keys(kept).map((key) => [simplify(key), key]));
  return Object.keys(data).flatMap((key): [Path, string][] => {
    const keyPath = [...path, Array.isArray(data) ? Number(key) : key];
    if (Object.hasOwn(kept, key)) return findUnknownKeys(data[key], kept[key], keyPath);
    const similar = knownKeys.get(simplify(key));
    const question = similar === undefined ? '' : ` Did you mean “${similar}”?`;
    return [[keyPath, `is an unknown field, so it is ignored.${question}`]];
  });
}

/** Splits a path into the item's number, if it is inside an item, and the field's name. */
function locate(path: Path) {
  const [first, index, ...inItem] = path;
  if (first !== 'items' || typeof index !== 'number') return { name: path.join('.') };
  return { item: index + 1, name: inItem.join('.').replace(/^props\./, '') };
}

/** Sentences about the parts of a valid file that `panel`, which was read from it, leaves out. */
export function fileWarnings(json: string, panel: Panel): string[] {
  const problems = [
    ...findUnknownKeys(JSON.parse(json), panel, []),
    ...findRepeatedKeys(json).map(
      (path) => [path, 'is there twice. The last one is used.'] as const,
    ),
  ].map(([path, problem]) => ({ ...locate(path), problem }));

  const alike = groups(problems, ({ item, name, problem }) => [!item, name, problem].join());
  const warnings = alike.slice(0, MAX_WARNINGS).map(([, group]) => {
    const { name, problem } = group[0]!;
    const items = [...new Set(group.flatMap(({ item }) => item ?? []))];
    const place =
      items.length > 0 ? ` in item${items.length > 1 ? 's' : ''} ${items.join(', ')}` : '';
    return `“${name.slice(0, MAX_NAME_LENGTH)}”${place} ${problem}`;
  });
  const rest = alike.length - warnings.length;
  return rest > 0 ? [...warnings, `The file has ${rest} more like these.`] : warnings;
}
