import { randomUUID } from 'node:crypto';
import { readsToWrite, writeEdits } from '@tidy/sync/server';
import { recount } from '@tidy/sync/testing';
import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { itemChange, newTidier } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { JourneyTotals1799403500000 } from '../../db/migrations/1799403500000-journey-totals.ts';
import { syncJourney } from './actions.ts';
import { JourneyStore, updateLocked } from './journey-store.ts';
import { requireMembership } from './policy.ts';
import { allRows, loadRows, rowsWithAncestors } from './read-rows.ts';
import { storeWrite } from './write-rows.ts';

const server = await startTestServer();
const { db } = server;

const noteOn = ({ item }, notes) => [{ type: 'item', id: item.id, set: { notes } }];
const box = ({ item: { subCategoryId } }, set = {}) =>
  itemChange(server, randomUUID(), { subCategoryId, title: 'Box', ...set });
const headOf = async ({ userId, journeyId }) =>
  (await requireMembership(db, userId, journeyId)).journey;

/** How many rows each statement of a tick returns. */
async function rowsOfTick(tidier) {
  const { epoch, version } = await headOf(tidier);
  const tick = itemChange(server, tidier.item.id, { done: true });
  using query = vi.spyOn(db, 'query');
  using atDriver = vi.spyOn(pg.Client.prototype, 'query');
  await tidier.sync([tick], `${epoch}.${version}`).expect(200);
  expect(atDriver).toHaveBeenCalledTimes(query.mock.calls.length);
  return query.mock.settledResults.map(({ value }) => value.rowCount);
}

/** How many records the database looks at to find an item and its ancestors. */
async function recordsScanned({ journeyId, item }) {
  const explain = `EXPLAIN (ANALYZE, FORMAT JSON) ${rowsWithAncestors.text}`;
  const [explained] = await server.rows(explain, journeyId, JSON.stringify([item.id]));
  const scanned = ({ Plans = [], ...node }) => {
    const each = node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0);
    const own = node['Relation Name'] ? each * node['Actual Loops'] : 0;
    return Plans.reduce((sum, plan) => sum + scanned(plan), own);
  };
  return Math.round(scanned(explained['QUERY PLAN'][0].Plan));
}

it('reads seven records for a tick, however large the journey is', async () => {
  const [small, large] = [await newTidier(server), await newTidier(server)];
  for (let round = 0; round < 4; round += 1) {
    await large.sync(Array.from({ length: 500 }, () => box(large))).expect(200);
  }
  // The session, the membership, the item with its list and the five categories, and the write.
  expect(await rowsOfTick(small)).toEqual([1, 1, 7, 1]);
  expect(await rowsOfTick(large)).toEqual([1, 1, 7, 1]);
  expect(await recordsScanned(large)).toBe(3);
}, 60_000);

it('stores one of two writes from the same version, and nothing of the other', async () => {
  const robin = await newTidier(server);
  const head = await headOf(robin);
  const loaded = await loadRows(db, head, readsToWrite(noteOn(robin, '')));
  const notes = ['First', 'Second'];
  const store = (text) =>
    storeWrite(db, head, writeEdits(loaded, noteOn(robin, text), 1), server.clock());

  const stored = await Promise.all(notes.map(store));
  expect(new Set(stored)).toEqual(new Set([false, true]));
  expect((await robin.clothes())[0].notes).toBe(notes[stored.indexOf(true)]);
  expect(await store(notes[stored.indexOf(false)])).toBe(false);
});

it('starts a pull over when the journey moves while it is read', async () => {
  const robin = await newTidier(server);
  const membership = await requireMembership(db, robin.userId, robin.journeyId);
  const { cursor } = (await robin.sync([box(robin)])).body;
  const request = { cursor: null, changes: [] };
  const reply = await syncJourney(server, new JourneyStore(db), membership, request);
  expect(reply).toMatchObject({ cursor, more: false });
});

it('fails a locked write whose journey has moved since it was decided', async () => {
  const robin = await newTidier(server);
  const note = (tx, notes, meanwhile) =>
    updateLocked(tx, robin.journeyId, server.clock(), {
      reads: readsToWrite(noteOn(robin, notes)),
      async decide(loaded) {
        await meanwhile?.();
        return { write: writeEdits(loaded, noteOn(robin, notes), 1) };
      },
    });

  const nested = db.transaction((tx) => note(tx, 'Outer', () => note(tx, 'Inner')));
  await expect(nested).rejects.toThrow('changed under a write');
});

it('gives a milestone only to the member whose write completes a category', async () => {
  const [robin, sam] = [await newTidier(server), await newTidier(server)];
  const setAll = async (tidier, set) =>
    tidier.sync((await tidier.clothes()).map(({ id }) => itemChange(server, id, set))).expect(200);
  await Promise.all([setAll(robin, { notes: 'Later' }), setAll(sam, { done: true })]);
  expect(await server.rows(`SELECT user_id FROM notifications WHERE kind = 'milestone'`)).toEqual([
    { user_id: sam.userId },
  ]);
});

it('gets the same totals and parents from the migration as from the writes', async () => {
  const robin = await newTidier(server);
  const { journeyId, item } = robin;
  const books = (await robin.view()).categories[1].subCategories[0];
  const change = (type, id, set) => ({ type, id, set, at: server.clock() });
  const pause = { from: '2027-07-01', until: '2027-07-02' };
  const reply = await robin.sync([
    box(robin, { notes: '🧦, "odd": '.repeat(9), done: true }),
    box(robin, { notes: '🧦'.repeat(21), deleted: true }),
    change('subCategory', books.id, { deleted: true }),
    change('plan', journeyId, { pause, earlierPauses: [pause, pause] }),
    change('sitting', randomUUID(), { itemId: item.id, startedAt: '2027-03-02T09:00:00Z' }),
    change('bag', randomUUID(), { planId: journeyId, destination: 'sell', leaveBy: pause.from }),
  ]);
  expect(reply.body.refused).toEqual([]);
  const parents = 'SELECT id, parent_id FROM journey_records WHERE journey_id = $1 ORDER BY id';
  const stored = async () => [(await headOf(robin)).totals, await server.rows(parents, journeyId)];
  const written = await stored();
  expect(written[0]).toEqual(recount(await allRows(db, journeyId)));

  await db.transaction(async ({ manager }) => {
    const migration = new JourneyTotals1799403500000();
    await migration.down(manager.queryRunner);
    await migration.up(manager.queryRunner);
  });
  expect(await stored()).toEqual(written);
});
