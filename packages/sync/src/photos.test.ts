import { deleteItem, deletePhoto, deleteSubCategory } from '@tidy/domain';
import { expect, it } from 'vitest';
import { itemOf, twoDevices, wardrobe } from './testing/household.ts';

async function withFourPhotos() {
  const home = await twoDevices();
  const { phone, server, items, time } = home;
  const backup = server.stored();
  const ids = [1, 2, 3, 4].map(() => phone.newId());
  for (const id of ids) {
    time.now += 1;
    server.addPhoto(id, items[0].id);
  }
  await home.syncBoth();
  const shown = () => itemOf(phone.journey(), items[0].id).photos.map(({ id }) => id);
  return { ...home, item: items[0], ids, shown, backup };
}

it('holds four photos for each phase, and takes a repeated upload as done', async () => {
  const { server, phone, item, ids, shown } = await withFourPhotos();
  expect(shown()).toEqual(ids);
  expect(server.addPhoto(phone.newId(), item.id)).toMatchObject({ code: 'no_room' });
  expect(server.addPhoto(ids[0], item.id)).toBeNull();
  expect(server.addPhoto(phone.newId(), item.id, 'after')).toBeNull();
});

it('refuses an Undo once another photo has taken the place', async () => {
  const { server, phone, item, ids, shown } = await withFourPhotos();
  const undo = await phone.edit(deletePhoto({ id: ids[0] }));
  await phone.sync();
  const newer = phone.newId();
  server.addPhoto(newer, item.id);
  await phone.edit(undo);
  await phone.sync();

  expect(shown()).toEqual([...ids.slice(1), newer]);
  expect(phone.replica().snapshot().failedChanges).toMatchObject([
    { reason: 'no_room', parentId: item.id },
  ]);
});

it('brings back the deleted item and list of a new photo', async () => {
  const { server, phone, item, shown } = await withFourPhotos();
  await phone.edit([...deleteItem(item), ...deleteSubCategory(wardrobe(phone.journey()))]);
  await phone.sync();
  server.addPhoto(phone.newId(), item.id, 'after');
  await phone.sync();
  expect(shown()).toHaveLength(5);
});

it('lets no device make an entry without a file', async () => {
  const { server, phone, item, time } = await withFourPhotos();
  const sets = [{ itemId: item.id, phase: 'after' }, { deleted: false }];
  const changes = sets.map((set) => ({ type: 'photo', id: phone.newId(), at: time.now, set }));
  const { refused } = server.sync({ cursor: null, changes });
  expect(refused.map(({ code }) => code)).toEqual(['invalid_input', 'not_found']);
});

it('sets aside the entries that a restored server no longer has, unless deleted', async () => {
  const { server, phone, shown, backup, ids } = await withFourPhotos();
  server.restore(backup);
  await phone.edit(deletePhoto({ id: ids[0] }));
  await phone.sync();
  expect(shown()).toEqual([]);

  await phone.replica().forgetLostPhoto(ids[1]);
  expect(
    phone
      .replica()
      .lostPhotos()
      .map(({ id }) => id),
  ).toEqual(ids.slice(2));
});
