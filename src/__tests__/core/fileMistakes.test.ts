import * as fc from 'fast-check';

import { parsePanel, readPanelFile } from '../../core/panel/file';
import everyItem from '../cases/every-item.rrui.json';
import { holds } from './support/holds';

const SHORT = '{\n  "name": "Car",\n  "step": 0.5,\n  "on": true,\n  "items": [{ "x": 1 }]\n}\n';
const WHOLE = JSON.stringify(everyItem, null, 2);

describe('a mistake in the JSON', () => {
  test.each([
    ['"Car",', '"Car"', 'Line 2: a comma is missing between this line and line 3'],
    ['"x": 1', '"x": 1 "y": 2', 'Line 5: a comma is missing before "y"'],
    ['}]', '}],', 'Line 5: remove the comma before }'],
    ['"Car"', '“Car”', 'Line 2: use straight quotes (") in place of curly quotes (“)'],
    ['"Car"', '"Car”', 'Line 2: use straight quotes (") in place of curly quotes (”)'],
    ['"Car"', "'Car'", `Line 2: use double quotes (") in place of single quotes (')`],
    ['"Car"', 'Car', 'Line 2: Car is not expected here. Text needs double quotes around it'],
    ['"Car"', '"Car', 'Line 2: a closing quote is missing. Write a line break inside text as \\n'],
    ['Car', 'C:\\Car', 'Line 2: write a backslash inside text as \\\\'],
    [
      'Car',
      'C\tr',
      'Line 2: there is a tab or a control character inside text. Write a tab as \\t',
    ],
    ['"step":', '"step"', 'Line 3: a colon is missing before 0.5'],
    ['0.5', '0,5', 'Line 3: write a decimal number with a point, such as 0.5'],
    ['0.5', '.5', 'Line 3: write a number in a form such as 12, -3 or 0.5'],
    ['0.5', '5.', 'Line 3: 5. is not a complete number'],
    ['0.5', '', 'Line 3: a value is missing before “,”'],
    ['true', 'True', 'Line 4: write True as true'],
    ['true,', 'true, // lights', 'Line 4: JSON does not allow comments'],
    ['  "on"', '\u00a0 "on"', 'Line 4: there is a special space. Use ordinary spaces'],
    ['}]', '}', 'Line 6: a ] is missing before }'],
    ['\n}', '\n}\n}', 'Line 7: there is more text after the } that ends the interface'],
    ['0.5', '['.repeat(2e5), 'Line 3: too many brackets are open'],
  ])('in place of %s, number %#, is refused with its line and cause', (right, wrong, cause) => {
    for (const lineEnd of ['\n', '\r\n', '\r']) {
      const text = `\ufeff${SHORT.replace(right, wrong).replaceAll('\n', lineEnd)}`;
      expect(parsePanel(text).cause).toBe(cause);
    }
  });

  test('is counted from the first line, even if that is blank', () => {
    expect(parsePanel(`\n\n${SHORT.replace('true', 'yes')}`).cause).toMatch(/^Line 6: yes /);
  });

  test('is called cut short, wherever the file ends', () => {
    for (let length = 1; length < WHOLE.length; length += 7) {
      const start = WHOLE.slice(0, length).trimEnd();
      expect(parsePanel(start).cause).toBe(
        `Line ${start.split('\n').length}: the text is cut short. Its end is missing`,
      );
    }
  });

  test('of any kind gets a line and a cause', () => {
    const places = fc.integer({ min: 2, max: WHOLE.length - 1 });
    holds(500, places, fc.string({ maxLength: 3 }), (place, typed) => {
      const text = WHOLE.slice(0, place) + typed + WHOLE.slice(place + 1);
      try {
        JSON.parse(text);
      } catch {
        expect(parsePanel(text).cause).toMatch(/^Line \d+: \S/);
      }
    });
  });
});

describe('the warnings for a valid file', () => {
  const warningsOf = async (text) =>
    (await readPanelFile({ size: text.length, text: async () => text })).warnings;
  const edited = (edit) => {
    const file = JSON.parse(WHOLE);
    edit(file);
    return warningsOf(JSON.stringify(file));
  };
  const IGNORED = 'is an unknown field, so it is ignored.';

  test('name an unknown field at any depth, and the known field that it resembles', async () => {
    const warnings = await edited((file) => {
      file.items[0].colour = 'red';
      file.items[7].props.fill_colour = '#FF0000';
      file.items[1].props.toString = 1;
      file.items[2].props.toString = 1;
      file.heartBeat = { message: 'hb', everyMs: 250 };
      file.heartbeat = { message: 'hb', everyMs: 250, retries: 3 };
    });
    expect(warnings.sort()).toEqual([
      `“colour” in item 1 ${IGNORED}`,
      `“fill_colour” in item 8 ${IGNORED} Did you mean “fillColor”?`,
      `“heartBeat” ${IGNORED} Did you mean “heartbeat”?`,
      `“heartbeat.retries” ${IGNORED}`,
      `“toString” in items 2, 3 ${IGNORED}`,
    ]);
  });

  test('name a field that was typed in above the one already there', async () => {
    expect(await warningsOf(WHOLE.replace('{', '{ "throttleMs": 200,'))).toEqual([
      '“throttleMs” is there twice. The last one is used.',
    ]);
  });

  test('stop after 20 fields', async () => {
    const warnings = await edited((file) => {
      for (let serial = 0; serial < 5000; serial += 1) file[`extra${serial}`] = 0;
    });
    expect(warnings.slice(19)).toEqual([
      `“extra19” ${IGNORED}`,
      'The file has 4980 more like these.',
    ]);
  });
});
