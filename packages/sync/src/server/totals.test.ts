import { itemsOf, subCategoriesOf } from '@tidy/domain';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { countingIds, memoryServer, recount } from '../testing/index.ts';

const step = fc.record({
  type: fc.constantFrom('item', 'item', 'subCategory'),
  target: fc.nat(20),
  action: fc.constantFrom('tick', 'untick', 'write', 'delete', 'undo', 'move', 'add', 'erase'),
});

it('keeps totals that equal a count of all records, whatever is written', async () => {
  await fc.assert(
    fc.property(fc.array(step, { minLength: 30, maxLength: 60 }), (steps) => {
      let now = 0;
      const server = memoryServer({ now: () => (now += 1) });
      const newId = countingIds(77);
      const { categories } = server.journey();
      const lists = subCategoriesOf(server.journey()).slice(0, 4);
      const items = categories.flatMap(itemsOf);

      for (const { type, target, action } of steps) {
        const isItem = type === 'item';
        const list = lists[target % lists.length];
        const { id } = isItem ? items[target] : list;
        const parent = isItem
          ? { subCategoryId: list.id }
          : { categoryId: categories[target % 5].id };
        const text = { [isItem ? 'title' : 'name']: '🧦'.repeat(30 + target) };
        const send = (set, recordId = id) =>
          server.sync({ cursor: null, changes: [{ type, id: recordId, set, at: now }] });
        const actions = {
          tick: () => send({ done: true }),
          untick: () => send({ done: false }),
          write: () => (isItem && target % 2 ? server.addPhoto(newId(), id) : send(text)),
          delete: () => send({ deleted: true }),
          undo: () => send({ deleted: false }),
          move: () => send(parent),
          add: () => send({ ...parent, ...text }, newId()),
          erase: () => server.erase(id),
        };
        actions[action]();
        expect(server.stored().totals).toEqual(recount(server.stored().rows.values()));
      }
    }),
    { seed: 9, numRuns: 15 },
  );
}, 60_000);
