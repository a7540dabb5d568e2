// The second half of a sketch: the code that talks to the phone.

import { plainDecimal } from '../numbers';
import { toBytes } from '../protocol/utf8';
import { linesSentBy } from './contents';
import { block, type Code, conditional, paragraphs, withComment } from './cpp';
import { heartbeatLines } from './heartbeat';
import type { SketchPlan } from './plan';
import { type Report, reportIntervalMs } from './reports';
import { setVariable, statementsFor } from './statements';

/** The longest id, a space, and the longest number that a control sends. */
const VALUE_LINE_BYTES = 44;
/** A half line is forgotten after this long, which is before a lost link can be open again. */
const HALF_LINE_MS = 1000;
/** Where stray bytes may come with no terminator, only a pause clears them away. */
const STRAY_BYTES_MS = 50;
const NO_ACTION = withComment('{}', 'This only shows that the phone is there.');

/** A bound of a range, moved outwards by more than reading it into a float can move it. */
function looseBound(bound: number, direction: 1 | -1): string {
  if (Number.isInteger(bound) && Math.abs(bound) <= 1e6) return plainDecimal(bound);
  return plainDecimal(Number((bound + direction * Math.abs(bound) * 1e-5).toPrecision(7)));
}

function knownLines({ buttons, heartbeat }: SketchPlan) {
  const beat = heartbeatLines(heartbeat);
  const ends = buttons.flatMap(({ unterminated }) => unterminated);
  return {
    lines: [...new Set([...buttons.flatMap(linesSentBy), ...beat.lines])],
    unterminated: [...new Set([...ends, ...beat.unterminated])],
  };
}

/** With room for the end mark, and for one more byte that shows a line to be too long. */
export const lineBufferBytes = (plan: SketchPlan) =>
  Math.max(VALUE_LINE_BYTES, ...knownLines(plan).lines.map((line) => toBytes(line).length)) + 2;

const gotValue = ({ board: { text } }: SketchPlan) =>
  block(`bool gotValue(${text.type}id, float low, float high)`, [
    `char *start = line + strlen${text.suffix}(${text.cast}id), *end = start;`,
    `if (strncmp${text.suffix}(line, ${text.cast}id, start - line) == 0) number = strtod(start, &end);`,
    `return end > start && *end == '\\0' && number >= low && number <= high;`,
  ]);

function obey(plan: SketchPlan, lines: string[]): Code {
  const { literal } = plan.board.text;
  const branches = [
    ...lines.map((line) => ({ test: `got(${literal(line)})`, then: statementsFor(plan, line) })),
    ...[...plan.variables.values()].map((variable) => {
      const { id, min, max, type } = variable;
      const value = type === 'long' ? `atol(line + ${id.length})` : 'number';
      return {
        test: `gotValue(${literal(`${id} `)}, ${looseBound(min, -1)}, ${looseBound(max, 1)})`,
        then: setVariable(plan, variable, value),
      };
    }),
  ];
  return block('void obey()', [
    branches.map(({ test, then }, index) =>
      conditional(`${index ? 'else ' : ''}if (${test})`, then.length > 0 ? then : [NO_ACTION]),
    ),
    plan.silenceMs !== null && [
      withComment('else return;', 'An unknown or damaged line is no sign of the phone.'),
      'lastHeardAt = millis();',
    ],
  ]);
}

function readPhone({ board, silenceMs, leftOut }: SketchPlan, hasUnterminated: boolean): Code {
  const pauseMs = hasUnterminated || leftOut.length > 0 ? STRAY_BYTES_MS : HALF_LINE_MS;
  return block(
    'void readPhone()',
    [
      'static unsigned int length = 0;',
      block(`while (${board.input}.available())`, [
        `char next = ${board.input}.read();`,
        String.raw`bool ended = next == '\n' || next == '\r';`,
        String.raw`if (next == '\0') next = '\xff';  // Noise must not cut a number short.`,
        'if (!ended && length < sizeof line - 1) line[length++] = next;',
        String.raw`line[length] = '\0';`,
        hasUnterminated && 'if (gotWholeMessage()) ended = true;',
        'if (ended) { if (length < sizeof line - 1) obey(); length = 0; }  // Skip an overlong line.',
        'lastByteAt = millis();',
      ]),
      withComment(`if (millis() - lastByteAt > ${pauseMs}) length = 0;`, 'Forget half a line.'),
      silenceMs !== null &&
        `if (lastHeardAt && millis() - lastHeardAt > ${silenceMs}) { lastHeardAt = 0; goToRest(); }`,
    ],
    'takes the bytes that have arrived, and never waits for more',
  );
}

function printers({ board, reports }: SketchPlan): Code[] {
  const { text, output, reporting } = board;
  const printId = `${output}.print(id); ${output}.print(' ');`;
  const definitions: Record<Report['printer'], [parameters: string, body: Code]> = {
    report: [
      `${text.type}id, float value, int decimals`,
      `${printId} ${output}.println(value, value == (long)value ? 0 : decimals);`,
    ],
    reportWhole: [`${text.type}id, long value`, `${printId} ${output}.println(value);`],
    reportMessage: [`${text.type}message`, `${output}.println(message);`],
  };
  return [...new Set(reports.map(({ printer }) => printer))].map((name) => {
    const [parameters, body] = definitions[name];
    return block(`void ${name}(${parameters})`, [reporting.beforeLine, body]);
  });
}

export function readerCode(plan: SketchPlan): string {
  const { board, reports, variables, baudRate, silenceMs } = plan;
  const { type, suffix, cast, literal } = board.text;
  const { lines, unterminated } = knownLines(plan);
  const reporting = reports.length > 0;
  const clocks = ['lastByteAt', silenceMs !== null && 'lastHeardAt', reporting && 'lastReportAt'];

  return paragraphs(
    [
      '// ---- The rest talks to the phone. You do not need to change it. ----',
      `char line[${lineBufferBytes(plan)}];`,
      variables.size > 0 && 'float number;',
      `unsigned long ${clocks.filter(Boolean).join(', ')};`,
    ],
    [
      lines.length > 0 &&
        `bool got(${type}message) { return strcmp${suffix}(line, ${cast}message) == 0; }`,
      variables.size > 0 && gotValue(plan),
    ],
    unterminated.length > 0 &&
      block(
        'bool gotWholeMessage()',
        `return ${unterminated.map((line) => `got(${literal(line)})`).join('\n    || ')};`,
        'no terminator follows these messages',
      ),
    obey(plan, lines),
    readPhone(plan, unterminated.length > 0),
    reporting && board.reporting.definitions(baudRate),
    ...printers(plan),
    block(
      'void loop()',
      [
        'readPhone();',
        reporting &&
          conditional(`if (millis() - lastReportAt >= ${reportIntervalMs(reports, baudRate)})`, [
            'lastReportAt = millis();',
            'sendReadings();',
            ...board.reporting.afterRound,
          ]),
      ],
      "Keep delay() out of the sketch: while it waits, it can't hear a stop.",
    ),
  );
}
