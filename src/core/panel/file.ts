import type { z } from 'zod';

import type { PickedFile, SharedFile } from '../device/Files';
import { safeFileName } from '../fileName';
import { fileWarnings } from './fileWarnings';
import { describeSyntaxError } from './jsonSyntax';
import { LIMITS } from './limits';
import { type Panel, panelSchema, SCHEMA_VERSION } from './schema';

interface Refusal {
  ok: false;
  cause: string;
  /** It may be valid, but a later release wrote it. */
  newer?: boolean;
  name?: string;
}

export type ParsedPanel = { ok: true; panel: Panel } | Refusal;
export type ImportedPanel = { ok: true; panel: Panel; warnings: string[] } | Refusal;

const fieldOf = (value: unknown, key: PropertyKey): unknown =>
  typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;

/** A number or a boolean in quotes looks right to the user, so its message needs this ending. */
const quotesHint = (value: unknown) =>
  typeof value === 'string' && /^(-?[\d.]+|true|false|null)$/.test(value)
    ? `, but it is the text "${value.slice(0, LIMITS.nameLength)}"`
    : '';

/** Gives a sentence such as "Item 3 (slider): min must be less than max". */
function describe({ path, code, message: rule }: z.core.$ZodIssue, data: unknown): string {
  const message = rule + (code === 'invalid_type' ? quotesHint(path.reduce(fieldOf, data)) : '');
  const [first, index, ...inItem] = path;
  const name = (keys: PropertyKey[]) =>
    keys.map((key) => (typeof key === 'number' ? `entry ${key + 1}` : String(key)));
  if (first !== 'items' || typeof index !== 'number') return [...name(path), message].join(' ');
  const typed = inItem.length > 0 && inItem[0] !== 'type';
  const type = typed ? ` (${String(['items', index, 'type'].reduce(fieldOf, data))})` : '';
  const keys = inItem.length > 1 ? inItem.slice(1) : inItem;
  return [`Item ${index + 1}${type}:`, ...name(keys), message].join(' ');
}

/** Removes a byte-order mark and other blanks from both ends, and keeps the line numbers. */
const trimBlanks = (text: string) =>
  text.trimEnd().replace(/^\s+/, (blanks) => blanks.replace(/[^\r\n]/g, ''));

/** Finds the name in text that is not valid JSON, so that the list can say which record is damaged. */
const nameInDamaged = (text: string) => /"name"\s*:\s*"([^"\\\r\n]{1,40})/.exec(text)?.[1];

/** Reads an exported file or a stored record, which have the same form. */
export function parsePanel(text: string): ParsedPanel {
  const json = trimBlanks(text);
  if (json === '') return { ok: false, cause: 'It is empty' };
  let data: unknown;
  try {
    data = JSON.parse(json);
  } catch {
    return { ok: false, cause: describeSyntaxError(json), name: nameInDamaged(json) };
  }
  const version = fieldOf(data, 'schemaVersion');
  const title = fieldOf(data, 'name');
  const name = typeof title === 'string' ? title.slice(0, LIMITS.nameLength) : undefined;
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    const cause = `It needs a newer version of Tillerpad (its schemaVersion is ${version})`;
    return { ok: false, cause, name, newer: true };
  }
  if (version !== SCHEMA_VERSION) {
    const rule = version === undefined ? 'is missing' : `must be ${SCHEMA_VERSION}`;
    return { ok: false, cause: `schemaVersion ${rule}${quotesHint(version)}`, name };
  }
  const result = panelSchema.safeParse(data);
  if (result.success) return { ok: true, panel: result.data };
  return { ok: false, cause: describe(result.error.issues[0]!, data), name };
}

export async function readPanelFile(file: PickedFile): Promise<ImportedPanel> {
  if (file.size > LIMITS.fileBytes) return { ok: false, cause: 'It is larger than 1 MB' };
  const text = await file.text();
  // Other encodings arrive as these characters. A label's ° would silently be lost.
  if (/[\0\uFFFD]/.test(text)) {
    const cause = 'It is not UTF-8 text. If it came from a text editor, save it again as UTF-8';
    return { ok: false, cause };
  }
  const parsed = parsePanel(text);
  return parsed.ok ? { ...parsed, warnings: fileWarnings(trimBlanks(text), parsed.panel) } : parsed;
}

export const sharedPanelText = (name: string, text: string): SharedFile => ({
  name: safeFileName(name, '.rrui.json'),
  mimeType: 'application/json',
  // A U+FFFD that the user pasted is escaped, so that Import doesn't take it for a wrong encoding.
  text: text.replaceAll('\uFFFD', '\\ufffd'),
});

export const exportPanel = (panel: Panel) =>
  sharedPanelText(
    panel.name,
    `${JSON.stringify({ ...panel, lastDeviceAddress: null }, null, 2)}\n`,
  );
