import { itemsOf } from '@tidy/domain';
import { editLedger, foldEntries, journeyOf } from '@tidy/sync/server';
import { expect, it, vi } from 'vitest';
import { newTidier } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { appendEntries } from './append.ts';
import { Ledgers } from './ledgers.ts';
import { requireMembership } from './policy.ts';
import { lockHead } from './queries.ts';

const server = await startTestServer();
const { db } = server;

/** Decides now to set these fields on all of the clothing, and stores that when called. */
async function writeFor({ userId, journeyId }, set) {
  const { journey: head } = await requireMembership(db, userId, journeyId);
  const before = await new Ledgers(db).read(head);
  const edits = itemsOf(journeyOf(before).categories[0]).map(({ id }) => ({
    type: 'item',
    id,
    set,
  }));
  const entries = editLedger(before, edits, server.clock());
  const ledger = foldEntries(before, entries);
  return () => appendEntries(db, head, { entries, ledger }, server.clock());
}

const notesOf = async (tidier) => new Set((await tidier.clothes()).map(({ notes }) => notes));

it('stores the writes of several journeys in one statement, each with its own milestone', async () => {
  const [robin, sam] = [await newTidier(server), await newTidier(server)];
  const writes = [await writeFor(robin, { notes: 'Later' }), await writeFor(sam, { done: true })];

  using query = vi.spyOn(db, 'query');
  expect(await Promise.all(writes.map((write) => write()))).toEqual([true, true]);
  expect(query).toHaveBeenCalledOnce();
  expect([await notesOf(robin), await notesOf(sam)]).toEqual([new Set(['Later']), new Set([''])]);
  expect(await server.rows(`SELECT user_id FROM notifications WHERE kind = 'milestone'`)).toEqual([
    { user_id: sam.userId },
  ]);
});

it('stores one of two writes from the same version, and nothing of the other', async () => {
  const robin = await newTidier(server);
  const notes = ['First', 'Second'];
  const writes = await Promise.all(notes.map((text) => writeFor(robin, { notes: text })));

  const stored = await Promise.all(writes.map((write) => write()));
  expect(new Set(stored)).toEqual(new Set([false, true]));
  expect(await notesOf(robin)).toEqual(new Set([notes[stored.indexOf(true)]]));
  expect(await writes[stored.indexOf(false)]()).toBe(false);
});

it('keeps a large write apart from the others', async () => {
  const [robin, sam] = [await newTidier(server), await newTidier(server)];
  const long = 'x'.repeat(10_000);
  const writes = [await writeFor(robin, { notes: long }), await writeFor(sam, { notes: 'Short' })];

  using query = vi.spyOn(db, 'query');
  expect(await Promise.all(writes.map((write) => write()))).toEqual([true, true]);
  expect(query).toHaveBeenCalledTimes(2);
  expect(await notesOf(robin)).toEqual(new Set([long]));
});

it('fails a locked write whose journey has moved since it was decided', async () => {
  const { journeyId, item } = await newTidier(server);
  const ledgers = new Ledgers(db);
  const note = (tx, notes, meanwhile) =>
    ledgers.writeLocked(tx, journeyId, server.clock(), async (ledger) => {
      await meanwhile?.();
      return { entries: editLedger(ledger, [{ type: 'item', id: item.id, set: { notes } }], 1) };
    });

  const nested = db.transaction((tx) => note(tx, 'Outer', () => note(tx, 'Inner')));
  await expect(nested).rejects.toThrow('changed under a write');
});

it.runIf(db.kind === 'postgres')('lets no write wait for a journey that is locked', async () => {
  const [robin, sam] = [await newTidier(server), await newTidier(server)];
  const writes = await Promise.all([robin, sam].map((each) => writeFor(each, { notes: 'Now' })));

  await db.transaction(async (tx) => {
    await lockHead(tx, robin.journeyId);
    expect(await Promise.all(writes.map((write) => write()))).toEqual([false, true]);
  });
  expect([await notesOf(robin), await notesOf(sam)]).toEqual([new Set(['']), new Set(['Now'])]);
});
