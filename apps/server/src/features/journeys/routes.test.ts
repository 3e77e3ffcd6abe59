import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { DAY, MINUTE } from '../../durations.ts';
import { itemChange, newTidier } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
const set = (id: string, fields: object) => itemChange(server, id, fields);
const addBeside = ({ subCategoryId }: { subCategoryId: string }, title: string) =>
  set(randomUUID(), { subCategoryId, title });

it('completes clothing and unlocks books when the last item is ticked', async () => {
  const tidier = await newTidier(server);
  const ticks = (await tidier.clothes()).map(({ id }) => set(id, { done: true }));
  await tidier.sync(ticks.slice(0, 3)).expect(200);
  expect((await tidier.view()).categories[0]?.percent).toBe(30);

  await tidier.sync(ticks).expect(200);
  const { overallPercent, categories } = await tidier.view();
  expect(overallPercent).toBe(20);
  expect(categories.slice(0, 3).map(({ status }) => status)).toEqual([
    'completed',
    'active',
    'locked',
  ]);
});

it('answers each bad change with its cause and keeps the good one', async () => {
  const [tidier, other] = [await newTidier(server), await newTidier(server)];
  const { id } = tidier.item;
  const reply = await tidier.sync([
    set(id, { title: ' ' }),
    set(id, { notes: 'a'.repeat(1001) }),
    set(id, { dueDate: '2027-02-30' }),
    set(id, { notes: '\0' }),
    set(other.item.id, { done: true }),
    addBeside(other.item, 'Planted'),
    set(id, { done: true }),
  ]);
  expect(reply.body.refused).toMatchObject([
    { code: 'invalid_input', field: 'title' },
    { code: 'invalid_input', field: 'notes' },
    { code: 'invalid_input', field: 'dueDate' },
    { code: 'invalid_input', field: 'notes' },
    { code: 'not_found', field: 'id' },
    { code: 'not_found', field: 'subCategoryId' },
  ]);
  expect((await tidier.clothes())[0]).toMatchObject({ done: true, title: tidier.item.title });
  expect((await other.view()).categories[0]).toMatchObject({ doneCount: 0, itemCount: 10 });
});

it('turns back a request that is stamped ahead of the clock', async () => {
  const tidier = await newTidier(server);
  const ahead = { ...set(tidier.item.id, { done: true }), at: server.clock() + MINUTE };
  expect((await tidier.sync([ahead]).expect(409)).body.error.code).toBe('clock_ahead');
  expect((await tidier.clothes())[0]?.done).toBe(false);
});

it('keeps all of 50 parallel syncs to two servers, and a device misses none', async () => {
  const tidier = await newTidier(server);
  const second = await server.another();
  const { cursor } = (await tidier.sync([])).body;
  const changes = Array.from({ length: 50 }, (_, nth) => addBeside(tidier.item, `Item ${nth}`));
  await Promise.all(
    changes.map((change, nth) =>
      tidier.sync([change], cursor, nth % 2 ? second : server).expect(200),
    ),
  );

  const pulled = (await tidier.sync([], cursor)).body.records.map(({ id }: { id: string }) => id);
  expect(pulled).toEqual(expect.arrayContaining(changes.map(({ id }) => id)));
  expect(await tidier.clothes()).toHaveLength(60);
  expect(await tidier.view(second)).toEqual(await tidier.view());
  const repeated = 'SELECT FROM journey_records GROUP BY journey_id, version HAVING count(*) > 1';
  expect(await server.rows(repeated)).toEqual([]);
});

it('turns back old cursors, and shows what was restored, once the epoch is renewed', async () => {
  const tidier = await newTidier(server);
  const { cursor } = (await tidier.sync([])).body;
  await server.rows(
    `UPDATE journey_records SET record = jsonb_set(record, '{fields,notes}', '"Restored"') WHERE id = $1`,
    tidier.item.id,
  );
  await server.rows('UPDATE sync_epoch SET id = gen_random_uuid()');

  expect((await tidier.sync([], cursor).expect(409)).body.error.code).toBe('stale_cursor');
  expect((await tidier.clothes())[0]?.notes).toBe('Restored');
});

it('erases what has stayed deleted for 30 days, and tells devices', async () => {
  const tidier = await newTidier(server);
  const [gone, undone] = [addBeside(tidier.item, 'Old letters'), addBeside(tidier.item, 'Scarves')];
  await tidier.sync([gone, undone, ...[gone, undone].map(({ id }) => set(id, { deleted: true }))]);
  const storedAfterJob = async () => {
    await server.runJob('erase-deleted');
    return JSON.stringify(await server.rows('SELECT record FROM journey_records'));
  };

  server.advance(30 * DAY - 1);
  expect(await storedAfterJob()).toContain('Old letters');
  const { cursor } = (await tidier.sync([set(undone.id, { deleted: false })])).body;
  server.advance(1);
  expect(await storedAfterJob()).not.toContain('Old letters');
  expect((await tidier.sync([], cursor)).body).toMatchObject({ records: [], erased: [gone.id] });
  expect((await tidier.clothes()).map(({ title }) => title)).toContain('Scarves');
});

it('goes on erasing in other journeys when one fails', async () => {
  for (const tidier of [await newTidier(server), await newTidier(server)]) {
    const added = addBeside(tidier.item, 'Receipts');
    await tidier.sync([added, set(added.id, { deleted: true })]);
  }
  server.advance(30 * DAY);
  using transaction = vi.spyOn(server.db, 'transaction');
  transaction.mockRejectedValueOnce(new Error('Away'));

  await server.runJob('erase-deleted');
  const left = `SELECT FROM journey_records WHERE record -> 'fields' ->> 'title' = 'Receipts'`;
  expect(await server.rows(left)).toHaveLength(1);
});
