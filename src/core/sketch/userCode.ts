// The first half of a sketch: what its user changes.

import { plainDecimal, spanOf } from '../numbers';
import { linesSentBy } from './contents';
import { block, type Code, paragraphs, pascalCase, quoteInComment, withComment } from './cpp';
import type { Handler, ValueHandler } from './handlers';
import type { SketchModel } from './model';
import type { SketchPlan } from './plan';
import { plus } from './reports';
import { callWithValues } from './statements';
import type { Variable } from './variables';

const rangeOf = ({ min, max }: Variable) => `${plainDecimal(min)} to ${plainDecimal(max)}`;

/** Returns a function that gives the next of `pins` at each call. */
function takeTurns(pins: number[]) {
  let turn = 0;
  return () => pins[turn++ % pins.length];
}

/** `parameter` as a duty from 0 to 255, which is 0 where a motor should stand still. */
function dutyOf({ min, max, start, returns }: Variable, parameter: string): string {
  const off = returns ? Number(start) : min < 0 && max > 0 ? 0 : min;
  const reach = Math.max(spanOf({ min, max: off }), spanOf({ min: off, max }));
  const offset = parameter + plus(-off);
  const distance = off > min ? `fabs(${offset})` : off === 0 ? offset : `(${offset})`;
  return reach === 255 || reach === 0 ? distance : `${distance} * 255.0 / ${plainDecimal(reach)}`;
}

/** The labels, unless the function's name says the same. */
function titleOf({ name, labels }: Handler): string {
  const shown = labels.filter((label) => label.trim());
  const obvious = shown.every((label) => name === `on${pascalCase(label)}`);
  return obvious ? '' : `${[...new Set(shown.map(quoteInComment))].slice(0, 3).join(', ')}: `;
}

function valueFunction(handler: ValueHandler, nextPin: () => number | undefined): Code {
  const names = handler.variables.length === 1 ? ['value'] : ['x', 'y'];
  const parameters = handler.variables.map((variable, index) => ({
    ...variable,
    name: names[index] ?? '',
  }));
  const ranges = parameters.map((it) => rangeOf(it) + (it.returns ? `, at rest ${it.start}` : ''));
  return block(
    `void ${handler.name}(${parameters.map(({ type, name }) => `${type} ${name}`).join(', ')})`,
    parameters.slice(-1).map((it) => `// analogWrite(${nextPin()}, ${dutyOf(it, it.name)});`),
    titleOf(handler) + [...new Set(ranges)].join('; '),
  );
}

function handlerFunctions({ handlers, board }: SketchModel): Code[] {
  const { led } = board.pins;
  const nextDigital = takeTurns(board.pins.digital);
  const nextPwm = takeTurns(board.pins.pwm);
  const lightsLed = handlers.find((it) => it.kind !== 'values' && it.button?.mode !== 'stop');

  return handlers.map((handler) => {
    if (handler.kind === 'values') return valueFunction(handler, nextPwm);
    const pin = handler === lightsLed ? led : nextDigital();
    const write = (level: string) =>
      `${handler === lightsLed ? '' : '// '}digitalWrite(${pin}, ${level});`;
    if (handler.kind === 'event') {
      const level = handler.button?.mode === 'stop' ? 'LOW' : `!digitalRead(${pin})`;
      const note = `runs when ${quoteInComment(handler.line)} arrives`;
      return block(`void ${handler.name}()`, write(level), titleOf(handler) + note);
    }
    const [parameter, note] =
      handler.button.mode === 'switch'
        ? ['on', 'true when switched on, false when switched off']
        : ['pressed', 'true when pressed, false when let go'];
    const head = `void ${handler.name}(bool ${parameter})`;
    return block(head, write(parameter), titleOf(handler) + note);
  });
}

const buttonsWithoutHandler = ({ buttons, handlers }: SketchModel): Code =>
  buttons
    .filter((button) => linesSentBy(button).length > 0)
    .filter((button) => !handlers.some((it) => it.kind !== 'values' && it.button === button))
    .map((button) => {
      const [label, sent] = [button.item.label, linesSentBy(button).join(', ')].map(quoteInComment);
      return `// The button ${label} sends ${sent}, which the functions above handle.`;
    });

function setUp(plan: SketchPlan): Code {
  const { board, handlers, switchStates } = plan;
  const startCalls = handlers.flatMap((handler) => {
    if (handler.kind === 'state') return `${handler.name}(false);`;
    // A value that only buttons send has no start value.
    return handler.kind === 'values' && handler.labels.length > 0 ? callWithValues(handler) : [];
  });
  return block('void setup()', [
    board.begin(plan.name, plan.baudRate),
    withComment(`pinMode(${board.pins.led}, OUTPUT);`, 'Add a line like this for each output pin.'),
    switchStates.map(({ name, start }) => `${name} = ${board.text.literal(start)};`),
    startCalls.filter((call) => !plan.rest.includes(call)),
    plan.rest.length > 0 && 'goToRest();',
  ]);
}

export function userCode(plan: SketchPlan): string {
  const { variables, switchStates, reports, rest, silenceMs, board } = plan;
  const onSilence = silenceMs === null ? '' : `, and when the phone is silent for ${silenceMs} ms`;
  return paragraphs(
    [
      '// ---- Your part. To try an example line, remove the // in front of it. ----',
      [...variables.values()].map(({ type, name, start }) => `${type} ${name} = ${start};`),
      switchStates.map(({ name }) => `${board.text.type}${name};`),
    ],
    setUp(plan),
    ...handlerFunctions(plan),
    buttonsWithoutHandler(plan),
    reports.length > 0 &&
      block(
        'void sendReadings()',
        reports.map(({ statement }) => statement),
        'report() takes an id, a value and the number of decimals',
      ),
    rest.length > 0 && block('void goToRest()', rest, `runs at the start${onSilence}`),
  );
}
