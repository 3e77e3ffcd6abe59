import * as domain from '@tidy/domain';
import { expect, it } from 'vitest';
import { MAX_RECORDS_PER_REPLY } from './limits.ts';
import { categoryOf, clothes, household, itemOf, noon, wardrobe } from './testing/household.ts';
import { countingIds } from './testing/index.ts';

const memberId = countingIds(7);
const [owner, helper, watcher] = ['owner', 'helper', 'watcher'].map((role) => ({
  role,
  userId: memberId(),
}));

function setUp() {
  const { server, time, addDevice } = household();
  const journey = server.journey();
  const send = (sender, ...edits) =>
    server.sync(
      { cursor: null, changes: edits.flat().map((edit) => ({ at: (time.now += 1), ...edit })) },
      sender,
    );
  const [item] = clothes(journey);
  const ofItem = (set) => ({ type: 'item', id: item.id, set });
  const newId = countingIds(9);
  const sitting = {
    type: 'sitting',
    id: newId(),
    set: { itemId: item.id, startedAt: noon.toISOString() },
  };
  const deviceOf = (sender) => addDevice(0, undefined, sender);
  const doneBy = () => itemOf(server.journey(), item.id).doneBy;
  return { server, time, journey, send, item, ofItem, newId, sitting, deviceOf, doneBy };
}

it('lets a helper tick, note and record homes, sittings and bags, and a watcher none of it', () => {
  const { server, journey, send, item, ofItem, newId, sitting } = setUp();
  const bag = { planId: journey.id, destination: 'sell', leaveBy: '2027-03-22' };
  const edits = [
    ...domain.tickItem(item, noon),
    ofItem({ notes: 'Top shelf', home: 'Hall' }),
    sitting,
    { type: 'bag', id: newId(), set: bag },
  ];
  expect(send(watcher, edits).refused.map(({ code }) => code)).toEqual(
    edits.map(() => 'forbidden'),
  );
  expect(server.journey()).toEqual(journey);
  expect(send(helper, edits, { ...sitting, set: { letGo: 3 } }).refused).toEqual([]);
  expect(server.journey()).toMatchObject({
    sittings: [{ letGo: 3 }],
    bags: [{ destination: 'sell' }],
  });
});

it('lets a helper neither delete, revive, move nor re-plan', () => {
  const { server, journey, send, ofItem, newId, sitting } = setUp();
  const [, other, deleted] = clothes(journey);
  const books = categoryOf(journey, 'books');
  const photoId = newId();
  server.addPhoto(photoId, other.id);
  send(owner, sitting, domain.deleteItem(deleted));
  const before = server.journey();
  const edits = [
    ofItem({ done: true, deleted: true }),
    ofItem({ title: 'Mine' }),
    ofItem({ subCategoryId: books.subCategories[0].id }),
    ofItem({ dueDate: '2030-01-01' }),
    ofItem({ plannedDate: '2030-01-01' }),
    ofItem({ reminderOn: false }),
    { ...sitting, id: newId(), set: { ...sitting.set, deleted: true } },
    { type: 'category', id: books.id, set: { plannedDate: '2030-01-01' } },
    ofItem({ assigneeId: helper.userId }),
    { type: 'item', id: deleted.id, set: { deleted: false } },
    { ...sitting, set: { deleted: true } },
    { ...sitting, set: { itemId: deleted.id } },
    { type: 'category', id: books.id, set: { unlocked: true } },
    { type: 'category', id: books.id, set: { completedAt: noon.toISOString() } },
    { type: 'farewell', id: newId(), set: { planId: journey.id, madeAt: noon.toISOString() } },
    ...domain.addItem(wardrobe(journey), newId(), 'Hats'),
    ...domain.deleteSubCategory(wardrobe(before)),
    ...domain.deletePhoto({ id: photoId }),
    ...domain.setStartDate(journey, '2030-01-01'),
  ];
  expect(send(helper, edits).refused.map(({ code }) => code)).toEqual(edits.map(() => 'forbidden'));
  expect(server.journey()).toEqual(before);
});

it("keeps a helper's sitting under a deleted item, without bringing that back", () => {
  const { server, send, item, ofItem, sitting } = setUp();
  send(owner, domain.deleteItem(item));
  expect(send(helper, sitting).refused).toEqual([]);
  expect(clothes(server.journey())).toHaveLength(9);
  send(owner, ofItem({ deleted: false }));
  expect(server.journey().sittings).toHaveLength(1);
});

