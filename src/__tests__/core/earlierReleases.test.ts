import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportPanel, readPanelFile } from '../../core/panel/file';
import { enlargeTinyItems } from '../../core/panel/tinyItems';
import { PanelStore } from '../../core/storage/PanelStore';

// Version 1.0 wrote these files. Never edit them: users still have files like them.
const FILES = [
  'schema-1.record.json',
  'schema-1.rrui.json',
  'release-1.0/greenhouse.rrui.json',
  'release-1.0/one_letter_car.rrui.json',
  'release-1.0/rover.rrui.json',
];

const FORMATTING = { format: null, terminate: true };
const TIMING = { sendOnRelease: false, repeatMs: null };

/** The values of newer fields with which an item behaves as it did in version 1.0. */
const PROPS_AS_BEFORE = {
  button: { mode: 'hold', hex: false, followDevice: false },
  slider: { ...FORMATTING, ...TIMING, followDevice: false },
  joystick: { ...FORMATTING, ...TIMING },
  tilt: FORMATTING,
};

describe.each(FILES)('%s from version 1.0', (name) => {
  const text = readFileSync(join(__dirname, '../fixtures', name), 'utf8');
  const original = JSON.parse(text);
  const load = async () => {
    const storage = {
      getAllKeys: async () => [`interface:${original.id}`],
      getItem: async () => text,
    };
    return (await new PanelStore(storage).load())[0];
  };

  test('opens whole from storage', async () => {
    expect(await load()).toMatchObject(original);
  });

  test('imports whole, with no warning', async () => {
    const { panel, warnings } = await readPanelFile({ size: text.length, text: async () => text });
    expect(enlargeTinyItems(panel)).toMatchObject(original);
    expect(warnings).toEqual([]);
  });

  test('keeps every field when it is exported again', async () => {
    const exported = JSON.parse(exportPanel(await load()).text);
    expect(exported).toMatchObject({ ...original, lastDeviceAddress: null });
  });

  test('has every newer feature switched off', async () => {
    expect(await load()).toMatchObject({
      linePatterns: [],
      lineEnd: null,
      heartbeat: original.heartbeat ? { terminate: true } : null,
      items: original.items.map(({ type }) => ({ props: PROPS_AS_BEFORE[type] ?? {} })),
    });
  });
});
