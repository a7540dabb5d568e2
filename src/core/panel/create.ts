import type { Size } from './geometry';
import { LIMITS } from './limits';
import { DEFAULT_LINK_SETTINGS, type Orientation, type Panel, SCHEMA_VERSION } from './schema';

/** `name`, or else `name (2)`, `name (3)` and so on, shortened to stay within the limit. */
export function unusedName(name: string, taken: string[]): string {
  const names = new Set(taken);
  const stem = name.replace(/ \(\d{1,3}\)$/, '');
  let candidate = name;
  for (let serial = 2; names.has(candidate); serial += 1) {
    const suffix = ` (${serial})`;
    const start = [...stem].slice(0, LIMITS.nameLength - suffix.length).join('');
    candidate = start.trimEnd() + suffix;
  }
  return candidate;
}

function newRecord(id: string, name: string) {
  const now = new Date().toISOString();
  return { schemaVersion: SCHEMA_VERSION, id, name, createdAt: now, updatedAt: now };
}

export function emptyPanel(
  id: string,
  name: string,
  orientation: Orientation,
  canvas: Size,
): Panel {
  return {
    ...newRecord(id, name),
    canvasWidth: canvas.w,
    canvasHeight: canvas.h,
    orientation,
    ...DEFAULT_LINK_SETTINGS,
    lastDeviceAddress: null,
    items: [],
  };
}

/** The same interface under new ids, for Import and Duplicate. */
export function copyPanel(panel: Panel, name: string, newId: () => string): Panel {
  const id = newId();
  const items = panel.items.map((item) => ({ ...item, id: newId(), interfaceId: id }));
  return { ...panel, ...newRecord(id, name), items };
}
