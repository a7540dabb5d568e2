import * as fc from 'fast-check';

import { textOf } from './holds';

// Written from docs/file-format.md, so that the schema is checked against it.

const whole = (min, max) => fc.integer({ min, max });
const flag = fc.boolean();
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const text = (maxLength) => textOf([...'aЖ° "\\\n\0\u2028\ufeff\ufffd', '\ud83d'], maxLength);
const word = (maxLength) => text(maxLength - 2).map((middle) => `<${middle}>`);
const colour = whole(0, 0xffffff).map((n) => `#${n.toString(16).padStart(6, '0').toUpperCase()}`);
const id = textOf([...'azAZ09_'], 15).map((rest) => `i${rest}`);
const ids = (minLength, maxLength) => fc.uniqueArray(id, { minLength, maxLength });
const number = whole(-1e14, 1e14).map((hundredths) => hundredths / 100);
const labelExpr = fc.constantFrom('', '{v}', '({v} − 32)*5/9 °C');
const time = whole(0, 4e12).map((ms) => new Date(ms).toISOString());

/** Props with a `min` and a `max`, and the other fields that `more` makes from them. */
const ranged = (more) =>
  fc.tuple(whole(-1e9, 1e9), whole(1, 1e4)).chain(([low, span]) => {
    const [min, max] = [low / 100, (low + span) / 100];
    const fields = more({ min, max, span: span / 100 });
    return record(fields).map((rest) => ({ min, max, ...rest }));
  });

const axes = { sendIdX: id, sendIdY: fc.constant('y') };

const PROPS = {
  button: record({
    pressMsg: text(200),
    releaseMsg: text(200),
    repeatMs: fc.option(whole(10, 60_000)),
    fillColor: colour,
  }),
  slider: ranged(({ min, max, span }) => ({
    sendId: id,
    step: fc.constantFrom(1e-9, 0.01, span),
    value: fc.constantFrom(min, max),
    vertical: flag,
    trackColor: colour,
    thumbColor: colour,
    autoReturn: flag,
    labelExpr,
  })),
  joystick: ranged(() => ({ ...axes, autoCenter: flag, color: colour })),
  led: record({ listenId: id, onColor: colour, offColor: colour, threshold: number }),
  level: ranged(() => ({ listenId: id, barColor: colour, vertical: flag, labelExpr })),
  plot: whole(1, 4).chain((lines) =>
    record({
      listenIds: ids(lines, lines),
      lineColors: fc.array(colour, { minLength: lines, maxLength: lines }),
      windowSec: whole(2, 120),
      yMin: fc.option(whole(-1e12, 0)),
      yMax: fc.option(whole(1, 1e12)),
      labelExpr,
    }),
  ),
  label: record({ listenId: fc.option(id) }),
  tilt: ranged(() => ({
    ...axes,
    axisX: fc.constantFrom('pitch', 'roll'),
    rangeDeg: whole(5, 90),
    rateHz: whole(5, 50),
  })),
};

const item = fc.constantFrom(...Object.keys(PROPS)).chain((type) =>
  record({
    id: word(64),
    interfaceId: word(64),
    type: fc.constant(type),
    x: whole(0, 50),
    y: whole(0, 50),
    w: whole(1, 50),
    h: whole(1, 50),
    label: text(200),
    labelColor: colour,
    textSize: whole(8, 48),
    zIndex: whole(-1e6, 1e6),
    props: PROPS[type],
  }),
);

/** Any valid interface, with text that is awkward for JSON. */
export const anyPanel = record({
  schemaVersion: fc.constant(1),
  id: word(64),
  name: word(40),
  createdAt: time,
  updatedAt: time,
  canvasWidth: whole(100, 10_000),
  canvasHeight: whole(100, 10_000),
  orientation: fc.constantFrom('portrait', 'landscape'),
  terminator: fc.constantFrom('LF', 'CR', 'CRLF'),
  throttleMs: whole(0, 1000),
  autoReconnect: flag,
  baudRate: whole(9600, 115_200),
  terminateButtons: flag,
  heartbeat: fc.option(record({ message: word(200), everyMs: whole(100, 5000) })),
  lastDeviceAddress: fc.option(text(64)),
  items: fc.array(item),
});
