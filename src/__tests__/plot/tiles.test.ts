import * as fc from 'fast-check';

import { TileCache, TILE_WIDTH } from '../../core/plot/TileCache';
import { holds } from '../core/support/holds';
import { Recorder } from './support/Recorder';

const RANGE = { min: -100, max: 100 };
const Y_SCALE = { range: RANGE, limits: RANGE };
const WIDTH = 300;

test('a cache that has followed every chunk is the same as one made afresh', () => {
  const value = fc.integer({ min: -100, max: 110 }).map((each) => (each > 100 ? NaN : each));
  const values = fc.oneof(fc.constant([]), fc.array(value));
  const step = fc.record({
    afterMs: fc.oneof(fc.nat(10), fc.nat(200), fc.nat(3000)),
    chunk: fc.record({ a: values, b: values }),
    event: fc.constantFrom(...Array(20).fill('none'), 'lost', 'cleared'),
  });
  const steps = fc.array(step, { maxLength: 60, size: 'max' });
  holds(40, steps, fc.constantFrom(4.1, 33.3, 401.7), (history, msPerDp) => {
    const recorder = new Recorder();
    const { store } = recorder;
    const look = (cache) => {
      const { now } = recorder;
      const { min, max } = cache.update(
        [store.history('a'), store.history('b')],
        now - WIDTH * msPerDp,
        now,
      );
      // The oldest tiles may differ in the point that leads into them from outside the view.
      const inner = cache
        .tiles(Y_SCALE)
        .filter(({ serial }) => serial * TILE_WIDTH > now / msPerDp - WIDTH + 4);
      return [min.toFixed(6), max.toFixed(6), inner];
    };
    const following = new TileCache(msPerDp, 200);
    for (const { afterMs, chunk, event } of history) {
      recorder.chunk(afterMs, chunk);
      if (event === 'lost') store.linkEnded(recorder.now);
      if (event === 'cleared') store.clear(['a']);
      expect(look(following)).toEqual(look(new TileCache(msPerDp, 200)));
    }
  });
});
