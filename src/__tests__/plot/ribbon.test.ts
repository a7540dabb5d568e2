import * as fc from 'fast-check';

import { Ribbon, STRIP_WIDTH } from '../../core/plot/Ribbon';
import { holds } from '../core/support/holds';
import { Recording } from './support/Recording';

const RANGE = { min: -100, max: 100 };
const RULING = { range: RANGE, limits: RANGE };
const WIDTH = 300;

test('a ribbon that has followed every chunk is the same as one made afresh', () => {
  const value = fc.integer({ min: -100, max: 110 }).map((each) => (each > 100 ? NaN : each));
  const values = fc.oneof(fc.constant([]), fc.array(value));
  const step = fc.record({
    afterMs: fc.oneof(fc.nat(10), fc.nat(200), fc.nat(3000)),
    chunk: fc.record({ a: values, b: values }),
    event: fc.constantFrom(...Array(20).fill('none'), 'lost', 'cleared'),
  });
  const steps = fc.array(step, { maxLength: 60, size: 'max' });
  holds(40, steps, fc.constantFrom(4.1, 33.3, 401.7), (history, msPerDp) => {
    const recording = new Recording();
    const { store } = recording;
    const look = (ribbon) => {
      const { now } = recording;
      const { min, max } = ribbon.follow(
        [store.past('a'), store.past('b')],
        now - WIDTH * msPerDp,
        now,
      );
      // The oldest strips may differ in the point that leads into them from outside the view.
      const inner = ribbon
        .strips(RULING)
        .filter(({ serial }) => serial * STRIP_WIDTH > now / msPerDp - WIDTH + 4);
      return [min.toFixed(6), max.toFixed(6), inner];
    };
    const following = new Ribbon(msPerDp, 200);
    for (const { afterMs, chunk, event } of history) {
      recording.chunk(afterMs, chunk);
      if (event === 'lost') store.breakLines(recording.now);
      if (event === 'cleared') store.clear(['a']);
      expect(look(following)).toEqual(look(new Ribbon(msPerDp, 200)));
    }
  });
});
