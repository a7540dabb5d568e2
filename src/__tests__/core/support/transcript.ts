import { Phone, settle, wait } from './Phone';

/** A fresh one for each test. A test fails if it leaves a write unread, or one still to come. */
export let phone;

let frozenMs = 0;

beforeEach(() => {
  jest.useFakeTimers();
  frozenMs = 0;
  const now = performance.now.bind(performance);
  performance.now = () => now() + frozenMs;
  phone = new Phone();
});

afterEach(async () => {
  try {
    await expectOver(5000);
  } finally {
    jest.useRealTimers();
  }
});

/** Time passes and no timer runs, as in Android's background. */
export function passFrozen(ms) {
  frozenMs += ms;
}

/** These writes, and no others, have been made since the last look, without any timer's help. */
export async function expectSent(...texts) {
  await settle();
  expect(phone.link.writes.splice(0).map(({ text }) => text)).toEqual(texts);
}

/** Every write of the next `ms`, as `[ms from now, text]`. */
export async function writesOver(ms) {
  const start = performance.now();
  await wait(ms);
  return phone.link.writes.splice(0).map(({ at, text }) => [at - start, text]);
}

export async function expectOver(ms, ...writes) {
  expect(await writesOver(ms)).toEqual(writes);
}

/** The stop that has just been sent is sent twice more. */
export const expectRepeats = (text) => expectOver(1500, [250, text], [1500, text]);

/** Every line that is written from the last look until `ms` from now. */
export async function linesOver(ms) {
  return (await writesOver(ms)).flatMap(([, text]) => text.split('\n')).filter(Boolean);
}
