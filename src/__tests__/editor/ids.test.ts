import { freeIdsFor, withIds } from '../../core/panel/ids';
import { itemSchema } from '../../core/panel/itemSchema';
import { itemLike } from '../support/everyItem';

const make = (type, props) => itemSchema.parse(itemLike(type, { props }));

it.each([
  ['slider', { sendId: 'sl1' }, { sendId: 'sl3' }],
  ['slider', { sendId: 'servo09' }, { sendId: 'servo10' }],
  ['led', { listenId: 'sixteen_letters_' }, { listenId: 'sixteen_letters2' }],
  ['joystick', { sendIdX: 'm1', sendIdY: 'm2' }, { sendIdX: 'm3', sendIdY: 'm4' }],
  ['plot', { listenIds: ['a', 'b'] }, { listenIds: ['a2', 'b2'] }],
  ['label', { listenId: null }, { listenId: null }],
  ['button', { pressMsg: 'b1 1', releaseMsg: 'b1 0' }, { pressMsg: 'b2 1', releaseMsg: 'b2 0' }],
  ['button', { pressMsg: 'F', releaseMsg: 'go left' }, { pressMsg: 'F', releaseMsg: 'go left' }],
  ['button', { pressMsg: 'F1 00', releaseMsg: '', hex: true }, { pressMsg: 'F1 00' }],
])('offers the copy of a %s with %j the ids of %j', (type, props, expected) => {
  const copy = make(type, props);
  const others = [make(type, props), make('slider', { sendId: 'sl2' })];
  const renamed = withIds(copy, freeIdsFor(copy, others));
  expect(itemSchema.parse(renamed).props).toMatchObject(expected);
  expect(freeIdsFor(renamed, others).size).toBe(0);
});
