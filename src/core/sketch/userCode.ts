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
function dutyOf({ min, max, neutral }: Variable, parameter: string): string {
  const reach = Math.max(spanOf({ min, max: neutral }), spanOf({ min: neutral, max }));
  const offset = parameter + plus(-neutral);
  const distance = neutral > min ? `fabs(${offset})` : neutral === 0 ? offset : `(${offset})`;
  return reach === 255 || reach === 0 ? distance : `${distance} * 255.0 / ${plainDecimal(reach)}`;
}

/** Says which controls a function is for, unless its name does. `sent` tells equal labels apart. */
function titleOf({ name, labels }: Handler, sent?: string): string {
  const shown = labels.filter((label) => label.trim());
  if (shown.every((label) => name === `on${pascalCase(label)}`)) return '';
  const title = [...new Set(shown.map(quoteInComment))].slice(0, 3).join(', ');
  return sent ? `${title} (${quoteInComment(sent)}): ` : `${title}: `;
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
    titleOf(handler, parameters.map(({ id }) => id).join(', ')) + [...new Set(ranges)].join('; '),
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
    return block(head, write(parameter), titleOf(handler, handler.on) + note);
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

/** The call for power-on. One that could start a motor is only an example line. */
function startCall(handler: Handler): string[] {
  if (handler.kind === 'state') return [`${handler.name}(false);`];
  // A value that only buttons send has no start value.
  if (handler.kind === 'event' || handler.labels.length === 0) return [];
  const call = callWithValues(handler);
  return handler.variables.every(({ start, neutral }) => Number(start) === neutral)
    ? [call]
    : [`// ${withComment(call, 'This applies the start value at power-on, with no phone.')}`];
}

function setUp(plan: SketchPlan): Code {
  const { board, handlers, switchStates } = plan;
  return block('void setup()', [
    board.begin(plan.name, plan.baudRate),
    withComment(`pinMode(${board.pins.led}, OUTPUT);`, 'Add a line like this for each output pin.'),
    switchStates.map(({ name, start }) => `${name} = ${board.text.literal(start)};`),
    handlers.flatMap(startCall).filter((call) => !plan.rest.includes(call)),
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
      switchStates.map(({ name }) =>
        withComment(`${board.text.type}${name};`, 'The last message of a switch, for the phone.'),
      ),
    ],
    setUp(plan),
    ...handlerFunctions(plan),
    buttonsWithoutHandler(plan),
    reports.length > 0 &&
      block(
        'void sendReadings()',
        reports.map(({ statement }) => statement),
        reports.some(({ printer }) => printer === 'report')
          ? 'report() takes an id, a value and the number of decimals'
          : 'tells the phone how its controls are set',
      ),
    rest.length > 0 && block('void goToRest()', rest, `runs at the start${onSilence}`),
  );
}
