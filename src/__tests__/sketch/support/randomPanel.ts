import { seededRandom } from '../../../../dev/random';
import { button, item, joystick, level, panelOf, plot, slider } from './panels';

/** Text that means something to C++, to its preprocessor, or to the Arduino builder. */
export const AWKWARD = [
  ...['int', 'A0', '1', 'loop', 'setup', 'Serial', 'got', 'report', 'value', 'line', 'HIGH', 'F'],
  ...['"', 'say "hi"', '\\', 'end\\', '*/', '/*', '//', '??/', '???=', '#define x', "'", '%s%n'],
  ...['R"(', 'extern "C" {', '}', 'void f() {', '\\u0041', '$&', '🚗', 'Тачка', '前进', 'Größe'],
  ...['a\tb', '\u202eabc', 'a\u2028b', '\ud83d', ' padded ', '__proto__', 'constructor'],
];
const LABELS = [...AWKWARD, '', '▲', 'Speed', 'Speed', 'Two\nlines', 'end\\\nx', 'W'.repeat(200)];
const ID_STEMS = ['int', 'A0', '1', '_', 'x', 'sl', 'e', 'loop', 'A_long_id_name'];
const RANGES = [
  { min: 0, max: 255, step: 1, value: 0 },
  { min: -100, max: 100, step: 5, value: 0 },
  { min: 0, max: 1, step: 0.001, value: 0.035 },
  { min: 0.1, max: 0.7, step: 0.1, value: 0.1 },
  { min: -0.3, max: 0.3, step: 0.01, value: 0 },
  { min: 1000, max: 2000, step: 10, value: 1500 },
  { min: 0, max: 40_000_001, step: 1, value: 7_040_001 },
  { min: 0, max: 0.0001, step: 0.000001, value: 0 },
];

/** A panel of `count` items, the same for the same seed. Its items often share ids and lines. */
export function randomPanel(seed, count = 1 + (seed % 12)) {
  const random = seededRandom(seed);
  const chance = (share) => random() < share;
  const pick = (options) => options[Math.floor(random() * options.length)];
  const bounds = () => (({ min, max }) => ({ min, max }))(pick(RANGES));
  const label = () => pick(LABELS);

  let serial = 0;
  const newId = () => `${pick(ID_STEMS)}${(serial++).toString(36).padStart(2, '0')}`;
  const letters = [...'FBLRWwUuVvXxHh0123456789'];
  const letter = () => letters.splice(Math.floor(random() * letters.length), 1)[0] ?? newId();
  const sliders = [];
  const sticks = [];

  const messages = () => {
    const [id, other, text] = [newId(), newId(), pick(AWKWARD)];
    const { sendId, max, value } = pick(sliders) ?? { sendId: id, max: 1, value: 0 };
    return pick([
      () => [`${id} 1`, `${id} 0`],
      () => [`${id} 1`, `${id} 0`],
      () => [letter(), 'S'],
      () => [letter(), letter()],
      () => [letter(), ''],
      () => [`${id}+${text}`, `${text}-${id}`],
      () => [`${sendId} ${max}`, `${sendId} ${value}`],
      () => [`${id} 1\n${other} 2.5`, `${id} 0\n${other} 0`],
      () => [`left ${serial}\nright -${serial}`, 'left 0\nright 0'],
    ])();
  };
  const axes = () => {
    if (sticks.length === 0 || chance(0.7)) {
      sticks.push({ sendIdX: newId(), sendIdY: newId(), ...bounds() });
    }
    return sticks.at(-1);
  };
  const makers = [
    () => button(label(), ...messages(), { repeatMs: pick([null, null, 100]) }),
    () => button(label(), ...messages()),
    () => button(label(), ...messages(), { mode: 'switch', followDevice: chance(0.8) }),
    () => button(label(), pick(['S', 'stop']), '', { mode: 'stop' }),
    () => {
      const props = (chance(0.2) && pick(sliders)) || { sendId: newId(), ...pick(RANGES) };
      sliders.push(props);
      return slider(label(), props.sendId, { ...props, autoReturn: chance(0.3) });
    },
    () => joystick(label(), '', '', { ...axes(), autoCenter: chance(0.8) }),
    () => item('tilt', label(), { ...axes(), axisX: 'roll', rangeDeg: 30 }),
    () => item('led', label(), { listenId: newId(), threshold: pick([1, 30, -2.5, 0.001, 5e6]) }),
    () => level(label(), newId(), bounds()),
    () => plot(label(), Array.from({ length: pick([1, 2, 4]) }, newId)),
    () => item('label', label(), { listenId: pick([null, newId()]) }),
  ];

  const items = Array.from({ length: count }, () => pick(makers)());
  const heartbeat = { message: pick(['hb', 'ping', '\\"']), everyMs: pick([100, 5000, 500]) };
  return panelOf(items, {
    name: pick(AWKWARD),
    terminator: pick(['LF', 'CR', 'CRLF']),
    terminateButtons: chance(0.7),
    heartbeat: chance(0.3) ? { ...heartbeat, terminate: chance(0.7) } : null,
  });
}
