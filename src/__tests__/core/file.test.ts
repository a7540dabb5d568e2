import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportPanel, parsePanel, readPanelFile } from '../../core/panel/file';
import { panelSchema } from '../../core/panel/schema';
import everyItem from '../cases/every-item.rrui.json';
import { anyPanel } from './support/anyPanel';
import { holds } from './support/holds';
import { item } from './support/panels';

const EXPORTED = readFileSync(join(__dirname, '../fixtures/schema-1.rrui.json'), 'utf8');
const NOT_UTF8 = 'It is not UTF-8 text. If it came from a text editor, save it again as UTF-8';

/** As Android reads a file: a byte-order mark stays, and bad bytes become U+FFFD. */
function read(content, encoding = 'utf8') {
  const bytes = Buffer.from(content, encoding);
  return readPanelFile({ size: bytes.length, text: async () => bytes.toString() });
}

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as version 1.0 exported it', EXPORTED],
  ['with a byte-order mark', `\ufeff${EXPORTED}`],
  ['with CRLF and tabs', EXPORTED.replaceAll('\n', '\r\n').replaceAll('  ', '\t')],
  ['on one line, in another key order', JSON.stringify(JSON.parse(EXPORTED), reversed)],
  ['with lower-case colours', EXPORTED.replace(/#\w{6}/g, (colour) => colour.toLowerCase())],
  ['with whole numbers as decimals', EXPORTED.replace(/(": \d+),/g, '$1.0,')],
])('a file of schema 1 imports whole, %s', async (_, text) => {
  expect(await read(text)).toMatchObject({ ok: true, panel: JSON.parse(EXPORTED), warnings: [] });
});

test.each([
  ['empty', [' \r\n'], 'It is empty'],
  ['prose', ['Dear diary'], 'It is not JSON. An interface file starts with {'],
  [
    'right but for a quoted number',
    [JSON.stringify({ ...everyItem, throttleMs: '50' })],
    'throttleMs must be a whole number from 0 to 1000, but it is the text "50"',
  ],
  ['other JSON', ['{"name":"tillerpad"}'], 'schemaVersion is missing'],
  ['null', ['null'], 'schemaVersion is missing'],
  ['a picture', ['\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1'], NOT_UTF8],
  ['UTF-16', [`\ufeff${EXPORTED}`, 'utf16le'], NOT_UTF8],
  ['UTF-16 with no mark', [JSON.stringify(everyItem), 'utf16le'], NOT_UTF8],
  ['Windows-1252', [JSON.stringify({ ...everyItem, name: 'Kühler' }), 'latin1'], NOT_UTF8],
  [
    'deeply nested',
    [EXPORTED.replace('"items": [', `"items": [${'['.repeat(2e5)}${']'.repeat(2e5)},`)],
    'Item 1: must be an object',
  ],
])('a file that is %s is refused with its cause', async (_, content, cause) => {
  expect(await read(...content)).toMatchObject({ ok: false, cause });
});

test.each([2 ** 20 + 1, 50e6])('a file of %d bytes is refused unread', async (size) => {
  const text = jest.fn();
  expect(await readPanelFile({ size, text })).toEqual({
    ok: false,
    cause: 'It is larger than 1 MB',
  });
  expect(text).not.toHaveBeenCalled();
});

test("an overlong list is refused by its length alone, with no look at what's in it", () => {
  const items = [item('plot', 'p', { listenIds: Array(1000).fill('a') })];
  expect(panelSchema.safeParse({ ...everyItem, items }).error.issues).toHaveLength(1);
});

test("an export is named after the interface, and doesn't name the device", () => {
  const file = exportPanel({ ...everyItem, name: '../Car', lastDeviceAddress: '98:D3:31' });
  expect(file).toMatchObject({ name: 'Car.rrui.json', mimeType: 'application/json' });
  expect(JSON.parse(file.text).lastDeviceAddress).toBeNull();
});

test('any valid interface is exported and imported unchanged', () =>
  fc.assert(
    fc.asyncProperty(anyPanel, async (fields) => {
      const panel = panelSchema.parse(fields);
      expect(panel).toMatchObject(fields);
      const { text } = exportPanel(panel);
      expect(await read(text)).toEqual({
        ok: true,
        panel: { ...panel, lastDeviceAddress: null },
        warnings: [],
      });
    }),
    { seed: 1, numRuns: 100 },
  ));

test('the largest interface that can be saved is small enough to import', async () => {
  // JSON spends six bytes on this character, and more on no other.
  const [id, long] = ['\0'.repeat(64), '\0'.repeat(200)];
  const button = item('button', id, { pressMsg: long, releaseMsg: long });
  const items = Array(100).fill({ ...button, interfaceId: id, label: long });
  const { text } = exportPanel(panelSchema.parse({ ...everyItem, items }));
  expect((await read(text)).panel.items).toHaveLength(100);
});

test('a file with any one value replaced is read, or refused in words of our own', () => {
  const values = [...EXPORTED.matchAll(/(?<=": )[^[{\n]+?(?=,?\n)/g)];
  holds(500, fc.constantFrom(...values), fc.json({ maxDepth: 2 }), ({ 0: old, index }, json) => {
    const parsed = parsePanel(EXPORTED.slice(0, index) + json + EXPORTED.slice(index + old.length));
    if (parsed.ok) expect(parsePanel(exportPanel(parsed.panel).text).ok).toBe(true);
    else expect(parsed.cause).toMatch(/^(Item \d.*: )?[\w ]+ (must|needs|can’t) /);
  });
});

test('the manual describes every field of an export', () => {
  const manual = readFileSync(join(__dirname, '../../../docs/file-format.md'), 'utf8');
  const panel = panelSchema.parse({ ...everyItem, heartbeat: { message: 'hb', everyMs: 250 } });
  const fields = [...new Set(exportPanel(panel).text.match(/\w+(?=":)/g))];
  expect(fields.filter((name) => !new RegExp(`[\`.]${name}\``).test(manual))).toEqual([]);
});
