import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { compareOrder, isOrderKey, orderAfter, orderByTime, placeAt } from './order.ts';

it('puts a row where it was dropped, also among rows that share a key', async () => {
  const keys = fc.array(fc.constantFrom('a0', 'a1', 'a1V', orderByTime(5)), { minLength: 1 });
  await fc.assert(
    fc.property(keys, fc.nat(), fc.nat(), (orders, from, to) => {
      const list = orders.map((order, nth) => ({ id: `row${nth}`, order })).sort(compareOrder);
      const expected = list.map(({ id }) => id);
      const [moved] = expected.splice(from % list.length, 1);
      expected.splice(to % list.length, 0, moved);

      const placed = new Map(placeAt(list, moved, to % list.length).map((row) => [row.id, row]));
      const after = list.map((row) => placed.get(row.id) ?? row).sort(compareOrder);
      expect(after.map(({ id }) => id)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it('makes keys from times that later keys can follow', () => {
  const order = orderByTime(Date.parse('2027-03-01T09:00:00Z'));
  expect(isOrderKey(order)).toBe(true);
  expect(orderAfter([{ id: 'a', order }]) > order).toBe(true);
});
