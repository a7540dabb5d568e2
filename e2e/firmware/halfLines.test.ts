import { compile } from './support/compile';
import { Terminal } from './support/Terminal';

const MOTOR_PIN = 5;

test.each([
  ['rover', 'y 100'],
  ['greenhouse', 'fan 10'],
  ['motor_tuning', 'run 1'],
])('%s does not obey %j from a lost link when the next link sends a terminator', (name, half) => {
  const terminal = new Terminal(compile(`examples/${name}/${name}.ino`));
  terminal.send(half, 2000);
  terminal.send('\n', 100);
  expect(terminal.uno.highMs(MOTOR_PIN)).toBe(0);
  terminal.send(`${half}\n`, 100);
  expect(terminal.uno.highMs(MOTOR_PIN)).toBeGreaterThan(0);
});
