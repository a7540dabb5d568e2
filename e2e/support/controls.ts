import { itemLike } from '../../src/__tests__/support/everyItem';

/** A button in one of the four places of a row near the top of a 360 dp canvas. */
export const buttonAt = (place, label, pressMsg, releaseMsg = '', props = {}) =>
  itemLike('button', {
    ...{ x: 8 + place * 88, y: 8, w: 80, h: 80, label },
    props: { pressMsg, releaseMsg, ...props },
  });

/** A slider in one of the rows under those buttons. */
export const sliderAt = (row, label, props = {}) =>
  itemLike('slider', { x: 8, y: 96 + row * 96, w: 344, h: 88, label, props });

export const sliderNamed = (app, name) => app.page.getByRole('slider', { name });

/** Every line that has reached the module, for `expect.poll`. */
export const linesOf = (app) => async () =>
  (await app.writes()).join('').split('\n').filter(Boolean);

export const lastLineOf = (app) => async () => (await linesOf(app)()).at(-1);
