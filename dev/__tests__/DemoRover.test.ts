import greenhouse from '../../examples/greenhouse/greenhouse.rrui.json';
import motorTuning from '../../examples/motor_tuning/motor_tuning.rrui.json';
import car from '../../examples/one_letter_car/one_letter_car.rrui.json';
import roverPanel from '../../examples/rover/rover.rrui.json';
import { listenIdsOf } from '../../src/core/panel/itemIo';
import { panelSchema } from '../../src/core/panel/schema';
import { DemoRover } from '../demo/DemoRover';
import { BODY_RADIUS_CM } from '../demo/Vehicle';
import { clearanceAt } from '../demo/yard';

jest.useFakeTimers();
afterEach(() => void jest.clearAllTimers());

function connect() {
  const rover = new DemoRover();
  const chunks = [];
  const disconnect = rover.onOutput((chunk) => chunks.push(chunk));
  const repeat = (text, ms) => {
    for (let passed = 0; passed < ms; passed += 200) {
      rover.receive(text);
      jest.advanceTimersByTime(200);
    }
  };
  const lines = () => chunks.join('').split('\r\n').slice(0, -1);
  const latest = (id) => Number(Object.fromEntries(lines().map((line) => line.split(' ')))[id]);
  return { rover, chunks, disconnect, repeat, lines, latest };
}

test.each([roverPanel, greenhouse, car, motorTuning])(
  'it reports all that $name listens for',
  (file) => {
    const { items, heartbeat } = panelSchema.parse(file);
    const { repeat, latest } = connect();
    repeat(`${heartbeat?.message ?? ''}\n`, 400);
    const ids = items.flatMap(listenIdsOf);
    expect(ids.length).toBeGreaterThan(0);
    expect(ids.filter((id) => Number.isFinite(latest(id)))).toEqual(ids);
  },
);

test('its CRLF lines come in chunks that are cut anywhere', () => {
  const { chunks, lines } = connect();
  jest.advanceTimersByTime(10_000);
  expect(lines().filter((line) => !/^\w+ -?[\d.]+$/.test(line))).toEqual([]);
  expect(chunks.some((chunk) => chunk.endsWith('\r'))).toBe(true);
  expect(chunks.filter((chunk) => chunk.endsWith('\n')).length).toBeLessThan(chunks.length / 2);
});

test('it drives while the heartbeat comes, and stops within 1 s without it', () => {
  const { rover, disconnect, repeat, latest } = connect();
  rover.receive('x 50\ny 0\n');
  repeat('ping\n', 3000);
  expect(latest('left')).toBeGreaterThan(50);
  expect(latest('right')).toBeLessThan(-50);
  disconnect();
  jest.advanceTimersByTime(800);
  rover.catchUp();
  expect(rover.vehicle.driving).toBe(false);
});

test.each(['F', 'F\n', 'F\r\n'])('%j drives it up to an obstacle, and not through', (letter) => {
  const { rover, repeat, latest } = connect();
  repeat(letter, 10_000);
  expect(latest('obstacle')).toBe(1);
  expect(clearanceAt(rover.vehicle.position)).toBeGreaterThanOrEqual(BODY_RADIUS_CM);
});

test('the fan cools the greenhouse, and the pump wets its soil', () => {
  const [idle, tended] = ['', 'fan 100\npump 1\n'].map((commands) => {
    const { repeat, latest, disconnect } = connect();
    repeat(`hello\n${commands}`, 5000);
    disconnect();
    return { inside: latest('inside'), soil: latest('soil') };
  });
  expect(tended.inside).toBeLessThan(idle.inside - 3);
  expect(tended.soil).toBeGreaterThan(idle.soil + 20);
});

test.each([
  ['ping', 'lights', 37.5],
  ['hello', 'fan', 12.5],
  ['tune', 'ki', 0.045],
  ['tune', 'set', 55.5],
])('after %s, it reads and reports %s %d', (heartbeat, id, value) => {
  const { rover, repeat, latest } = connect();
  rover.receive(`${id} ${value}\n`);
  repeat(`${heartbeat}\n`, 1000);
  expect(latest(id)).toBe(value);
});

describe('the motor', () => {
  /** The speeds in the second and third seconds after it is switched on. */
  function speedsWith(gains) {
    const { rover, repeat, chunks, lines } = connect();
    rover.receive(`${gains}\nrun 1\n`);
    repeat('tune\n', 1200);
    chunks.length = 0;
    repeat('tune\n', 1800);
    return lines().flatMap((line) => (line.startsWith('speed ') ? Number(line.slice(6)) : []));
  }

  test('settles on its target with the start gains', () => {
    expect(Math.max(...speedsWith('').map((rpm) => Math.abs(rpm - 120)))).toBeLessThan(3);
  });

  test.each(['ki 0.3', 'kp 0\nki 0.1', 'kp 5'])('rings with %j', (gains) => {
    const speeds = speedsWith(gains);
    expect(Math.max(...speeds)).toBeGreaterThan(123);
    expect(Math.min(...speeds)).toBeLessThan(117);
  });

  test('switches off in silence, and says so', () => {
    const { rover, latest } = connect();
    rover.receive('run 1\n');
    jest.advanceTimersByTime(3000);
    expect(['run', 'power', 'speed'].map(latest)).toEqual([0, 0, 0]);
  });
});
