import { writeNotes } from '@tidy/domain';
import { expect, it } from 'vitest';
import { itemOf, lostTexts, MINUTE, twoDevices } from '../testing/household.ts';
import { migrateReplica } from './migration.ts';

/** A phone whose store holds rows as release 0.2.0 wrote them. */
async function phoneOfThatRelease() {
  const home = await twoDevices();
  const { phone, items, time } = home;
  const { id } = items[0];
  const change = {
    type: 'item',
    id,
    at: time.now,
    set: { notes: 'Mend it', noteLineage: ['mine'] },
  };
  const queued = { key: 'mine', position: 1, change, madeAt: time.now, seen: -1, implied: false };
  const rows = {
    own: { table: 'ownNotes', key: id, value: { editId: 'mine', text: 'Mend it' } },
    queued: { table: 'queue', key: 'mine', value: queued },
  };
  async function holding(...writes) {
    await phone.storage.commit((await phone.storage.load()).revision, writes);
    await migrateReplica(phone.storage);
    await phone.restart();
    time.now += MINUTE;
  }
  return { ...home, id, change, rows, holding };
}

it('merges a note that was still waiting', async () => {
  const { phone, server, id, rows, holding } = await phoneOfThatRelease();
  await holding(rows.own, rows.queued);
  server.edit(writeNotes({ id }, 'Two bags'));
  await phone.sync();
  expect(itemOf(server.journey(), id).notes).toBe('Mend it\nTwo bags');
  expect((await phone.storage.load()).rows.map(({ table }) => table)).not.toContain('ownNotes');
});

it.each([
  [['theirs'], ['Mend it']],
  [['mine', 'theirs'], []],
])(
  'judges a note that was replaced before the update by its lineage %j',
  async (noteLineage, offered) => {
    const { phone, server, id, change, rows, holding } = await phoneOfThatRelease();
    server.sync({ cursor: null, changes: [change] });
    await phone.sync();
    await holding(rows.own);
    server.edit([{ type: 'item', id, set: { notes: 'Two bags', noteLineage } }]);
    // The server of that release noted nothing of what was overwritten.
    phone.link.send = async (request) => {
      const reply = await phone.direct(request);
      return { ...reply, records: reply.records.map(({ overwritten: _, ...record }) => record) };
    };
    await phone.sync();
    expect(lostTexts(phone)).toEqual(offered);
  },
);

it('keeps a conflict that was not answered', async () => {
  const { phone, id, holding } = await phoneOfThatRelease();
  const open = { id: 'mine', type: 'item', recordId: id, message: null, text: 'Mend it' };
  await holding({ table: 'setbacks', key: 'mine', value: { ...open, reason: 'note_overwritten' } });
  expect(phone.replica().snapshot().failedChanges).toEqual([
    { ...open, reason: 'overwritten', field: 'notes' },
  ]);
});

it('pulls anew into a store that was left with a cursor and no records', async () => {
  const { phone, id, rows, holding } = await phoneOfThatRelease();
  const records = (await phone.storage.load()).rows.filter(({ table }) => table === 'records');
  await holding(...records.map((row) => ({ ...row, value: null })), rows.queued);
  await phone.sync();
  expect(itemOf(phone.journey(), id).notes).toBe('Mend it');
});
