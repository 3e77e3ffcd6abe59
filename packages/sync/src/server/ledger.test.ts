import { buildJourney, itemsOf, subCategoriesOf } from '@tidy/domain';
import { adoptPlan, planFrom } from '@tidy/domain/planner';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { countingIds, memoryServer } from '../testing/index.ts';
import { recordsOf } from './ledger.ts';
import { VersionedMap } from './versioned-map.ts';

const SEED = { seed: 9, numRuns: 20 };

it('keeps the last entry of each id in order of version, and leaves earlier maps as they were', async () => {
  const writes = fc.array(fc.uniqueArray(fc.nat(40), { minLength: 1, maxLength: 3 }), {
    size: 'medium',
  });
  await fc.assert(
    fc.property(writes, (batches) => {
      const history = [{ map: new VersionedMap(), expected: [] }];
      let version = 0;
      for (const ids of batches) {
        const later = ids.map((id) => ({ id: String(id), version: ++version }));
        const { map, expected } = history.at(-1);
        const kept = expected.filter(({ id }) => !ids.includes(Number(id)));
        history.push({ map: map.with(later), expected: [...kept, ...later] });
      }
      for (const { map, expected } of history) {
        expect(map.size).toBe(expected.length);
        expect(expected.map(({ id }) => map.get(id))).toEqual(expected);
        for (const since of [0, expected.at(-4)?.version ?? 1]) {
          expect(map.after(since)).toEqual(expected.filter((entry) => entry.version > since));
        }
      }
    }),
    SEED,
  );
});

const byDate = (journey) =>
  planFrom(journey, { pace: 'byDate', finishDate: '2027-06-01', weekdays: [1, 6] }, '2027-03-01')
    .plan;

const itemEdit = fc.record({
  target: fc.nat(40),
  set: fc.constantFrom(
    { done: true },
    { done: true },
    { done: false },
    { notes: 'Under the bed' },
    { dueDate: '2027-05-01' },
    { order: 'Zz' },
    { deleted: true },
    { deleted: false },
    'move',
  ),
});

it('derives the same journey write by write as from all of its records at once', async () => {
  const writes = fc.array(fc.array(itemEdit, { minLength: 1, maxLength: 3 }), { minLength: 8 });
  await fc.assert(
    fc.property(writes, fc.boolean(), (batches, planned) => {
      const server = memoryServer();
      if (planned) server.edit(adoptPlan(server.journey(), byDate(server.journey())));
      const ids = server.journey().categories.flatMap((each) => itemsOf(each).map(({ id }) => id));
      const moved = { subCategoryId: subCategoriesOf(server.journey())[1].id };
      const newId = countingIds(77);
      for (const itemId of ids.slice(0, 20)) {
        server.addPhoto(newId(), itemId);
        const set = { itemId, startedAt: '2027-03-02T09:00:00.000Z' };
        server.edit([{ type: 'sitting', id: newId(), set }]);
      }

      for (const edits of batches) {
        server.journey();
        server.edit(
          edits.map(({ target, set }) => ({
            type: 'item',
            id: ids[target],
            set: set === 'move' ? moved : set,
          })),
        );
        server.erase(...(edits.length === 3 ? ids : []));
        expect(server.journey()).toEqual(buildJourney(structuredClone(recordsOf(server.ledger()))));
      }
    }),
    SEED,
  );
});

it('derives only the list of a ticked item anew', () => {
  const server = memoryServer();
  const before = subCategoriesOf(server.journey());
  server.edit([{ type: 'item', id: before[1].items[0].id, set: { done: true } }]);

  const redone = subCategoriesOf(server.journey()).filter((list) => !before.includes(list));
  expect(redone.map(({ id }) => id)).toEqual([before[1].id]);
});