it("keeps the unlocking that a helper's ticks brought about offline", async () => {
  const { server, time, item, deviceOf } = setUp();
  const phone = await deviceOf(helper);
  const completedAt = new Date(time.now).toISOString();
  await phone.edit(domain.markAllDone(categoryOf(phone.journey(), 'clothing'), noon));
  await phone.edit(domain.untickItem(item));
  time.now += 5000;
  await phone.sync();
  expect(server.journey().categories).toMatchObject([
    { completedAt },
    { status: 'active' },
    {},
    {},
    {},
  ]);
});

it('names whoever ticked last, and lets no helper name another or take the credit', () => {
  const { send, ofItem, doneBy } = setUp();
  const tick = ofItem({ done: true });
  send(owner, tick);
  send(helper, ofItem({ doneBy: helper.userId }), { ...tick, at: 1 });
  expect(doneBy()).toBe(owner.userId);
  send(owner, ofItem({ done: false }));
  expect(doneBy()).toBeNull();
  send(helper, ofItem({ done: true, doneBy: owner.userId }));
  expect(doneBy()).toBeNull();
  send(helper, tick);
  expect(doneBy()).toBe(helper.userId);
});

it("gets ticks and their names back after a restore, and troubles no guest with the owner's words", async () => {
  const { server, item, deviceOf, doneBy } = setUp();
  const backup = server.stored();
  const devices = [await deviceOf(watcher), await deviceOf(helper), await deviceOf(owner)];
  const syncAll = async () => {
    for (const device of [...devices, ...devices]) await device.sync();
  };
  await devices[2].edit([...domain.tickItem(item, noon), ...domain.renameItem(item, 'Shirts')]);
  await syncAll();
  server.restore(backup);
  await syncAll();

  expect(doneBy()).toBe(owner.userId);
  for (const device of devices) {
    expect(device.replica().snapshot()).toMatchObject({
      failedChanges: [],
      journey: server.journey(),
    });
  }
});

it('pages past an album of any size without showing it', () => {
  const { server, journey, send, item, newId } = setUp();
  const { cursor } = send(helper);
  const set = { planId: journey.id, madeAt: noon.toISOString() };
  const album = Array.from({ length: MAX_RECORDS_PER_REPLY + 1 }, () => ({
    type: 'farewell',
    id: newId(),
    set,
  }));
  server.edit([...domain.tickItem(item, noon), ...album]);
  expect(server.sync({ cursor, changes: [] }, helper)).toMatchObject({
    records: [{ id: item.id }],
    more: false,
    cursor: `epoch0.${server.stored().version}`,
  });
});

it('sends a guest nothing of what the owner has deleted, even when asked by its id', () => {
  const { journey, send, item, ofItem, newId } = setUp();
  const [listId, lettersId] = [newId(), newId()];
  send(
    owner,
    ofItem({ notes: 'Secret note', deleted: true }),
    domain.addSubCategory(categoryOf(journey, 'clothing'), listId, 'Secret list'),
    domain.addItem({ id: listId, items: [] }, lettersId, 'Secret letters'),
    { type: 'subCategory', id: listId, set: { deleted: true } },
  );
  expect(JSON.stringify(send(owner)).match(/Secret/g)).toHaveLength(3);
  for (const guest of [helper, watcher]) {
    const reply = send(guest, domain.untickItem({ id: lettersId }));
    expect(JSON.stringify(reply)).not.toContain('Secret');
    expect(new Set(reply.erased)).toEqual(new Set([item.id, listId, lettersId]));
  }
});

it.each([
  ['Undo', ({ list }) => [{ type: 'subCategory', id: list.id, set: { deleted: false } }]],
  ['a move to another list', ({ item, other }) => domain.moveItem(item, other, 0)],
])('gives guests all that %s brings back', async (_, bringBack) => {
  const { server, journey, send, item, newId, sitting, deviceOf } = setUp();
  const [list, [other]] = [wardrobe(journey), categoryOf(journey, 'books').subCategories];
  server.addPhoto(newId(), item.id);
  send(owner, sitting);
  const early = await deviceOf(helper);
  send(owner, { type: 'subCategory', id: list.id, set: { deleted: true } });
  const late = await deviceOf(watcher);
  await early.sync();
  for (const device of [early, late]) expect(device.journey()).toEqual(server.journey());

  send(owner, bringBack({ list, item, other }));
  expect(itemOf(server.journey(), item.id).photos).toHaveLength(1);
  for (const device of [early, late]) {
    await device.sync();
    expect(device.journey()).toEqual(server.journey());
  }
});
