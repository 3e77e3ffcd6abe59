import { blankRecord } from '@tidy/domain';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeFields } from './merge.ts';

const blank = blankRecord('item', 'item', 0);
const mergeAll = (changes) =>
  changes.reduce((record, { set, at }) => mergeFields(record, set, at), blank);

const change = fc.record({
  at: fc.nat(3),
  set: fc.record(
    { title: fc.string(), done: fc.boolean(), dueDate: fc.constantFrom(null, '2027-03-01') },
    { requiredKeys: [] },
  ),
});

it('gives the same record however changes are ordered or repeated', async () => {
  const twoOrders = fc
    .array(change)
    .chain((list) =>
      fc.tuple(
        fc.constant(list),
        fc.shuffledSubarray([...list, ...list], { minLength: list.length * 2 }),
      ),
    );
  await fc.assert(
    fc.property(twoOrders, ([once, shuffledTwice]) => {
      expect(mergeAll(shuffledTwice)).toEqual(mergeAll(once));
    }),
    { seed: 1 },
  );
});

it('settles each field on its own: the later stamp, then the greater value', () => {
  const merged = mergeAll([
    { at: 2, set: { title: 'Hats', notes: 'b' } },
    { at: 1, set: { title: 'Zips', done: true } },
    { at: 2, set: { notes: 'a' } },
  ]);
  expect(merged.fields).toMatchObject({ title: 'Hats', notes: 'b', done: true });
  expect(merged.stamps).toEqual({ title: 2, notes: 2, done: 1 });
});
